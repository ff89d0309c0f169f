from django.urls import path

from tefteri.banking.statements.views import StatementImportUndoView, StatementImportView, StatementPreviewView
from tefteri.banking.views import BankAccountViewSet, BankMovementViewSet
from tefteri.core.routers import create_router

router = create_router()
router.register("bank-accounts", BankAccountViewSet)
router.register("bank-movements", BankMovementViewSet)

urlpatterns = [
    *router.urls,
    path("bank-accounts/<uuid:pk>/import/preview", StatementPreviewView.as_view()),
    path("bank-accounts/<uuid:pk>/import", StatementImportView.as_view()),
    path("bank-imports/<uuid:pk>", StatementImportUndoView.as_view()),
]
