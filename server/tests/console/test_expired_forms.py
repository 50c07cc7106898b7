"""A form that is posted after its session ended."""

import pytest

from slotline.models.activity import ActivityRow
from tests.support.factory import PASSWORD


@pytest.fixture
def browser(browser):
    browser.client.headers["Sec-Fetch-Site"] = "same-origin"
    return browser


@pytest.fixture
async def expired_page(browser, clock):
    page = await browser.open("settings")
    clock.advance(hours=12)
    return page


@pytest.fixture
async def restored_page(browser, factory, operator, expired_page):
    page = await browser.submit(expired_page, "Save", help_contact='<b>"Ana"</b>')
    await browser.start_session(factory, operator)
    return await browser.submit(page, "Return to the form")


async def test_form_returns_with_its_input_after_a_new_sign_in(restored_page):
    assert restored_page.get_value("help_contact") == '<b>"Ana"</b>'


async def test_returning_to_the_form_saves_nothing(restored_page, factory):
    assert await factory.count_rows(ActivityRow) == 0


async def test_restored_form_can_be_saved(browser, restored_page):
    page = await browser.submit(restored_page, "Save")

    assert page.flash == "The settings were saved."


async def test_input_is_kept_until_the_operator_signs_in(browser, expired_page):
    page = await browser.submit(expired_page, "Save", help_contact="Reception")

    page = await browser.submit(page, "Return to the form")

    assert page.get_value("help_contact") == "Reception"


async def test_restored_form_shows_a_change_made_meanwhile(
    browser, factory, operator, expired_page
):
    await browser.start_session(factory, operator)
    await browser.submit(await browser.open("settings"), "Save", min_minutes=30)

    page = await browser.submit(expired_page, "Save", min_minutes=45)

    assert "changed this meanwhile, to “30”" in page.text


async def test_restored_form_keeps_its_selected_rows(browser, factory, operator, member):
    group_page = await browser.submit(await browser.open("groups/new"), "Add", name="Lab")
    page = await browser.open(f"{group_page.path}/add")
    await browser.start_session(factory, operator)

    page = await browser.submit(page, "Add selected", user_ids=[member.id])

    assert page.get_value("user_ids") == [str(member.id)]


async def test_password_is_not_kept(browser, clock):
    page = await browser.open("password")
    clock.advance(hours=12)

    page = await browser.submit(page, "Save the password", current_password=PASSWORD)

    assert (page.path, PASSWORD in page.response.text) == ("sign-in", False)


@pytest.mark.parametrize("fetch_site", ["cross-site", "same-site"])
async def test_input_from_another_origin_is_not_kept(browser, expired_page, fetch_site):
    browser.client.headers["Sec-Fetch-Site"] = fetch_site

    page = await browser.submit(expired_page, "Save", help_contact="Reception")

    assert page.path == "sign-in"


async def test_input_from_another_origin_does_not_fill_a_form(
    browser, factory, operator, expired_page
):
    await browser.start_session(factory, operator)
    browser.client.headers["Sec-Fetch-Site"] = "same-site"

    page = await browser.submit(expired_page, "Save", help_contact="Reception")

    assert (page.status_code, page.select("[name=help_contact]")) == (403, [])
