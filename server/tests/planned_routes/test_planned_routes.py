from uuid import uuid4

STEP = {
    "feature": {
        "id": "piste-1",
        "kind": "piste",
        "name": "Ridge",
        "ref": "1",
        "difficulty": "easy",
        "isUngroomed": False,
        "liftType": None,
        "oneway": True,
        "durationSec": None,
    },
    "coordinates": [[14.0, 46.0, 1900.0], [14.01, 46.0, 1700.0]],
}


def build_route(feature_count):
    return {
        "areaId": "area-1",
        "name": "Morning",
        "featureIds": ["piste-1"] * feature_count,
        "steps": [STEP] * feature_count,
        "distanceM": 800,
        "verticalM": 200,
        "updatedAt": 1_736_928_000_000,
    }


def test_route_at_the_feature_limit_is_listed_unchanged(client, user):
    route_id = str(uuid4())
    client.put(f"/planned-routes/{route_id}", headers=user.headers, json=build_route(500))

    records = client.get("/planned-routes", headers=user.headers).json()["records"]

    assert records == [build_route(500) | {"id": route_id}]


def test_route_above_the_feature_limit_is_refused(client, user):
    response = client.put(f"/planned-routes/{uuid4()}", headers=user.headers, json=build_route(501))

    assert response.status_code == 422
    assert "500" in response.json()["message"]
