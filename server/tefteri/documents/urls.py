from django.urls import include, path

from tefteri.core.routers import create_router
from tefteri.documents.api.documents import DocumentViewSet
from tefteri.documents.api.series import SeriesViewSet

router = create_router()
router.register("documents", DocumentViewSet)
router.register("series", SeriesViewSet)

urlpatterns = [*router.urls, path("", include("tefteri.documents.pdf.urls"))]
