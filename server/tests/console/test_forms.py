"""What every form shares, shown on the Settings page."""

import asyncio

import pytest

from slotline.models.activity import ActivityRow


async def test_an_error_shows_beside_its_field(browser):
    page = await browser.submit(await browser.open("settings"), "Save", min_minutes=0)

    assert page.status_code == 422
    assert page.field_errors == {"min_minutes": "Enter 1 or more."}


async def test_an_error_is_in_the_operators_language(browser):
    browser.client.headers["Accept-Language"] = "ro"

    page = await browser.submit(await browser.open("settings"), "Salvează", min_minutes="")

    assert page.field_errors == {"min_minutes": "Completează acest câmp."}


async def test_a_refused_form_keeps_its_input(browser):
    page = await browser.submit(
        await browser.open("settings"),
        "Save",
        min_minutes="soon",
        help_contact='<b>"Ana"</b>',
        allow_overlap_pending=False,
    )

    values = map(page.get_value, ("min_minutes", "help_contact", "allow_overlap_pending"))
    assert list(values) == ["soon", '<b>"Ana"</b>', "false"]


async def test_a_stale_form_saves_nothing(browser):
    stale_page = await browser.open("settings")
    await browser.submit(await browser.open("settings"), "Save", min_minutes=30)

    page = await browser.submit(stale_page, "Save", min_minutes=45)

    assert page.status_code == 409
    assert "changed this meanwhile, to “30”" in page.text
    assert (await browser.open("settings")).get_value("min_minutes") == "30"


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        ({"time_zone": "America/New_York"}, "changed this meanwhile, to “America/New York”"),
        ({"allow_overlap_pending": False}, "changed this meanwhile, to “No”"),
        ({"help_contact": ""}, "cleared this meanwhile"),
    ],
)
async def test_a_stale_form_names_the_other_change(browser, changes, expected_text):
    await browser.submit(await browser.open("settings"), "Save", help_contact="Reception")
    stale_page = await browser.open("settings")
    await browser.submit(await browser.open("settings"), "Save", **changes)

    page = await browser.submit(stale_page, "Save")

    assert expected_text in page.text


async def test_resending_a_stale_form_keeps_both_changes(browser):
    stale_page = await browser.open("settings")
    await browser.submit(await browser.open("settings"), "Save", min_minutes=30)
    refused_page = await browser.submit(stale_page, "Save", help_contact="Reception")

    page = await browser.submit(refused_page, "Save")

    assert (page.get_value("min_minutes"), page.get_value("help_contact")) == ("30", "Reception")


async def test_of_two_simultaneous_changes_one_is_stale(browser):
    first_page, second_page = await browser.open("settings"), await browser.open("settings")

    pages = await asyncio.gather(
        browser.submit(first_page, "Save", min_minutes=30),
        browser.submit(second_page, "Save", min_minutes=45),
    )

    assert sorted(page.status_code for page in pages) == [200, 409]


async def test_a_double_submit_acts_once(browser, factory):
    form_page = await browser.open("settings")

    pages = await asyncio.gather(
        *(browser.submit(form_page, "Save", min_minutes=30) for _ in range(3))
    )

    assert [page.status_code for page in pages] == [200, 200, 200]
    assert await factory.count_rows(ActivityRow) == 1


async def test_a_repeat_gets_the_first_answer(browser):
    form_page = await browser.open("settings")
    await browser.submit(form_page, "Save", min_minutes=30)

    page = await browser.submit(form_page, "Save", min_minutes=30)

    assert page.flash == "The settings were saved."


async def test_a_message_shows_once(browser):
    await browser.submit(await browser.open("settings"), "Save", min_minutes=30)

    assert (await browser.open("settings")).flash is None


async def test_a_nul_character_is_refused_by_field(browser):
    page = await browser.submit(await browser.open("settings"), "Save", help_contact="a\0b")

    assert page.field_errors == {"help_contact": "This value cannot be used."}
