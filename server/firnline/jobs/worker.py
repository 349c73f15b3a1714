"""Celery only schedules. The jobs stay in the outbox: its SQL broker loses a killed task."""

from pathlib import Path
from tempfile import TemporaryDirectory

from celery import Celery
from sqlalchemy import text

from firnline.database import create_database_engine, create_session_factory, parse_database_url
from firnline.jobs.outbox import enqueue_job
from firnline.jobs.registry import JOB_TYPES_BY_NAME
from firnline.jobs.runner import drain_outbox
from firnline.services import Services
from firnline.settings import Settings

DRAIN_INTERVAL_SEC = 2
BROKER_CLEANUP_INTERVAL_SEC = 600


def get_broker_url(settings: Settings) -> str:
    database_url = parse_database_url(settings.database_url).render_as_string(hide_password=False)
    return settings.broker_url or f"sqla+{database_url}"


def create_celery_app(settings: Settings, services: Services) -> Celery:
    celery_app = Celery("firnline", broker=get_broker_url(settings))
    celery_app.conf.broker_connection_max_retries = None
    session_factory = create_session_factory(create_database_engine(settings.database_url))

    @celery_app.task
    def run_due_jobs() -> None:
        drain_outbox(session_factory, settings, services)

    @celery_app.task
    def enqueue_periodic_job(job_name: str) -> None:
        with session_factory.begin() as db_session:
            enqueue_job(db_session, JOB_TYPES_BY_NAME[job_name]())

    @celery_app.task
    def delete_consumed_messages() -> None:
        """The SQL broker marks consumed messages invisible and never deletes them."""
        with session_factory.begin() as db_session:
            db_session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))

    celery_app.add_periodic_task(DRAIN_INTERVAL_SEC, run_due_jobs.s())
    if settings.broker_url is None:
        celery_app.add_periodic_task(BROKER_CLEANUP_INTERVAL_SEC, delete_consumed_messages.s())
    for job_name, job_type in JOB_TYPES_BY_NAME.items():
        if job_type.interval is not None:
            interval_sec = job_type.interval.total_seconds()
            celery_app.add_periodic_task(interval_sec, enqueue_periodic_job.s(job_name))
    return celery_app


def run_worker(settings: Settings, services: Services) -> None:
    with TemporaryDirectory() as schedule_directory:
        schedule_path = Path(schedule_directory) / "schedule"
        create_celery_app(settings, services).worker_main(
            ["--quiet", "worker", "--pool=solo", "--beat", f"--schedule={schedule_path}"]
        )
