import pytest

from tests.auth.browser import get_password_hash


@pytest.fixture
def user(create_user):
    return create_user(password_hash=get_password_hash())
