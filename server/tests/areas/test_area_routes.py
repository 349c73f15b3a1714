from uuid import uuid4

import pytest

from tests.areas.factories import insert_area

AREA_NAMES = (
    "Sölden",
    "Soldeu",
    "Sulden",
    "Smučišča Mariborsko Pohorje",
    "Kranjska Gora",
    "Kranzberg",
    "Les Trois Vallées",
    "4 Vallées – Verbier/Nendaz",
    "苗場スキー場, Naeba Ski Resort",
    "Шерегеш",
    "Val d'Isère",
    "Tromsø Alpinpark",
)


@pytest.fixture
def find_names(client, user):
    def find_area_names(**parameters):
        matches = client.get("/areas", params=parameters, headers=user.headers).json()
        return [match["area"]["name"] for match in matches]

    return find_area_names


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("solden", "Sölden"),
        (" SÖLDEN ", "Sölden"),
        ("so\u0308lden", "Sölden"),
        ("soelden", "Sölden"),
        ("solden ski resort", "Sölden"),
        ("pohorje", "Smučišča Mariborsko Pohorje"),
        ("pohorje maribor", "Smučišča Mariborsko Pohorje"),
        ("kranska", "Kranjska Gora"),
        ("trois vallees", "Les Trois Vallées"),
        ("nend", "4 Vallées – Verbier/Nendaz"),
        ("苗場", "苗場スキー場, Naeba Ski Resort"),
        ("шерегеш", "Шерегеш"),
        ("val d’isere", "Val d'Isère"),
        ("tromso", "Tromsø Alpinpark"),
    ],
)
def test_search_ranks_the_expected_area_first(session_factory, find_names, query, expected):
    for name in AREA_NAMES:
        insert_area(session_factory, name=name, lift_count=1 if name == expected else 2)

    assert find_names(query=query)[0] == expected


@pytest.mark.parametrize("query", ["%", "_", "\\", "zermatt"])
def test_search_without_a_match_is_empty(session_factory, find_names, query):
    insert_area(session_factory)

    assert find_names(query=query) == []


def test_equally_relevant_matches_are_ordered_by_distance(session_factory, find_names):
    insert_area(session_factory, name="Crystal Far", bbox=(20, 46, 20.1, 46.1), lift_count=9)
    insert_area(session_factory, name="Crystal Near")

    assert find_names(query="crystal", lat=46, lon=14) == ["Crystal Near", "Crystal Far"]


def test_containing_and_then_smaller_area_is_first(session_factory, find_names):
    insert_area(session_factory, name="Neighbor", bbox=(14.011, 46, 14.012, 46.02))
    insert_area(session_factory, name="Large", bbox=(13.9, 45.9, 14.1, 46.1))
    insert_area(session_factory, name="Small", bbox=(14, 46, 14.02, 46.02))

    assert find_names(lat=46.01, lon=14.01) == ["Small", "Large", "Neighbor"]


def test_distance_is_measured_to_the_bbox(session_factory, client, user):
    insert_area(session_factory, bbox=(14, 46, 14.02, 46.02))

    (match,) = client.get("/areas?lat=45&lon=14.01", headers=user.headers).json()

    assert match["distanceM"] == 111_195


def test_bbox_finds_intersecting_areas(session_factory, find_names):
    insert_area(session_factory, name="Overlapping", bbox=(14, 46, 14.02, 46.02))
    insert_area(session_factory, name="Outside", bbox=(14, 47, 14.02, 47.02))

    assert find_names(bbox=[14.01, 46.01, 14.5, 46.5]) == ["Overlapping"]


@pytest.mark.parametrize("query_string", ["", "lat=46", "lat=91&lon=0", "bbox=1", "query=a%00"])
def test_invalid_filter_is_refused(client, user, query_string):
    assert client.get(f"/areas?{query_string}", headers=user.headers).status_code == 422


def test_unlisted_area_is_found_only_by_id(session_factory, client, user, find_names):
    area_id = insert_area(session_factory, name="Closed", is_listed=False)

    assert find_names(query="closed") == []
    assert client.get(f"/areas/{area_id}", headers=user.headers).json()["name"] == "Closed"


def test_unknown_area_is_not_found(client, user):
    assert client.get(f"/areas/{uuid4()}", headers=user.headers).json()["code"] == "not_found"


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
def test_features_use_the_accepted_encoding(session_factory, client, user, accepted, expected):
    area_id = insert_area(session_factory)

    response = client.get(
        f"/areas/{area_id}/features", headers=user.headers | {"Accept-Encoding": accepted}
    )

    assert response.headers.get("Content-Encoding") == expected
    assert response.json() == {"type": "FeatureCollection", "features": []}


@pytest.mark.parametrize(("entity_tag", "expected"), [('W/"2"', 304), ('W/"12"', 200)])
def test_features_are_revalidated_by_data_version(
    session_factory, client, user, entity_tag, expected
):
    area_id = insert_area(session_factory, data_version=2)

    response = client.get(
        f"/areas/{area_id}/features", headers=user.headers | {"If-None-Match": entity_tag}
    )

    assert (response.status_code, response.headers["ETag"]) == (expected, 'W/"2"')
