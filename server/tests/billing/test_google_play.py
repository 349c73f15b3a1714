import json
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from firnline.billing.settings import BillingSettings
from firnline.billing.store_verifier import create_purchase_verifier
from firnline.billing.verifier import (
    InvalidPurchaseError,
    PlanId,
    StoreUnavailableError,
    SubscriptionStatus,
)

BUYER_ID = uuid4()
OAUTH_URL = "https://oauth.example.com/token"
PURCHASE_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3/applications/app.firnline"
    "/purchases/subscriptionsv2/tokens/token-1"
)
LINE_ITEM = {"productId": "firnline_pro_monthly", "expiryTime": "2030-02-01T00:00:00.000Z"}
PURCHASE = {
    "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
    "lineItems": [LINE_ITEM | {"autoRenewingPlan": {"autoRenewEnabled": True}}],
    "linkedPurchaseToken": "token-0",
    "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(BUYER_ID)},
}


@pytest.fixture(scope="module")
def service_account_path(tmp_path_factory):
    private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    pem = private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
    path = tmp_path_factory.mktemp("google") / "service_account.json"
    path.write_text(
        json.dumps({"client_email": "api@example.com", "token_uri": OAUTH_URL, "private_key": pem})
    )
    return path


@pytest.fixture
def verifier(service_account_path, http_responses):
    http_responses[OAUTH_URL] = (200, {"access_token": "access-token", "expires_in": 3600})
    http_responses[PURCHASE_URL] = (200, PURCHASE)
    return create_purchase_verifier(
        BillingSettings(
            google_package_name="app.firnline", google_service_account_path=service_account_path
        )
    )


def test_verifies_a_purchase_token(verifier):
    assert verifier.verify_purchase("google", "token-1") == SubscriptionStatus(
        subscription_id="token-1",
        plan_id=PlanId.MONTHLY,
        is_active=True,
        will_renew=True,
        expires_at=datetime(2030, 2, 1, tzinfo=UTC),
        buyer_id=BUYER_ID,
        replaced_subscription_id="token-0",
    )


def test_canceled_subscription_is_active_without_renewal(verifier, http_responses):
    purchase = {"subscriptionState": "SUBSCRIPTION_STATE_CANCELED", "lineItems": [LINE_ITEM]}
    http_responses[PURCHASE_URL] = (200, purchase)

    status = verifier.verify_purchase("google", "token-1")

    assert (status.is_active, status.will_renew) == (True, False)


@pytest.mark.parametrize("state", ["EXPIRED", "ON_HOLD", "PAUSED", "PENDING"])
def test_unpaid_state_is_inactive(verifier, http_responses, state):
    purchase = PURCHASE | {"subscriptionState": f"SUBSCRIPTION_STATE_{state}"}
    http_responses[PURCHASE_URL] = (200, purchase)

    assert not verifier.verify_purchase("google", "token-1").is_active


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [
        (400, InvalidPurchaseError),
        (410, InvalidPurchaseError),
        (200, StoreUnavailableError),
        (403, StoreUnavailableError),
        (503, StoreUnavailableError),
    ],
)
def test_classifies_a_response_without_a_purchase(
    verifier, http_responses, status_code, expected_error
):
    http_responses[PURCHASE_URL] = (status_code, {})

    with pytest.raises(expected_error):
        verifier.verify_purchase("google", "token-1")


def test_rejected_credentials_are_an_outage(verifier, http_responses):
    http_responses[OAUTH_URL] = (400, {"error": "invalid_grant"})

    with pytest.raises(StoreUnavailableError):
        verifier.verify_purchase("google", "token-1")


def test_encodes_the_token_as_one_path_segment(verifier, http_responses):
    http_responses[f"{PURCHASE_URL}%2F%3F"] = (400, {})

    with pytest.raises(InvalidPurchaseError):
        verifier.verify_purchase("google", "token-1/?")
