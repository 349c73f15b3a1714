from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, status
from fastapi.responses import FileResponse

from dev.server.tiles.cache import Layer, get_cache_directory, get_or_render_tile
from dev.server.tiles.settings import MAX_ZOOM

CACHE_MAX_AGE_SEC = 24 * 60 * 60

router = APIRouter()


@router.get("/tiles/{layer}/{zoom}/{x}/{y}")
def get_tile(
    layer: Layer,
    zoom: int,
    x: int,
    y: int,
    cache_directory: Annotated[Path, Depends(get_cache_directory)],
) -> FileResponse:
    if not (0 <= zoom <= MAX_ZOOM and 0 <= x < 2**zoom and 0 <= y < 2**zoom):
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"No tile at {zoom=}, {x=}, {y=}")
    return FileResponse(
        get_or_render_tile(cache_directory, layer, zoom, x, y),
        headers={"Cache-Control": f"public, max-age={CACHE_MAX_AGE_SEC}"},
    )
