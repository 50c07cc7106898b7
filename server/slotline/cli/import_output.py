"""What the import commands print."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from typing import Any

import click
from pydantic.alias_generators import to_camel

from slotline.domains.spreadsheets.plan import ImportPlan, PlannedRow
from slotline.domains.spreadsheets.progress import Progress, ProgressCallback
from slotline.domains.spreadsheets.writer import format_value

_VERBS = {"reading": "Read", "checking": "Checked", "passwords": "Processed", "saving": "Saved"}


@contextmanager
def open_progress_output() -> Iterator[ProgressCallback]:
    """Print from a thread, so that a blocked terminal never prolongs a transaction."""
    with ThreadPoolExecutor(max_workers=1) as executor:

        def print_progress(progress: Progress) -> None:
            total = f" of {progress.total_count}" if progress.total_count else ""
            line = f"{_VERBS[progress.stage]} {progress.done_count}{total} rows"
            executor.submit(click.echo, line, err=True)

        yield print_progress


def print_warnings(plan: ImportPlan[Any]) -> None:
    for warning in plan.warnings:
        click.echo(f"Warning: {warning}", err=True)


def format_summary(plan: ImportPlan[Any]) -> str:
    return "{new} new, {changed} updated, {unchanged} unchanged.".format_map(plan.count_outcomes())


def print_dry_run(plan: ImportPlan[Any]) -> None:
    for row in plan.rows:
        if row.previous:
            name = getattr(row.record, plan.fields[0])
            click.echo(f"Update {name}: {_format_fields(row, list(row.previous))}")
        elif row.outcome == "new":
            click.echo(f"Create: {_format_fields(row, plan.fields)}")
    click.echo(f"Dry run, nothing was saved: {format_summary(plan)}")


def _format_fields(row: PlannedRow[Any], fields: list[str]) -> str:
    return " ".join(
        f"{to_camel(field)}={format_value(getattr(row.record, field))!r}" for field in fields
    )
