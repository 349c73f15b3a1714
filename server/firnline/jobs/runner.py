import logging
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from firnline.jobs.job import JobContext
from firnline.jobs.models import OutboxEntry
from firnline.jobs.registry import JOB_TYPES_BY_NAME
from firnline.services import Services
from firnline.settings import Settings

INITIAL_RETRY_DELAY_SEC = 5
MAX_RETRY_DELAY_SEC = 3600

logger = logging.getLogger(__name__)


def schedule_periodic_jobs(db_session: Session) -> None:
    """Keeps an existing row, so a restart or a second worker does not change when it is due."""
    entries = [
        {"job_name": job_name, "payload": {}, "run_at": datetime.now(UTC), "is_periodic": True}
        for job_name, job_type in JOB_TYPES_BY_NAME.items()
        if job_type.interval is not None
    ]
    db_session.execute(insert(OutboxEntry).values(entries).on_conflict_do_nothing())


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
    """Retries come last: each can block the worker until an unresponsive service times out."""
    return db_session.scalar(
        select(OutboxEntry)
        .where(OutboxEntry.run_at <= datetime.now(UTC))
        .order_by(OutboxEntry.attempt_count, OutboxEntry.run_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def run_entry(entry: OutboxEntry, context: JobContext) -> None:
    try:
        job = JOB_TYPES_BY_NAME[entry.job_name].model_validate(entry.payload)
        with context.db_session.begin_nested():
            job.run(context)
    except Exception:
        logger.exception("Job failed: job_name=%s, id=%d", entry.job_name, entry.id)
        record_failure(context.db_session, entry)
        return
    if job.interval is not None and entry.is_periodic:
        entry.run_at = datetime.now(UTC) + job.interval
        entry.attempt_count = 0
    else:
        context.db_session.delete(entry)


def record_failure(db_session: Session, entry: OutboxEntry) -> None:
    delay_sec = min(INITIAL_RETRY_DELAY_SEC * 2**entry.attempt_count, MAX_RETRY_DELAY_SEC)
    entry.run_at = datetime.now(UTC) + timedelta(seconds=delay_sec)
    entry.attempt_count += 1
    # During a release, an old worker can meet a job that only the new one knows.
    job_type = JOB_TYPES_BY_NAME.get(entry.job_name)
    if job_type is not None and entry.attempt_count == job_type.max_attempt_count:
        logger.error("Job discarded: job_name=%s, id=%d", entry.job_name, entry.id)
        db_session.delete(entry)
