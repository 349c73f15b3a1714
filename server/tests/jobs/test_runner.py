from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest
import time_machine

from firnline.files.jobs import DeleteDirectoryJob
from firnline.jobs.outbox import enqueue_job

JOB = DeleteDirectoryJob(directory_key="tracks")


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
    with session_factory.begin() as db_session:
        enqueue_job(db_session, JOB, run_at=datetime.now(UTC) + timedelta(hours=1))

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
