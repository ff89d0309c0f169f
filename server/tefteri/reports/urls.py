from django.urls import path

from tefteri.core.routers import create_router
from tefteri.reports.views.reports import ReportViewSet
from tefteri.reports.views.status import DashboardView, LockDateView, OverviewView, TransmissionViewSet

router = create_router()
router.register("reports", ReportViewSet, basename="report")
router.register("transmissions", TransmissionViewSet, basename="transmission")

urlpatterns = [
    path("dashboard", DashboardView.as_view()),
    path("overview", OverviewView.as_view()),
    path("lock-date", LockDateView.as_view()),
    *router.urls,
]
