import asyncio

import pytest

from slotline.domains.organisation.service import load_organisation_settings


@pytest.fixture
def settings(settings, smtp):
    return settings.model_copy(update=smtp.get_settings())


async def send_test_email(browser, page=None):
    page = page or await browser.open("settings")
    return await browser.submit(page, "Send a test email", email="olga@example.test")


async def test_saved_settings_apply(browser, database):
    await browser.submit(
        await browser.open("settings"),
        "Save",
        time_zone="Europe/Bucharest",
        allow_overlap_pending=False,
    )

    async with database.connect() as connection:
        saved = await load_organisation_settings(connection)
    assert (str(saved.time_zone), saved.allow_overlap_pending) == ("Europe/Bucharest", False)


async def test_a_download_link_must_use_https(browser):
    page = await browser.submit(
        await browser.open("settings"), "Save", app_download_url="http://example.test"
    )

    assert page.field_errors == {"app_download_url": "Enter a link that starts with https://."}


async def test_a_test_email_arrives(browser, smtp):
    page = await send_test_email(browser)

    assert smtp.list_recipients() == ["olga@example.test"]
    assert "accepted a test email for olga@example.test" in page.flash


async def test_a_double_submit_sends_one_test_email(browser, smtp):
    page = await browser.open("settings")

    await asyncio.gather(send_test_email(browser, page), send_test_email(browser, page))

    assert len(smtp.mails) == 1


async def test_a_refused_test_email_shows_the_cause(browser, smtp):
    smtp.refused_addresses.add("olga@example.test")

    page = await send_test_email(browser)

    assert "No such mailbox" in page.alert


async def test_a_failed_check_names_its_remedy(browser, smtp):
    smtp.stop()

    page = await browser.open("settings/checks")

    assert "Email Ask whoever runs the server to check the SLOTLINE_SMTP variables" in page.text


async def test_a_test_email_needs_an_address(browser):
    page = await browser.submit(await browser.open("settings"), "Send a test email", email=" ")

    assert page.field_errors == {"email": "Fill this in."}


async def test_a_repeat_of_a_refused_test_email_is_sent(browser, smtp):
    page = await browser.open("settings")
    smtp.refused_addresses.add("olga@example.test")
    await send_test_email(browser, page)
    smtp.refused_addresses.clear()

    await send_test_email(browser, page)

    assert smtp.list_recipients() == ["olga@example.test"]
