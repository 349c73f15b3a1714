"""Development commands. The npm scripts call them."""

import json
import shutil

import typer
import uvicorn

from dev.server.database import create_database, drop_database, get_database_url
from dev.server.main import create_dev_services
from dev.server.resort.seed import seed_demo_resort
from dev.server.settings import create_dev_settings, get_data_directory
from firnline.database import create_database_engine, create_session_factory
from firnline.jobs.worker import run_worker
from firnline.main import create_app
from firnline.migrate import migrate_database

app = typer.Typer(pretty_exceptions_enable=False)


@app.command("prepare")
def prepare_database(reset: bool = False) -> None:
    """Create and migrate the database at DATABASE_URL and import the demo resort."""
    database_url = get_database_url()
    if reset:
        drop_database(database_url)
        shutil.rmtree(get_data_directory(), ignore_errors=True)
    create_database(database_url)
    migrate_database(database_url)
    with create_session_factory(create_database_engine(database_url)).begin() as db_session:
        seed_demo_resort(db_session)


@app.command("serve")
def start_server(host: str = "127.0.0.1", port: int = 8000, reload: bool = False) -> None:
    uvicorn.run(
        "dev.server.main:create_dev_app",
        factory=True,
        host=host,
        port=port,
        reload=reload,
        reload_dirs=["server/firnline", "dev/server"] if reload else None,
        log_level="warning",
        # The seed blocks its event loop while it simulates a day, and would miss an idle close.
        timeout_keep_alive=300,
    )


@app.command("worker")
def start_worker() -> None:
    run_worker(create_dev_settings(), create_dev_services())


@app.command("openapi")
def print_openapi() -> None:
    print(json.dumps(create_app(create_dev_settings(), create_dev_services()).openapi(), indent=2))


if __name__ == "__main__":
    app()
