import asyncio
import shlex

import pytest
from click.testing import CliRunner

from slotline.cli import main


@pytest.fixture
def run_command(settings, clock, database):
    """Run a `slotline` command line against the test's database and clock."""
    environment = {
        "DATABASE_URL": settings.database_url,
        "SLOTLINE_SECRET_KEY": settings.secret_key.get_secret_value(),
        "SLOTLINE_MEDIA_DIRECTORY": str(settings.media_directory),
    }

    async def invoke_command(command_line, stdin=None, **variables):
        # A thread, because a command starts its own event loop.
        return await asyncio.to_thread(
            CliRunner(env=environment | variables, catch_exceptions=False).invoke,
            main,
            shlex.split(command_line),
            input=stdin,
            obj=clock,
        )

    return invoke_command
