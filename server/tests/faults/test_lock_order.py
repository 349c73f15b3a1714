"""Each test holds a lock until the requests wait for it. A deadlock would end in status 503."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from functools import partial

import pytest
import time_machine
from sqlalchemy import select, text

from firnline.auth.models import RegistrationToken
from firnline.auth.sessions import SESSION_RENEWAL_INTERVAL
from firnline.friends.models import Invitation
from firnline.locks import lock_user
from firnline.users.models import User
from tests.auth.browser import (
    PASSWORD,
    get_mail_link,
    get_password_hash,
    redeem_code,
    request_code,
    submit_form,
)
from tests.friends.actions import accept_code, create_code
from tests.waiting import wait_until

COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def start_blocked_requests(engine):
    def count_blocked_connections():
        with engine.connect() as connection:
            return connection.scalar(COUNT_BLOCKED_CONNECTIONS)

    def submit_and_wait(requests):
        futures = [executor.submit(request) for request in requests]
        wait_until(lambda: count_blocked_connections() == len(requests))
        return futures

    with ThreadPoolExecutor() as executor:
        yield submit_and_wait


@pytest.fixture
def send_during_deletion(session_factory, start_blocked_requests):
    def delete_user_during_request(user, request):
        with session_factory.begin() as db_session:
            locked_user = lock_user(db_session, user.id)
            [future] = start_blocked_requests([request])
            db_session.delete(locked_user)
        return future.result()

    return delete_user_during_request


@pytest.fixture
def send_simultaneously(session_factory, start_blocked_requests):
    def collect_status_codes(requests, locked_model):
        with session_factory.begin() as db_session:
            db_session.execute(select(locked_model).with_for_update())
            futures = start_blocked_requests(requests)
        return sorted(future.result().status_code for future in futures)

    return collect_status_codes


def test_write_that_renews_its_session_waits_for_a_deletion(client, user, send_during_deletion):
    request = partial(client.put, "/me", headers=user.headers, json={})

    with time_machine.travel(datetime.now(UTC) + 2 * SESSION_RENEWAL_INTERVAL):
        assert send_during_deletion(user, request).status_code == 401


def test_code_exchange_waits_for_a_deletion(client, create_user, send_during_deletion):
    user = create_user(password_hash=get_password_hash())
    request = partial(redeem_code, client, request_code(client, user.email))

    assert send_during_deletion(user, request).status_code == 400


def test_password_reset_waits_for_a_deletion(client, user, deliver_mails, send_during_deletion):
    submit_form(client, "/auth/forgot-password", email=user.email)
    request = partial(submit_form, client, get_mail_link(deliver_mails()[0]), password=PASSWORD)

    assert send_during_deletion(user, request).status_code == 410


@pytest.mark.parametrize(
    ("email", "locked_model"),
    [("registered@example.com", User), ("new@example.com", RegistrationToken)],
)
def test_only_one_of_two_links_sets_the_password(
    client, create_user, deliver_mails, send_simultaneously, email, locked_model
):
    create_user(email="registered@example.com")
    for _ in range(2):
        submit_form(client, "/auth/register", email=email)
    links = [get_mail_link(message) for message in deliver_mails()]
    requests = [partial(submit_form, client, link, password=PASSWORD) for link in links]

    assert send_simultaneously(requests, locked_model) == [200, 410]


def test_users_who_invited_each_other_delete_their_accounts_at_once(
    client, create_user, send_simultaneously
):
    users = [create_user(), create_user()]
    create_code(client, users[0], email=users[1].email)
    create_code(client, users[1], email=users[0].email)
    requests = [partial(client.delete, "/me", headers=user.headers) for user in users]

    assert send_simultaneously(requests, Invitation) == [204, 204]


def test_users_accept_the_codes_of_each_other_at_once(client, create_user, send_simultaneously):
    users = [create_user(), create_user()]
    requests = [
        partial(accept_code, client, users[0], create_code(client, users[1])),
        partial(accept_code, client, users[1], create_code(client, users[0])),
    ]

    assert send_simultaneously(requests, Invitation) == [200, 200]
