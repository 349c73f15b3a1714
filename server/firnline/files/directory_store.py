import os
import shutil
from pathlib import Path
from tempfile import NamedTemporaryFile


class DirectoryFileStore:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def write_file(self, key: str, content: bytes) -> None:
        path = self.root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with NamedTemporaryFile(dir=path.parent, delete=False) as temporary_file:
            temporary_file.write(content)
            temporary_file.flush()
            os.fsync(temporary_file.fileno())
        Path(temporary_file.name).replace(path)

    def read_file(self, key: str) -> bytes:
        return (self.root_directory / key).read_bytes()

    def delete_directory(self, directory_key: str) -> None:
        directory = self.root_directory / directory_key
        if directory.exists():
            shutil.rmtree(directory)
