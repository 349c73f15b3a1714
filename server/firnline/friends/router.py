from uuid import UUID

from fastapi import APIRouter, Depends
from starlette.convertors import PathConvertor, register_url_convertor

from firnline.auth.dependencies import CurrentUser, CurrentUserId, LockedUser
from firnline.dependencies import AppSettings, CurrentAppContext, DatabaseSession
from firnline.friends import friendships, invitations, landing_page, stats
from firnline.friends.jobs import SendInvitationJob
from firnline.friends.models import Invitation
from firnline.friends.schemas import (
    FriendResponse,
    FriendStatsResponse,
    InvitationCreate,
    InvitationResponse,
)
from firnline.jobs.outbox import enqueue_job
from firnline.rate_limits import limits
from firnline.rate_limits.dependencies import ClientIp, RequestRateLimiter, commit_attempts
from firnline.rate_limits.limiter import RateLimiter
from firnline.settings import Settings


class PastedTextConvertor(PathConvertor):
    """Matches line breaks as well as slashes."""

    regex = r"[\s\S]+"


register_url_convertor("pasted_text", PastedTextConvertor())

router = APIRouter(tags=["friends"])
router.include_router(landing_page.router)


def serialize_invitation(invitation: Invitation, settings: Settings) -> InvitationResponse:
    return InvitationResponse(
        code=invitation.code,
        link=invitations.build_link(settings, invitation.code),
        email=invitation.email,
        created_at=invitation.created_at,
        expires_at=invitation.expires_at,
    )


async def limit_code_lookups(
    context: CurrentAppContext, user_id: CurrentUserId, client_ip: ClientIp
) -> None:
    def count_attempts(limiter: RateLimiter) -> None:
        limiter.count_attempt(limits.CODE_LOOKUP_PER_IP, client_ip)
        limiter.count_attempt(limits.CODE_LOOKUP_PER_USER, str(user_id))

    await commit_attempts(context, count_attempts)


@router.get("/invitations")
def list_invitations(
    user: CurrentUser, db_session: DatabaseSession, settings: AppSettings
) -> list[InvitationResponse]:
    """Returns the pending invitations of the current user, newest first."""
    pending_invitations = invitations.list_pending_invitations(db_session, user.id)
    return [serialize_invitation(invitation, settings) for invitation in pending_invitations]


@router.post("/invitations", status_code=201)
def create_invitation(
    user: LockedUser,
    db_session: DatabaseSession,
    settings: AppSettings,
    limiter: RequestRateLimiter,
    request: InvitationCreate | None = None,
) -> InvitationResponse:
    email = request.email if request else None
    limiter.count_attempt(limits.INVITATION_PER_USER, str(user.id))
    if email is not None:
        limiter.count_attempt(limits.INVITATION_PER_USER_AND_EMAIL, str(user.id), email)
    invitation = invitations.create_invitation(db_session, user, email)
    if email is not None:
        enqueue_job(db_session, SendInvitationJob(code=invitation.code))
    return serialize_invitation(invitation, settings)


@router.delete("/invitations/{code}", status_code=204)
def revoke_invitation(code: str, user: CurrentUser, db_session: DatabaseSession) -> None:
    invitations.revoke_invitation(db_session, user.id, code)


@router.post("/invitations/{code:pasted_text}/accept", dependencies=[Depends(limit_code_lookups)])
def accept_invitation(
    code: str, user: LockedUser, db_session: DatabaseSession
) -> FriendStatsResponse:
    """`code` may be in lower case, contain spaces, or be a whole percent-encoded link."""
    friend_id = invitations.accept_invitation(db_session, user, code)
    return stats.get_friend_stats(db_session, user.id, friend_id)


@router.get("/friends")
def list_friends(user: CurrentUser, db_session: DatabaseSession) -> list[FriendResponse]:
    return stats.list_friends(db_session, user.id)


@router.get("/friends/{friend_id}/stats")
def get_friend_stats(
    friend_id: UUID, user: CurrentUser, db_session: DatabaseSession
) -> FriendStatsResponse:
    return stats.get_friend_stats(db_session, user.id, friend_id)


@router.delete("/friends/{friend_id}", status_code=204)
def remove_friend(friend_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> None:
    friendships.delete_friendship(db_session, user.id, friend_id)
