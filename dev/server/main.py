"""Development entry point: the production app with stand-in services and routes under /dev."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server import logins, mailbox
from dev.server.forecast_provider import GeneratedForecastProvider
from dev.server.purchase_verifier import DevPurchaseVerifier
from dev.server.settings import PREVIEW_URL, create_dev_settings, get_data_directory
from dev.server.tiles.router import router as tiles_router
from firnline.files.directory_store import DirectoryFileStore
from firnline.main import create_app
from firnline.middleware import SERVER_TIME_HEADER
from firnline.services import Services


def create_dev_services() -> Services:
    return Services(
        file_store=DirectoryFileStore(get_data_directory() / "files"),
        forecast_provider=GeneratedForecastProvider(),
        mail_sender=mailbox.MailboxSender(get_data_directory() / "mail"),
        purchase_verifier=DevPurchaseVerifier(),
    )


def create_dev_app() -> FastAPI:
    app = create_app(create_dev_settings(), create_dev_services())
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[PREVIEW_URL],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER, "ETag", "Retry-After"],
    )
    for router in (logins.router, mailbox.router, tiles_router):
        app.include_router(router, prefix="/dev", include_in_schema=False)
    return app
