from pydantic import BaseModel


class WeatherSettings(BaseModel):
    pass
