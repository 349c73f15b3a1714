from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Literal, Protocol
from uuid import UUID

from firnline.errors import ApiError

Store = Literal["apple", "google"]


class PlanId(StrEnum):
    """The subscription product ids, identical in both stores."""

    YEARLY = "firnline_pro_yearly"
    MONTHLY = "firnline_pro_monthly"


class InvalidPurchaseError(ApiError):
    status_code = 422
    code = "invalid_purchase"


class StoreUnavailableError(ApiError):
    """The store returned no verdict, so the purchase can still be valid."""

    status_code = 503
    code = "store_unavailable"


@dataclass(frozen=True)
class SubscriptionStatus:
    # Constant across renewals.
    subscription_id: str
    plan_id: PlanId
    is_active: bool
    will_renew: bool
    expires_at: datetime
    # The user id that the app attached to the purchase. None for a purchase made in the store.
    buyer_id: UUID | None = None
    # The subscription that this one supersedes after a plan change.
    replaced_subscription_id: str | None = None


class PurchaseVerifier(Protocol):
    """Both methods raise `InvalidPurchaseError` or `StoreUnavailableError`."""

    def verify_purchase(self, store: Store, purchase_token: str) -> SubscriptionStatus: ...

    def fetch_status(self, store: Store, subscription_id: str) -> SubscriptionStatus: ...


def parse_plan_id(product_id: str) -> PlanId:
    try:
        return PlanId(product_id)
    except ValueError as error:
        raise InvalidPurchaseError(f"product_id={product_id!r} is not a plan") from error
