import pytest
import segno

PUBLIC_URL = "https://slotline.test"


@pytest.fixture
def public_url():
    return PUBLIC_URL


@pytest.fixture
def settings(settings, public_url):
    return settings.model_copy(update={"public_url": public_url})


@pytest.fixture
async def feed_link(browser, resource):
    page = await browser.open(f"resources/{resource.id}/sharing")
    return (await browser.submit(page, "Create a link")).list_texts("code")[0]


async def test_created_link_serves_the_feed(client, feed_link):
    assert (await client.get(feed_link)).headers["Content-Type"].startswith("text/calendar")


async def test_link_is_turned_off_after_a_confirmation(browser, client, resource, feed_link):
    page = await browser.open(f"resources/{resource.id}/sharing")

    await browser.submit(await browser.click(page, "Turn off the link"), "Turn off the link")

    assert (await client.get(feed_link)).status_code == 404


async def test_stale_form_does_not_replace_a_working_link(browser, client, resource):
    forms = [await browser.open(f"resources/{resource.id}/sharing") for _ in range(2)]
    [link] = (await browser.submit(forms[0], "Create a link")).list_texts("code")

    await browser.submit(forms[1], "Create a link")

    assert (await client.get(link)).status_code == 200


async def test_label_encodes_the_resources_link(browser, resource):
    page = await browser.open("resources/labels")

    [path] = page.select(".qr-label .qrline")

    assert path["d"] in segno.make_qr(f"{PUBLIC_URL}/r/{resource.id}", error="m").svg_inline()


async def test_sheet_has_the_active_resources_of_a_location(browser, factory, resource):
    await factory.create_resource(name="Van", location="Cluj")
    await factory.create_resource(name="Old van", location="Cluj", active=False)

    page = await browser.open("resources/labels?location=Cluj")

    assert page.list_texts(".qr-label strong") == ["Van"]


@pytest.mark.parametrize("public_url", [None])
async def test_sheet_without_a_public_url_names_the_variable(browser, resource):
    assert "SLOTLINE_PUBLIC_URL" in (await browser.open("resources/labels")).text
