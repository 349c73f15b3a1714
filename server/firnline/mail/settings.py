from typing import Literal

from pydantic import BaseModel, SecretStr


class MailSettings(BaseModel):
    """Production requires `host` and `from_address`. An empty `username` skips authentication."""

    host: str | None = None
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    from_address: str | None = None
