"""Adapters for external systems. An entry point passes them to `create_app`."""

from dataclasses import dataclass

from firnline.billing.verifier import PurchaseVerifier
from firnline.files.store import FileStore
from firnline.forecasts.provider import ForecastProvider
from firnline.mail.sender import MailSender


@dataclass(frozen=True)
class Services:
    file_store: FileStore
    forecast_provider: ForecastProvider
    mail_sender: MailSender
    purchase_verifier: PurchaseVerifier
