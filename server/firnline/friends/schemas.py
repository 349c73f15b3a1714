"""These models are all that a friend receives: no title, area, clock time, run or position."""

from datetime import date
from uuid import UUID

from firnline.mail.addresses import EmailAddress
from firnline.schemas import ApiModel, Timestamp


class InvitationCreate(ApiModel):
    """With an `email`, the server also mails the invitation."""

    email: EmailAddress | None = None


class InvitationResponse(ApiModel):
    code: str
    link: str
    email: str | None
    created_at: Timestamp
    expires_at: Timestamp


class FriendDay(ApiModel):
    local_date: date
    run_count: int
    distance_m: float
    vertical_m: float
    moving_sec: int
    max_speed_kmh: float


class FriendSeason(ApiModel):
    season: str
    days: int
    runs: int
    distance_m: float
    vertical_m: float
    moving_sec: int
    max_speed_kmh: float
    last_skied_date: date


class FriendSeasonDetail(FriendSeason):
    latest_day: FriendDay


class Friend(ApiModel):
    id: UUID
    display_name: str
    since: Timestamp


class FriendResponse(Friend):
    """`seasons` is ordered newest first and omits seasons without a day."""

    seasons: list[FriendSeason]


class FriendStatsResponse(Friend):
    seasons: list[FriendSeasonDetail]
