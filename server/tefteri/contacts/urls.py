from tefteri.contacts.views import ContactViewSet
from tefteri.core.routers import create_router

router = create_router()
router.register("contacts", ContactViewSet)

urlpatterns = router.urls
