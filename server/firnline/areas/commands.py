from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress

from firnline.areas.import_summary import ImportSummary
from firnline.areas.importer import POINTS_OF_INTEREST_FILE_NAME, import_areas
from firnline.areas.input_files import InvalidInputError
from firnline.database import create_database_engine, create_session_factory
from firnline.settings import DatabaseSettings

app = typer.Typer()


def print_summary(summary: ImportSummary) -> None:
    typer.echo(
        f"Ski areas: {summary.created_count} created, {summary.updated_count} updated, "
        f"{summary.unchanged_count} unchanged, {summary.unlisted_count} unlisted"
    )
    if not summary.has_points_of_interest_file:
        typer.echo(f"No {POINTS_OF_INTEREST_FILE_NAME}: stored huts and restaurants were kept")
    if summary.skipped_counts:
        typer.echo("Skipped:")
    for (record_type, reason), count in sorted(summary.skipped_counts.items()):
        typer.echo(f"{count:>9,}  {record_type}: {reason}")


@app.command("import-areas")
def run_area_import(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
) -> None:
    """Import ski_areas.geojson, runs.geojson, lifts.geojson and pois.geojsonseq, plain or .gz."""
    engine = create_database_engine(DatabaseSettings().database_url)
    try:
        with (
            Progress(console=Console(stderr=True)) as progress,
            create_session_factory(engine).begin() as db_session,
        ):
            summary = import_areas(
                db_session, directory, lambda path: progress.open(path, "rb", description=path.name)
            )
    except InvalidInputError as error:
        typer.echo(f"Error: {error}. The database is unchanged.", err=True)
        raise typer.Exit(1) from error
    finally:
        engine.dispose()
    print_summary(summary)
