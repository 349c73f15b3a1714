from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import psycopg
import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import select

from firnline.billing.jobs import EnqueueSubscriptionRefreshesJob
from firnline.billing.models import Subscription
from firnline.billing.service import get_entitlement
from firnline.billing.store_verifier import create_purchase_verifier
from firnline.billing.verifier import StoreUnavailableError
from firnline.events.publisher import EVENT_CHANNEL
from firnline.jobs.outbox import enqueue_job
from firnline.main import create_app

PURCHASE = {"store": "google", "purchaseToken": "token-1"}


@pytest.fixture
def store(services):
    services.purchase_verifier.set_status("token-1")
    return services.purchase_verifier


@pytest.fixture
def post_purchase(client, store):
    return lambda user, **fields: client.post(
        "/me/purchases", headers=user.headers, json=PURCHASE | fields
    )


@pytest.fixture
def read_entitlement(session_factory):
    def read_user_entitlement(user):
        with session_factory() as db_session:
            return get_entitlement(db_session, user.id)

    return read_user_entitlement


@pytest.fixture
def subscriber(user, post_purchase):
    assert post_purchase(user).json()["pro"]
    return user


@pytest.fixture
def refresh_after(session_factory, run_jobs):
    with time_machine.travel(datetime.now(UTC)) as clock:

        def advance_time_and_run_jobs(**duration):
            clock.shift(timedelta(**duration))
            with session_factory.begin() as db_session:
                enqueue_job(db_session, EnqueueSubscriptionRefreshesJob())
            run_jobs()

        yield advance_time_and_run_jobs


def test_new_user_is_not_pro(client, user):
    entitlement = client.get("/me/entitlement", headers=user.headers).json()

    assert (entitlement["pro"], entitlement["expiresAt"]) == (False, None)


def test_entitlement_describes_the_subscription(client, subscriber):
    entitlement = client.get("/me/entitlement", headers=subscriber.headers).json()

    assert entitlement["subscription"] == {
        "store": "google",
        "planId": "firnline_pro_monthly",
        "willRenew": True,
    }


def test_repeated_purchase_is_idempotent(user, post_purchase):
    expected_expiry = post_purchase(user).json()["expiresAt"]

    assert post_purchase(user).json()["expiresAt"] == expected_expiry


@pytest.mark.parametrize("purchase_token", ["unknown", "", "a\x00b", "a" * 20_001], ids=len)
def test_rejects_an_invalid_token(user, post_purchase, purchase_token):
    assert post_purchase(user, purchaseToken=purchase_token).status_code == 422


def test_concurrent_submissions_bind_to_one_account(create_user, post_purchase):
    users = [create_user() for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(post_purchase, users))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_rejects_the_purchase_of_another_buyer(user, create_user, store, post_purchase):
    store.set_status("token-1", buyer_id=create_user().id)

    assert post_purchase(user).json()["code"] == "purchase_owned_by_another_account"


def test_restores_the_purchase_of_a_deleted_account(user, store, post_purchase):
    store.set_status("token-1", buyer_id=uuid4())

    assert post_purchase(user).json()["pro"]


def test_resubscription_moves_to_the_new_buyer(
    subscriber, create_user, store, post_purchase, read_entitlement
):
    buyer = create_user()
    store.set_status("token-1", buyer_id=buyer.id)

    assert post_purchase(buyer).json()["pro"]
    assert not read_entitlement(subscriber).pro


def test_plan_change_deactivates_the_replaced_subscription(
    subscriber, create_user, store, post_purchase, read_entitlement
):
    store.set_status("token-2", replaced_subscription_id="token-1")

    post_purchase(create_user(), purchaseToken="token-2")

    assert not read_entitlement(subscriber).pro


def test_unconfigured_store_refuses_the_purchase(settings, services, user):
    verifier = create_purchase_verifier(settings.billing)
    with TestClient(create_app(settings, replace(services, purchase_verifier=verifier))) as client:
        response = client.post("/me/purchases", headers=user.headers, json=PURCHASE)

    assert (response.status_code, response.json()["code"]) == (503, "store_not_configured")


def test_renewal_extends_the_expiry(subscriber, store, refresh_after, read_entitlement):
    status = store.set_status("token-1", expires_at=datetime.now(UTC) + timedelta(days=60))

    refresh_after(days=30)

    assert read_entitlement(subscriber).expires_at == status.expires_at


def test_refund_revokes_within_12_hours(subscriber, store, refresh_after, read_entitlement):
    store.set_status("token-1", is_active=False)

    refresh_after(hours=12)

    assert not read_entitlement(subscriber).pro


def test_canceled_subscription_ends_at_expiry(subscriber, store, refresh_after, read_entitlement):
    store.set_status("token-1", will_renew=False)
    refresh_after(days=29)
    assert read_entitlement(subscriber).pro

    refresh_after(days=1)

    assert not read_entitlement(subscriber).pro


def test_outage_at_renewal_keeps_pro(subscriber, store, refresh_after, read_entitlement):
    store.is_available = False

    refresh_after(days=35)

    assert read_entitlement(subscriber).pro


def test_refresh_is_retried_after_an_outage(subscriber, store, refresh_after, read_entitlement):
    store.is_available = False
    refresh_after(days=30)
    store.is_available = True
    store.set_status("token-1", is_active=False)

    refresh_after(minutes=1)

    assert not read_entitlement(subscriber).pro


def test_recovered_payment_restores_pro(subscriber, store, refresh_after, read_entitlement):
    store.set_status("token-1", is_active=False)
    refresh_after(days=31)
    store.set_status("token-1", is_active=True, expires_at=datetime.now(UTC) + timedelta(days=30))

    refresh_after(days=1)

    assert read_entitlement(subscriber).pro


def test_refreshes_stop_after_the_recovery_period(
    subscriber, store, refresh_after, session_factory
):
    store.statuses.clear()

    refresh_after(days=91)

    with session_factory() as db_session:
        subscription = db_session.scalars(select(Subscription)).one()
    assert (subscription.is_active, subscription.refresh_at) == (False, None)


def test_changed_status_publishes_an_event(subscriber, store, refresh_after, database_url):
    store.set_status("token-1", is_active=False)
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {EVENT_CHANNEL}")

        refresh_after(days=1)

        events = list(connection.notifies(timeout=10, stop_after=1))
    assert [event.payload for event in events] == [f"{subscriber.id}:entitlement"]


def test_no_database_connection_is_held_while_the_store_is_called(client, user, services):
    pool = client.app.state.context.session_factory().get_bind().pool
    connection_counts = []

    def count_connections_and_fail(_store, _purchase_token):
        connection_counts.append(pool.checkedout())
        raise StoreUnavailableError

    services.purchase_verifier.verify_purchase = count_connections_and_fail
    purchase = {"store": "google", "purchaseToken": "token"}

    client.post("/me/purchases", headers=user.headers, json=purchase)

    assert connection_counts == [0]
