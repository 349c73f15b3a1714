from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import httpx2
import pytest
from sqlalchemy import func, select

from firnline.days.models import SeasonStats, SkiDay
from firnline.days.service import read_track
from firnline.jobs.outbox import enqueue_job
from firnline.mail.jobs import SendMailJob
from firnline.mail.sender import MailMessage
from tests.days.factories import build_day, build_track
from tests.waiting import wait_until

CLIENT_COUNT = 200
RETRY_INTERVAL_SEC = 1
TRACK = build_track(point_count=3600)
RECIPIENTS = {f"skier-{index}@example.com" for index in range(CLIENT_COUNT)}


def put_until_acknowledged(http_client, user, path, **options):
    """Like the app, repeats a request that has no reply or a 5xx, and never an acknowledged one."""

    def send_request():
        try:
            response = http_client.put(path, headers=user.headers, **options)
        except httpx2.TransportError:
            return False
        return not response.is_server_error and response.raise_for_status()

    wait_until(send_request, RETRY_INTERVAL_SEC)


def upload_day(http_client, user):
    day_id = uuid4()
    put_until_acknowledged(http_client, user, f"/days/{day_id}", json=build_day())
    put_until_acknowledged(http_client, user, f"/days/{day_id}/track", files={"track": TRACK})
    return day_id


def enqueue_mails(session_factory):
    with session_factory.begin() as db_session:
        for recipient in RECIPIENTS:
            message = MailMessage(to=recipient, subject="Subject", text="Text", html="<p>Text")
            enqueue_job(db_session, SendMailJob(message=message))


@pytest.fixture(params=["server", "worker", "database connections"])
def inject_failure(request, server_process, worker_process, terminate_connections):
    return {
        "server": server_process.restart_process,
        "worker": worker_process.restart_process,
        "database connections": terminate_connections,
    }[request.param]


def test_no_acknowledged_day_is_lost_or_duplicated(
    inject_failure, server_url, create_user, session_factory, services
):
    users = [create_user() for _ in range(CLIENT_COUNT)]
    limits = httpx2.Limits(max_connections=CLIENT_COUNT, max_keepalive_connections=0)

    with (
        httpx2.Client(base_url=server_url, limits=limits, timeout=60, trust_env=False) as client,
        ThreadPoolExecutor(CLIENT_COUNT) as executor,
    ):
        uploads = [executor.submit(upload_day, client, user) for user in users]
        wait_until(lambda: any(upload.done() for upload in uploads))
        inject_failure()

    with session_factory() as db_session:
        days = db_session.scalars(select(SkiDay)).all()
        assert sorted(day.id for day in days) == sorted(upload.result() for upload in uploads)
        assert all(day.has_track and read_track(services.file_store, day) == TRACK for day in days)
        assert db_session.scalar(select(func.sum(SeasonStats.days))) == CLIENT_COUNT


@pytest.mark.parametrize("inject_failure", ["worker", "database connections"], indirect=True)
def test_no_queued_mail_is_lost(inject_failure, session_factory, smtp_server):
    delivered_recipients = smtp_server.handler.recipients
    enqueue_mails(session_factory)
    wait_until(lambda: delivered_recipients)

    inject_failure()

    wait_until(lambda: len(delivered_recipients) >= len(RECIPIENTS))
    assert delivered_recipients == RECIPIENTS
