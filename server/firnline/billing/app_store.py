from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from appstoreserverlibrary.api_client import APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from requests import RequestException

from firnline.billing.settings import BillingSettings
from firnline.billing.verifier import (
    InvalidPurchaseError,
    StoreUnavailableError,
    SubscriptionStatus,
    parse_plan_id,
)
from firnline.schemas import parse_timestamp

# App Review purchases in the sandbox against the production server. The library skips signature
# verification in its other environments, so they must never be added.
ACCEPTED_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
ACTIVE_STATUSES = (Status.ACTIVE, Status.BILLING_GRACE_PERIOD)
INVALID_TRANSACTION_STATUS_CODES = (400, 404)


@dataclass(frozen=True)
class AppStoreEndpoint:
    api_client: AppStoreServerAPIClient
    signature_verifier: SignedDataVerifier


@dataclass(frozen=True)
class AppStoreClient:
    """A subscription id has the form `<environment>:<originalTransactionId>`."""

    endpoints: Mapping[Environment, AppStoreEndpoint]

    def resolve_subscription_id(self, purchase_token: str) -> str:
        for environment, endpoint in self.endpoints.items():
            verifier = endpoint.signature_verifier
            try:
                transaction = verifier.verify_and_decode_signed_transaction(purchase_token)
            except VerificationException as error:
                if error.status == VerificationStatus.INVALID_ENVIRONMENT:
                    continue
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError("Apple's OCSP responder is unreachable") from error
                raise InvalidPurchaseError(f"Verification failed: {error.status.name}") from error
            return f"{environment.value}:{transaction.originalTransactionId}"
        raise InvalidPurchaseError("The transaction is from neither production nor the sandbox")

    def fetch_status(self, subscription_id: str) -> SubscriptionStatus:
        environment_name, transaction_id = subscription_id.split(":")
        endpoint = self.endpoints[Environment(environment_name)]
        with translate_api_errors():
            response = endpoint.api_client.get_all_subscription_statuses(transaction_id)
            for group in response.data or []:
                for item in group.lastTransactions or []:
                    if item.originalTransactionId == transaction_id:
                        return decode_status(subscription_id, item, endpoint.signature_verifier)
        raise InvalidPurchaseError(f"transaction_id={transaction_id} has no subscription")


@contextmanager
def translate_api_errors() -> Iterator[None]:
    try:
        yield
    except APIException as error:
        message = f"The App Store responded with status={error.http_status_code}"
        if error.http_status_code in INVALID_TRANSACTION_STATUS_CODES:
            raise InvalidPurchaseError(message) from error
        raise StoreUnavailableError(message) from error
    except (RequestException, VerificationException) as error:
        raise StoreUnavailableError("The App Store returned no verifiable response") from error


def decode_status(
    subscription_id: str, item: LastTransactionsItem, verifier: SignedDataVerifier
) -> SubscriptionStatus:
    transaction = verifier.verify_and_decode_signed_transaction(item.signedTransactionInfo or "")
    renewal = verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
    is_in_grace_period = item.status == Status.BILLING_GRACE_PERIOD
    return SubscriptionStatus(
        subscription_id=subscription_id,
        plan_id=parse_plan_id(transaction.productId or ""),
        is_active=item.status in ACTIVE_STATUSES and transaction.revocationDate is None,
        will_renew=renewal.autoRenewStatus == AutoRenewStatus.ON,
        expires_at=parse_timestamp(
            renewal.gracePeriodExpiresDate if is_in_grace_period else transaction.expiresDate
        ),
        buyer_id=UUID(transaction.appAccountToken) if transaction.appAccountToken else None,
    )


def create_app_store_client(settings: BillingSettings) -> AppStoreClient:
    if not (
        settings.apple_bundle_id
        and settings.apple_app_id
        and settings.apple_issuer_id
        and settings.apple_key_id
        and settings.apple_private_key_path
        and settings.apple_root_certificate_path
    ):
        raise ValueError("Set all six BILLING_APPLE_* variables, or none")
    return AppStoreClient(
        {
            environment: AppStoreEndpoint(
                AppStoreServerAPIClient(
                    signing_key=settings.apple_private_key_path.read_bytes(),
                    key_id=settings.apple_key_id,
                    issuer_id=settings.apple_issuer_id,
                    bundle_id=settings.apple_bundle_id,
                    environment=environment,
                ),
                SignedDataVerifier(
                    root_certificates=[settings.apple_root_certificate_path.read_bytes()],
                    enable_online_checks=True,
                    environment=environment,
                    bundle_id=settings.apple_bundle_id,
                    app_apple_id=settings.apple_app_id,
                ),
            )
            for environment in ACCEPTED_ENVIRONMENTS
        }
    )
