from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated

from email_validator import EmailNotValidError
from fastapi import Depends, Response

from firnline.auth.pages.forms import EmailField
from firnline.dependencies import DatabaseSession
from firnline.jobs.job import Job
from firnline.jobs.outbox import enqueue_job
from firnline.mail.addresses import parse_email
from firnline.pages.renderer import Renderer
from firnline.rate_limits.dependencies import ClientIp, RequestRateLimiter
from firnline.rate_limits.limits import ACCOUNT_MAIL_PER_EMAIL, ACCOUNT_MAIL_PER_IP


@dataclass(frozen=True)
class LinkRequestForm:
    """A form that requests a mailed link: the first step of registration and password reset."""

    renderer: Renderer
    db_session: DatabaseSession
    limiter: RequestRateLimiter
    client_ip: ClientIp
    email: EmailField = ""

    def handle_submission(
        self, create_job: Callable[[str], Job], *, form_template: str, success_template: str
    ) -> Response:
        try:
            email = parse_email(self.email)
        except EmailNotValidError:
            return self.renderer.render_page(form_template, 400, email=self.email, has_error=True)
        self.limiter.count_attempt(ACCOUNT_MAIL_PER_IP, self.client_ip)
        self.limiter.count_attempt(ACCOUNT_MAIL_PER_EMAIL, email)
        enqueue_job(self.db_session, create_job(email))
        return self.renderer.render_page(success_template, email=email)


SubmittedLinkRequest = Annotated[LinkRequestForm, Depends()]
