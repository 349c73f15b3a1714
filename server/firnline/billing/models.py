from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from firnline.billing.verifier import Store
from firnline.database import Base


class Subscription(Base):
    """The latest status that the store reported. The primary key binds it to one account."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(String, primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    plan_id: Mapped[str]
    is_active: Mapped[bool]
    will_renew: Mapped[bool]
    expires_at: Mapped[datetime]
    # NULL while a refresh job is enqueued, and once the subscription cannot recover.
    refresh_at: Mapped[datetime | None] = mapped_column(index=True)
