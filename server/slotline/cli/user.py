import sys
from typing import Any, get_args

import click

from slotline.cli.formatting import format_table
from slotline.cli.options import select_given_options
from slotline.cli.reservation_table import format_remaining_reservations
from slotline.cli.transaction import run_in_transaction
from slotline.domains.accounts import operator
from slotline.domains.accounts.sessions import revoke_user_sessions
from slotline.domains.context import OperatorContext
from slotline.domains.membership import deactivation
from slotline.domains.reports.listings import list_approved_ahead
from slotline.models.accounts import Role

_ROLE = click.Choice(get_args(Role))

_password_stdin_option = click.option(
    "--password-stdin",
    is_flag=True,
    help="Read the password from standard input instead of generating a one-time password.",
)


@click.group()
def user() -> None:
    """Manage accounts."""


@user.command("create")
@click.argument("username")
@click.option("--display-name", required=True)
@click.option("--role", type=_ROLE, default="member", show_default=True)
@click.option("--email")
@_password_stdin_option
@run_in_transaction
async def create_user(context: OperatorContext, password_stdin: bool, **values: Any) -> str:
    """Create an account."""
    fields = operator.UserFields(**values)
    credential = await _read_credential(password_stdin)
    await operator.create_user(context.connection, fields, credential)
    return f"Created the user {fields.username}.{_format_one_time_password(credential)}"


@user.command("list")
@run_in_transaction
async def list_users(context: OperatorContext) -> str:
    """Show every account."""
    users = await operator.list_users(context.connection)
    columns = ["id", "username", "displayName", "role", "email", "active"]
    return format_table(columns, (row.values() for row in users))


@user.command("update")
@click.argument("current_username", metavar="USERNAME")
@click.option("--username", help="A new username.")
@click.option("--display-name")
@click.option("--role", type=_ROLE)
@click.option("--email", help='An address, or "" to remove it.')
@run_in_transaction
async def update_user(context: OperatorContext, current_username: str, **options: Any) -> str:
    """Change an account's details."""
    await operator.update_user(context.connection, current_username, select_given_options(options))
    return f"Updated the user {current_username}."


@user.command("set-password")
@click.argument("username")
@_password_stdin_option
@run_in_transaction
async def set_password(context: OperatorContext, username: str, password_stdin: bool) -> str:
    """Replace a password and end the user's sessions."""
    credential = await _read_credential(password_stdin)
    await operator.set_password(context.connection, username, credential)
    return f"Changed the password of {username}.{_format_one_time_password(credential)}"


@user.command("deactivate")
@click.argument("username")
@run_in_transaction
async def deactivate_user(context: OperatorContext, username: str) -> str:
    """End a user's sessions, cancel their pending requests and list the approved ones ahead."""
    user_id = (await operator.get_user(context.connection, username))["id"]
    result = await deactivation.deactivate_user(context.connection, user_id, context.now)
    approved = await list_approved_ahead(context.connection, user_id, context.now)
    lines = [
        f"Deactivated the user {username}.",
        f"Sessions ended: {result.ended_session_count}",
        f"Pending requests cancelled: {result.cancelled_request_count}",
        await format_remaining_reservations(context.connection, "Approved ahead", approved),
    ]
    return "\n".join(lines)


@user.command("activate")
@click.argument("username")
@run_in_transaction
async def activate_user(context: OperatorContext, username: str) -> str:
    """Let a deactivated user sign in again."""
    account = await operator.get_user(context.connection, username)
    await operator.save_user_columns(context.connection, account["id"], {"active": True})
    return f"Activated the user {username}."


@user.command("revoke-sessions")
@click.argument("username")
@run_in_transaction
async def revoke_sessions(context: OperatorContext, username: str) -> str:
    """Sign a user out on every device."""
    account = await operator.get_user(context.connection, username)
    session_count = await revoke_user_sessions(context.connection, account["id"])
    return f"Sessions ended: {session_count}"


async def _read_credential(password_stdin: bool) -> operator.Credential:
    if not password_stdin:
        return await operator.create_credential(None)
    try:
        line = sys.stdin.buffer.readline().decode()
    except UnicodeDecodeError:
        raise click.ClickException("The password on standard input must be UTF-8.") from None
    # Only the line ending is removed: spaces are part of a password.
    return await operator.create_credential(line.rstrip("\r\n"))


def _format_one_time_password(credential: operator.Credential) -> str:
    if credential.one_time_password is None:
        return ""
    return f"\nOne-time password, shown only now: {credential.one_time_password}"
