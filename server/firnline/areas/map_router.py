"""The map renderer sends no token, so the logo and the glyphs are public."""

import pathlib
from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from firnline.areas.map_layers import build_satellite_layer, build_standard_layer
from firnline.areas.schemas import MapLayersResponse
from firnline.auth.dependencies import CurrentUser
from firnline.dependencies import AppSettings
from firnline.errors import NotFoundError

FONT_STACK = "AtkinsonHyperlegibleNext-Bold"
GLYPH_DIRECTORY = pathlib.Path(__file__).parent / "glyphs"
CACHE_HEADERS = {"Cache-Control": "public, max-age=2592000"}

router = APIRouter(prefix="/map")


@router.get("/layers")
def get_map_layers(_user: CurrentUser, settings: AppSettings) -> MapLayersResponse:
    return MapLayersResponse(
        standard=build_standard_layer(settings.map, logo_url=f"{settings.public_url}/map/logo"),
        satellite=build_satellite_layer(settings.map),
        glyphs_url=settings.public_url + "/map/glyphs/{fontstack}/{range}.pbf",
        tile_cache_max_age_days=settings.map.tile_cache_max_age_days,
    )


@router.get("/logo", response_class=FileResponse)
def get_map_logo(settings: AppSettings) -> FileResponse:
    if settings.map.yandex_logo_path is None:
        raise NotFoundError("MAP_YANDEX_LOGO_PATH is not set")
    return FileResponse(settings.map.yandex_logo_path, headers=CACHE_HEADERS)


@router.get("/glyphs/{font_stack}/{glyph_range}.pbf", response_class=FileResponse)
def get_glyphs(
    font_stack: str, glyph_range: Annotated[str, Path(pattern=r"^[0-9]{1,7}-[0-9]{1,7}$")]
) -> FileResponse:
    """A range that the font lacks is empty: on an error, MapLibre would drop the tile's labels."""
    if font_stack != FONT_STACK:
        raise NotFoundError(f"font_stack must be {FONT_STACK}")
    range_path = GLYPH_DIRECTORY / f"{glyph_range}.pbf"
    return FileResponse(
        range_path if range_path.exists() else GLYPH_DIRECTORY / "empty.pbf",
        headers=CACHE_HEADERS,
        media_type="application/x-protobuf",
    )
