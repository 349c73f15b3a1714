from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient

from firnline.database import CONNECTION_POOL_SIZE
from firnline.main import create_app
from firnline.rate_limits import limits
from firnline.rate_limits.limiter import RateLimiter
from tests.auth.browser import get_heading, submit_credentials, submit_form
from tests.friends.actions import accept_code

# The client address that TestClient reports by default.
CLIENT_IP = "testclient"
UNKNOWN_CODE = "ABCDEFGH"


@pytest.fixture
def create_client(settings, services, session_factory):
    """Each client calls its own app instance, as if it reached another server process."""
    with ExitStack() as stack:
        yield lambda client_ip: stack.enter_context(
            TestClient(create_app(settings, services), settings.public_url, client=(client_ip, 1))
        )


@pytest.fixture
def exhaust_limit(session_factory, settings):
    def count_max_attempts(limit, *subject):
        with session_factory.begin() as db_session:
            for _ in range(limit.max_attempts):
                RateLimiter(db_session, settings).count_attempt(limit, *subject)

    return count_max_attempts


def fail_sign_ins(client, email, attempt_count=10):
    for _ in range(attempt_count):
        assert submit_credentials(client, email, "wrong").status_code == 400


def test_sign_in_is_refused_after_ten_failures(client, user):
    fail_sign_ins(client, user.email.upper())

    page = submit_credentials(client, user.email)

    assert (page.status_code, get_heading(page)) == (429, "Too many attempts")


def test_sign_in_works_again_after_the_retry_delay(client, user):
    fail_sign_ins(client, user.email)
    delay_sec = int(submit_credentials(client, user.email).headers["Retry-After"])

    with time_machine.travel(datetime.now(UTC) + timedelta(seconds=delay_sec)):
        assert submit_credentials(client, user.email).status_code == 303


def test_successful_sign_in_resets_the_failure_count(client, user):
    fail_sign_ins(client, user.email, attempt_count=9)
    submit_credentials(client, user.email)

    assert submit_credentials(client, user.email).status_code == 303


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 303),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 303),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:1::1", 303),
    ],
)
def test_failures_count_per_subscriber_across_app_instances(
    create_client, user, first_ip, second_ip, expected_status
):
    fail_sign_ins(create_client(first_ip), user.email)

    response = submit_credentials(create_client(second_ip), user.email)

    assert response.status_code == expected_status


def test_failures_of_other_users_behind_one_nat_do_not_block_sign_in(client, user):
    for index in range(5):
        fail_sign_ins(client, f"skier{index}@example.com")

    assert submit_credentials(client, user.email).status_code == 303


@pytest.mark.parametrize(
    ("limit", "subject"),
    [(limits.SIGN_IN_PER_IP, CLIENT_IP), (limits.SIGN_IN_PER_EMAIL, "skier@example.com")],
)
def test_sign_in_is_limited_per_ip_and_per_email(client, exhaust_limit, limit, subject):
    exhaust_limit(limit, subject)

    assert submit_credentials(client, "skier@example.com").status_code == 429


@pytest.mark.parametrize("url", ["/auth/register", "/auth/forgot-password"])
def test_one_address_gets_at_most_five_account_mails(client, user, deliver_mails, url):
    status_codes = [submit_form(client, url, email=user.email).status_code for _ in range(6)]

    assert status_codes == [200] * 5 + [429]
    assert len(deliver_mails()) == 5


def test_account_mails_are_limited_per_ip(client, exhaust_limit):
    exhaust_limit(limits.ACCOUNT_MAIL_PER_IP, CLIENT_IP)

    assert submit_form(client, "/auth/register", email="new@example.com").status_code == 429


def test_refused_invitation_names_the_limit(client, user, exhaust_limit):
    exhaust_limit(limits.INVITATION_PER_USER, str(user.id))

    response = client.post("/invitations", headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert "max_attempts=50" in response.json()["message"]


def test_one_address_gets_at_most_three_invitations_from_a_user(client, user):
    body = {"email": "friend@example.com"}

    responses = [client.post("/invitations", headers=user.headers, json=body) for _ in range(4)]

    assert [response.status_code for response in responses] == [201, 201, 201, 429]


def test_landing_page_and_acceptance_share_the_limit_per_ip(client, user, exhaust_limit):
    exhaust_limit(limits.CODE_LOOKUP_PER_IP, CLIENT_IP)

    assert client.get(f"/invite/{UNKNOWN_CODE}").status_code == 429
    assert accept_code(client, user, UNKNOWN_CODE).status_code == 429


def test_failed_attempts_are_counted_with_more_requests_than_connections(client, user):
    request_count = 3 * CONNECTION_POOL_SIZE

    with ThreadPoolExecutor(request_count) as executor:
        codes = [UNKNOWN_CODE] * request_count
        responses = executor.map(lambda code: accept_code(client, user, code), codes)

    status_codes = sorted(response.status_code for response in responses)
    assert status_codes == [404] * 20 + [429] * (request_count - 20)
