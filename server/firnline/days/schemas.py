"""Mirrors src/core/track/types.ts and src/core/day/types.ts."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from firnline.areas.schemas import Difficulty, LiftType
from firnline.days.track_format import MAX_POINT_COUNT
from firnline.schemas import ApiModel, Timestamp
from firnline.sync.schemas import AreaId, ChangePage, Measurement, Title

MINUTES_PER_DAY = 24 * 60

Count = Annotated[int, Field(ge=0, le=MAX_POINT_COUNT)]


class TimeRange(ApiModel):
    """Unix milliseconds. A boundary chosen on a chart can be fractional."""

    start_t: float
    end_t: float


class PisteLabel(ApiModel):
    name: str | None
    ref: str | None
    difficulty: Difficulty | None
    is_ungroomed: bool


class LiftLabel(ApiModel):
    name: str | None
    lift_type: LiftType | None


class Run(TimeRange):
    index: int
    lap_index: int
    distance_m: float
    vertical_m: float
    avg_speed_kmh: float
    max_speed_kmh: float
    pistes: list[PisteLabel]


class Lap(ApiModel):
    index: int
    lift: LiftLabel | None


class TrackInterval(TimeRange):
    kind: Literal["run", "lift", "stationary", "vehicle", "signalGap"]


class Exclusion(TimeRange):
    reason: Literal["liftDown", "vehicle", "userExcluded"]
    distance_m: float
    vertical_m: float
    lift: LiftLabel | None


class DayEdits(ApiModel):
    trim: TimeRange | None
    included_ranges: list[TimeRange]
    excluded_ranges: list[TimeRange]


class DayAnalysis(ApiModel):
    distance_m: Measurement
    vertical_m: Measurement
    moving_sec: Measurement
    max_speed_kmh: Measurement
    run_count: Count
    lap_count: Count
    run_distance_m: Measurement
    run_vertical_m: Measurement
    runs: list[Run]
    laps: list[Lap]
    intervals: list[TrackInterval]
    exclusions: list[Exclusion]
    edits: DayEdits
    thumbnail: list[list[tuple[float, float]]]


class DayFields(ApiModel):
    started_at: Timestamp
    ended_at: Timestamp
    utc_offset_min: int = Field(ge=-MINUTES_PER_DAY, le=MINUTES_PER_DAY)
    health_saved: bool
    title: Title = Field(description="Empty for an untitled day.")
    title_updated_at: Timestamp
    area_id: AreaId | None
    area_name: Annotated[str, Field(pattern=r"^[^\x00]*$")] | None
    analysis_updated_at: Timestamp


class DayUpdate(DayFields):
    """The first upload fixes the start, end and UTC offset. The area belongs to the analysis."""

    analysis: DayAnalysis


class StoredDayFields(DayFields):
    id: UUID
    has_track: bool


class DayResponse(StoredDayFields):
    analysis: DayAnalysis


class DayPage(ChangePage[DayResponse]):
    pass
