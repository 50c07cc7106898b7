from typing import Any

import click

from slotline.cli.formatting import format_table
from slotline.cli.options import select_given_options
from slotline.cli.transaction import run_in_transaction
from slotline.domains.context import OperatorContext
from slotline.domains.resources import operator


@click.group()
def resource() -> None:
    """Manage resources and their administrators."""


@resource.command("create")
@click.argument("name")
@click.option("--type", required=True, help="For example room, vehicle or equipment.")
@click.option("--max-booking-minutes", type=int, required=True)
@click.option("--description")
@run_in_transaction
async def create_resource(context: OperatorContext, **values: Any) -> str:
    """Create a resource."""
    fields = operator.ResourceFields(**values)
    await operator.create_resource(context.connection, fields)
    return f"Created the resource {fields.name}."


@resource.command("list")
@run_in_transaction
async def list_resources(context: OperatorContext) -> str:
    """Show every resource."""
    keys = ["id", "name", "type", "max_booking_minutes", "admins", "active"]
    resources = await operator.list_resources(context.connection)
    return format_table(
        ["id", "name", "type", "maxBookingMinutes", "admins", "active"],
        ([row[key] for key in keys] for row in resources),
    )


@resource.command("update")
@click.argument("current_name", metavar="NAME")
@click.option("--name", help="A new name.")
@click.option("--type")
@click.option("--max-booking-minutes", type=int)
@click.option("--description", help='A description, or "" to remove it.')
@run_in_transaction
async def update_resource(context: OperatorContext, current_name: str, **options: Any) -> str:
    """Change a resource's details. Existing reservations stay as they are."""
    await operator.update_resource(context.connection, current_name, select_given_options(options))
    return f"Updated the resource {current_name}."


@resource.command("assign")
@click.argument("name")
@click.argument("username")
@run_in_transaction
async def assign_administrator(context: OperatorContext, name: str, username: str) -> str:
    """Let a user with the role admin review a resource's requests."""
    await operator.assign_administrator(context.connection, name, username)
    return f"Assigned {username} to {name}."


@resource.command("unassign")
@click.argument("name")
@click.argument("username")
@run_in_transaction
async def unassign_administrator(context: OperatorContext, name: str, username: str) -> str:
    """Remove an administrator from a resource."""
    await operator.unassign_administrator(context.connection, name, username)
    return f"Unassigned {username} from {name}."


@resource.command("deactivate")
@click.argument("name")
@run_in_transaction
async def deactivate_resource(context: OperatorContext, name: str) -> str:
    """Hide a resource and refuse new reservations. Its history remains."""
    await operator.update_resource(context.connection, name, {"active": False})
    return f"Deactivated the resource {name}."


@resource.command("activate")
@click.argument("name")
@run_in_transaction
async def activate_resource(context: OperatorContext, name: str) -> str:
    """Offer a deactivated resource again."""
    await operator.update_resource(context.connection, name, {"active": True})
    return f"Activated the resource {name}."
