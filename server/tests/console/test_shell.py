from urllib.parse import urljoin

import pytest

from slotline.console.session import SESSION_COOKIE
from tests.support.application import create_client, open_app
from tests.support.browser import Browser


async def test_a_page_may_load_only_the_servers_own_files(browser):
    policy = (await browser.open("")).response.headers["content-security-policy"]

    sources = {source for rule in policy.split("; ") for source in rule.split()[1:]}
    assert policy.startswith("default-src 'none'")
    assert sources == {"'none'", "'self'"}


@pytest.mark.parametrize("path", ["", "settings", "settings/checks", "no/such/page"])
async def test_every_link_stays_under_a_sub_path(browser, resource, path):
    page = await browser.open(path)

    links = [
        urljoin(f"https://example.test/booking/console/{path}", element[attribute])
        for attribute in ("href", "src", "action")
        for element in page.select(f"[{attribute}]")
    ]
    assert [link for link in links if not link.startswith("https://example.test/booking/")] == []


@pytest.mark.parametrize("path", ["nothing", "reservations/0", "reservations/x", "schedule/999"])
async def test_an_unknown_address_is_a_page(browser, path):
    page = await browser.open(path)

    assert (page.status_code, page.list_texts("h1")) == (404, ["Page not found"])


@pytest.mark.parametrize("query", ["page=0", "firstDay=x", "search=%00", "status=%FF"])
async def test_a_bad_parameter_is_a_page(browser, query):
    page = await browser.open(f"reservations?{query}")

    assert page.status_code == 422
    assert "a value that the page cannot use" in page.text


async def test_a_database_outage_is_a_page(browser, settings, clock, unused_tcp_port):
    database_url = f"postgresql://127.0.0.1:{unused_tcp_port}/slotline"
    async with (
        open_app(settings.model_copy(update={"database_url": database_url}), clock) as app,
        create_client(app) as client,
    ):
        client.cookies.set(SESSION_COOKIE, browser.client.cookies[SESSION_COOKIE])
        page = await Browser(client).open("settings")

    assert (page.status_code, page.list_texts("h1")) == (503, ["The server is unavailable"])


@pytest.mark.parametrize("path", ["", "schedule?day=2027-02-02", "reservations"])
async def test_users_text_stays_text(browser, factory, path):
    markup = '"><img src=x>'
    resource = await factory.create_resource(name=markup)
    user = await factory.create_user(display_name=markup)
    await factory.create_reservation(resource, user, description=markup)

    page = await browser.open(path)

    assert markup in page.text
    assert page.select("img") == []
