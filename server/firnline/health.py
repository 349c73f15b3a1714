from fastapi import APIRouter
from sqlalchemy import select

from firnline.dependencies import DatabaseSession
from firnline.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: str


@router.get("/health")
def get_health(db_session: DatabaseSession) -> HealthResponse:
    db_session.execute(select(1))
    return HealthResponse(status="ok")
