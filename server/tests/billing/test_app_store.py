from uuid import uuid4

import pytest
from appstoreserverlibrary import signed_data_verifier
from appstoreserverlibrary.models.Status import Status
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from firnline.billing.settings import BillingSettings
from firnline.billing.store_verifier import create_purchase_verifier
from firnline.billing.verifier import (
    InvalidPurchaseError,
    PlanId,
    StoreUnavailableError,
    SubscriptionStatus,
)
from firnline.schemas import parse_timestamp
from tests.billing.certificate_chain import CertificateChain

CHAIN = CertificateChain()
BUYER_ID = uuid4()
EXPIRY_MS = 1_900_000_000_000
STATUS_URLS = {
    "Production": "https://api.storekit.apple.com/inApps/v1/subscriptions/1000",
    "Sandbox": "https://api.storekit-sandbox.apple.com/inApps/v1/subscriptions/1000",
}
TRANSACTION = {
    "bundleId": "app.firnline",
    "environment": "Production",
    "originalTransactionId": "1000",
    "productId": "firnline_pro_yearly",
    "expiresDate": EXPIRY_MS,
    "appAccountToken": str(BUYER_ID),
}
PURCHASE_TOKEN = CHAIN.sign_payload(TRANSACTION)


@pytest.fixture
def verifier(tmp_path, monkeypatch, set_store_status):
    # The generated chain has no OCSP responder.
    monkeypatch.setattr(signed_data_verifier._ChainVerifier, "check_ocsp_status", lambda *_: None)
    private_key = ec.generate_private_key(ec.SECP256R1())
    (tmp_path / "key.p8").write_bytes(
        private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    (tmp_path / "root.cer").write_bytes(CHAIN.root_certificate)
    set_store_status()
    return create_purchase_verifier(
        BillingSettings(
            apple_bundle_id="app.firnline",
            apple_app_id=1,
            apple_issuer_id="issuer",
            apple_key_id="key",
            apple_private_key_path=tmp_path / "key.p8",
            apple_root_certificate_path=tmp_path / "root.cer",
        )
    )


@pytest.fixture
def set_store_status(http_responses):
    def set_response(status=Status.ACTIVE, transaction=TRANSACTION, **renewal_fields):
        environment = transaction["environment"]
        renewal = {"environment": environment, "autoRenewStatus": 1} | renewal_fields
        item = {
            "originalTransactionId": "1000",
            "status": status,
            "signedTransactionInfo": CHAIN.sign_payload(transaction),
            "signedRenewalInfo": CHAIN.sign_payload(renewal),
        }
        http_responses[STATUS_URLS[environment]] = (200, {"data": [{"lastTransactions": [item]}]})

    return set_response


def test_verifies_a_signed_transaction(verifier):
    assert verifier.verify_purchase("apple", PURCHASE_TOKEN) == SubscriptionStatus(
        subscription_id="Production:1000",
        plan_id=PlanId.YEARLY,
        is_active=True,
        will_renew=True,
        expires_at=parse_timestamp(EXPIRY_MS),
        buyer_id=BUYER_ID,
    )


def test_verifies_a_sandbox_transaction_in_the_sandbox(verifier, set_store_status):
    transaction = TRANSACTION | {"environment": "Sandbox"}
    set_store_status(transaction=transaction)

    status = verifier.verify_purchase("apple", CHAIN.sign_payload(transaction))

    assert status.subscription_id == "Sandbox:1000"


@pytest.mark.parametrize(
    "purchase_token",
    [
        pytest.param(CertificateChain().sign_payload(TRANSACTION), id="untrusted root"),
        pytest.param(CHAIN.sign_payload(TRANSACTION | {"bundleId": "other"}), id="other app"),
        pytest.param(CHAIN.sign_payload(TRANSACTION | {"environment": "Xcode"}), id="Xcode"),
        pytest.param("text", id="not a JWS"),
    ],
)
def test_rejects_an_invalid_token(verifier, purchase_token):
    with pytest.raises(InvalidPurchaseError):
        verifier.verify_purchase("apple", purchase_token)


def test_rejects_another_product(verifier, set_store_status):
    set_store_status(transaction=TRANSACTION | {"productId": "other"})

    with pytest.raises(InvalidPurchaseError, match="not a plan"):
        verifier.verify_purchase("apple", PURCHASE_TOKEN)


@pytest.mark.parametrize("status", [Status.EXPIRED, Status.BILLING_RETRY, Status.REVOKED])
def test_current_status_overrides_a_valid_token(verifier, set_store_status, status):
    set_store_status(status)

    assert not verifier.verify_purchase("apple", PURCHASE_TOKEN).is_active


def test_stays_active_until_the_grace_period_ends(verifier, set_store_status):
    set_store_status(Status.BILLING_GRACE_PERIOD, gracePeriodExpiresDate=EXPIRY_MS + 1000)

    status = verifier.verify_purchase("apple", PURCHASE_TOKEN)

    assert status.is_active
    assert status.expires_at == parse_timestamp(EXPIRY_MS + 1000)


@pytest.mark.parametrize("status_code", [401, 429, 500])
def test_http_error_is_an_outage(verifier, http_responses, status_code):
    http_responses[STATUS_URLS["Production"]] = (status_code, {})

    with pytest.raises(StoreUnavailableError):
        verifier.verify_purchase("apple", PURCHASE_TOKEN)


def test_connection_error_is_an_outage(verifier, http_responses):
    http_responses.clear()

    with pytest.raises(StoreUnavailableError):
        verifier.verify_purchase("apple", PURCHASE_TOKEN)


def test_partial_configuration_fails_at_startup():
    with pytest.raises(ValueError, match="BILLING_APPLE_"):
        create_purchase_verifier(BillingSettings(apple_key_id="key"))
