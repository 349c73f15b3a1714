from dataclasses import dataclass
from datetime import datetime
from urllib.parse import quote
from uuid import UUID

from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import AliasPath, Field, ValidationError
from requests import RequestException, Session

from firnline.billing.settings import BillingSettings
from firnline.billing.verifier import (
    InvalidPurchaseError,
    StoreUnavailableError,
    SubscriptionStatus,
    parse_plan_id,
)
from firnline.schemas import ApiModel

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SEC = 10
INVALID_TOKEN_STATUS_CODES = (400, 404, 410)
# A canceled subscription stays paid until its expiry time.
ACTIVE_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)


class LineItem(ApiModel):
    product_id: str
    # Absent until the first payment completes.
    expiry_time: datetime | None = None
    will_renew: bool = Field(
        default=False, validation_alias=AliasPath("autoRenewingPlan", "autoRenewEnabled")
    )


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    line_items: list[LineItem]
    linked_purchase_token: str | None = None
    buyer_id: UUID | None = Field(
        default=None,
        validation_alias=AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
    )


@dataclass(frozen=True)
class GooglePlayClient:
    """The subscription id is the purchase token."""

    http_session: Session
    package_name: str

    def resolve_subscription_id(self, purchase_token: str) -> str:
        return purchase_token

    def fetch_status(self, subscription_id: str) -> SubscriptionStatus:
        purchase = self.fetch_purchase(subscription_id)
        items_by_expiry = {
            item.expiry_time: item for item in purchase.line_items if item.expiry_time
        }
        if not items_by_expiry:
            raise InvalidPurchaseError(f"No paid line item in state={purchase.subscription_state}")
        expires_at = max(items_by_expiry)
        return SubscriptionStatus(
            subscription_id=subscription_id,
            plan_id=parse_plan_id(items_by_expiry[expires_at].product_id),
            is_active=purchase.subscription_state in ACTIVE_STATES,
            will_renew=items_by_expiry[expires_at].will_renew,
            expires_at=expires_at,
            buyer_id=purchase.buyer_id,
            replaced_subscription_id=purchase.linked_purchase_token,
        )

    def fetch_purchase(self, purchase_token: str) -> SubscriptionPurchase:
        url = (
            f"{API_URL}/applications/{self.package_name}"
            f"/purchases/subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
        )
        try:
            response = self.http_session.get(url, timeout=REQUEST_TIMEOUT_SEC)
            message = f"Google Play responded with status={response.status_code}"
            if response.status_code in INVALID_TOKEN_STATUS_CODES:
                raise InvalidPurchaseError(message)
            if not response.ok:
                raise StoreUnavailableError(message)
            return SubscriptionPurchase.model_validate_json(response.content)
        except (GoogleAuthError, RequestException, ValidationError) as error:
            # Not chained: the cause quotes the URL, which would put the token in the job log.
            raise StoreUnavailableError(
                f"The Google Play request failed with {type(error).__name__}"
            ) from None


def create_google_play_client(settings: BillingSettings) -> GooglePlayClient:
    if not (settings.google_package_name and settings.google_service_account_path):
        raise ValueError("Set both BILLING_GOOGLE_* variables, or neither")
    credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
        settings.google_service_account_path, scopes=[OAUTH_SCOPE]
    )
    http_session = AuthorizedSession(credentials)  # type: ignore[no-untyped-call]
    return GooglePlayClient(http_session, settings.google_package_name)
