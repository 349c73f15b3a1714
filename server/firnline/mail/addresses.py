from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    return email.strip().lower()


def encode_email(email: str) -> str:
    """Returns `email` with an IDNA-encoded domain. Raises `EmailNotValidError`."""
    validated = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    return f"{validated.local_part}@{validated.ascii_domain}"


def parse_email(text: str) -> str:
    """Returns the stored form. Raises `EmailNotValidError` unless SMTP can carry the address."""
    email = normalize_email(text)
    # email-validator checks the length last, after a parse that is slow on long input.
    if len(email) > MAX_EMAIL_LENGTH:
        raise EmailNotValidError(f"length={len(email)} exceeds MAX_EMAIL_LENGTH={MAX_EMAIL_LENGTH}")
    encode_email(email)
    return email


EmailAddress = Annotated[str, AfterValidator(parse_email)]
