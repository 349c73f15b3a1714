from collections.abc import Mapping
from dataclasses import dataclass
from typing import Protocol

from firnline.billing.app_store import create_app_store_client
from firnline.billing.google_play import create_google_play_client
from firnline.billing.settings import BillingSettings
from firnline.billing.verifier import (
    PurchaseVerifier,
    Store,
    StoreUnavailableError,
    SubscriptionStatus,
)


class StoreNotConfiguredError(StoreUnavailableError):
    code = "store_not_configured"


class StoreClient(Protocol):
    def resolve_subscription_id(self, purchase_token: str) -> str: ...

    def fetch_status(self, subscription_id: str) -> SubscriptionStatus: ...


@dataclass(frozen=True)
class StorePurchaseVerifier:
    clients: Mapping[Store, StoreClient]

    def verify_purchase(self, store: Store, purchase_token: str) -> SubscriptionStatus:
        # A valid token can predate a refund, so the status always comes from the store.
        subscription_id = self.get_client(store).resolve_subscription_id(purchase_token)
        return self.fetch_status(store, subscription_id)

    def fetch_status(self, store: Store, subscription_id: str) -> SubscriptionStatus:
        return self.get_client(store).fetch_status(subscription_id)

    def get_client(self, store: Store) -> StoreClient:
        if store not in self.clients:
            raise StoreNotConfiguredError(f"store={store} is not configured on this server")
        return self.clients[store]


def create_purchase_verifier(settings: BillingSettings) -> PurchaseVerifier:
    clients: dict[Store, StoreClient] = {}
    if any(name.startswith("apple_") for name in settings.model_fields_set):
        clients["apple"] = create_app_store_client(settings)
    if any(name.startswith("google_") for name in settings.model_fields_set):
        clients["google"] = create_google_play_client(settings)
    return StorePurchaseVerifier(clients)
