from uuid import UUID

from sqlalchemy import ColumnElement, Integer, func, null, select
from sqlalchemy.orm import Session

from firnline.areas.geometry import EARTH_RADIUS_M
from firnline.areas.models import SkiArea
from firnline.areas.name_search import prepare_name_search
from firnline.areas.schemas import AreaFilter, AreaMatchResponse, AreaResponse
from firnline.errors import NotFoundError

MAX_RESULT_COUNT = 20


def get_area(db_session: Session, area_id: UUID) -> SkiArea:
    area = db_session.get(SkiArea, area_id)
    if area is None:
        raise NotFoundError(f"No area has area_id={area_id}")
    return area


def build_distance_expression(lat: float, lon: float) -> ColumnElement[int]:
    """Haversine distance in meters to the nearest point of an area's bounding box."""
    nearest_lat = func.least(func.greatest(lat, SkiArea.south), SkiArea.north)
    nearest_lon = func.least(func.greatest(lon, SkiArea.west), SkiArea.east)
    lat_term = 1 - func.cosd(nearest_lat - lat)
    lon_term = func.cosd(lat) * func.cosd(nearest_lat) * (1 - func.cosd(nearest_lon - lon))
    haversine = func.least((lat_term + lon_term) * 0.5, 1)
    return (2 * EARTH_RADIUS_M * func.asin(func.sqrt(haversine))).cast(Integer)


def find_areas(db_session: Session, area_filter: AreaFilter) -> list[AreaMatchResponse]:
    """Orders by name relevance, then distance, then size. Only a `bbox` result is unlimited."""
    distance_m: ColumnElement[int] = null().cast(Integer)
    if area_filter.lat is not None and area_filter.lon is not None:
        distance_m = build_distance_expression(area_filter.lat, area_filter.lon)
    distance_column = distance_m.label("distance_m")
    statement = select(SkiArea, distance_column).where(SkiArea.is_listed)

    if area_filter.query is None:
        bbox_size = (SkiArea.east - SkiArea.west) * (SkiArea.north - SkiArea.south)
        statement = statement.order_by(distance_column, bbox_size)
    else:
        condition, relevance_order = prepare_name_search(db_session, area_filter.query)
        statement = statement.where(condition).order_by(
            *relevance_order, distance_column, SkiArea.lift_count.desc()
        )

    if area_filter.bbox is None:
        statement = statement.limit(MAX_RESULT_COUNT)
    else:
        west, south, east, north = area_filter.bbox
        statement = statement.where(
            SkiArea.west <= east,
            SkiArea.east >= west,
            SkiArea.south <= north,
            SkiArea.north >= south,
        )

    return [
        AreaMatchResponse(area=AreaResponse.model_validate(area), distance_m=area_distance_m)
        for area, area_distance_m in db_session.execute(statement.order_by(SkiArea.id))
    ]
