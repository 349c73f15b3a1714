from datetime import UTC, datetime, timedelta

from firnline.friends.invitations import build_link, get_current_state
from firnline.friends.models import Invitation
from firnline.jobs.job import Job, JobContext
from firnline.locks import delete_unlocked_rows
from firnline.mail.jobs import SendMailJob
from firnline.mail.service import render_mail

# For this long after its expiry, a code is refused with its reason and not as unknown.
INVITATION_RETENTION = timedelta(days=30)


class SendInvitationJob(Job):
    """Reads the invitation when it runs, so the outbox holds no name or address."""

    name = "send_invitation"
    max_attempt_count = SendMailJob.max_attempt_count

    code: str

    def run(self, context: JobContext) -> None:
        invitation = context.db_session.get(Invitation, self.code)
        if not invitation or not invitation.email or get_current_state(invitation) != "pending":
            return
        message = render_mail(
            context.settings,
            "invitation.jinja",
            to=invitation.email,
            language=invitation.from_user.locale,
            name=invitation.from_user.display_name,
            code=self.code,
            link=build_link(context.settings, self.code),
        )
        SendMailJob(message=message).run(context)


class DeleteExpiredInvitationsJob(Job):
    name = "delete_expired_invitations"
    interval = timedelta(hours=1)

    def run(self, context: JobContext) -> None:
        cutoff = datetime.now(UTC) - INVITATION_RETENTION
        delete_unlocked_rows(context.db_session, Invitation, Invitation.expires_at <= cutoff)


JOB_TYPES: list[type[Job]] = [SendInvitationJob, DeleteExpiredInvitationsJob]
