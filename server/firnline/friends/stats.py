"""Reads friends with their totals in two queries, for any number of friends and days."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select, true
from sqlalchemy.orm import Bundle, Session

from firnline.days.models import SeasonStats, SkiDay
from firnline.errors import NotFoundError
from firnline.friends.friendships import select_friendships
from firnline.friends.schemas import FriendResponse, FriendStatsResponse
from firnline.users.models import User

# The last day of each `SeasonStats` row, found with one index lookup.
LATEST_DAY = (
    select(
        SkiDay.local_date,
        SkiDay.run_count,
        SkiDay.distance_m,
        SkiDay.vertical_m,
        SkiDay.moving_sec,
        SkiDay.max_speed_kmh,
    )
    .where(SkiDay.user_id == SeasonStats.user_id, SkiDay.season == SeasonStats.season)
    .order_by(SkiDay.started_at.desc())
    .limit(1)
    .lateral()
)
SEASONS_QUERY = (
    select(SeasonStats.__table__, LATEST_DAY.c.local_date.label("last_skied_date"))
    .join_from(SeasonStats, LATEST_DAY, true())
    .order_by(SeasonStats.season.desc())
)


def select_friends(user_id: UUID) -> Select[UUID, str | None, datetime]:
    friendships = select_friendships(user_id)
    return (
        select(User.id, User.display_name, friendships.c.since)
        .join(friendships, friendships.c.friend_id == User.id)
        .order_by(friendships.c.since)
    )


def list_friends(db_session: Session, user_id: UUID) -> list[FriendResponse]:
    friends = db_session.execute(select_friends(user_id)).all()
    friend_ids = [friend.id for friend in friends]
    seasons_by_user_id = defaultdict(list)
    for season in db_session.execute(SEASONS_QUERY.where(SeasonStats.user_id.in_(friend_ids))):
        seasons_by_user_id[season.user_id].append(season._asdict())
    return [
        FriendResponse(**friend._asdict(), seasons=seasons_by_user_id[friend.id])
        for friend in friends
    ]


def get_friend_stats(db_session: Session, user_id: UUID, friend_id: UUID) -> FriendStatsResponse:
    friend = db_session.execute(select_friends(user_id).where(User.id == friend_id)).one_or_none()
    if friend is None:
        raise NotFoundError(f"friend_id={friend_id} is not a friend of the current user")
    seasons = db_session.execute(
        SEASONS_QUERY.add_columns(Bundle("latest_day", *LATEST_DAY.c)).where(
            SeasonStats.user_id == friend_id
        )
    )
    return FriendStatsResponse(**friend._asdict(), seasons=seasons.all())
