from uuid import UUID


def get_user_directory_key(user_id: UUID) -> str:
    """Every file of a user is below this key, so account deletion removes one directory."""
    return f"users/{user_id}"
