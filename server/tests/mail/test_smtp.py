import socket
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy

import pytest
import time_machine
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from fastapi_mail.errors import ConnectionErrors

from firnline.jobs.outbox import enqueue_job
from firnline.mail.jobs import SendMailJob
from firnline.mail.sender import MailMessage
from firnline.mail.settings import MailSettings
from firnline.mail.smtp import create_mail_sender

MESSAGE = MailMessage(to="skier@example.com", subject="Račun", text="Živjo", html="<p>Živjo</p>")


class RecordingHandler:
    def __init__(self):
        self.recipient_replies = []
        self.recipients = []
        self.messages = []
        self.credentials = None

    def authenticate_client(self, _server, _session, _envelope, _mechanism, credentials):
        self.credentials = tuple(credentials)
        return AuthResult(success=True)

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if self.recipient_replies:
            return self.recipient_replies.pop()
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.recipients += envelope.rcpt_tos
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def create_sender(handler):
    controller = Controller(
        handler,
        hostname="127.0.0.1",
        port=find_free_port(),
        authenticator=handler.authenticate_client,
        auth_require_tls=False,
    )
    defaults = {
        "host": controller.hostname,
        "port": controller.port,
        "security": "none",
        "from_address": "hello@example.com",
    }
    controller.start()
    yield lambda **overrides: create_mail_sender(MailSettings(**defaults | overrides))
    controller.stop()


@pytest.fixture
def services(services, create_sender):
    return replace(services, mail_sender=create_sender())


def test_message_arrives_with_text_and_html(create_sender, handler):
    create_sender().send_mail(MESSAGE)

    [message] = handler.messages
    assert (message["From"], message["To"]) == ("Firnline <hello@example.com>", MESSAGE.to)
    assert message["Subject"] == MESSAGE.subject
    assert message.get_body(["plain"]).get_content() == MESSAGE.text
    assert message.get_body(["html"]).get_content() == MESSAGE.html


def test_international_domain_is_encoded(create_sender, handler):
    create_sender().send_mail(MESSAGE.model_copy(update={"to": "skier@sölden.example.com"}))

    assert handler.recipients == ["skier@xn--slden-jua.example.com"]


@pytest.mark.parametrize("subject", ["Ski\u2028Bcc: a@example.com", "=?utf-8?q?=0ABcc:_a?="])
def test_subject_cannot_add_a_header(create_sender, handler, subject):
    create_sender().send_mail(MESSAGE.model_copy(update={"subject": subject}))

    assert handler.recipients == [MESSAGE.to]
    assert "Bcc" not in handler.messages[0]


def test_credentials_are_sent_when_configured(create_sender, handler):
    create_sender(username="firnline", password="secret").send_mail(MESSAGE)

    assert handler.credentials == (b"firnline", b"secret")


def test_starttls_does_not_fall_back_to_plain_text(create_sender):
    with pytest.raises(ConnectionErrors, match="STARTTLS"):
        create_sender(security="starttls").send_mail(MESSAGE)


@pytest.mark.parametrize(
    ("reply", "expected_count"),
    [
        ("451 Try later", 1),
        ("530 Authentication required", 1),
        ("550 5.7.1 Relaying denied", 1),
        ("550 5.1.1 Unknown user", 0),
    ],
)
def test_refused_mail_is_retried_unless_the_address_is_undeliverable(
    session_factory, run_jobs, handler, reply, expected_count
):
    handler.recipient_replies = [reply]
    with session_factory.begin() as db_session:
        enqueue_job(db_session, SendMailJob(message=MESSAGE))
    run_jobs()

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=1)):
        run_jobs()

    assert len(handler.messages) == expected_count


def test_missing_settings_are_named():
    with pytest.raises(ValueError, match="SMTP_HOST and SMTP_FROM_ADDRESS"):
        create_mail_sender(MailSettings())
