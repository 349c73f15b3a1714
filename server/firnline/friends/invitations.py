from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from firnline.events.publisher import publish_event
from firnline.friends.codes import generate_code, parse_code
from firnline.friends.errors import (
    ERROR_TYPES_BY_STATE,
    ProfileIncompleteError,
    SelfInvitationError,
    UnknownInvitationError,
    UsedInvitationError,
)
from firnline.friends.friendships import create_friendship
from firnline.friends.models import Invitation, InvitationState
from firnline.settings import Settings
from firnline.users.models import User

# mails/invitation.jinja states this duration.
INVITATION_LIFETIME = timedelta(days=7)


def get_current_state(invitation: Invitation) -> InvitationState:
    is_expired = invitation.state == "pending" and invitation.expires_at <= datetime.now(UTC)
    return "expired" if is_expired else invitation.state


def build_link(settings: Settings, code: str) -> str:
    return f"{settings.public_url}/invite/{code}"


def require_display_name(user: User) -> None:
    if user.display_name is None:
        raise ProfileIncompleteError("displayName must be set before adding friends")


def create_invitation(db_session: Session, user: User, email: str | None) -> Invitation:
    require_display_name(user)
    code = generate_code()
    while db_session.get(Invitation, code) is not None:
        code = generate_code()
    now = datetime.now(UTC)
    invitation = Invitation(
        code=code, from_user=user, email=email, created_at=now, expires_at=now + INVITATION_LIFETIME
    )
    db_session.add(invitation)
    publish_event(db_session, user.id, "friends")
    return invitation


def list_pending_invitations(db_session: Session, user_id: UUID) -> Sequence[Invitation]:
    return db_session.scalars(
        select(Invitation)
        .filter_by(from_user_id=user_id, state="pending")
        .where(Invitation.expires_at > datetime.now(UTC))
        .order_by(Invitation.created_at.desc())
    ).all()


def find_invitation(db_session: Session, code_text: str) -> Invitation | None:
    return db_session.scalar(select(Invitation).filter_by(code=parse_code(code_text)))


def lock_invitation(db_session: Session, code_text: str) -> Invitation:
    """Locks the sender first, as account deletion does, so that the two cannot deadlock."""
    has_code = Invitation.code == parse_code(code_text)
    sender_query = select(User.id).join(Invitation).where(has_code)
    db_session.execute(sender_query.with_for_update(read=True, key_share=True, of=User))
    invitation = db_session.scalar(select(Invitation).where(has_code).with_for_update())
    if invitation is None:
        raise UnknownInvitationError
    return invitation


def accept_invitation(db_session: Session, user: User, code_text: str) -> UUID:
    """Returns the sender's id. An invitation from an existing friend stays pending."""
    require_display_name(user)
    invitation = lock_invitation(db_session, code_text)
    if invitation.from_user_id == user.id:
        raise SelfInvitationError(f"code={invitation.code} belongs to the current user")
    state = get_current_state(invitation)
    if state != "pending":
        raise ERROR_TYPES_BY_STATE[state](f"code={invitation.code} has state={state}")
    if create_friendship(db_session, user.id, invitation.from_user_id):
        invitation.state = "accepted"
    return invitation.from_user_id


def revoke_invitation(db_session: Session, user_id: UUID, code_text: str) -> None:
    invitation = lock_invitation(db_session, code_text)
    if invitation.from_user_id != user_id:
        raise UnknownInvitationError
    if invitation.state == "accepted":
        raise UsedInvitationError(f"code={invitation.code} has state=accepted")
    invitation.state = "revoked"
    publish_event(db_session, user_id, "friends")


def clear_recipient_email(db_session: Session, user: User) -> None:
    """Removes the address of `user` from other users' invitations. Their codes stay valid."""
    db_session.execute(
        update(Invitation)
        .where(Invitation.email == user.email, Invitation.from_user_id != user.id)
        .values(email=None)
    )
