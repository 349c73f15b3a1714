from alembic import context

import firnline.jobs.models
import firnline.main  # noqa: F401  The routers import the models of every domain.
from firnline.database import Base, create_database_engine
from firnline.settings import DatabaseSettings


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Excludes the tables that Celery's SQL broker creates."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_application_object)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
