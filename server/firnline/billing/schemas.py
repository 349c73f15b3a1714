from uuid import UUID

from pydantic import Field

from firnline.billing.verifier import PlanId, Store
from firnline.schemas import ApiModel, Timestamp

MAX_PURCHASE_TOKEN_LENGTH = 20_000


class PurchaseRequest(ApiModel):
    store: Store
    # The signed transaction (JWS) from Apple, or the purchase token from Google.
    purchase_token: str = Field(max_length=MAX_PURCHASE_TOKEN_LENGTH, pattern=r"^[!-~]+$")


class SubscriptionResponse(ApiModel):
    store: Store
    plan_id: PlanId
    will_renew: bool


class EntitlementResponse(ApiModel):
    """`expiresAt` and `subscription` are null unless `pro` is true."""

    user_id: UUID
    pro: bool
    expires_at: Timestamp | None
    checked_at: Timestamp
    subscription: SubscriptionResponse | None
