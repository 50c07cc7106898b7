import click
from alembic.util import CommandError

from slotline.cli.environment import load_settings
from slotline.cli.transaction import report_database_errors
from slotline.core.config import DatabaseSettings
from slotline.core.revisions import get_head_revision
from slotline.migrations.upgrade import upgrade_database


@click.group()
def db() -> None:
    """Manage the database schema."""


@db.command("upgrade")
def upgrade_schema() -> None:
    """Create the tables, or migrate them to this version. Also run it after a restore."""
    database_url = load_settings(DatabaseSettings).database_url
    try:
        with report_database_errors():
            upgrade_database(database_url)
    except CommandError as error:
        raise click.ClickException(
            f"{error}. A newer version of Slotline may have migrated this database."
        ) from error
    click.echo(f"The database is at revision {get_head_revision()}.")
