from pydantic import BaseModel

APP_REDIRECT_URI = "firnline://auth/callback"


class AuthSettings(BaseModel):
    redirect_uris: list[str] = [APP_REDIRECT_URI]
