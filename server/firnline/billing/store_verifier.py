from firnline.billing.settings import BillingSettings
from firnline.billing.verifier import PurchaseVerifier


def create_purchase_verifier(settings: BillingSettings) -> PurchaseVerifier:
    raise NotImplementedError
