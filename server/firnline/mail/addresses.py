from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator


def normalize_email(email: str) -> str:
    return email.strip().lower()


def encode_email(email: str) -> str:
    """Returns `email` with an IDNA-encoded domain. Raises `EmailNotValidError`."""
    validated = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    return f"{validated.local_part}@{validated.ascii_domain}"


def parse_email(text: str) -> str:
    """Returns the stored form. Raises `EmailNotValidError` unless SMTP can carry the address."""
    email = normalize_email(text)
    encode_email(email)
    return email


EmailAddress = Annotated[str, AfterValidator(parse_email)]
