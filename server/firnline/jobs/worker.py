"""Celery only schedules. The jobs stay in the outbox: its SQL broker loses a killed task."""

from celery import Celery
from sqlalchemy import text
from sqlalchemy.orm import Session, sessionmaker

from firnline.database import create_database_engine, create_session_factory, parse_database_url
from firnline.jobs.runner import drain_outbox, schedule_periodic_jobs
from firnline.services import Services
from firnline.settings import Settings

DRAIN_INTERVAL_SEC = 2


def get_broker_url(settings: Settings) -> str:
    database_url = parse_database_url(settings.database_url).render_as_string(hide_password=False)
    return settings.broker_url or f"sqla+{database_url}"


def delete_consumed_messages(session_factory: sessionmaker[Session]) -> None:
    """The SQL broker marks consumed messages invisible and never deletes them."""
    with session_factory.begin() as db_session:
        db_session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


def create_celery_app(
    session_factory: sessionmaker[Session], settings: Settings, services: Services
) -> Celery:
    celery_app = Celery("firnline", broker=get_broker_url(settings))
    celery_app.conf.broker_connection_max_retries = None

    @celery_app.task
    def run_due_jobs() -> None:
        drain_outbox(session_factory, settings, services)
        if settings.broker_url is None:
            delete_consumed_messages(session_factory)

    celery_app.add_periodic_task(DRAIN_INTERVAL_SEC, run_due_jobs.s())
    return celery_app


def run_worker(settings: Settings, services: Services) -> None:
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    with session_factory.begin() as db_session:
        schedule_periodic_jobs(db_session)
    # Celery forks its beat process, which must not inherit an open connection.
    engine.dispose()
    # Unlike the default scheduler, this one writes no file.
    create_celery_app(session_factory, settings, services).worker_main(
        ["--quiet", "worker", "--pool=solo", "--beat", "--scheduler=celery.beat.Scheduler"]
    )
