import pytest

from tests.support.browser import HtmlPage
from tests.support.outage import take_database_offline

PUBLIC_URL = "https://example.test/booking"
APP_LINK_QUERY = "server=https%3A%2F%2Fexample.test%2Fbooking"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"public_url": PUBLIC_URL})


async def open_page(client, path, **headers):
    return HtmlPage(await client.get(path, headers=headers))


async def test_home_shows_the_address_to_enter(client):
    assert PUBLIC_URL in (await open_page(client, "/", Host="other.test")).text


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/", f"slotline://sign-in?{APP_LINK_QUERY}"),
        ("/r/7", f"slotline://resources/7?{APP_LINK_QUERY}"),
    ],
)
async def test_page_opens_the_app(client, path, expected):
    assert (await open_page(client, path)).find_control("a", "Open Slotline")["href"] == expected


async def test_home_offers_the_download_link(client, factory):
    await factory.set_setting("app_download_url", "https://example.test/app")

    page = await open_page(client, "/")

    assert page.find_control("a", "Get the app")["href"] == "https://example.test/app"


async def test_page_follows_the_language_of_the_browser(client):
    assert "Deschide Slotline" in (await open_page(client, "/", **{"Accept-Language": "ro"})).text


async def test_label_page_does_not_reveal_whether_the_resource_exists(client, resource):
    existing = await open_page(client, f"/r/{resource.id}")

    assert (await open_page(client, f"/r/{resource.id + 1}")).text == existing.text


async def test_malformed_label_address_is_a_page(client):
    assert "Page not found" in (await open_page(client, "/r/boardroom")).text


async def test_forgot_page_says_whom_to_ask_without_mail(client, factory):
    await factory.set_setting("help_contact", "Reception")

    assert "ask Reception" in (await open_page(client, "/password/forgot")).text


async def test_database_outage_is_a_page(client, settings):
    with take_database_offline(settings.database_url):
        page = await open_page(client, "/")

    assert "The server is unavailable" in page.text


@pytest.mark.parametrize("path", ["/", "/r/7", "/password/forgot", "/password/unknown"])
async def test_links_stay_under_a_sub_path(client, path):
    links = [element["href"] for element in (await open_page(client, path)).select("[href]")]

    assert [link for link in links if link.startswith(("/", "http"))] == []
