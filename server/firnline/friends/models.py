from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from firnline.database import Base
from firnline.users.models import User

InvitationState = Literal["pending", "accepted", "expired", "revoked"]


class Friendship(Base):
    """One row per pair of friends, with the smaller id in `user_a_id`."""

    __tablename__ = "friendships"
    __table_args__ = (CheckConstraint("user_a_id < user_b_id", name="ordered_pair"),)

    user_a_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    user_b_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    since: Mapped[datetime]


class Invitation(Base):
    __tablename__ = "invitations"

    code: Mapped[str] = mapped_column(primary_key=True)
    from_user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # The address that the invitation was mailed to. Anyone who has the code can accept it.
    email: Mapped[str | None] = mapped_column(index=True)
    # "expired" is not stored; it follows from `expires_at`.
    state: Mapped[InvitationState] = mapped_column(String, default="pending")
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    from_user: Mapped[User] = relationship()
