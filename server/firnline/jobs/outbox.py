from datetime import UTC, datetime

from sqlalchemy.orm import Session

from firnline.jobs.job import Job
from firnline.jobs.models import OutboxEntry


def enqueue_job(db_session: Session, job: Job) -> None:
    """The job runs only if the transaction of `db_session` commits."""
    db_session.add(
        OutboxEntry(
            job_name=job.name,
            payload=job.model_dump(mode="json"),
            run_at=datetime.now(UTC),
        )
    )
