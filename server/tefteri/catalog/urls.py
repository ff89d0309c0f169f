from tefteri.catalog.views.price_lists import PriceListViewSet
from tefteri.catalog.views.products import ProductViewSet
from tefteri.core.routers import create_router

router = create_router()
router.register("products", ProductViewSet)
router.register("price-lists", PriceListViewSet)

urlpatterns = router.urls
