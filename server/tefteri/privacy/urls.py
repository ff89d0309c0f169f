from django.urls import path

from tefteri.core.routers import create_router
from tefteri.privacy import views

router = create_router()
router.register("exports", views.ExportViewSet)

urlpatterns = [
    path("account", views.AccountView.as_view()),
    path("account/deletion-preview", views.DeletionPreviewView.as_view()),
    path("tax-records", views.TaxRecordsView.as_view()),
    *router.urls,
]
