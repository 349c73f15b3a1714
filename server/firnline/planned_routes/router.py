from uuid import UUID

from fastapi import APIRouter

from firnline.auth.dependencies import CurrentUser, LockedUser
from firnline.dependencies import DatabaseSession
from firnline.planned_routes import service
from firnline.planned_routes.models import PlannedRoute
from firnline.planned_routes.schemas import (
    PlannedRoutePage,
    PlannedRouteResponse,
    PlannedRouteUpdate,
)
from firnline.sync.schemas import Cursor
from firnline.sync.service import delete_record, list_changes

router = APIRouter(prefix="/planned-routes", tags=["planned_routes"])


@router.get("")
def list_planned_route_changes(
    user: CurrentUser, db_session: DatabaseSession, since: Cursor = None
) -> PlannedRoutePage:
    return PlannedRoutePage.model_validate(list_changes(db_session, PlannedRoute, user.id, since))


@router.put("/{route_id}")
def save_planned_route(
    route_id: UUID, update: PlannedRouteUpdate, user: LockedUser, db_session: DatabaseSession
) -> PlannedRouteResponse:
    route = service.save_planned_route(db_session, user.id, route_id, update)
    return PlannedRouteResponse.model_validate(route)


@router.delete("/{route_id}", status_code=204)
def delete_planned_route(route_id: UUID, user: LockedUser, db_session: DatabaseSession) -> None:
    delete_record(db_session, PlannedRoute, user.id, route_id)
