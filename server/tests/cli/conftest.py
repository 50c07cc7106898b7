import asyncio
import shlex

import pytest
from click.testing import CliRunner

from slotline.cli import main


@pytest.fixture
def run_command(settings, clock, database, tmp_path):
    """Run a `slotline` command line against the test's database and clock."""
    environment = {
        "DATABASE_URL": settings.database_url,
        "SLOTLINE_SECRET_KEY": settings.secret_key.get_secret_value(),
        "SLOTLINE_MEDIA_DIRECTORY": str(tmp_path / "media"),
    }

    async def run(command_line, stdin=None, **variables):
        # A thread, because a command starts its own event loop.
        return await asyncio.to_thread(
            CliRunner(env=environment | variables, catch_exceptions=False).invoke,
            main,
            shlex.split(command_line),
            input=stdin,
            obj=clock,
        )

    return run


@pytest.fixture
def sign_in(client):
    async def post_login(username, password):
        return await client.post("/login", json={"username": username, "password": password})

    return post_login
