"""Server configuration, read from environment variables. `.env.example` lists them."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from firnline.areas.settings import MapSettings
from firnline.auth.settings import AuthSettings
from firnline.billing.settings import BillingSettings
from firnline.files.settings import FileSettings
from firnline.forecasts.settings import WeatherSettings
from firnline.mail.settings import MailSettings


class DatabaseSettings(BaseSettings):
    """The subset that migrations and data imports need."""

    # SMTP_HOST sets `settings.smtp.host`.
    model_config = SettingsConfigDict(
        env_nested_delimiter="_",
        env_nested_max_split=1,
        env_ignore_empty=True,
        hide_input_in_errors=True,
    )

    database_url: str


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    # Origin of this server as phones and mail recipients reach it.
    public_url: str = Field(pattern=r"^https?://[^/]+$")
    # Celery uses the application database when this is unset.
    broker_url: str | None = None

    auth: AuthSettings = AuthSettings()
    billing: BillingSettings = BillingSettings()
    files: FileSettings = FileSettings()
    map: MapSettings = MapSettings()
    smtp: MailSettings = MailSettings()
    weather: WeatherSettings = WeatherSettings()
