from pydantic import BaseModel


class MapSettings(BaseModel):
    pass
