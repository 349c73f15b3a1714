from passlib.context import CryptContext

PASSWORD_CONTEXT = CryptContext(schemes=["argon2"])


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(password)
