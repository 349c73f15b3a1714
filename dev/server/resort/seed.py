from sqlalchemy.orm import Session


def seed_demo_resort(db_session: Session) -> None:
    pass
