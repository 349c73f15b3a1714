import pytest


def test_update_keeps_fields_that_are_not_sent(client, user):
    client.put("/me", headers=user.headers, json={"weightKg": 72.5})

    response = client.put("/me", headers=user.headers, json={"displayName": "Renamed"})

    assert response.json()["weightKg"] == 72.5
    assert client.get("/me", headers=user.headers).json()["displayName"] == "Renamed"


def test_null_clears_the_weight(client, create_user):
    user = create_user(weight_kg=72)

    response = client.put("/me", headers=user.headers, json={"weightKg": None})

    assert response.json()["weightKg"] is None


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("displayName", " A "),
        ("displayName", "A" * 31),
        ("displayName", "A\x00B"),
        ("displayName", None),
        ("weightKg", 29.9),
        ("weightKg", 250.1),
        ("units", "nautical"),
    ],
)
def test_invalid_value_is_refused_with_its_field_name(client, user, field_name, value):
    response = client.put("/me", headers=user.headers, json={field_name: value})

    assert response.status_code == 422
    assert field_name in response.json()["message"]
