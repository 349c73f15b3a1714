from pydantic_settings import BaseSettings

from firnline.areas.settings import MapSettings
from firnline.settings import Settings

MAX_ZOOM = 17
ATTRIBUTION = "Generated terrain"


class MapEnvironment(BaseSettings):
    model_config = Settings.model_config

    map: MapSettings = MapSettings()


def create_map_settings(public_url: str) -> MapSettings:
    """Uses the stand-in tiles for each layer that the MAP_* variables leave unconfigured."""
    settings = MapEnvironment().map
    if settings.yandex_api_key is None and settings.standard_url_template is None:
        settings.standard_url_template = public_url + "/dev/tiles/standard/{z}/{x}/{y}"
        settings.standard_max_zoom = MAX_ZOOM
        settings.standard_attribution = ATTRIBUTION
    if settings.satellite_url_template is None:
        settings.satellite_url_template = public_url + "/dev/tiles/satellite/{z}/{x}/{y}"
        settings.satellite_max_zoom = MAX_ZOOM
        settings.satellite_attribution = ATTRIBUTION
    return settings
