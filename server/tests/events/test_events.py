from contextlib import ExitStack, contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import delete, text

from firnline.auth.models import UserSession
from firnline.database import CONNECTION_POOL_SIZE
from firnline.events.hub import ALL_TOPICS, APPLICATION_NAME
from firnline.events.publisher import publish_event
from firnline.main import create_app
from tests.days.factories import save_day


@contextmanager
def open_socket(client, user):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": user.token})
        assert socket.receive_json() == {"topics": sorted(ALL_TOPICS)}
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnection:
        socket.receive_json()
    return disconnection.value.code


def test_event_reaches_a_socket_of_another_app_instance(client, user, settings, services):
    with TestClient(create_app(settings, services)) as other, open_socket(other, user) as socket:
        save_day(client, user)

        assert "days" in socket.receive_json()["topics"]


def test_event_of_another_user_is_not_delivered(client, user, create_user):
    with open_socket(client, user) as socket:
        save_day(client, create_user())
        client.put("/me", headers=user.headers, json={"units": "imperial"})

        assert socket.receive_json() == {"topics": ["profile"]}


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "{}", "not JSON"])
def test_socket_without_a_valid_token_is_closed(client, message):
    with client.websocket_connect("/events") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 1008


def test_revoked_session_gets_no_further_event(client, user, session_factory):
    with open_socket(client, user) as socket:
        with session_factory.begin() as db_session:
            db_session.execute(delete(UserSession))
            publish_event(db_session, user.id, "days")

        assert receive_close_code(socket) == 1008


def test_every_topic_is_sent_after_a_lost_database_connection(client, user, engine):
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE application_name = :name AND datname = current_database()"
    )
    with open_socket(client, user) as socket:
        with engine.begin() as connection:
            connection.execute(statement, {"name": APPLICATION_NAME})

        assert socket.receive_json() == {"topics": sorted(ALL_TOPICS)}


def test_open_sockets_hold_no_pooled_connection(client, user):
    with ExitStack() as stack:
        for _ in range(CONNECTION_POOL_SIZE + 1):
            stack.enter_context(open_socket(client, user))

        assert client.get("/me", headers=user.headers).status_code == 200
