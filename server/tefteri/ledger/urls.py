from django.urls import path

from tefteri.core.routers import create_router
from tefteri.ledger import views
from tefteri.ledger.statements.views import StatementViewSet

router = create_router()
router.register("payments", views.PaymentViewSet)
router.register("open-entries", views.OpenEntryViewSet, basename="open-entry")
router.register("ledger-entries", views.LedgerEntryViewSet)
router.register("allocations", views.AllocationViewSet)
router.register("contacts", StatementViewSet, basename="statement")

urlpatterns = [*router.urls, path("documents/<uuid:pk>/ledger-entry", views.DocumentEntryView.as_view())]
