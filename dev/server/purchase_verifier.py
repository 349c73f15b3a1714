from datetime import UTC, datetime, timedelta

from firnline.billing.verifier import PlanId, Store, SubscriptionStatus, parse_plan_id

PLAN_DURATIONS = {PlanId.YEARLY: timedelta(days=365), PlanId.MONTHLY: timedelta(days=30)}


class DevPurchaseVerifier:
    """Accepts the billing stand-in's tokens, `<plan id>:<user id>`, as renewing subscriptions."""

    def verify_purchase(self, store: Store, purchase_token: str) -> SubscriptionStatus:
        return self.fetch_status(store, purchase_token)

    def fetch_status(self, store: Store, subscription_id: str) -> SubscriptionStatus:
        plan_id = parse_plan_id(subscription_id.partition(":")[0])
        return SubscriptionStatus(
            subscription_id=subscription_id,
            plan_id=plan_id,
            is_active=True,
            will_renew=True,
            expires_at=datetime.now(UTC) + PLAN_DURATIONS[plan_id],
        )
