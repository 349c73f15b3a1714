"""Runs the production entry and its worker as processes on loopback."""

import os
import signal
import socket
import subprocess
import sys
from pathlib import Path

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import text

SERVER_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ManagedProcess:
    def __init__(self, arguments, environment, stdout_path):
        self.arguments = [sys.executable, "-m", *arguments]
        self.environment = environment
        self.stdout_path = stdout_path
        self.start_process()

    def start_process(self):
        with self.stdout_path.open("ab") as stdout:
            self.process = subprocess.Popen(
                self.arguments,
                stdout=stdout,
                env=self.environment,
                cwd=SERVER_DIRECTORY,
                start_new_session=True,
            )

    def kill_process(self):
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def restart_process(self):
        self.kill_process()
        self.start_process()


class RecordingSmtpHandler:
    def __init__(self):
        self.recipients = set()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.recipients.update(envelope.rcpt_tos)
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingSmtpHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def server_url():
    return f"http://127.0.0.1:{find_free_port()}"


@pytest.fixture
def environment(settings, services, server_url, smtp_server):
    # Only libpq's variables are inherited, so the processes reach no service but these.
    inherited = {name: value for name, value in os.environ.items() if name.startswith("PG")}
    return inherited | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": server_url,
        "FILES_DIRECTORY": str(services.file_store.root_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_FROM_ADDRESS": "firnline@example.com",
    }


@pytest.fixture
def server_process(environment, server_url, session_factory, tmp_path):
    arguments = ["uvicorn", "--factory", "firnline.production:create_production_app"]
    options = ["--port", server_url.rpartition(":")[2]]
    process = ManagedProcess([*arguments, *options], environment, tmp_path / "server.log")
    yield process
    process.kill_process()


@pytest.fixture
def worker_process(environment, session_factory, tmp_path):
    process = ManagedProcess(["firnline.cli", "worker"], environment, tmp_path / "worker.log")
    yield process
    process.kill_process()


@pytest.fixture
def terminate_connections(engine):
    def terminate_other_backends():
        with engine.connect() as connection:
            connection.execute(
                text(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                    "WHERE datname = current_database() AND usename = current_user "
                    "AND pid <> pg_backend_pid()"
                )
            )

    return terminate_other_backends
