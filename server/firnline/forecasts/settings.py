from pydantic import BaseModel, HttpUrl, SecretStr


class WeatherSettings(BaseModel):
    # An Open-Meteo instance. There is no default: the free host excludes commercial use.
    base_url: HttpUrl | None = None
    api_key: SecretStr | None = None
