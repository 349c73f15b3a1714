from fastapi import APIRouter

from firnline.auth.dependencies import CurrentUser, LockedUser
from firnline.billing import service
from firnline.billing.schemas import EntitlementResponse, PurchaseRequest
from firnline.dependencies import AppServices, DatabaseSession

router = APIRouter(prefix="/me", tags=["billing"])


@router.get("/entitlement")
def get_entitlement(user: CurrentUser, db_session: DatabaseSession) -> EntitlementResponse:
    return service.get_entitlement(db_session, user.id)


@router.post("/purchases")
def verify_purchase(
    purchase: PurchaseRequest, user: LockedUser, db_session: DatabaseSession, services: AppServices
) -> EntitlementResponse:
    """Verifies a purchase with its store and binds it to the account. Idempotent."""
    status = services.purchase_verifier.verify_purchase(purchase.store, purchase.purchase_token)
    service.bind_subscription(db_session, user.id, purchase.store, status)
    return service.get_entitlement(db_session, user.id)
