import sys
from typing import Any, get_args

import click

from slotline.cli.deactivation_summary import format_deactivation, format_review_warnings
from slotline.cli.formatting import format_table
from slotline.cli.link_table import format_links
from slotline.cli.options import select_given_options
from slotline.cli.transaction import run_in_transaction
from slotline.cli.user_lookup import resolve_user_id, resolve_user_ids
from slotline.domains.accounts import credentials, queries, users
from slotline.domains.accounts.credentials import Credential, create_credential, set_sign_in_method
from slotline.domains.accounts.schemas import UserChanges, UserFields
from slotline.domains.context import OperatorContext
from slotline.domains.invitations import service as invitations
from slotline.domains.membership import deactivation
from slotline.domains.membership.holdings import list_solely_administered_resources
from slotline.models.accounts import Language, Role

_ROLE = click.Choice(get_args(Role))
_LANGUAGE = click.Choice(get_args(Language))
_LANGUAGE_HELP = "The language of email, until the user signs in to the app."
_OPERATOR_HELP = "Whether the user may sign in to the console."

_password_stdin_option = click.option(
    "--password-stdin",
    is_flag=True,
    help="Read the password from standard input instead of generating a one-time password.",
)
_email_option = click.option(
    "--email/--no-email",
    "by_email",
    default=True,
    help="With --no-email, print each link even if it could be emailed.",
)


@click.group()
def user() -> None:
    """Manage accounts."""


@user.command("create")
@click.argument("username")
@click.option("--display-name", help="By default, the username.")
@click.option("--role", type=_ROLE, default="member", show_default=True)
@click.option("--email")
@click.option("--language", type=_LANGUAGE, default="en", show_default=True, help=_LANGUAGE_HELP)
@click.option("--operator/--no-operator", "is_operator", default=False, help=_OPERATOR_HELP)
@_password_stdin_option
@run_in_transaction
async def create_user(
    context: OperatorContext,
    username: str,
    display_name: str | None,
    password_stdin: bool,
    **values: Any,
) -> str:
    """Create an account."""
    fields = UserFields(username=username, display_name=display_name or username, **values)
    credential = await _read_credential(password_stdin)
    created = await users.create_user(context, fields, credential)
    return f"Created the user {created.username}.{_format_one_time_password(credential)}"


@user.command("list")
@run_in_transaction
async def list_users(context: OperatorContext) -> str:
    """Show every account."""
    columns = ["id", "username", "displayName", "role", "email", "active"]
    columns += ["isOperator", "isDirectoryUser"]
    rows = (account.model_dump() for account in await queries.list_users(context.connection))
    return format_table(columns, ([row[column] for column in columns] for row in rows))


@user.command("update")
@click.argument("current_username", metavar="USERNAME")
@click.option("--username", help="A new username.")
@click.option("--display-name")
@click.option("--role", type=_ROLE)
@click.option("--email", help='An address, or "" to remove it.')
@click.option("--language", type=_LANGUAGE, help=_LANGUAGE_HELP)
@click.option("--operator/--no-operator", "is_operator", default=None, help=_OPERATOR_HELP)
@run_in_transaction
async def update_user(context: OperatorContext, current_username: str, **options: Any) -> str:
    """Change an account's details."""
    changes = UserChanges(**select_given_options(options))
    user_id = await resolve_user_id(context, current_username)
    resource_names = await list_solely_administered_resources(context.connection, [user_id])
    updated = await users.update_user(context, user_id, changes)
    warnings = format_review_warnings(resource_names if updated.role == "member" else [])
    return "\n".join([f"Updated the user {current_username}.", *warnings])


@user.command("set-password")
@click.argument("username")
@_password_stdin_option
@run_in_transaction
async def set_password(context: OperatorContext, username: str, password_stdin: bool) -> str:
    """Replace a password, and end the user's sessions and calendar link."""
    credential = await _read_credential(password_stdin)
    await credentials.set_password(context, await resolve_user_id(context, username), credential)
    return f"Changed the password of {username}.{_format_one_time_password(credential)}"


@user.command("invite")
@click.argument("usernames", metavar="[USERNAME]...", nargs=-1)
@click.option(
    "--all-new",
    is_flag=True,
    help="Invite everyone who has neither chosen a password nor has an open invitation.",
)
@_email_option
@run_in_transaction
async def invite_users(
    context: OperatorContext, usernames: tuple[str, ...], all_new: bool, by_email: bool
) -> str:
    """Send links with which users choose their password, valid for 7 days."""
    if bool(usernames) == all_new:
        raise click.UsageError("Give either usernames or --all-new.")
    if all_new:
        user_ids = await invitations.list_uninvited_user_ids(context.connection, context.now)
    else:
        user_ids = await resolve_user_ids(context, usernames)
    links = await invitations.invite_users(context, user_ids, by_email=by_email)
    return await format_links(context.connection, links)


@user.command("reset-password")
@click.argument("username")
@_email_option
@run_in_transaction
async def reset_password(context: OperatorContext, username: str, by_email: bool) -> str:
    """Send a link with which a user chooses a new password, valid for 1 hour."""
    user_id = await resolve_user_id(context, username)
    link = await invitations.issue_reset_link(context, user_id, by_email=by_email)
    return await format_links(context.connection, [link])


@user.command("set-sign-in")
@click.argument("method", type=click.Choice(["directory", "local"]))
@click.argument("usernames", metavar="USERNAME...", nargs=-1, required=True)
@run_in_transaction
async def set_sign_in(context: OperatorContext, method: str, usernames: tuple[str, ...]) -> str:
    """Hand accounts to the directory's entries of the same usernames, or make them local again.

    This signs the users out and removes their local passwords.
    """
    user_ids = await resolve_user_ids(context, usernames)
    await set_sign_in_method(context, user_ids, is_directory_user=method == "directory")
    return f"Accounts with {method} sign-in: {', '.join(usernames)}"


@user.command("deactivate")
@click.argument("username")
@run_in_transaction
async def deactivate_user(context: OperatorContext, username: str) -> str:
    """End a user's sessions, cancel their pending requests and list the approved ones ahead."""
    result = await deactivation.deactivate_user(context, await resolve_user_id(context, username))
    summary = await format_deactivation(context.connection, result)
    return f"Deactivated the user {username}.\n{summary}"


@user.command("activate")
@click.argument("username")
@run_in_transaction
async def activate_user(context: OperatorContext, username: str) -> str:
    """Let a deactivated user sign in again."""
    await deactivation.activate_user(context, await resolve_user_id(context, username))
    return f"Activated the user {username}."


@user.command("revoke-sessions")
@click.argument("username")
@run_in_transaction
async def revoke_sessions(context: OperatorContext, username: str) -> str:
    """Sign a user out on every device, and end their calendar link."""
    user_id = await resolve_user_id(context, username)
    return f"Sessions ended: {await credentials.sign_out_user(context, user_id)}"


async def _read_credential(password_stdin: bool) -> Credential:
    if not password_stdin:
        return await create_credential(None)
    try:
        line = sys.stdin.buffer.readline().decode()
    except UnicodeDecodeError:
        raise click.ClickException("The password on standard input must be UTF-8.") from None
    # Only the line ending is removed: spaces are part of a password.
    return await create_credential(line.rstrip("\r\n"))


def _format_one_time_password(credential: Credential) -> str:
    if credential.one_time_password is None:
        return ""
    return f"\nOne-time password, shown only now: {credential.one_time_password}"
