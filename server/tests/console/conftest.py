import pytest

from tests.support.application import create_client
from tests.support.browser import Browser


@pytest.fixture
async def operator(factory):
    return await factory.create_user(
        username="operator1", display_name="Olga Operator", is_operator=True
    )


@pytest.fixture
async def anonymous_browser(app):
    async with create_client(app) as client:
        yield Browser(client)


@pytest.fixture
async def browser(app, factory, operator):
    """A browser in which `operator` is signed in."""
    async with create_client(app) as client:
        browser = Browser(client)
        await browser.start_session(factory, operator)
        yield browser
