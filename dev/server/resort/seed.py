from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy.orm import Session

from dev.server.resort.export import write_resort_files
from firnline.areas.importer import import_areas


def seed_demo_resort(db_session: Session) -> None:
    with TemporaryDirectory() as directory:
        write_resort_files(Path(directory))
        import_areas(db_session, Path(directory))
