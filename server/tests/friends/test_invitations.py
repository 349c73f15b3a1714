import re
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from firnline.friends.codes import generate_code
from firnline.friends.jobs import DeleteExpiredInvitationsJob
from firnline.jobs.outbox import enqueue_job
from tests.friends.actions import accept_code, create_code, list_friend_names, list_pending_codes


def get_error(response):
    return response.status_code, response.json()["code"]


def test_codes_have_eight_unambiguous_characters():
    for _ in range(500):
        assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", generate_code())


def test_invitation_has_a_link_and_lasts_seven_days(client, user):
    invitation = client.post("/invitations", headers=user.headers).json()

    assert invitation["link"] == f"https://testserver/invite/{invitation['code']}"
    assert invitation["expiresAt"] - invitation["createdAt"] == 7 * 24 * 3_600_000


def test_acceptance_makes_both_users_friends(client, sender, user, code):
    response = accept_code(client, user, code)

    assert response.json()["id"] == str(sender.id)
    assert list_friend_names(client, user) == ["Sender"]
    assert list_friend_names(client, sender) == ["Skier"]


@pytest.mark.parametrize(
    "text_template",
    [
        "{lower_case}",
        " {first_half} {second_half} ",
        "{first_half}-{second_half}",
        "{code}\n",
        "https://testserver/invite/{code}?source=chat",
        "firnline://invite/{code}",
        "Ski with me:\nhttps://testserver/invite/{code}. See you!",
    ],
)
def test_code_is_accepted_as_typed_or_pasted(client, user, code, text_template):
    text = text_template.format(
        code=code, lower_case=code.lower(), first_half=code[:4], second_half=code[4:]
    )

    assert accept_code(client, user, text).status_code == 200


@pytest.mark.parametrize("text", ["ABCDEFGH", "ABC", "ABC\x00DEFG", "https://example.com"])
def test_unknown_code_is_refused(client, user, text):
    assert get_error(accept_code(client, user, text)) == (404, "invitation_unknown")


def test_own_code_is_refused(client, sender, code):
    assert get_error(accept_code(client, sender, code)) == (409, "invitation_self")


def test_used_code_is_refused(client, user, code):
    accept_code(client, user, code)

    assert get_error(accept_code(client, user, code)) == (410, "invitation_used")


def test_expired_code_is_refused(client, user, code):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=7)):
        assert get_error(accept_code(client, user, code)) == (410, "invitation_expired")


def test_revoked_code_is_refused(client, sender, user, code):
    client.delete(f"/invitations/{code}", headers=sender.headers)

    assert get_error(accept_code(client, user, code)) == (410, "invitation_revoked")


def test_code_from_an_existing_friend_changes_nothing_and_stays_pending(client, user, friend):
    expected_friends = client.get("/friends", headers=user.headers).json()
    code = create_code(client, friend)

    assert accept_code(client, user, code).status_code == 200

    assert client.get("/friends", headers=user.headers).json() == expected_friends
    assert list_pending_codes(client, friend) == [code]


def test_exactly_one_concurrent_acceptance_succeeds(client, create_user, sender, code):
    users = [create_user() for _ in range(4)]

    with ThreadPoolExecutor(len(users)) as executor:
        responses = executor.map(lambda user: accept_code(client, user, code), users)

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]
    assert len(list_friend_names(client, sender)) == 1


def test_list_holds_only_own_pending_invitations(client, sender, user, code):
    create_code(client, user)
    accept_code(client, user, create_code(client, sender))
    client.delete(f"/invitations/{create_code(client, sender)}", headers=sender.headers)
    with time_machine.travel(datetime.now(UTC) - timedelta(days=8)):
        create_code(client, sender)

    assert list_pending_codes(client, sender) == [code]


def test_friend_cannot_revoke_an_invitation(client, user, friend):
    code = create_code(client, user)

    response = client.delete(f"/invitations/{code}", headers=friend.headers)

    assert get_error(response) == (404, "invitation_unknown")
    assert list_pending_codes(client, user) == [code]


def test_used_invitation_cannot_be_revoked(client, sender, user, code):
    accept_code(client, user, code)

    response = client.delete(f"/invitations/{code}", headers=sender.headers)

    assert get_error(response) == (410, "invitation_used")


@pytest.mark.parametrize("path", ["/invitations", "/invitations/{code}/accept"])
def test_adding_friends_requires_a_display_name(client, create_user, code, path):
    response = client.post(path.format(code=code), headers=create_user(display_name=None).headers)

    assert get_error(response) == (409, "profile_incomplete")


@pytest.mark.parametrize(
    ("age_days", "expected_code"), [(36, "invitation_expired"), (38, "invitation_unknown")]
)
def test_invitation_is_deleted_thirty_days_after_expiry(
    client, session_factory, run_jobs, user, code, age_days, expected_code
):
    with session_factory.begin() as db_session:
        enqueue_job(db_session, DeleteExpiredInvitationsJob())

    with time_machine.travel(datetime.now(UTC) + timedelta(days=age_days)):
        run_jobs()

        assert accept_code(client, user, code).json()["code"] == expected_code
