from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import time_machine

from firnline.friends.jobs import DeleteExpiredInvitationsJob
from firnline.jobs.runner import schedule_periodic_jobs


def test_hourly_job_runs_hourly_when_the_worker_restarts_more_often(session_factory, run_jobs):
    start_time = datetime.now(UTC)
    run_counts = []

    with patch.object(DeleteExpiredInvitationsJob, "run") as run_job:
        for elapsed_min in range(0, 121, 20):
            with time_machine.travel(start_time + timedelta(minutes=elapsed_min), tick=False):
                with session_factory.begin() as db_session:
                    schedule_periodic_jobs(db_session)
                run_jobs()
            run_counts.append(run_job.call_count)

    assert run_counts == [1, 1, 1, 2, 2, 2, 3]
