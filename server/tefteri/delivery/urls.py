from tefteri.core.routers import create_router
from tefteri.delivery.views import NoteViewSet, ProofViewSet

router = create_router()
router.register("notes", NoteViewSet, basename="note")
router.register("proofs", ProofViewSet, basename="proof")

urlpatterns = router.urls
