"""Stores outgoing mail in a directory that the worker and the server share, and displays it."""

import time
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Template

from dev.server.settings import get_data_directory
from firnline.files.directory_store import DirectoryFileStore
from firnline.mail.addresses import normalize_email
from firnline.mail.sender import MailMessage

MAILBOX_TEMPLATE_PATH = Path(__file__).with_suffix(".jinja")
MAX_DISPLAYED_MESSAGE_COUNT = 50

router = APIRouter(prefix="/mailbox")


class MailboxSender:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def send_mail(self, message: MailMessage) -> None:
        content = message.model_dump_json().encode()
        DirectoryFileStore(self.directory).write_file(f"{time.time_ns()}.json", content)


@router.get("/messages")
def list_messages(to: str | None = None) -> list[MailMessage]:
    """Returns the newest message first."""
    paths = sorted((get_data_directory() / "mail").glob("*.json"), reverse=True)
    messages = [MailMessage.model_validate_json(path.read_bytes()) for path in paths]
    return [message for message in messages if not to or message.to == normalize_email(to)]


@router.get("")
def show_mailbox(to: str | None = None) -> HTMLResponse:
    template = Template(MAILBOX_TEMPLATE_PATH.read_text(encoding="utf-8"), autoescape=True)
    return HTMLResponse(template.render(messages=list_messages(to)[:MAX_DISPLAYED_MESSAGE_COUNT]))
