import gzip

import pytest

from firnline.areas.names import select_display_name
from firnline.areas.schemas import FeatureCollectionResponse
from tests.areas.factories import (
    BASE,
    TOP,
    build_area,
    build_lift,
    build_point_of_interest,
    build_run,
    build_sources,
)

BUILDING_OUTLINE = [[14, 46], [14.0002, 46], [14.0002, 46.0002], [14, 46.0002], [14, 46]]


def test_bbox_encloses_pistes_and_lifts(run_import):
    result = run_import(lifts=[build_lift([[13.99, 45.99, 600], BASE])])

    assert result.area.bbox == (13.99, 45.99, 14.002, 46.01)


def test_elevations_come_from_upstream_statistics(run_import):
    area = run_import().area

    assert (area.base_elev_m, area.top_elev_m) == (1750, 1991)


@pytest.mark.parametrize(
    "statistics", [None, {"maxElevation": 1990}, {"minElevation": 1900, "maxElevation": 1800}]
)
def test_elevations_fall_back_on_the_lines(run_import, statistics):
    area = run_import(areas=[build_area(statistics=statistics)]).area

    assert (area.base_elev_m, area.top_elev_m) == (1700, 2000)


@pytest.mark.parametrize(("codes", "expected"), [(["IT", "SI", "SI"], "SI"), ([], None)])
def test_country_is_the_most_frequent(run_import, codes, expected):
    places = [{"iso3166_1Alpha2": code} for code in codes]

    assert run_import(areas=[build_area(places=places)]).area.country == expected


@pytest.mark.parametrize(
    ("variants", "expected"),
    [
        ("Zoncolan, Çoncolan", "Zoncolan"),
        ("苗場スキー場, Naeba Ski Resort, Naeba sukī-ba", "Naeba Ski Resort"),
        ("Шерегеш", "Шерегеш"),
        ("Col (steep, rarely groomed), Pass", "Col (steep, rarely groomed)"),
        (" ", None),
    ],
)
def test_display_name_is_one_readable_variant(variants, expected):
    assert select_display_name(variants) == expected


@pytest.mark.parametrize("ref", ["6, 3b", "6;3b", "6 / 3b", "6/3b, 6"])
def test_shared_section_has_a_comma_separated_ref(run_import, ref):
    assert run_import(runs=[build_run(ref=ref)]).get_properties("piste")["ref"] == "6, 3b"


@pytest.mark.parametrize(
    ("ref", "name", "expected"), [(None, "13", "13"), ("11", "12", "11, 12"), ("8", "8", "8")]
)
def test_number_entered_as_a_name_becomes_the_ref(run_import, ref, name, expected):
    properties = run_import(runs=[build_run(ref=ref, name=name)]).get_properties("piste")

    assert (properties["ref"], properties["name"]) == (expected, None)


def test_search_text_keeps_every_variant(run_import):
    area = run_import(areas=[build_area(name="Kronplatz, Plan de Corones")]).area

    assert area.search_text == "kronplatz plan de corones"


def test_stored_features_match_the_response_schema(run_import):
    area = run_import(lifts=[build_lift(duration=330.0)], points=[build_point_of_interest()]).area

    collection = FeatureCollectionResponse.model_validate_json(
        gzip.decompress(area.features_gzip), strict=True, by_name=False
    )

    assert [item.properties.kind for item in collection.features] == ["piste", "lift", "restaurant"]


@pytest.mark.parametrize(
    ("properties", "expected"),
    [
        ({"difficulty": "freeride"}, ("expert", True)),
        ({"difficulty": "extreme"}, ("expert", True)),
        ({"difficulty": "advanced", "grooming": "backcountry"}, ("advanced", True)),
        ({"difficulty": "expert", "grooming": "classic"}, ("expert", False)),
        ({"difficulty": None}, (None, False)),
    ],
)
def test_difficulty_and_grooming(run_import, properties, expected):
    piste = run_import(runs=[build_run(**properties)]).get_properties("piste")

    assert (piste["difficulty"], piste["isUngroomed"]) == expected


@pytest.mark.parametrize(
    ("run", "reason"),
    [
        (build_run(uses=["nordic"]), "not for downhill skiing"),
        (build_run([BUILDING_OUTLINE], "Polygon"), "a polygon, not a line"),
        (build_run([[14, 46], [14, 46.1]]), "no elevation"),
        (build_run([TOP]), "fewer than 2 vertices"),
        (build_run(area_ids=[]), "in no ski area"),
    ],
)
def test_run_is_skipped_with_its_reason(run_import, run, reason):
    result = run_import(runs=[build_run(), run])

    assert result.summary.skipped_counts == {("run", reason): 1}
    assert len(result.get_features("piste")) == 1


@pytest.mark.parametrize(
    ("lift", "reason"),
    [
        (build_lift(status="abandoned"), "not operating"),
        (build_lift(access="private"), "private"),
        (build_lift(liftType="zip_line"), "unknown liftType zip_line"),
    ],
)
def test_lift_is_skipped_with_its_reason(run_import, lift, reason):
    result = run_import(lifts=[build_lift(), lift])

    assert result.summary.skipped_counts == {("lift", reason): 1}
    assert len(result.get_features("lift")) == 1


@pytest.mark.parametrize(
    ("properties", "reason"),
    [({"status": None}, "not operating"), ({"name": None}, "no name"), ({}, "no operating lift")],
)
def test_area_is_skipped_with_its_reason(run_import, properties, reason):
    other_area = build_area(id="area-2", sources=build_sources("relation/2"), **properties)

    result = run_import(
        areas=[build_area(), other_area], runs=[build_run(area_ids=["area-1", "area-2"])]
    )

    assert result.summary.skipped_counts == {("ski area", reason): 1}
    assert result.row_count == 1


def test_multi_line_lift_counts_once(run_import):
    lift = build_lift([[BASE, TOP], [TOP, [14, 46.02, 2200]]], "MultiLineString")

    result = run_import(lifts=[lift])

    assert (len(result.get_features("lift")), result.area.lift_count) == (2, 1)


def test_building_becomes_a_point_with_the_nearest_elevation(run_import):
    result = run_import(points=[build_point_of_interest([[BUILDING_OUTLINE]], "MultiPolygon")])

    (restaurant,) = result.get_features("restaurant")
    assert restaurant["geometry"] == {"type": "Point", "coordinates": [14.0001, 46.0001, 1700]}


def test_hut_takes_precedence_over_restaurant(run_import):
    result = run_import(points=[build_point_of_interest(tourism="alpine_hut", name="Koča")])

    assert result.get_properties("hut")["name"] == "Koča"


@pytest.mark.parametrize(
    ("point", "reason"),
    [
        (build_point_of_interest([14.002, 46.013]), "over 300 m from a ski area"),
        (build_point_of_interest(amenity="bench"), "neither a hut nor a restaurant"),
        (build_point_of_interest(BUILDING_OUTLINE, "LineString"), "a line, not a point or polygon"),
    ],
)
def test_point_of_interest_is_skipped_with_its_reason(run_import, point, reason):
    result = run_import(points=[point])

    assert result.summary.skipped_counts == {("point of interest", reason): 1}
    assert result.get_features("restaurant") == []
