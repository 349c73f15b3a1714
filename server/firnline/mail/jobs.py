import logging

from firnline.jobs.job import Job, JobContext
from firnline.mail.sender import MailMessage, RecipientRejectedError

logger = logging.getLogger(__name__)


class SendMailJob(Job):
    name = "send_mail"
    # A week of hourly retries, after which every mailed link has expired.
    max_attempt_count = 180

    message: MailMessage

    def run(self, context: JobContext) -> None:
        try:
            context.services.mail_sender.send_mail(self.message)
        except RecipientRejectedError as error:
            logger.error("Discarded an undeliverable mail: %s", error)


JOB_TYPES: list[type[Job]] = [SendMailJob]
