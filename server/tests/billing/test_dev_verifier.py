from dataclasses import replace

import pytest

from dev.server.purchase_verifier import DevPurchaseVerifier


@pytest.fixture
def services(services):
    return replace(services, purchase_verifier=DevPurchaseVerifier())


def test_stand_in_purchase_grants_pro_to_the_account(client, user):
    purchase = {"store": "apple", "purchaseToken": f"firnline_pro_yearly:{user.id}"}

    client.post("/me/purchases", headers=user.headers, json=purchase)

    assert client.get("/me/entitlement", headers=user.headers).json()["pro"]
