from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from firnline.database import Base

DifficultyConvention = Literal["europe", "north_america", "japan"]


class SkiArea(Base):
    """ODbL data, kept apart from user data. Rows are never deleted, because days refer to them."""

    __tablename__ = "ski_areas"
    __table_args__ = (
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            # A pending list would be scanned by every search until the next vacuum.
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Such as "openstreetmap:way/1" and "skimap.org:2". They identify the area across imports.
    source_keys: Mapped[list[str]] = mapped_column(ARRAY(String))
    name: Mapped[str]
    # Every variant of the name, in lower case and without diacritics.
    search_text: Mapped[str]
    # False once the area has closed: it is then found only by id.
    is_listed: Mapped[bool] = mapped_column(default=True)
    country: Mapped[str | None]
    west: Mapped[float]
    south: Mapped[float]
    east: Mapped[float]
    north: Mapped[float]
    base_elev_m: Mapped[int]
    top_elev_m: Mapped[int]
    lift_count: Mapped[int]
    difficulty_convention: Mapped[DifficultyConvention] = mapped_column(String)
    data_version: Mapped[int]
    # SHA-256 of everything that the app receives about the area.
    content_hash: Mapped[str]
    # The response body of GET /areas/{id}/features.
    features_gzip: Mapped[bytes] = mapped_column(deferred=True)

    @property
    def bbox(self) -> tuple[float, float, float, float]:
        return (self.west, self.south, self.east, self.north)
