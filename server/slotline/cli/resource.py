from operator import attrgetter
from typing import Any

import click
from pydantic.alias_generators import to_camel

from slotline.cli.affected_reservations import format_affected_reservations
from slotline.cli.formatting import format_table
from slotline.cli.options import select_given_options
from slotline.cli.transaction import run_in_transaction
from slotline.cli.user_lookup import resolve_user_id
from slotline.domains.calendar_feed.resource_feed import create_resource_feed, revoke_resource_feed
from slotline.domains.context import OperatorContext
from slotline.domains.resources import administrators, operator
from slotline.domains.resources.operator_schemas import ResourceChanges, ResourceFields
from slotline.domains.resources.records import get_resource_by_name, list_resource_records
from slotline.models.resources import RESOURCE_ICONS

_ICON_HELP = f"One of {', '.join(RESOURCE_ICONS)}."


@click.group()
def resource() -> None:
    """Manage resources and their administrators."""


@resource.command("create")
@click.argument("name")
@click.option("--type", required=True, help="For example room, vehicle or equipment.")
@click.option("--max-booking-minutes", type=int, required=True)
@click.option("--description")
@click.option("--location", help="A site, building or floor that members can filter by.")
@click.option("--capacity", type=int, help="How many people it holds.")
@click.option("--icon", help=_ICON_HELP)
@run_in_transaction
async def create_resource(context: OperatorContext, **values: Any) -> str:
    """Create a resource."""
    created = await operator.create_resource(context, ResourceFields(**values))
    return f"Created the resource {created.name}."


@resource.command("list")
@run_in_transaction
async def list_resources(context: OperatorContext) -> str:
    """Show every resource."""
    fields = [
        "id",
        "name",
        "type",
        "max_booking_minutes",
        "admins",
        "active",
        "location",
        "capacity",
    ]
    return format_table(
        [to_camel(field) for field in fields],
        map(attrgetter(*fields), await list_resource_records(context.connection)),
    )


@resource.command("update")
@click.argument("current_name", metavar="NAME")
@click.option("--name", help="A new name.")
@click.option("--type")
@click.option("--max-booking-minutes", type=int)
@click.option("--description", help='A description, or "" to remove it.')
@click.option("--location", help='A location, or "" to remove it.')
@click.option("--capacity", type=int, help="How many people it holds, or 0 to remove it.")
@click.option("--icon", help=f'{_ICON_HELP} With "", the app chooses by type.')
@run_in_transaction
async def update_resource(context: OperatorContext, current_name: str, **options: Any) -> str:
    """Change a resource's details. Existing reservations stay as they are."""
    changes = ResourceChanges(**select_given_options(options))
    await operator.update_resource(context, await _get_id(context, current_name), changes)
    return f"Updated the resource {current_name}."


@resource.command("assign")
@click.argument("name")
@click.argument("username")
@run_in_transaction
async def assign_administrator(context: OperatorContext, name: str, username: str) -> str:
    """Let a user with the role admin review a resource's requests."""
    resource_id = await _get_id(context, name)
    user_id = await resolve_user_id(context, username)
    await administrators.assign_administrator(context, resource_id, user_id)
    return f"Assigned {username} to {name}."


@resource.command("unassign")
@click.argument("name")
@click.argument("username")
@run_in_transaction
async def unassign_administrator(context: OperatorContext, name: str, username: str) -> str:
    """Remove an administrator from a resource."""
    resource_id = await _get_id(context, name)
    user_id = await resolve_user_id(context, username)
    await administrators.unassign_administrator(context, resource_id, user_id)
    return f"Unassigned {username} from {name}."


@resource.command("deactivate")
@click.argument("name")
@run_in_transaction
async def deactivate_resource(context: OperatorContext, name: str) -> str:
    """Hide a resource and tell the owners of its reservations. None is cancelled."""
    affected = await operator.deactivate_resource(context, await _get_id(context, name))
    listing = await format_affected_reservations(context.connection, affected)
    return f"Deactivated the resource {name}.\n{listing}"


@resource.command("activate")
@click.argument("name")
@run_in_transaction
async def activate_resource(context: OperatorContext, name: str) -> str:
    """Offer a deactivated resource again."""
    await operator.activate_resource(context, await _get_id(context, name))
    return f"Activated the resource {name}."


@resource.command("feed")
@click.argument("name")
@click.option("--revoke", is_flag=True, help="Turn the feed off.")
@run_in_transaction
async def replace_feed(context: OperatorContext, name: str, revoke: bool) -> str:
    """Print the path of a new secret calendar feed, which replaces the previous one."""
    resource_id = await _get_id(context, name)
    if revoke:
        await revoke_resource_feed(context, resource_id)
        return f"Revoked the calendar feed of {name}."
    return await create_resource_feed(context, resource_id)


async def _get_id(context: OperatorContext, name: str) -> int:
    return (await get_resource_by_name(context.connection, name)).id
