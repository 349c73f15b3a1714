import pytest

from tests.friends.actions import add_friend, create_code


@pytest.fixture
def sender(create_user):
    return create_user(display_name="Sender")


@pytest.fixture
def code(client, sender):
    return create_code(client, sender)


@pytest.fixture
def friend(client, user, create_user):
    friend = create_user(display_name="Friend")
    add_friend(client, user, friend)
    return friend
