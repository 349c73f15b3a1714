from datetime import datetime

from sqlalchemy import JSON, Index
from sqlalchemy.orm import Mapped, mapped_column

from firnline.sync.models import SyncedRecord


class PlannedRoute(SyncedRecord):
    __tablename__ = "planned_routes"
    __table_args__ = (Index(None, "user_id", "revision"),)
    record_type = "plannedRoutes"

    area_id: Mapped[str]
    name: Mapped[str]
    feature_ids: Mapped[list[str]] = mapped_column(JSON)
    steps: Mapped[list[dict[str, object]]] = mapped_column(JSON)
    distance_m: Mapped[float]
    vertical_m: Mapped[float]
    updated_at: Mapped[datetime]
