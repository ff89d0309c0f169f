from django.urls import path

from tefteri.companies.views import companies, members
from tefteri.core.routers import create_router

router = create_router()
router.register("companies", companies.CompanyListViewSet, basename="company")
router.register("members", members.MemberViewSet, basename="member")
router.register("invitations", members.InvitationViewSet, basename="invitation")
router.register("received-invitations", members.ReceivedInvitationViewSet, basename="received-invitation")
router.register("audit-entries", companies.AuditEntryViewSet)

urlpatterns = [
    path("company", companies.CurrentCompanyView.as_view()),
    path("company/logo", companies.CompanyLogoView.as_view()),
    path("company/leave", members.LeaveCompanyView.as_view()),
    path("plan", companies.OwnerPlanView.as_view()),
    path("provider-credentials", companies.ProviderCredentialsView.as_view()),
    *router.urls,
]
