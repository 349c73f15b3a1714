from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest
import time_machine
from sqlalchemy import select, update

from firnline.files.jobs import DeleteDirectoryJob
from firnline.jobs.models import OutboxEntry
from firnline.jobs.outbox import enqueue_job
from firnline.mail.jobs import SendMailJob
from firnline.mail.sender import MailMessage

JOB = DeleteDirectoryJob(directory_key="tracks")
MAIL_JOB = SendMailJob(message=MailMessage(to="skier@example.com", subject="", text="", html=""))


@pytest.fixture
def file_path(services):
    services.file_store.write_file("tracks/1", b"content")
    return services.file_store.root_directory / "tracks/1"


def test_committed_job_runs(session_factory, run_jobs, file_path):
    with session_factory.begin() as db_session:
        enqueue_job(db_session, JOB)

    run_jobs()

    assert not file_path.exists()


def test_job_does_not_run_before_its_time(session_factory, run_jobs, file_path):
    run_at = datetime.now(UTC) + timedelta(hours=1)
    with time_machine.travel(run_at), session_factory.begin() as db_session:
        enqueue_job(db_session, JOB)

    run_jobs()

    assert file_path.exists()


def test_failed_job_is_retried(session_factory, services, run_jobs, file_path):
    with session_factory.begin() as db_session:
        enqueue_job(db_session, JOB)
    with patch.object(services.file_store, "delete_directory", side_effect=OSError):
        run_jobs()
    assert file_path.exists()

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=1)):
        run_jobs()

    assert not file_path.exists()


def test_new_job_runs_before_the_retry_of_a_mail_that_timed_out(
    session_factory, services, run_jobs, file_path
):
    file_states = []

    def time_out(_message):
        file_states.append(file_path.exists())
        raise TimeoutError

    services.mail_sender.send_mail = time_out
    with session_factory.begin() as db_session:
        enqueue_job(db_session, MAIL_JOB)
    run_jobs()

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=1), tick=False):
        with session_factory.begin() as db_session:
            enqueue_job(db_session, JOB)
        run_jobs()

    assert file_states == [True, False]


@pytest.mark.parametrize(("job", "expected_count"), [(MAIL_JOB, 0), (JOB, 1)])
def test_only_a_mail_is_discarded_after_its_last_attempt(
    session_factory, run_jobs, job, expected_count
):
    with session_factory.begin() as db_session:
        enqueue_job(db_session, job)
        db_session.execute(update(OutboxEntry).values(attempt_count=MAIL_JOB.max_attempt_count - 1))

    with patch.object(type(job), "run", side_effect=OSError):
        run_jobs()

    with session_factory() as db_session:
        assert len(db_session.scalars(select(OutboxEntry)).all()) == expected_count


def test_invalid_payload_is_not_logged(session_factory, run_jobs, caplog):
    with session_factory.begin() as db_session:
        enqueue_job(db_session, MAIL_JOB)
        db_session.execute(update(OutboxEntry).values(payload={"message": "single-use-token"}))

    run_jobs()

    assert "Job failed" in caplog.text
    assert "single-use-token" not in caplog.text
