from fastapi import APIRouter

router = APIRouter(tags=["planned_routes"])
