import asyncio
from typing import Annotated

from fastapi import APIRouter, Depends

from firnline.auth.dependencies import CurrentUser, CurrentUserId, LockedUser
from firnline.billing import service
from firnline.billing.schemas import EntitlementResponse, PurchaseRequest
from firnline.billing.verifier import Store, SubscriptionStatus
from firnline.dependencies import AppServices, DatabaseSession

router = APIRouter(prefix="/me", tags=["billing"])


@router.get("/entitlement")
def get_entitlement(user: CurrentUser, db_session: DatabaseSession) -> EntitlementResponse:
    return service.get_entitlement(db_session, user.id)


async def fetch_purchase_status(
    purchase: PurchaseRequest, _user_id: CurrentUserId, services: AppServices
) -> tuple[Store, SubscriptionStatus]:
    """Holds neither a database connection nor a request thread while it waits for the store."""
    return purchase.store, await asyncio.to_thread(
        services.purchase_verifier.verify_purchase, purchase.store, purchase.purchase_token
    )


@router.post("/purchases")
def verify_purchase(
    # Dependencies run in parameter order, so this one completes before `user` is locked.
    purchase_status: Annotated[tuple[Store, SubscriptionStatus], Depends(fetch_purchase_status)],
    user: LockedUser,
    db_session: DatabaseSession,
) -> EntitlementResponse:
    """Verifies a purchase with its store and binds it to the account. Idempotent."""
    store, status = purchase_status
    service.bind_subscription(db_session, user.id, store, status)
    return service.get_entitlement(db_session, user.id)
