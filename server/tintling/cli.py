"""The `tintling` command."""

import json
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.exc import OperationalError

from tintling.app import create_api
from tintling.config import DatabaseSettings, load_settings
from tintling.database import migrate_database
from tintling.line_art.commands import convert_images
from tintling.templates.commands import bundle_templates, seed_templates

app = typer.Typer(
    help="Tools for the Tintling server.", add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False
)
app.command()(convert_images)
app.command()(seed_templates)
app.command()(bundle_templates)


@app.command("migrate")
def apply_migrations() -> None:
    """Bring the database at DATABASE_URL up to date."""
    try:
        migrate_database(load_settings(DatabaseSettings).database_url)
    except OperationalError as error:
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {error.orig}") from None
    typer.echo("The database is up to date.")


@app.command()
def export_openapi(
    output_path: Annotated[Path, typer.Option(dir_okay=False)] = Path("openapi.json"),
    check: Annotated[bool, typer.Option("--check", help="Write nothing; fail if the file is stale.")] = False,
) -> None:
    """Write the API's OpenAPI description. Needs no settings and no database."""
    text = json.dumps(create_api().openapi(), indent=2) + "\n"
    if not check:
        output_path.write_text(text)
    elif not output_path.exists() or output_path.read_text() != text:
        raise SystemExit(f"{output_path} is stale. Run `tintling export-openapi`.")
