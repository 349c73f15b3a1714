from sqlalchemy import delete
from sqlalchemy.orm import Session

from firnline.i18n.templates import get_template
from firnline.jobs.models import OutboxEntry
from firnline.jobs.outbox import enqueue_job
from firnline.mail.jobs import SendMailJob
from firnline.mail.sender import MailMessage
from firnline.settings import Settings
from firnline.users.models import Language


def render_mail(
    settings: Settings, template_name: str, *, to: str, language: Language, **variables: object
) -> MailMessage:
    """Renders the variables that `template_name` exports into the text and HTML layouts."""
    module = get_template(f"mails/{template_name}", language).make_module(variables)
    content = {**variables, **vars(module), "public_url": settings.public_url}
    return MailMessage(
        to=to,
        subject=content["subject"],
        text=get_template("mails/layout.txt", language).render(content),
        html=get_template("mails/layout.html", language).render(content),
    )


def enqueue_mail(db_session: Session, message: MailMessage) -> None:
    enqueue_job(db_session, SendMailJob(message=message))


def delete_queued_mails(db_session: Session, to: str) -> None:
    recipient = OutboxEntry.payload["message"]["to"].as_string()
    db_session.execute(
        delete(OutboxEntry).where(OutboxEntry.job_name == SendMailJob.name, recipient == to)
    )
