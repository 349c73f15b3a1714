"""Operator commands: `python -m firnline.cli --help`."""

import typer

from firnline.areas.commands import app as area_commands
from firnline.jobs.worker import run_worker
from firnline.migrate import migrate_database
from firnline.production import create_production_services
from firnline.settings import DatabaseSettings, Settings

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(area_commands)


@app.command("migrate")
def apply_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    migrate_database(DatabaseSettings().database_url)


@app.command("worker")
def start_worker() -> None:
    """Run background and scheduled jobs."""
    settings = Settings()
    run_worker(settings, create_production_services(settings))


if __name__ == "__main__":
    app()
