import os
from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest
from fastapi.testclient import TestClient

from dev.server.database import create_database, derive_database_url, drop_database
from firnline.auth.sessions import create_session_token
from firnline.database import Base, create_database_engine, create_session_factory
from firnline.files.directory_store import DirectoryFileStore
from firnline.jobs.runner import drain_outbox
from firnline.main import create_app
from firnline.migrate import migrate_database
from firnline.services import Services
from firnline.settings import Settings
from firnline.users.models import User
from tests.fakes.forecast_provider import FakeForecastProvider
from tests.fakes.mail_sender import FakeMailSender
from tests.fakes.purchase_verifier import FakePurchaseVerifier


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


@pytest.fixture(scope="session")
def database_url():
    url = derive_database_url(f"test_{os.getpid()}")
    create_database(url)
    migrate_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    yield create_session_factory(engine)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, secret_key="s" * 32, public_url="https://testserver")


@pytest.fixture
def services(tmp_path):
    return Services(
        file_store=DirectoryFileStore(tmp_path / "files"),
        forecast_provider=FakeForecastProvider(),
        mail_sender=FakeMailSender(),
        purchase_verifier=FakePurchaseVerifier(),
    )


@pytest.fixture
def client(settings, services, session_factory):
    with TestClient(create_app(settings, services), base_url=settings.public_url) as client:
        yield client


@pytest.fixture
def create_user(session_factory, settings):
    def create_signed_in_user(**columns):
        defaults = {"email": f"{uuid4()}@example.com", "password_hash": "", "display_name": "Skier"}
        with session_factory.begin() as db_session:
            user = User(**defaults | columns)
            db_session.add(user)
            db_session.flush()
            token = create_session_token(db_session, settings, user.id)
        return SignedInUser(user.id, user.email, token)

    return create_signed_in_user


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def run_jobs(session_factory, settings, services):
    return lambda: drain_outbox(session_factory, settings, services)


@pytest.fixture
def deliver_mails(run_jobs, services):
    def run_jobs_and_list_messages():
        run_jobs()
        return services.mail_sender.messages

    return run_jobs_and_list_messages
