from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.accounts.api import UserViewSet
from tefteri.companies.api import CompanyAPIView, CompanyViewSet
from tefteri.companies.models import Invitation, Membership
from tefteri.companies.roles import ADMIN_ROLES, ALL_ROLES
from tefteri.companies.serializers.companies import CompanySummarySerializer
from tefteri.companies.serializers.members import (
    InvitationSerializer,
    MemberRoleSerializer,
    MemberSerializer,
    ReceivedInvitationSerializer,
)
from tefteri.companies.services import invitations, members


class MemberViewSet(ListModelMixin, CompanyViewSet):
    queryset = Membership.objects.select_related("user", "company").order_by("created_at")
    serializer_class = MemberSerializer
    allowed_roles = dict.fromkeys(["list", "change_role", "destroy", "transfer_ownership"], ADMIN_ROLES)

    @extend_schema(request=MemberRoleSerializer)
    @action(detail=True, methods=["put"], url_path="role")
    def change_role(self, request: Request, pk: UUID) -> Response:
        role = self.validate_body(MemberRoleSerializer)["role"]
        member = members.change_member_role(actor=self.membership, member_id=pk, role=role)
        return Response(MemberSerializer(member).data)

    def destroy(self, request: Request, pk: UUID) -> Response:
        members.remove_member(actor=self.membership, member_id=pk)
        return Response(status=204)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="transfer-ownership")
    def transfer_ownership(self, request: Request, pk: UUID) -> Response:
        """Make this member the owner. Only the current owner may call it."""
        return Response(MemberSerializer(members.transfer_ownership(actor=self.membership, member_id=pk)).data)


class LeaveCompanyView(CompanyAPIView):
    allowed_roles = {"post": ALL_ROLES}

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """End the caller's membership. The owner transfers the ownership first."""
        members.remove_member(actor=self.membership, member_id=self.membership.id)
        return Response(status=204)


class InvitationViewSet(ListModelMixin, CompanyViewSet):
    queryset = Invitation.objects.all()
    serializer_class = InvitationSerializer
    allowed_roles = dict.fromkeys(["list", "create", "destroy"], ADMIN_ROLES)

    def create(self, request: Request) -> Response:
        invitation = invitations.invite_member(actor=self.membership, **self.validate_body(InvitationSerializer))
        return Response(InvitationSerializer(invitation).data, status=201)

    def destroy(self, request: Request, pk: UUID) -> Response:
        invitations.revoke_invitation(actor=self.membership, invitation_id=pk)
        return Response(status=204)


class ReceivedInvitationViewSet(ListModelMixin, UserViewSet):
    """Open invitations to the signed-in user's email address."""

    queryset = Invitation.objects.none()
    serializer_class = ReceivedInvitationSerializer

    def get_queryset(self) -> QuerySet[Invitation]:
        return invitations.get_received_invitations(self.user)

    @extend_schema(request=None, responses=CompanySummarySerializer)
    @action(detail=True, methods=["post"], url_path="accept")
    def accept_invitation(self, request: Request, pk: UUID) -> Response:
        return Response(CompanySummarySerializer(invitations.accept_invitation(user=self.user, invitation_id=pk)).data)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="decline")
    def decline_invitation(self, request: Request, pk: UUID) -> Response:
        invitations.decline_invitation(user=self.user, invitation_id=pk)
        return Response(status=204)
