import httpx2

from tests.waiting import wait_until

EXPECTED_PATHS_BY_TARGET = {
    "/auth/verify?token=SECRET&ui_locales=en": "/auth/verify",
    "/auth/reset-password?token=SECRET": "/auth/reset-password",
    "/invite/SECRET": "/invite/{code}",
    "/invitations/SECRET": "/invitations/{code}",
    "/invitations/firnline%3A%2F%2Finvite%2FSECRET%0A/accept": "/invitations/{code}/accept",
}


def is_server_ready(client):
    try:
        return client.get("/health").is_success
    except httpx2.TransportError:
        return False


def test_access_log_holds_no_token_or_invitation_code(server_process, server_url):
    with httpx2.Client(base_url=server_url, timeout=60, trust_env=False) as client:
        wait_until(lambda: is_server_ready(client))
        for target in EXPECTED_PATHS_BY_TARGET:
            client.get(target)

    access_log = server_process.stdout_path.read_text()

    assert "SECRET" not in access_log
    assert all(f"GET {path} HTTP" in access_log for path in EXPECTED_PATHS_BY_TARGET.values())
