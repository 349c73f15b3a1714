import asyncio

from aiosmtplib import SMTPRecipientRefused, SMTPRecipientsRefused
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from pydantic import NameEmail

from firnline.mail.addresses import encode_email
from firnline.mail.sender import MailMessage, MailSender, RecipientRejectedError
from firnline.mail.settings import MailSettings

SMTP_TIMEOUT_SEC = 20
ADDRESS_FAILURE_CODES = (501, 550, 551, 553, 556)
POLICY_STATUS_PREFIX = "5.7."


def is_address_failure(refusal: SMTPRecipientRefused) -> bool:
    """Excludes policy refusals such as "relaying denied", which the operator can correct."""
    is_policy_refusal = refusal.message.startswith(POLICY_STATUS_PREFIX)
    return refusal.code in ADDRESS_FAILURE_CODES and not is_policy_refusal


class SmtpMailSender:
    def __init__(self, config: ConnectionConfig) -> None:
        self.client = FastMail(config)

    def send_mail(self, message: MailMessage) -> None:
        # Mail clients prefer the last alternative, so the HTML part comes second.
        schema = MessageSchema(
            recipients=[NameEmail(name="", email=encode_email(message.to))],
            subject=message.subject,
            subtype=MessageType.plain,
            body=message.text,
            alternative_body=message.html,
            multipart_subtype=MultipartSubtypeEnum.alternative,
        )
        try:
            asyncio.run(self.client.send_message(schema))
        except SMTPRecipientsRefused as error:
            [refusal] = error.recipients
            if is_address_failure(refusal):
                raise RecipientRejectedError(f"RCPT failed with code={refusal.code}") from error
            raise


def create_mail_sender(settings: MailSettings) -> MailSender:
    if settings.host is None or settings.from_address is None:
        raise ValueError("Set SMTP_HOST and SMTP_FROM_ADDRESS")
    return SmtpMailSender(
        ConnectionConfig(
            MAIL_SERVER=settings.host,
            MAIL_PORT=settings.port,
            MAIL_STARTTLS=settings.security == "starttls",
            MAIL_SSL_TLS=settings.security == "tls",
            USE_CREDENTIALS=settings.username != "",
            MAIL_USERNAME=settings.username,
            MAIL_PASSWORD=settings.password,
            MAIL_FROM=settings.from_address,
            MAIL_FROM_NAME="Firnline",
            TIMEOUT=SMTP_TIMEOUT_SEC,
        )
    )
