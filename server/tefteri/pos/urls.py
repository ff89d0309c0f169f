from django.urls import path

from tefteri.core.routers import create_router
from tefteri.pos.views.receipts import ReceiptViewSet, ReviewItemViewSet
from tefteri.pos.views.registers import ProductChangesView, RegisterViewSet, ScaleSettingsView
from tefteri.pos.views.sales import CardSaleView, CashSaleView, OperationResolutionView, ReturnView
from tefteri.pos.views.shifts import ShiftViewSet

router = create_router()
router.register("pos/registers", RegisterViewSet)
router.register("pos/receipts", ReceiptViewSet)
router.register("pos/shifts", ShiftViewSet)
router.register("pos/review-items", ReviewItemViewSet)

urlpatterns = [
    path("pos/products", ProductChangesView.as_view()),
    path("pos/scale-settings", ScaleSettingsView.as_view()),
    path("pos/cash-sales", CashSaleView.as_view()),
    path("pos/card-sales", CardSaleView.as_view()),
    path("pos/returns", ReturnView.as_view()),
    path("pos/operations/<uuid:pk>/resolve", OperationResolutionView.as_view()),
    *router.urls,
]
