from pathlib import Path

from pydantic import BaseModel


class FileSettings(BaseModel):
    """Exactly one of `directory` and `s3_bucket` is required."""

    directory: Path | None = None
    s3_bucket: str | None = None
