"""Production entry point: `uvicorn --factory firnline.production:create_production_app`."""

from fastapi import FastAPI

from firnline.access_log import install_access_log_filter
from firnline.billing.store_verifier import create_purchase_verifier
from firnline.files.store import create_file_store
from firnline.forecasts.open_meteo import create_forecast_provider
from firnline.mail.smtp import create_mail_sender
from firnline.main import create_app
from firnline.services import Services
from firnline.settings import Settings


def create_production_services(settings: Settings) -> Services:
    return Services(
        file_store=create_file_store(settings.files),
        forecast_provider=create_forecast_provider(settings.weather),
        mail_sender=create_mail_sender(settings.smtp),
        purchase_verifier=create_purchase_verifier(settings.billing),
    )


def create_production_app() -> FastAPI:
    install_access_log_filter()
    settings = Settings()
    return create_app(settings, create_production_services(settings))
