from pathlib import Path

from fastapi import APIRouter

router = APIRouter()


class MailboxSender:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
