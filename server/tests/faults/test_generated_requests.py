import pytest
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from tests.areas.factories import build_area_row
from tests.days.factories import save_day
from tests.faults.conftest import SERVER_DIRECTORY

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


@pytest.fixture
def existing_ids(client, user, session_factory):
    area = build_area_row("Example", (14.0, 46.0, 14.1, 46.1))
    with session_factory.begin() as db_session:
        db_session.add(area)
    return {"area_id": str(area.id), "day_id": save_day(client, user)}


# Schemathesis builds the options for the requests library, which the test client also accepts.
@pytest.mark.filterwarnings("ignore:Setting per-request cookies", "ignore:Use 'content=")
@schema.parametrize()
@hypothesis_settings(
    max_examples=20, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
def test_generated_request_causes_no_server_error(case, client, user, existing_ids):
    # A random id ends in a 404 before the route of a subresource does any work.
    if not case.path.endswith("}"):
        case.path_parameters = {
            name: existing_ids.get(name, value) for name, value in case.path_parameters.items()
        }
    options = case.as_transport_kwargs(base_url=str(client.base_url), headers=user.headers)

    response = client.request(**options, follow_redirects=False)

    assert response.status_code < 500
