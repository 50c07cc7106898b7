"""The `slotline` command."""

from pkgutil import resolve_name
from typing import Any

import click
from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from slotline.clock import get_utc_now
from slotline.errors import ApiError
from slotline.operator_fields import describe_field_error

# A command's module is imported when it runs, so that none pays for another's libraries.
COMMAND_PATHS = {
    "blackout": "slotline.cli.blackout:blackout",
    "check": "slotline.cli.check:check",
    "db": "slotline.cli.db:db",
    "export": "slotline.cli.export_csv:export_csv",
    "import": "slotline.cli.import_csv:import_csv",
    "report": "slotline.cli.report:report",
    "reservation": "slotline.cli.reservation:reservation",
    "resource": "slotline.cli.resource:resource",
    "rule": "slotline.cli.rule:rule",
    "serve": "slotline.cli.serve:serve",
    "setting": "slotline.cli.setting:setting",
    "user": "slotline.cli.user:user",
    "worker": "slotline.cli.worker:worker",
}


class RootGroup(click.Group):
    def list_commands(self, ctx: click.Context) -> list[str]:
        return sorted(COMMAND_PATHS)

    def get_command(self, ctx: click.Context, cmd_name: str) -> click.Command | None:
        return resolve_name(COMMAND_PATHS[cmd_name]) if cmd_name in COMMAND_PATHS else None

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
    # The context object is the clock, unless the caller handed in another one.
    click_context.obj = click_context.obj or get_utc_now
