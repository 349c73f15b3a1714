from typing import Annotated, Self

from pydantic import AfterValidator, BaseModel, Field, FilePath, SecretStr, model_validator


def validate_url_template(url_template: str) -> str:
    if not all(placeholder in url_template for placeholder in ("{z}", "{x}", "{y}")):
        raise ValueError("a tile URL template must contain {z}, {x} and {y}")
    return url_template


TileUrlTemplate = Annotated[str, AfterValidator(validate_url_template)]
ZoomLevel = Annotated[int, Field(ge=0, le=22)]


class MapSettings(BaseModel):
    yandex_api_key: SecretStr | None = None
    yandex_logo_path: FilePath | None = None

    # Replaces Yandex as the standard layer.
    standard_url_template: TileUrlTemplate | None = None
    standard_max_zoom: ZoomLevel = 18
    standard_attribution: str = ""
    standard_attribution_url: str | None = None

    satellite_url_template: TileUrlTemplate | None = None
    satellite_max_zoom: ZoomLevel = 18
    satellite_attribution: str = ""
    satellite_attribution_url: str | None = None

    # 0 limits offline packs to overlays.
    tile_cache_max_age_days: int = Field(default=30, ge=0)

    @model_validator(mode="after")
    def require_yandex_logo(self) -> Self:
        if self.yandex_api_key is not None and self.yandex_logo_path is None:
            raise ValueError(
                "MAP_YANDEX_API_KEY requires MAP_YANDEX_LOGO_PATH: the logo must appear on the map"
            )
        return self
