from firnline.areas.settings import MapSettings


def create_map_settings(public_url: str) -> MapSettings:
    return MapSettings()
