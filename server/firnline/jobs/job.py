from abc import abstractmethod
from dataclasses import dataclass
from datetime import timedelta
from typing import ClassVar

from pydantic import BaseModel
from sqlalchemy.orm import Session

from firnline.services import Services
from firnline.settings import Settings


@dataclass(frozen=True)
class JobContext:
    db_session: Session
    settings: Settings
    services: Services


class Job(BaseModel):
    """Background work; the fields are its payload. `run` must be idempotent: it can repeat."""

    # Stored in outbox rows, so it must stay the same across releases.
    name: ClassVar[str]
    # When set, the worker also enqueues the job at this interval, with an empty payload.
    interval: ClassVar[timedelta | None] = None

    @abstractmethod
    def run(self, context: JobContext) -> None: ...
