from uuid import uuid4

from tests.planned_routes.factories import build_route


def test_route_at_the_feature_limit_is_listed_unchanged(client, user):
    route_id = str(uuid4())
    client.put(f"/planned-routes/{route_id}", headers=user.headers, json=build_route(500))

    records = client.get("/planned-routes", headers=user.headers).json()["records"]

    assert records == [build_route(500) | {"id": route_id}]


def test_route_above_the_feature_limit_is_refused(client, user):
    response = client.put(f"/planned-routes/{uuid4()}", headers=user.headers, json=build_route(501))

    assert response.status_code == 422
    assert "500" in response.json()["message"]
