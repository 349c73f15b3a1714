from uuid import uuid4

import pytest
from sqlalchemy import MetaData, Text, func, or_, select

from firnline.auth.password_reset import send_reset_link
from firnline.rate_limits.models import RateLimitCounter
from firnline.users.models import User
from tests.auth.browser import get_password_hash, request_code, submit_credentials, submit_form
from tests.days.factories import build_day, build_track, save_day, upload_track
from tests.friends.actions import accept_code, add_friend, create_code, list_friend_names
from tests.planned_routes.factories import build_route


@pytest.fixture
def create_populated_user(client, create_user, services, run_jobs):
    """Must write a row to every table that refers to a user; the first test checks that."""

    def create_user_with_records():
        user = create_user(password_hash=get_password_hash())
        upload_track(client, user, save_day(client, user), build_track())
        client.delete(f"/days/{save_day(client, user)}", headers=user.headers)
        client.put(f"/planned-routes/{uuid4()}", headers=user.headers, json=build_route(1))
        purchase = {"store": "google", "purchaseToken": str(uuid4())}
        services.purchase_verifier.set_status(purchase["purchaseToken"])
        client.post("/me/purchases", headers=user.headers, json=purchase)
        add_friend(client, user, create_user())
        create_code(client, create_user(), email=user.email)
        request_code(client, user.email)
        submit_form(client, "/auth/forgot-password", email=user.email)
        run_jobs()
        return user

    return create_user_with_records


@pytest.fixture
def tables(engine):
    metadata = MetaData()
    metadata.reflect(engine)
    return metadata.tables


@pytest.fixture
def find_tables_with_user(engine, tables):
    """Searches whole rows as text, so it also finds references that have no foreign key."""

    def has_user_row(table, user):
        row_text = func.row_to_json(table.table_valued()).cast(Text)
        has_user = or_(row_text.contains(str(user.id)), row_text.contains(user.email))
        with engine.connect() as connection:
            return connection.execute(select(table).where(has_user)).first() is not None

    return lambda user: {name for name, table in tables.items() if has_user_row(table, user)}


def list_files(services):
    return {path for path in services.file_store.root_directory.rglob("*") if path.is_file()}


def test_deletion_leaves_no_row_in_any_table(
    client, create_populated_user, run_jobs, tables, find_tables_with_user
):
    user = create_populated_user()
    referring_tables = {
        name
        for name, table in tables.items()
        if "user_id" in table.c
        or any(key.references(tables["users"]) for key in table.foreign_keys)
    }
    assert find_tables_with_user(user) == referring_tables | {"users"}

    assert client.delete("/me", headers=user.headers).status_code == 204
    run_jobs()

    assert find_tables_with_user(user) == set()


def test_deletion_leaves_only_the_rate_limit_counters_per_ip(client, user, session_factory):
    create_code(client, user, email="invited@example.com")
    accept_code(client, user, "ABCDEFGH")
    submit_credentials(client, user.email, "wrong")
    submit_form(client, "/auth/forgot-password", email=user.email)

    client.delete("/me", headers=user.headers)

    with session_factory() as db_session:
        assert sorted(db_session.scalars(select(RateLimitCounter.limit_name))) == [
            "account_mail_per_ip",
            "code_lookup_per_ip",
            "sign_in_per_ip",
        ]


def test_deletion_discards_queued_mails_to_and_from_the_user(
    client, create_user, user, session_factory, settings, deliver_mails
):
    create_code(client, user, email="invited@example.com")
    create_code(client, create_user(), email=user.email)
    with session_factory.begin() as db_session:
        send_reset_link(db_session, settings, db_session.get(User, user.id), "reset_password.jinja")

    client.delete("/me", headers=user.headers)

    [message] = deliver_mails()
    assert "deleted" in message.subject


def test_deletion_keeps_queued_mails_to_other_users(client, create_user, deliver_mails):
    users = [create_user(), create_user()]

    for user in users:
        client.delete("/me", headers=user.headers)

    assert [message.to for message in deliver_mails()] == [user.email for user in users]


def test_deletion_removes_only_the_files_of_that_user(
    client, create_populated_user, services, run_jobs
):
    create_populated_user()
    expected_files = list_files(services)
    user = create_populated_user()
    assert list_files(services) > expected_files

    client.delete("/me", headers=user.headers)
    run_jobs()

    assert list_files(services) == expected_files


@pytest.mark.parametrize("deleted_index", [0, 1])
def test_deletion_of_either_friend_ends_the_friendship(client, create_user, deleted_index):
    users = sorted([create_user(), create_user()], key=lambda user: user.id)
    add_friend(client, *users)

    client.delete("/me", headers=users.pop(deleted_index).headers)

    assert list_friend_names(client, users[0]) == []


def test_queued_write_cannot_recreate_anything(client, user):
    client.delete("/me", headers=user.headers)

    assert client.put(f"/days/{uuid4()}", headers=user.headers, json=build_day()).status_code == 401


def test_confirmation_mail_says_to_cancel_a_subscription_in_the_store(
    client, create_user, deliver_mails
):
    user = create_user(locale="de")

    client.delete("/me", headers=user.headers)

    [message] = deliver_mails()
    assert (message.to, message.subject) == (user.email, "Dein Konto wurde gelöscht")
    assert "kündige es im App Store oder bei Google Play" in message.text
