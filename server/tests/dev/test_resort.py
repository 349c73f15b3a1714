from itertools import dropwhile

import numpy as np
import pytest

from dev.server.resort.layout import LAYOUT
from dev.server.resort.profiles import build_piste_lines
from dev.server.resort.seed import seed_demo_resort
from dev.server.resort.terrain import sample_elevation_m


@pytest.fixture
def seed_area(session_factory, client, user):
    def seed_and_fetch_area():
        with session_factory.begin() as db_session:
            seed_demo_resort(db_session)
        [match] = client.get("/areas", params={"query": "Mount Firn"}, headers=user.headers).json()
        return match["area"]

    return seed_and_fetch_area


def find_reachable_vertices(lines, start):
    reachable = {start}
    for _ in lines:
        for line in lines:
            reachable.update(dropwhile(lambda vertex: vertex not in reachable, line))
    return reachable


def test_imports_a_slovenian_area_with_european_colors(seed_area):
    area = seed_area()

    assert (area["country"], area["difficultyConvention"]) == ("SI", "europe")


def test_imports_every_feature_of_the_layout(seed_area, client, user):
    response = client.get(f"/areas/{seed_area()['id']}/features", headers=user.headers)

    names = [feature["properties"]["name"] for feature in response.json()["features"]]
    expected_names = [item.name for item in LAYOUT.pistes + LAYOUT.lifts + LAYOUT.places]
    assert sorted(names) == sorted(expected_names)


def test_seeding_again_keeps_the_id_and_data_version(seed_area):
    first_area = seed_area()

    assert seed_area() == first_area


def test_every_piste_segment_descends():
    rises_m = np.concatenate([np.diff(line[:, 2]) for line in build_piste_lines()])

    assert rises_m.max() < 0


def test_pistes_lie_within_25_m_of_the_height_field():
    east_m, north_m, elevation_m = np.vstack(build_piste_lines()).T

    assert np.abs(elevation_m - sample_elevation_m(east_m, north_m)).max() < 25


@pytest.mark.parametrize("direction", [1, -1], ids=["from_base", "to_base"])
def test_every_vertex_is_connected_with_the_base(direction):
    pistes = [[tuple(vertex) for vertex in line.round(3)] for line in build_piste_lines()]
    lifts = [[lift.bottom, lift.top] for lift in LAYOUT.lifts]
    lines = [line[::direction] for line in pistes + lifts]

    assert find_reachable_vertices(lines, LAYOUT.lifts[0].bottom) == set().union(*lines)
