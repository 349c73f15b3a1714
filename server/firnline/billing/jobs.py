from datetime import UTC, datetime, timedelta

from sqlalchemy import update

from firnline.billing.models import Subscription
from firnline.billing.service import refresh_subscription
from firnline.billing.verifier import Store
from firnline.jobs.job import Job, JobContext
from firnline.jobs.outbox import enqueue_job


class RefreshSubscriptionJob(Job):
    name = "refresh_subscription"

    store: Store
    subscription_id: str

    def run(self, context: JobContext) -> None:
        refresh_subscription(
            context.db_session, context.services.purchase_verifier, self.store, self.subscription_id
        )


class EnqueueSubscriptionRefreshesJob(Job):
    """Enqueues one job per due subscription, so that one failure delays no other subscription."""

    name = "enqueue_subscription_refreshes"
    interval = timedelta(minutes=5)

    def run(self, context: JobContext) -> None:
        due_rows = context.db_session.execute(
            update(Subscription)
            .where(Subscription.refresh_at <= datetime.now(UTC))
            .values(refresh_at=None)
            .returning(Subscription.store, Subscription.id)
        )
        for store, subscription_id in due_rows:
            job = RefreshSubscriptionJob(store=store, subscription_id=subscription_id)
            enqueue_job(context.db_session, job)


JOB_TYPES: list[type[Job]] = [EnqueueSubscriptionRefreshesJob, RefreshSubscriptionJob]
