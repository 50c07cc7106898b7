import click

from slotline.cli.formatting import format_table
from slotline.cli.transaction import run_in_transaction
from slotline.cli.user_lookup import resolve_user_ids
from slotline.domains.context import OperatorContext
from slotline.domains.groups import queries, service
from slotline.domains.groups.schemas import GroupFields

_usernames_argument = click.argument("usernames", metavar="USERNAME...", nargs=-1, required=True)


@click.group()
def group() -> None:
    """Manage groups and their members."""


@group.command("create")
@click.argument("name")
@run_in_transaction
async def create_group(context: OperatorContext, name: str) -> str:
    """Create an empty group."""
    created = await service.create_group(context, GroupFields(name=name))
    return f"Created the group {created.name}."


@group.command("list")
@run_in_transaction
async def list_groups(context: OperatorContext) -> str:
    """Show every group with its members."""
    groups = await queries.list_groups(context.connection)
    usernames = await queries.list_usernames_by_group(context.connection)
    rows = ((item.name, item.member_count, ", ".join(usernames[item.id])) for item in groups)
    return format_table(["name", "memberCount", "members"], rows)


@group.command("rename")
@click.argument("name")
@click.argument("new_name")
@run_in_transaction
async def rename_group(context: OperatorContext, name: str, new_name: str) -> str:
    """Change a group's name."""
    target = await queries.get_group_by_name(context.connection, name)
    renamed = await service.rename_group(context, target.id, GroupFields(name=new_name))
    return f"Renamed the group {target.name} to {renamed.name}."


@group.command("add")
@click.argument("name")
@_usernames_argument
@run_in_transaction
async def add_members(context: OperatorContext, name: str, usernames: tuple[str, ...]) -> str:
    """Add users to a group."""
    target = await queries.get_group_by_name(context.connection, name)
    user_ids = await resolve_user_ids(context, usernames)
    return f"Added to {target.name}: {await service.add_members(context, target.id, user_ids)}"


@group.command("remove")
@click.argument("name")
@_usernames_argument
@run_in_transaction
async def remove_members(context: OperatorContext, name: str, usernames: tuple[str, ...]) -> str:
    """Remove users from a group. Their reservations remain."""
    target = await queries.get_group_by_name(context.connection, name)
    user_ids = await resolve_user_ids(context, usernames)
    removed_count = await service.remove_members(context, target.id, user_ids)
    return f"Removed from {target.name}: {removed_count}"


@group.command("delete")
@click.argument("name")
@run_in_transaction
async def delete_group(context: OperatorContext, name: str) -> str:
    """Delete a group that no resource's rules name. Its members keep their accounts."""
    target = await queries.get_group_by_name(context.connection, name)
    await service.delete_group(context, target.id)
    return f"Deleted the group {target.name}."
