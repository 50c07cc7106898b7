"""The `slotline` command."""

import atexit
import gc
from pkgutil import resolve_name
from typing import Any

import click
from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from slotline.core.clock import get_utc_now
from slotline.core.errors import ApiError
from slotline.core.operator_fields import describe_field_error

# Each command's module and summary. The module defines the command under its own name, and is
# imported only when that command runs, so that it does not load the others' libraries.
COMMANDS = {
    "blackout": ("blackout", "Close resources for maintenance or holidays."),
    "check": ("check", "Report the state of the installation."),
    "db": ("db", "Create or migrate the tables."),
    "export": ("export_csv", "Write users, resources or reservations as CSV."),
    "group": ("group", "Manage groups and their members."),
    "import": ("import_file", "Read users, resources or reservations from a file."),
    "report": ("report", "Show approved hours by resource, member or group."),
    "reservation": ("reservation", "Cancel reservations."),
    "resource": ("resource", "Manage resources and their administrators."),
    "rule": ("rule", "Set opening hours and booking rules."),
    "serve": ("serve", "Serve the API."),
    "setting": ("setting", "Set the time zone and other organisation settings."),
    "user": ("user", "Manage accounts."),
    "worker": ("worker", "Send email and run the other periodic jobs."),
}


class RootGroup(click.Group):
    def list_commands(self, ctx: click.Context) -> list[str]:
        return list(COMMANDS)

    def get_command(self, ctx: click.Context, cmd_name: str) -> click.Command | None:
        if cmd_name not in COMMANDS:
            return None
        module_name, _summary = COMMANDS[cmd_name]
        command: click.Command = resolve_name(f"slotline.cli.{module_name}:{module_name}")
        return command

    def format_commands(self, ctx: click.Context, formatter: click.HelpFormatter) -> None:
        with formatter.section("Commands"):
            formatter.write_dl([(name, summary) for name, (_module, summary) in COMMANDS.items()])

    def invoke(self, ctx: click.Context) -> Any:
        """Run the command, and report a refusal as a message instead of a traceback."""
        try:
            return super().invoke(ctx)
        except ApiError as error:
            raise click.ClickException(error.message) from error
        except ValidationError as error:
            lines = [
                f"{to_snake(str(details['loc'][0]))}: {describe_field_error(details)}"
                for details in error.errors()
            ]
            raise click.ClickException("\n".join(lines)) from error


@click.group(cls=RootGroup, context_settings={"help_option_names": ["-h", "--help"]})
@click.version_option(package_name="slotline")
@click.pass_context
def main(click_context: click.Context) -> None:
    """Run and administer a Slotline server. DATABASE_URL names its database."""
    # Otherwise Python searches every imported library for garbage as it exits, which is slow.
    atexit.register(gc.freeze)
    # The context object is the clock, unless the caller handed in another one.
    click_context.obj = click_context.obj or get_utc_now
