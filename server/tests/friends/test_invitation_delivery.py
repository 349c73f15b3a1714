from tests.auth.browser import get_heading, get_link_url, get_mail_link
from tests.friends.actions import accept_code, create_code, list_pending_codes

MARKUP_NAME = "<b>Ski & {{ 'Co' }} %s"


def test_invitation_is_mailed_in_the_language_of_the_sender(client, create_user, deliver_mails):
    code = create_code(client, create_user(locale="sl"), email=" Friend@Example.com ")

    [message] = deliver_mails()

    assert (message.to, message.subject) == ("friend@example.com", "Skier te vabi v Firnline")
    assert get_mail_link(message) == f"https://testserver/invite/{code}"


def test_revoked_invitation_is_not_mailed(client, user, deliver_mails):
    code = create_code(client, user, email="friend@example.com")

    client.delete(f"/invitations/{code}", headers=user.headers)

    assert deliver_mails() == []


def test_invalid_email_creates_no_invitation(client, user):
    body = {"email": "friend@example.com\nBcc: other@example.com"}

    response = client.post("/invitations", headers=user.headers, json=body)

    assert response.status_code == 422
    assert list_pending_codes(client, user) == []


def test_overlong_email_is_refused_with_the_limit(client, user):
    body = {"email": f"{'a' * 100_000}@example.com"}

    response = client.post("/invitations", headers=user.headers, json=body)

    assert "MAX_EMAIL_LENGTH=254" in response.json()["message"]


def test_display_name_stays_text_in_the_mail(client, create_user, deliver_mails):
    create_code(client, create_user(display_name=MARKUP_NAME), email="friend@example.com")

    [message] = deliver_mails()

    assert message.subject == f"{MARKUP_NAME} invites you to Firnline"
    assert "&lt;b&gt;Ski &amp; {{" in message.html
    assert "<b>" not in message.html


def test_display_name_stays_text_on_the_landing_page(client, create_user):
    page = client.get(f"/invite/{create_code(client, create_user(display_name=MARKUP_NAME))}")

    assert get_heading(page) == f"{MARKUP_NAME} invites you to Firnline"
    assert "<b>" not in page.text


def test_landing_page_shows_the_code_and_opens_the_app(client, code):
    page = client.get(f"/invite/{code.lower()}")

    assert f"<dd>{code}</dd>" in page.text
    assert get_link_url(page, "Open in Firnline") == f"firnline://invite/{code}"


def test_landing_page_does_not_consume_the_code(client, user, code):
    client.get(f"/invite/{code}")

    assert accept_code(client, user, code).status_code == 200


def test_landing_page_explains_a_used_code(client, user, code):
    accept_code(client, user, code)

    assert get_heading(client.get(f"/invite/{code}")) == "This invitation was already used"


def test_landing_page_explains_an_unknown_code(client):
    assert get_heading(client.get("/invite/ABC")) == "We can’t find this invitation"
