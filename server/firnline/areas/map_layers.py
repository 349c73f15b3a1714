from urllib.parse import urlencode

from firnline.areas.schemas import TileLayer
from firnline.areas.settings import MapSettings

YANDEX_TILES_URL = "https://tiles.api-maps.yandex.ru/v1/tiles/"
YANDEX_TERMS_URL = "https://yandex.com/legal/maps_termsofuse/"
YANDEX_MAX_ZOOM = 20


def build_standard_layer(settings: MapSettings, logo_url: str) -> TileLayer | None:
    if settings.standard_url_template is not None:
        return TileLayer(
            url_template=settings.standard_url_template,
            max_zoom=settings.standard_max_zoom,
            attribution=settings.standard_attribution,
            attribution_url=settings.standard_attribution_url,
            logo_url=None,
        )
    if settings.yandex_api_key is None:
        return None
    parameters = {
        "apikey": settings.yandex_api_key.get_secret_value(),
        "lang": "en_US",
        "l": "map",
        # The default projection is elliptical, which shifts tiles by about 21 km in the Alps.
        "projection": "web_mercator",
        "scale": 2,
    }
    return TileLayer(
        url_template=f"{YANDEX_TILES_URL}?{urlencode(parameters)}" + "&x={x}&y={y}&z={z}",
        max_zoom=YANDEX_MAX_ZOOM,
        attribution="© Yandex",
        attribution_url=YANDEX_TERMS_URL,
        logo_url=logo_url,
    )


def build_satellite_layer(settings: MapSettings) -> TileLayer | None:
    if settings.satellite_url_template is None:
        return None
    return TileLayer(
        url_template=settings.satellite_url_template,
        max_zoom=settings.satellite_max_zoom,
        attribution=settings.satellite_attribution,
        attribution_url=settings.satellite_attribution_url,
        logo_url=None,
    )
