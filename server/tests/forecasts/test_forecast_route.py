from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from firnline.forecasts import service
from firnline.forecasts.cache import LEASE_DURATION, acquire_refresh_lease
from firnline.forecasts.provider import ForecastLocation
from firnline.main import create_app
from tests.areas.factories import insert_area

# Above both the connection pool and the thread pool.
SLOW_REQUEST_COUNT = 45


@pytest.fixture
def provider(services):
    return services.forecast_provider


@pytest.fixture
def area_id(session_factory):
    return insert_area(session_factory, bbox=(14, 46, 15, 47))


@pytest.fixture
def get_forecast(client, user, area_id):
    def send_request(area_id=area_id, client=client):
        return client.get(f"/areas/{area_id}/forecast", headers=user.headers)

    return send_request


@pytest.fixture
def advance_time(time_machine):
    return lambda duration: time_machine.move_to(datetime.now(UTC) + duration)


def test_returns_seven_days(get_forecast):
    assert len(get_forecast().json()["days"]) == 7


def test_asks_for_the_center_at_base_and_top(get_forecast, provider):
    get_forecast()

    assert provider.requested_locations == [ForecastLocation(46.5, 14.5, 1700, 2000)]


def test_invalid_token_is_refused(client, area_id):
    response = client.get(f"/areas/{area_id}/forecast", headers={"Authorization": "Bearer x"})

    assert response.status_code == 401


def test_unknown_area_is_not_found(get_forecast):
    assert get_forecast(uuid4()).json()["code"] == "not_found"


@pytest.mark.parametrize(("age_min", "expected_call_count"), [(59, 1), (61, 2)])
def test_forecast_is_cached_for_an_hour(
    get_forecast, provider, advance_time, age_min, expected_call_count
):
    get_forecast()
    advance_time(timedelta(minutes=age_min))

    get_forecast()

    assert len(provider.requested_locations) == expected_call_count


def test_area_without_data_has_its_own_code(get_forecast, provider):
    provider.has_data = False

    response = get_forecast()

    assert (response.status_code, response.json()["code"]) == (404, "no_forecast_data")


def test_failure_returns_the_last_forecast_with_its_time(get_forecast, provider, advance_time):
    expected = get_forecast().json()
    advance_time(timedelta(days=2))
    provider.is_failing = True

    assert get_forecast().json() == expected


def test_failure_without_a_cached_forecast_gives_503(get_forecast, provider):
    provider.is_failing = True

    assert get_forecast().status_code == 503


@pytest.mark.parametrize(("delay_sec", "expected_call_count"), [(10, 1), (61, 2)])
def test_failure_is_retried_after_a_minute(
    get_forecast, provider, advance_time, delay_sec, expected_call_count
):
    provider.is_failing = True
    get_forecast()
    advance_time(timedelta(seconds=delay_sec))

    get_forecast()

    assert len(provider.requested_locations) == expected_call_count


def test_provider_call_times_out(get_forecast, provider, monkeypatch):
    monkeypatch.setattr(service, "PROVIDER_TIMEOUT_SEC", 0.01)

    with provider.block_calls():
        assert get_forecast().status_code == 503


def test_lease_of_a_dead_process_expires(get_forecast, session_factory, area_id, advance_time):
    with session_factory.begin() as db_session:
        acquire_refresh_lease(db_session, area_id)
    advance_time(LEASE_DURATION)

    assert get_forecast().status_code == 200


def test_concurrent_requests_to_two_servers_share_one_call(
    get_forecast, provider, client, settings, services
):
    with (
        TestClient(create_app(settings, services)) as other_client,
        ThreadPoolExecutor(8) as executor,
    ):
        with provider.block_calls():
            futures = [
                executor.submit(get_forecast, client=target)
                for target in [client, other_client] * 4
            ]
            provider.wait_for_calls(1)
        status_codes = [future.result().status_code for future in futures]

    assert status_codes == [200] * 8
    assert len(provider.requested_locations) == 1


def test_slow_provider_does_not_stall_other_routes(
    get_forecast, provider, session_factory, client, user
):
    area_ids = [insert_area(session_factory) for _ in range(SLOW_REQUEST_COUNT)]

    with ThreadPoolExecutor(SLOW_REQUEST_COUNT) as executor, provider.block_calls():
        futures = [executor.submit(get_forecast, area_id) for area_id in area_ids]
        provider.wait_for_calls(SLOW_REQUEST_COUNT)

        assert client.get("/me", headers=user.headers).status_code == 200
        assert not any(future.done() for future in futures)
