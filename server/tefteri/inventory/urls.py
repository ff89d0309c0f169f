from tefteri.core.routers import create_router
from tefteri.inventory.views import StockMovementViewSet, WarehouseViewSet

router = create_router()
router.register("warehouses", WarehouseViewSet)
router.register("stock-movements", StockMovementViewSet)

urlpatterns = router.urls
