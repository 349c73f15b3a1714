import os
from pathlib import Path

from pydantic import SecretStr
from sqlalchemy import make_url

from dev.server.database import get_database_url
from dev.server.tiles.settings import create_map_settings
from firnline.auth.settings import APP_REDIRECT_URI, AuthSettings
from firnline.settings import Settings

PUBLIC_URL = os.environ.get("PUBLIC_URL", "http://localhost:8000")
PREVIEW_URL = os.environ.get("PREVIEW_URL", "http://localhost:8081")


def get_data_directory() -> Path:
    """Holds the track files and mails that belong to the database at DATABASE_URL."""
    return Path(__file__).parents[2] / ".data" / str(make_url(get_database_url()).database)


def create_dev_settings() -> Settings:
    return Settings(
        database_url=get_database_url(),
        secret_key=SecretStr("insecure-key-for-development-only"),
        public_url=PUBLIC_URL,
        auth=AuthSettings(redirect_uris=[APP_REDIRECT_URI, f"{PREVIEW_URL}/auth-callback.html"]),
        map=create_map_settings(PUBLIC_URL),
    )
