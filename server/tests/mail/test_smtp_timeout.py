import socket

import pytest
from fastapi_mail.errors import ConnectionErrors

from firnline.mail import smtp
from firnline.mail.sender import MailMessage
from firnline.mail.settings import MailSettings

MESSAGE = MailMessage(to="skier@example.com", subject="Subject", text="Text", html="<p>Text")


def test_server_that_never_replies_causes_a_timeout(monkeypatch):
    monkeypatch.setattr(smtp, "SMTP_TIMEOUT_SEC", 1)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        host, port = listener.getsockname()
        settings = MailSettings(host=host, port=port, from_address="firnline@example.com")

        with pytest.raises(ConnectionErrors, match="Timed out"):
            smtp.create_mail_sender(settings).send_mail(MESSAGE)
