import re

import pytest

from slotline.domains.context import AppContext
from slotline.domains.invitations.delivery import send_password_links
from slotline.domains.invitations.service import invite_users
from tests.support.accounts import run_as_operator
from tests.support.smtp import read_body


@pytest.fixture
def settings(settings, smtp):
    return settings.model_copy(update=smtp.get_settings() | {"public_url": "https://slotline.test"})


@pytest.fixture
async def ana(factory):
    return await factory.create_user(
        username="ana", display_name="Ana Pop", email="ana@example.test"
    )


@pytest.fixture
def send_links(settings, clock, database, smtp):
    """Run the worker's job, and return the link of every mail so far."""

    async def run_job():
        await send_password_links(AppContext(settings, clock, database))
        return [re.search(r"https://\S+/password/\S+", read_body(mail))[0] for mail in smtp.mails]

    return run_job


@pytest.fixture
async def invitation_url(factory, ana, send_links):
    await run_as_operator(factory, invite_users, [ana.id])
    [url] = await send_links()
    return url
