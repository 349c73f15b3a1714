from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from firnline.billing.models import Subscription
from firnline.billing.schemas import EntitlementResponse, SubscriptionResponse
from firnline.billing.verifier import (
    InvalidPurchaseError,
    PlanId,
    PurchaseVerifier,
    Store,
    SubscriptionStatus,
)
from firnline.errors import ApiError
from firnline.events.publisher import publish_event
from firnline.locks import acquire_advisory_lock
from firnline.users.models import User

# The maximum delay until a refund or a cancellation is detected.
REFRESH_INTERVAL = timedelta(hours=12)
# Both stores retry a failed renewal payment for up to 60 days.
RECOVERY_PERIOD = timedelta(days=60)


class PurchaseConflictError(ApiError):
    status_code = 409
    code = "purchase_owned_by_another_account"


def get_entitlement(db_session: Session, user_id: UUID) -> EntitlementResponse:
    now = datetime.now(UTC)
    subscription = db_session.scalar(
        select(Subscription)
        .where(
            Subscription.user_id == user_id,
            Subscription.is_active,
            # A renewing subscription ends only on the store's verdict, so an outage never revokes.
            Subscription.will_renew | (Subscription.expires_at > now),
        )
        .order_by(Subscription.expires_at.desc())
        .limit(1)
    )
    return EntitlementResponse(
        user_id=user_id,
        pro=subscription is not None,
        expires_at=subscription.expires_at if subscription else None,
        checked_at=now,
        subscription=SubscriptionResponse.model_validate(subscription) if subscription else None,
    )


def bind_subscription(
    db_session: Session, user_id: UUID, store: Store, status: SubscriptionStatus
) -> None:
    """The owner is the buyer's account if it exists, and otherwise the first to submit it."""
    subscription = lock_subscription(db_session, store, status.subscription_id) or Subscription(
        store=store, id=status.subscription_id, user_id=user_id
    )
    buyer = db_session.get(User, status.buyer_id) if status.buyer_id else None
    owner_id = buyer.id if buyer else subscription.user_id
    if owner_id != user_id:
        raise PurchaseConflictError("The purchase is bound to another account")
    # Apple reuses the subscription id when the same Apple Account subscribes for another user.
    if subscription.user_id != user_id:
        publish_event(db_session, subscription.user_id, "entitlement")
        publish_event(db_session, user_id, "entitlement")
        subscription.user_id = user_id
    apply_status(db_session, subscription, status)
    db_session.add(subscription)

    if status.is_active and status.replaced_subscription_id:
        replaced = lock_subscription(db_session, store, status.replaced_subscription_id)
        if replaced:
            deactivate_subscription(db_session, replaced)
            replaced.refresh_at = None


def refresh_subscription(
    db_session: Session, verifier: PurchaseVerifier, store: Store, subscription_id: str
) -> None:
    """Raises `StoreUnavailableError` without a change, so that the outbox retries."""
    subscription = lock_subscription(db_session, store, subscription_id)
    if subscription is None:
        return
    try:
        apply_status(db_session, subscription, verifier.fetch_status(store, subscription_id))
    except InvalidPurchaseError:
        deactivate_subscription(db_session, subscription)


def lock_subscription(
    db_session: Session, store: Store, subscription_id: str
) -> Subscription | None:
    # An advisory lock also covers a row that does not exist yet.
    acquire_advisory_lock(db_session, f"subscription:{store}:{subscription_id}")
    return db_session.get(Subscription, (store, subscription_id))


def apply_status(
    db_session: Session, subscription: Subscription, status: SubscriptionStatus
) -> None:
    if (
        subscription.plan_id != status.plan_id
        or subscription.is_active != status.is_active
        or subscription.will_renew != status.will_renew
        or subscription.expires_at != status.expires_at
    ):
        publish_event(db_session, subscription.user_id, "entitlement")
    subscription.plan_id = status.plan_id.value
    subscription.is_active = status.is_active
    subscription.will_renew = status.will_renew
    subscription.expires_at = status.expires_at
    subscription.refresh_at = get_next_refresh_time(status.expires_at)


def deactivate_subscription(db_session: Session, subscription: Subscription) -> None:
    status = SubscriptionStatus(
        subscription_id=subscription.id,
        plan_id=PlanId(subscription.plan_id),
        is_active=False,
        will_renew=False,
        expires_at=subscription.expires_at,
    )
    apply_status(db_session, subscription, status)


def get_next_refresh_time(expires_at: datetime) -> datetime | None:
    now = datetime.now(UTC)
    if expires_at > now:
        return min(expires_at, now + REFRESH_INTERVAL)
    return now + REFRESH_INTERVAL if now < expires_at + RECOVERY_PERIOD else None
