from uuid import UUID

from sqlalchemy.orm import Session

from firnline.events.publisher import publish_event
from firnline.planned_routes.models import PlannedRoute
from firnline.planned_routes.schemas import PlannedRouteUpdate
from firnline.sync.service import clamp_timestamp, find_record


def save_planned_route(
    db_session: Session, user_id: UUID, route_id: UUID, update: PlannedRouteUpdate
) -> PlannedRoute:
    """Keeps and returns the newer of `update` and the stored route."""
    route = find_record(db_session, PlannedRoute, user_id, route_id)
    if route is None:
        route = PlannedRoute(user_id=user_id, id=route_id)
    elif update.updated_at <= route.updated_at:
        return route

    route.area_id = update.area_id
    route.name = update.name
    route.feature_ids = update.feature_ids
    route.steps = [step.model_dump(mode="json", by_alias=True) for step in update.steps]
    route.distance_m = update.distance_m
    route.vertical_m = update.vertical_m
    route.updated_at = clamp_timestamp(update.updated_at)
    db_session.add(route)
    publish_event(db_session, user_id, "plannedRoutes")
    return route
