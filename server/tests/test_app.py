import io
import time

import pytest
from alembic import command
from pydantic import ValidationError

from firnline.middleware import MAX_BODY_BYTES, SERVER_TIME_HEADER
from firnline.migrate import create_alembic_config
from firnline.production import create_production_app


def test_health_reports_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_response_is_not_cacheable_by_default(client):
    assert client.get("/health").headers["Cache-Control"] == "no-store"


def test_error_response_carries_the_server_time(client):
    response = client.get("/unknown")

    assert int(response.headers[SERVER_TIME_HEADER]) / 1000 == pytest.approx(time.time(), abs=60)


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused_with_the_limit(client, user, is_chunked):
    body = b" " * (MAX_BODY_BYTES + 1)

    response = client.put("/me", headers=user.headers, content=iter([body]) if is_chunked else body)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
    assert str(MAX_BODY_BYTES) in response.json()["message"]


@pytest.mark.parametrize("variable_name", ["SECRET_KEY", "DATABASE_URL"])
def test_production_entry_requires_variable(monkeypatch, variable_name):
    monkeypatch.delenv(variable_name, raising=False)

    with pytest.raises(ValidationError, match=variable_name.lower()):
        create_production_app()


def test_migrations_produce_the_schema_of_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations" in config.stdout.getvalue()
