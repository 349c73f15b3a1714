from abc import abstractmethod
from dataclasses import dataclass
from datetime import timedelta
from typing import ClassVar

from pydantic import BaseModel, ConfigDict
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

    # A payload can hold a single-use link, and the worker logs validation errors.
    model_config = ConfigDict(hide_input_in_errors=True)

    # Stored in outbox rows, so it must stay the same across releases.
    name: ClassVar[str]
    # When set, the job has one permanent outbox row, with an empty payload.
    interval: ClassVar[timedelta | None] = None
    # When set, the job is discarded after this many failures.
    max_attempt_count: ClassVar[int | None] = None

    @abstractmethod
    def run(self, context: JobContext) -> None: ...
