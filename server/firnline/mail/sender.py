from typing import Protocol


class MailSender(Protocol):
    pass
