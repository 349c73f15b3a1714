from dataclasses import replace
from datetime import UTC, datetime, timedelta

from firnline.billing.verifier import (
    InvalidPurchaseError,
    PlanId,
    StoreUnavailableError,
    SubscriptionStatus,
)


class FakePurchaseVerifier:
    """A purchase token is its own subscription id."""

    def __init__(self):
        self.statuses = {}
        self.is_available = True

    def set_status(self, subscription_id, **fields):
        default_status = SubscriptionStatus(
            subscription_id=subscription_id,
            plan_id=PlanId.MONTHLY,
            is_active=True,
            will_renew=True,
            expires_at=datetime.now(UTC) + timedelta(days=30),
        )
        status = replace(self.statuses.get(subscription_id, default_status), **fields)
        self.statuses[subscription_id] = status
        return status

    def verify_purchase(self, store, purchase_token):
        return self.fetch_status(store, purchase_token)

    def fetch_status(self, store, subscription_id):
        if not self.is_available:
            raise StoreUnavailableError(f"store={store} is unavailable")
        if subscription_id not in self.statuses:
            raise InvalidPurchaseError(f"subscription_id={subscription_id} is unknown")
        return self.statuses[subscription_id]
