import logging
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from firnline.jobs.job import JobContext
from firnline.jobs.models import OutboxEntry
from firnline.jobs.registry import JOB_TYPES_BY_NAME
from firnline.services import Services
from firnline.settings import Settings

INITIAL_RETRY_DELAY_SEC = 5
MAX_RETRY_DELAY_SEC = 3600

logger = logging.getLogger(__name__)


def drain_outbox(
    session_factory: sessionmaker[Session], settings: Settings, services: Services
) -> None:
    """Runs each due job in its own transaction.

    The row stays locked until the job completes, so a killed worker releases it to the next one.
    """
    while True:
        with session_factory.begin() as db_session:
            entry = lock_next_entry(db_session)
            if entry is None:
                return
            run_entry(entry, JobContext(db_session, settings, services))


def lock_next_entry(db_session: Session) -> OutboxEntry | None:
    return db_session.scalar(
        select(OutboxEntry)
        .where(OutboxEntry.run_at <= datetime.now(UTC))
        .order_by(OutboxEntry.run_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def run_entry(entry: OutboxEntry, context: JobContext) -> None:
    try:
        with context.db_session.begin_nested():
            JOB_TYPES_BY_NAME[entry.job_name].model_validate(entry.payload).run(context)
    except Exception:
        logger.exception("Job failed: job_name=%s, id=%d", entry.job_name, entry.id)
        delay_sec = min(INITIAL_RETRY_DELAY_SEC * 2**entry.attempt_count, MAX_RETRY_DELAY_SEC)
        entry.run_at = datetime.now(UTC) + timedelta(seconds=delay_sec)
        entry.attempt_count += 1
    else:
        context.db_session.delete(entry)
