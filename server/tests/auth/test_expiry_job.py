from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from firnline.auth.jobs import DeleteExpiredAuthRowsJob
from firnline.auth.models import (
    AuthorizationCode,
    PasswordResetToken,
    RegistrationToken,
    UserSession,
)
from firnline.auth.sessions import SESSION_LIFETIME
from firnline.jobs.outbox import enqueue_job
from firnline.rate_limits.models import RateLimitCounter
from tests.auth.browser import request_code, submit_form

MODELS = [AuthorizationCode, PasswordResetToken, RateLimitCounter, RegistrationToken, UserSession]


@pytest.mark.parametrize(("age", "expects_rows"), [(timedelta(0), True), (SESSION_LIFETIME, False)])
def test_job_deletes_only_expired_rows(client, user, session_factory, run_jobs, age, expects_rows):
    request_code(client, user.email)
    submit_form(client, "/auth/register", email="new@example.com")
    submit_form(client, "/auth/forgot-password", email=user.email)
    run_jobs()
    with session_factory.begin() as db_session:
        enqueue_job(db_session, DeleteExpiredAuthRowsJob())

    with time_machine.travel(datetime.now(UTC) + age):
        run_jobs()

    with session_factory() as db_session:
        for model in MODELS:
            row_count = db_session.scalar(select(func.count()).select_from(model))
            assert (row_count > 0) == expects_rows, model
