import os
import shutil
from pathlib import Path
from tempfile import TemporaryDirectory


def fsync_directory(directory: Path) -> None:
    file_descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(file_descriptor)
    finally:
        os.close(file_descriptor)


class DirectoryFileStore:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def write_file(self, key: str, content: bytes) -> None:
        path = self.root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with TemporaryDirectory(dir=path.parent) as temporary_directory:
            temporary_path = Path(temporary_directory) / path.name
            temporary_path.touch(mode=0o600)
            with temporary_path.open("wb") as temporary_file:
                temporary_file.write(content)
                temporary_file.flush()
                os.fsync(temporary_file.fileno())
            temporary_path.replace(path)
        # A new file or directory survives a power failure only once its parent is synced.
        for directory_key in Path(key).parents:
            fsync_directory(self.root_directory / directory_key)

    def read_file(self, key: str) -> bytes:
        return (self.root_directory / key).read_bytes()

    def delete_directory(self, directory_key: str) -> None:
        directory = self.root_directory / directory_key
        if directory.exists():
            shutil.rmtree(directory)
