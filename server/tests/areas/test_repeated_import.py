from tests.areas.factories import (
    BASE,
    TOP,
    build_area,
    build_lift,
    build_point_of_interest,
    build_run,
    build_sources,
)

MIDDLE = [14.001, 46.005, 1850]


def build_two_areas(second_difficulty="easy", **second_properties):
    second_area = build_area(
        id="area-2", name="Second", sources=build_sources("relation/2"), **second_properties
    )
    return {
        "areas": [build_area(name="First"), second_area],
        "runs": [build_run(), build_run(area_ids=["area-2"], difficulty=second_difficulty)],
        "lifts": [build_lift(area_ids=["area-1", "area-2"])],
    }


def test_area_id_survives_a_new_upstream_id_and_name(run_import):
    original_id = run_import().area.id

    result = run_import(
        areas=[build_area(id="new", name="Renamed")],
        runs=[build_run(area_ids=["new"])],
        lifts=[build_lift(area_ids=["new"])],
    )

    assert result.area.id == original_id


def test_area_id_survives_a_new_osm_element_through_its_skimap_id(run_import):
    original_id = run_import(areas=[build_area(sources=build_sources("way/8", "7"))]).area.id

    result = run_import(areas=[build_area(sources=build_sources("relation/9", "7"))])

    assert result.area.id == original_id


def test_distant_area_with_the_same_skimap_id_is_new(run_import):
    areas = [build_area(sources=build_sources(skimap_id="7"))]
    distant_line = [[15, 46, 900], [15, 46.01, 1000]]
    run_import(areas=areas)

    result = run_import(
        areas=areas, runs=[build_run(distant_line)], lifts=[build_lift(distant_line)]
    )

    assert result.row_count == 2


def test_only_the_changed_area_gets_a_new_data_version(run_import):
    run_import(**build_two_areas())

    areas = run_import(**build_two_areas(second_difficulty="advanced")).areas

    assert (areas["First"].data_version, areas["Second"].data_version) == (1, 2)


def test_feature_order_does_not_change_the_data_version(run_import):
    runs = [build_run([TOP, MIDDLE]), build_run([MIDDLE, BASE])]
    run_import(runs=runs)

    assert run_import(runs=runs[::-1]).area.data_version == 1


def test_feature_id_survives_a_change_of_geometry(run_import):
    original_id = run_import().get_properties("piste")["id"]

    result = run_import(runs=[build_run([TOP, MIDDLE, BASE])])

    assert result.get_properties("piste")["id"] == original_id


def test_parts_of_one_osm_element_have_distinct_ids(run_import):
    result = run_import(runs=[build_run([TOP, MIDDLE]), build_run([MIDDLE, BASE])])

    assert len({piste["properties"]["id"] for piste in result.get_features("piste")}) == 2


def test_import_without_a_points_file_keeps_stored_restaurants(run_import):
    run_import(points=[build_point_of_interest()])

    result = run_import()

    assert (len(result.get_features("restaurant")), result.area.data_version) == (1, 1)


def test_area_absent_from_the_input_stays_listed(run_import):
    run_import(**build_two_areas())

    assert run_import().areas["Second"].is_listed


def test_closed_area_is_unlisted(run_import):
    run_import(**build_two_areas())

    areas = run_import(**build_two_areas(status="abandoned")).areas

    assert (areas["First"].is_listed, areas["Second"].is_listed) == (True, False)


def test_reopened_area_is_listed_again(run_import):
    run_import(**build_two_areas())
    run_import(**build_two_areas(status="disused"))

    assert run_import(**build_two_areas()).areas["Second"].is_listed
