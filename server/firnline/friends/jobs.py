from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from firnline.friends.models import Invitation
from firnline.jobs.job import Job, JobContext

# For this long after its expiry, a code is refused with its reason and not as unknown.
INVITATION_RETENTION = timedelta(days=30)


class DeleteExpiredInvitationsJob(Job):
    name = "delete_expired_invitations"
    interval = timedelta(hours=1)

    def run(self, context: JobContext) -> None:
        cutoff = datetime.now(UTC) - INVITATION_RETENTION
        context.db_session.execute(delete(Invitation).where(Invitation.expires_at <= cutoff))


JOB_TYPES: list[type[Job]] = [DeleteExpiredInvitationsJob]
