"""The `seed-templates` and `bundle-templates` commands."""

import asyncio
from pathlib import Path
from typing import Annotated

import typer

from tintling.config import StorageSettings, load_settings
from tintling.templates.bundling import BUNDLED_SLUGS, write_bundle
from tintling.templates.catalog import load_template_sources
from tintling.templates.seeding import seed_catalog


def seed_templates() -> None:
    """Add the built-in templates to the database. Unchanged sources are skipped, and an operator's edits are kept."""
    seed_with_progress(load_settings(StorageSettings))


def seed_with_progress(settings: StorageSettings) -> None:
    sources = load_template_sources()
    with typer.progressbar(length=len(sources), label="Seeding templates") as progress_bar:
        converted_count = asyncio.run(seed_catalog(settings, sources, lambda: progress_bar.update(1)))
    typer.echo(f"{len(sources)} templates: {converted_count} converted, {len(sources) - converted_count} unchanged.")


def bundle_templates(
    output_directory: Annotated[Path, typer.Option(file_okay=False, help="The app's assets/templates directory.")],
) -> None:
    """Write the free templates that ship inside the app."""
    write_bundle(load_template_sources(), BUNDLED_SLUGS, output_directory)
    typer.echo(f"Wrote {len(BUNDLED_SLUGS)} templates to {output_directory}.")
