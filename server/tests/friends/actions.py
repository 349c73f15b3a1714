from urllib.parse import quote


def create_code(client, user, **body):
    response = client.post("/invitations", headers=user.headers, json=body)
    return response.raise_for_status().json()["code"]


def accept_code(client, user, code_text):
    return client.post(f"/invitations/{quote(code_text, safe='')}/accept", headers=user.headers)


def add_friend(client, user, friend):
    accept_code(client, friend, create_code(client, user)).raise_for_status()


def list_friend_names(client, user):
    return [friend["displayName"] for friend in client.get("/friends", headers=user.headers).json()]


def list_pending_codes(client, user):
    invitations = client.get("/invitations", headers=user.headers).json()
    return [invitation["code"] for invitation in invitations]
