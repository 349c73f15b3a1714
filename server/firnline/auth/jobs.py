"""Addresses are looked up in jobs, so a page's response time does not reveal who is registered."""

from datetime import UTC, datetime, timedelta

from firnline.auth.models import (
    AuthorizationCode,
    PasswordResetToken,
    RegistrationToken,
    UserSession,
)
from firnline.auth.password_reset import send_reset_link
from firnline.auth.registration import send_registration_link
from firnline.jobs.job import Job, JobContext
from firnline.locks import delete_unlocked_rows
from firnline.rate_limits.models import RateLimitCounter
from firnline.users.models import Language
from firnline.users.service import find_user_by_email


class SendRegistrationLinkJob(Job):
    name = "send_registration_link"

    email: str
    language: Language

    def run(self, context: JobContext) -> None:
        send_registration_link(context.db_session, context.settings, self.email, self.language)


class SendResetLinkJob(Job):
    name = "send_reset_link"

    email: str

    def run(self, context: JobContext) -> None:
        user = find_user_by_email(context.db_session, self.email)
        if user is not None:
            send_reset_link(context.db_session, context.settings, user, "reset_password.jinja")


class DeleteExpiredAuthRowsJob(Job):
    name = "delete_expired_auth_rows"
    interval = timedelta(hours=1)

    def run(self, context: JobContext) -> None:
        for model in (
            AuthorizationCode,
            PasswordResetToken,
            RegistrationToken,
            UserSession,
            RateLimitCounter,
        ):
            delete_unlocked_rows(context.db_session, model, model.expires_at <= datetime.now(UTC))


JOB_TYPES: list[type[Job]] = [SendRegistrationLinkJob, SendResetLinkJob, DeleteExpiredAuthRowsJob]
