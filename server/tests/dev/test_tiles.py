from io import BytesIO

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from PIL import Image

from dev.server.tiles.cache import get_cache_directory
from dev.server.tiles.router import router
from dev.server.tiles.settings import create_map_settings
from dev.server.tiles.surface import MARGIN_SAMPLE_COUNT, sample_surface

RESORT_TILE = {"z": 13, "x": 4430, "y": 2926}


@pytest.fixture(autouse=True)
def clear_map_variables(monkeypatch):
    for name in ("YANDEX_API_KEY", "STANDARD_URL_TEMPLATE", "SATELLITE_URL_TEMPLATE"):
        monkeypatch.delenv(f"MAP_{name}", raising=False)


@pytest.fixture
def tile_client(tmp_path):
    app = FastAPI()
    app.include_router(router, prefix="/dev")
    app.dependency_overrides[get_cache_directory] = lambda: tmp_path
    return TestClient(app)


@pytest.mark.parametrize("setting", ["standard_url_template", "satellite_url_template"])
@pytest.mark.parametrize("tile", [RESORT_TILE, {"z": 0, "x": 0, "y": 0}, {"z": 17, "x": 9, "y": 9}])
def test_url_templates_serve_images_anywhere(tile_client, setting, tile):
    url_template = getattr(create_map_settings("http://testserver"), setting)

    response = tile_client.get(url_template.format(**tile))

    assert Image.open(BytesIO(response.content)).size == (512, 512)


@pytest.mark.parametrize("tile_path", ["18/0/0", "-1/0/0", "2/4/0", "2/0/-1"])
def test_rejects_a_tile_outside_the_grid(tile_client, tile_path):
    assert tile_client.get(f"/dev/tiles/standard/{tile_path}").status_code == 404


def test_serves_a_repeated_request_from_disk(tile_client, tmp_path):
    tile_client.get("/dev/tiles/standard/0/0/0")
    [cached_path] = tmp_path.rglob("*.png")
    cached_path.write_bytes(b"cached")

    assert tile_client.get("/dev/tiles/standard/0/0/0").content == b"cached"


def test_allows_clients_to_cache_tiles(tile_client):
    response = tile_client.get("/dev/tiles/standard/0/0/0")

    assert response.headers["Cache-Control"] == "public, max-age=86400"


@pytest.mark.parametrize(
    ("west_x", "east_x"), [(4430, 4431), (8191, 0)], ids=["resort", "antimeridian"]
)
def test_neighboring_tiles_agree_where_they_overlap(west_x, east_x):
    overlap = 2 * MARGIN_SAMPLE_COUNT

    west, east = sample_surface(13, west_x, 2926), sample_surface(13, east_x, 2926)

    assert west.elevation_m[:, -overlap:] == pytest.approx(east.elevation_m[:, :overlap], abs=0.01)


def test_a_yandex_key_replaces_only_the_standard_layer(monkeypatch, tmp_path):
    logo_path = tmp_path / "logo.png"
    logo_path.touch()
    monkeypatch.setenv("MAP_YANDEX_API_KEY", "test-key")
    monkeypatch.setenv("MAP_YANDEX_LOGO_PATH", str(logo_path))

    settings = create_map_settings("http://testserver")

    assert settings.standard_url_template is None
    assert settings.satellite_url_template.startswith("http://testserver/dev/tiles/")
