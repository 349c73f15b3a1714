from uuid import uuid4

import psycopg
import pytest

from firnline.events.publisher import EVENT_CHANNEL
from tests.days.factories import build_day
from tests.friends.actions import accept_code, add_friend


@pytest.fixture
def collect_recipients(database_url):
    def run_and_collect_user_ids(operation):
        with psycopg.connect(database_url, autocommit=True) as connection:
            connection.execute(f"LISTEN {EVENT_CHANNEL}; LISTEN sentinel")
            operation().raise_for_status()
            # Notifications arrive in commit order, so the sentinel follows all the others.
            connection.execute("NOTIFY sentinel")
            events = [notify.payload.partition(":") for notify in connection.notifies(timeout=0)]
        return {user_id for user_id, _, topic in events if topic == "friends"}

    return run_and_collect_user_ids


def test_acceptance_notifies_both_users(client, collect_recipients, sender, user, code):
    recipients = collect_recipients(lambda: accept_code(client, user, code))

    assert recipients == {str(sender.id), str(user.id)}


def test_removal_notifies_both_users(client, collect_recipients, user, friend):
    path = f"/friends/{friend.id}"

    recipients = collect_recipients(lambda: client.delete(path, headers=user.headers))

    assert recipients == {str(user.id), str(friend.id)}


def test_rename_notifies_friends(client, collect_recipients, user, friend):
    update = {"displayName": "Renamed"}

    recipients = collect_recipients(lambda: client.put("/me", headers=user.headers, json=update))

    assert recipients == {str(friend.id)}


@pytest.mark.usefixtures("friend")
def test_weight_change_does_not_notify_friends(client, collect_recipients, user):
    update = {"weightKg": 72}

    recipients = collect_recipients(lambda: client.put("/me", headers=user.headers, json=update))

    assert recipients == set()


def test_account_deletion_notifies_friends(client, collect_recipients, user, friend):
    recipients = collect_recipients(lambda: client.delete("/me", headers=user.headers))

    assert recipients == {str(friend.id)}


def test_new_day_notifies_every_friend(client, collect_recipients, user, friend, sender):
    add_friend(client, sender, user)

    recipients = collect_recipients(
        lambda: client.put(f"/days/{uuid4()}", headers=user.headers, json=build_day())
    )

    assert recipients == {str(friend.id), str(sender.id)}
