import click

from slotline.cli.formatting import format_table
from slotline.cli.transaction import run_in_transaction
from slotline.domains.context import OperatorContext
from slotline.domains.organisation.service import load_organisation_settings
from slotline.domains.settings.operator import SettingChanges, update_settings


@click.group()
def setting() -> None:
    """Manage the organisation's settings."""


@setting.command("set")
@click.argument("key", type=click.Choice(list(SettingChanges.model_fields)))
@click.argument("value")
@run_in_transaction
async def set_setting(context: OperatorContext, key: str, value: str) -> str:
    """Change a setting. It applies without a restart."""
    await update_settings(context, SettingChanges.model_validate({key: value}))
    return f"Set {key} to {value}."


@setting.command("list")
@run_in_transaction
async def list_settings(context: OperatorContext) -> str:
    """Show every setting, defaults included."""
    return format_table(["key", "value"], await load_organisation_settings(context.connection))
