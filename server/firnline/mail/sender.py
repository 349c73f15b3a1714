from typing import Protocol

from pydantic import BaseModel


class MailMessage(BaseModel):
    to: str
    subject: str
    text: str
    html: str


class RecipientRejectedError(Exception):
    """The mail server refuses the recipient permanently, so a retry cannot succeed."""


class MailSender(Protocol):
    def send_mail(self, message: MailMessage) -> None:
        """Any exception other than `RecipientRejectedError` causes a retry."""
