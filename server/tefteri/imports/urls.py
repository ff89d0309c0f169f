from django.urls import path

from tefteri.core.routers import create_router
from tefteri.imports.views import ContactExportView, ImportUploadView, ImportViewSet, ProductExportView

router = create_router()
router.register("imports", ImportViewSet)

urlpatterns = [
    path("imports", ImportUploadView.as_view()),
    path("contacts/export", ContactExportView.as_view()),
    path("products/export", ProductExportView.as_view()),
    *router.urls,
]
