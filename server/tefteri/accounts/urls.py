from django.urls import path

from tefteri.accounts import views
from tefteri.core.routers import create_router

router = create_router()
router.register("sessions", views.SessionViewSet)

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.SignInView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("profile", views.ProfileViewSet.as_view({"get": "retrieve", "patch": "partial_update"})),
    *router.urls,
]
