from sqlalchemy.orm import Session

from firnline.events.publisher import publish_event
from firnline.files.jobs import DeleteDirectoryJob
from firnline.files.keys import get_user_directory_key
from firnline.friends.events import publish_to_friends
from firnline.friends.invitations import clear_recipient_email
from firnline.jobs.outbox import enqueue_job
from firnline.locks import acquire_advisory_lock
from firnline.mail.service import delete_queued_mails, enqueue_mail, render_mail
from firnline.rate_limits.limiter import RateLimiter
from firnline.settings import Settings
from firnline.users.models import User


def delete_account(db_session: Session, settings: Settings, user: User) -> None:
    """The database cascades the deletion to every row that has a foreign key to `user`."""
    # This waits for a mail that is being sent, so it precedes the lock that all deletions share.
    delete_queued_mails(db_session, to=user.email)
    # Concurrent deletions would lock their common friendships and invitations in opposite orders.
    acquire_advisory_lock(db_session, "account_deletion")
    clear_recipient_email(db_session, user)
    RateLimiter(db_session, settings).delete_counters(str(user.id), user.email)
    publish_to_friends(db_session, user.id)
    publish_event(db_session, user.id, "profile")
    enqueue_job(db_session, DeleteDirectoryJob(directory_key=get_user_directory_key(user.id)))
    message = render_mail(settings, "account_deleted.jinja", to=user.email, language=user.locale)
    enqueue_mail(db_session, message)
    db_session.delete(user)
