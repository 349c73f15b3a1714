"""Validates a track file: gzip of JSON columns of delta-encoded integers."""

import zlib
from itertools import accumulate
from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, ValidationError, model_validator

from firnline.errors import ApiError
from firnline.schemas import MAX_TIMESTAMP_MS, ApiModel

MAX_POINT_COUNT = 300_000
MAX_DECOMPRESSED_BYTES = 64 * 1024 * 1024
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS
COLUMN_COUNT = 7
UNITS_PER_DEGREE = 1_000_000

Column = Annotated[list[int], Field(min_length=1, fail_fast=True)]
NullableColumn = Annotated[list[int | None], Field(fail_fast=True)]


class InvalidTrackError(ApiError):
    status_code = 422
    code = "invalid_track"


class TrackTooLargeError(ApiError):
    status_code = 413
    code = "track_too_large"


def check_range(column_name: str, deltas: list[int], minimum: int, maximum: int) -> None:
    values = list(accumulate(deltas))
    if min(values) < minimum or max(values) > maximum:
        raise ValueError(f"{column_name} has a value outside [{minimum}, {maximum}]")


class TrackColumns(ApiModel):
    model_config = ConfigDict(strict=True, validate_by_name=False)

    format_version: Literal[1]
    t: Column
    lat: Column
    lon: Column
    alt_m: NullableColumn
    accuracy_m: NullableColumn
    speed_ms: NullableColumn
    segment_index: Column

    @model_validator(mode="after")
    def check_columns(self) -> Self:
        others = (
            self.lat,
            self.lon,
            self.alt_m,
            self.accuracy_m,
            self.speed_ms,
            self.segment_index,
        )
        if any(len(column) != len(self.t) for column in others):
            raise ValueError(f"every column must have the length of t ({len(self.t)})")
        if min(self.t[1:], default=1) <= 0:
            raise ValueError("t must be strictly increasing")
        check_range("t", self.t, 0, MAX_TIMESTAMP_MS)
        check_range("lat", self.lat, -90 * UNITS_PER_DEGREE, 90 * UNITS_PER_DEGREE)
        check_range("lon", self.lon, -180 * UNITS_PER_DEGREE, 180 * UNITS_PER_DEGREE)
        return self


def decompress_track(content: bytes) -> bytes:
    # The gzip module would spend seconds on an upload of many empty members or zero padding.
    decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)
    try:
        document = decompressor.decompress(content, MAX_DECOMPRESSED_BYTES + 1)
    except zlib.error as error:
        raise InvalidTrackError(f"The track is not valid gzip: {error}") from error
    if len(document) > MAX_DECOMPRESSED_BYTES:
        raise TrackTooLargeError(f"The track exceeds {MAX_DECOMPRESSED_BYTES=}")
    if not decompressor.eof or decompressor.unused_data:
        raise InvalidTrackError("The track must be exactly one complete gzip member")
    return document


def validate_track(content: bytes) -> None:
    document = decompress_track(content)
    # Counting delimiters bounds the number of values before the parser allocates them.
    if document.count(b",") > COLUMN_COUNT * MAX_POINT_COUNT:
        raise TrackTooLargeError(f"The track exceeds {MAX_POINT_COUNT=}")
    if document.count(b"{") != 1 or document.count(b"[") != COLUMN_COUNT:
        raise InvalidTrackError(f"The track must be one JSON object with {COLUMN_COUNT} arrays")
    try:
        TrackColumns.model_validate_json(document)
    except ValidationError as error:
        first_error = error.errors(include_input=False)[0]
        field_path = ".".join(str(part) for part in ("track", *first_error["loc"]))
        raise InvalidTrackError(f"{field_path}: {first_error['msg']}") from error
