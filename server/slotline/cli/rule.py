from typing import Any, get_args

import click

from slotline.cli.formatting import format_table
from slotline.cli.options import select_given_options
from slotline.cli.transaction import run_in_transaction
from slotline.domains.context import OperatorContext
from slotline.domains.organisation.service import load_organisation_settings
from slotline.domains.resources import operator_rules
from slotline.domains.resources.opening_hours_text import format_opening_hours, parse_opening_hours
from slotline.domains.resources.operator_schemas import RuleChanges
from slotline.domains.resources.records import get_resource_by_name, list_resource_records
from slotline.models.resources import Approval


def _split_names(text: str) -> list[str]:
    return [name.strip() for name in text.split(",") if name.strip()]


@click.group()
def rule() -> None:
    """Manage each resource's booking rules. Existing reservations stay as they are."""


@rule.command("set")
@click.argument("name")
@click.option("--buffer-minutes", type=int, help="Free time between reservations.")
@click.option("--max-advance-days", type=int, help="How far ahead a member may book.")
@click.option("--weekly-quota-minutes", type=int, help="Minutes a member may book each week.")
@click.option(
    "--approval",
    type=click.Choice(get_args(Approval)),
    help="With automatic, a request that passes the rules is booked at once and can be released.",
)
@click.option(
    "--allow-release/--no-allow-release",
    default=None,
    help="Let an approved reservation be released, ended early or extended.",
)
@click.option(
    "--check-in-minutes",
    type=int,
    help="Release a reservation that nobody has checked in to this long after its start.",
)
@click.option(
    "--allowed-groups", type=_split_names, metavar="A,B", help="Only these groups may reserve."
)
@click.option(
    "--automatic-groups",
    type=_split_names,
    metavar="A,B",
    help="These groups' requests are approved automatically.",
)
@run_in_transaction
async def set_rules(context: OperatorContext, name: str, **options: Any) -> str:
    """Set a resource's rules. 0, or "" for groups, turns one off."""
    changes = RuleChanges(**select_given_options(options))
    resource = await get_resource_by_name(context.connection, name)
    await operator_rules.set_rules(context, resource.id, changes)
    return f"Updated the rules of {name}."


@rule.command("set-hours")
@click.argument("name")
@click.argument("hours", nargs=-1)
@click.option("--always-open", is_flag=True, help="Remove the opening hours.")
@run_in_transaction
async def set_opening_hours(
    context: OperatorContext, name: str, hours: tuple[str, ...], always_open: bool
) -> str:
    """Replace a resource's weekly opening hours. A day that is not named is closed.

    \b
    slotline rule set-hours Boardroom "mon-fri 08:00-12:00,13:00-18:00" "sat 09:00-12:00"
    """
    if bool(hours) == always_open:
        raise click.UsageError("Give either HOURS or --always-open.")
    periods = parse_opening_hours(hours)
    resource = await get_resource_by_name(context.connection, name)
    await operator_rules.set_opening_hours(context, resource.id, periods)
    if always_open:
        return f"{name} is always open."
    time_zone = (await load_organisation_settings(context.connection)).time_zone
    return f"Set the opening hours of {name}, in the time zone {time_zone}."


@rule.command("list")
@run_in_transaction
async def list_rules(context: OperatorContext) -> str:
    """Show every resource's rules."""
    return format_table(
        [
            "name",
            "bufferMinutes",
            "maxAdvanceDays",
            "weeklyQuotaMinutes",
            "openingHours",
            "approval",
            "allowRelease",
            "checkInMinutes",
            "allowedGroups",
            "automaticGroups",
        ],
        (
            [
                resource.name,
                resource.buffer_minutes or None,
                resource.max_advance_days,
                resource.weekly_quota_minutes,
                format_opening_hours(resource.opening_periods),
                resource.approval,
                resource.allow_release,
                resource.check_in_minutes,
                resource.allowed_groups,
                resource.automatic_groups,
            ]
            for resource in await list_resource_records(context.connection)
        ),
    )
