from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from firnline.database import Base


class CachedForecast(Base):
    __tablename__ = "cached_forecasts"

    area_id: Mapped[UUID] = mapped_column(
        ForeignKey("ski_areas.id", ondelete="CASCADE"), primary_key=True
    )
    # A `Forecast`. NULL beside a `fetched_at` means that the provider has no data for the area.
    payload: Mapped[dict[str, object] | None] = mapped_column(JSONB(none_as_null=True))
    # NULL until the provider has answered once.
    fetched_at: Mapped[datetime | None]
    # The provider is not called before this time.
    next_refresh_at: Mapped[datetime]
    # While true, `next_refresh_at` is the expiry of the lease of the request that is refreshing.
    is_refreshing: Mapped[bool]
