"""Streams validated records from the importer's input files."""

import gzip
import zlib
from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager
from dataclasses import dataclass
from pathlib import Path
from typing import IO, BinaryIO, TypeVar

import ijson
import orjson
from pydantic import BaseModel, ValidationError

RECORD_SEPARATOR = b"\x1e"

Record = TypeVar("Record", bound=BaseModel)
FileOpener = Callable[[Path], AbstractContextManager[BinaryIO]]


class InvalidInputError(Exception):
    """An input file is missing, truncated or of another format."""


def open_binary_file(path: Path) -> BinaryIO:
    return path.open("rb")


def parse_feature_sequence(stream: IO[bytes] | gzip.GzipFile) -> Iterator[object]:
    for line in stream:
        if json_text := line.lstrip(RECORD_SEPARATOR).strip():
            yield orjson.loads(json_text)


@dataclass(frozen=True)
class InputFile:
    path: Path
    open_file: FileOpener

    def parse_features(self) -> Iterator[object]:
        with self.open_file(self.path) as file:
            stream = gzip.GzipFile(fileobj=file, mode="rb") if self.path.suffix == ".gz" else file
            if ".geojsonseq" in self.path.suffixes:
                yield from parse_feature_sequence(stream)
            else:
                yield from ijson.items(stream, "features.item", use_float=True)

    def read_records(self, record_type: type[Record]) -> Iterator[Record]:
        record_count = 0
        try:
            for feature in self.parse_features():
                yield record_type.model_validate(feature)
                record_count += 1
        except ValidationError as error:
            first_error = error.errors()[0]
            field_path = ".".join(map(str, first_error["loc"]))
            raise InvalidInputError(
                f"{self.path.name}: the feature at index {record_count} has an invalid "
                f"{field_path}: {first_error['msg']}"
            ) from error
        except (ijson.JSONError, ValueError, EOFError, OSError, zlib.error) as error:
            raise InvalidInputError(
                f"{self.path.name} is truncated or is not GeoJSON: reading stopped after "
                f"{record_count} features ({str(error).splitlines()[0]})"
            ) from error
        if record_count == 0:
            raise InvalidInputError(f"{self.path.name} contains no GeoJSON features")


@dataclass(frozen=True)
class InputDirectory:
    path: Path
    open_file: FileOpener

    def find_file(self, file_name: str) -> InputFile | None:
        candidate_paths = (self.path / file_name, self.path / f"{file_name}.gz")
        paths = [path for path in candidate_paths if path.is_file()]
        if len(paths) > 1:
            raise InvalidInputError(f"{self.path} contains both {file_name} and {file_name}.gz")
        return InputFile(paths[0], self.open_file) if paths else None

    def require_file(self, file_name: str) -> InputFile:
        input_file = self.find_file(file_name)
        if input_file is None:
            raise InvalidInputError(f"{self.path} contains neither {file_name} nor {file_name}.gz")
        return input_file
