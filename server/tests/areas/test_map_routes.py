import pytest
from pydantic import ValidationError

from firnline.areas.map_router import FONT_STACK, GLYPH_DIRECTORY
from firnline.areas.settings import MapSettings

URL_TEMPLATE = "https://tiles.example.com/{z}/{x}/{y}.png"


@pytest.fixture
def yandex_settings(tmp_path):
    logo_path = tmp_path / "logo.png"
    logo_path.write_bytes(b"logo")
    return {"yandex_api_key": "key&1", "yandex_logo_path": logo_path}


@pytest.fixture
def get_layers(client, user, settings):
    def get_layers_with_settings(**map_settings):
        settings.map = MapSettings(**map_settings)
        return client.get("/map/layers", headers=user.headers).json()

    return get_layers_with_settings


def test_layers_are_null_until_configured(get_layers):
    layers = get_layers()

    assert (layers["standard"], layers["satellite"]) == (None, None)


def test_yandex_template_has_the_key_and_the_web_mercator_projection(get_layers, yandex_settings):
    assert get_layers(**yandex_settings)["standard"]["urlTemplate"] == (
        "https://tiles.api-maps.yandex.ru/v1/tiles/?apikey=key%261&lang=en_US&l=map"
        "&projection=web_mercator&scale=2&x={x}&y={y}&z={z}"
    )


def test_logo_is_served_without_a_token(client, get_layers, yandex_settings):
    logo_url = get_layers(**yandex_settings)["standard"]["logoUrl"]

    assert client.get(logo_url).content == b"logo"


def test_standard_template_overrides_yandex(get_layers, yandex_settings):
    layer = get_layers(standard_url_template=URL_TEMPLATE, **yandex_settings)["standard"]

    assert (layer["urlTemplate"], layer["logoUrl"]) == (URL_TEMPLATE, None)


def test_satellite_layer_comes_from_the_settings(get_layers):
    layer = get_layers(satellite_url_template=URL_TEMPLATE, satellite_attribution="©")["satellite"]

    assert (layer["urlTemplate"], layer["attribution"]) == (URL_TEMPLATE, "©")


def test_yandex_key_requires_the_logo():
    with pytest.raises(ValidationError, match="MAP_YANDEX_LOGO_PATH"):
        MapSettings(yandex_api_key="key")


def test_template_requires_placeholders():
    with pytest.raises(ValidationError, match="must contain"):
        MapSettings(satellite_url_template="https://tiles.example.com/")


def test_glyphs_are_served_without_a_token(client, get_layers):
    response = client.get(get_layers()["glyphsUrl"].format(fontstack=FONT_STACK, range="256-511"))

    assert response.content == (GLYPH_DIRECTORY / "256-511.pbf").read_bytes()


def test_range_outside_the_font_is_a_font_stack_without_glyphs(client):
    response = client.get(f"/map/glyphs/{FONT_STACK}/33280-33535.pbf")

    assert response.content == b"\x0a\x26\x0a\x1d" + FONT_STACK.encode() + b"\x12\x05empty"


def test_other_font_stack_is_not_found(client):
    assert client.get("/map/glyphs/Arial/0-255.pbf").status_code == 404
