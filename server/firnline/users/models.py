from datetime import UTC, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from firnline.database import Base

Language = Literal["en", "sl", "hr", "de", "it", "fr"]
UnitSystem = Literal["metric", "imperial"]


class User(Base):
    """Every foreign key to this table uses ON DELETE CASCADE."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Lower case. Always verified: the row is created from the link in the verification mail.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # NULL until the user completes profile setup.
    display_name: Mapped[str | None]
    units: Mapped[UnitSystem] = mapped_column(String, default="metric")
    weight_kg: Mapped[float | None]
    health_export: Mapped[bool] = mapped_column(default=False)
    locale: Mapped[Language] = mapped_column(String, default="en")
    created_at: Mapped[datetime] = mapped_column(default=lambda: datetime.now(UTC))
