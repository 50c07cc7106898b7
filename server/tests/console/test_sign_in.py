import pytest

from slotline.console.session import SESSION_COOKIE
from slotline.domains.accounts.credentials import sign_out_user
from slotline.models.accounts import UserRow
from tests.support.accounts import run_as_operator
from tests.support.api import NEW_PASSWORD, get_with_token
from tests.support.factory import PASSWORD


async def sign_in(browser, username="operator1", password=PASSWORD, path=""):
    page = await browser.open(path)
    return await browser.submit(page, "Sign in", username=username, password=password)


async def replace_password(browser, repeated_password=NEW_PASSWORD, page=None):
    return await browser.submit(
        page or await browser.open("password"),
        "Save the password",
        current_password=PASSWORD,
        new_password=NEW_PASSWORD,
        repeated_password=repeated_password,
    )


async def test_an_operator_arrives_at_the_requested_page(anonymous_browser, operator):
    page = await sign_in(anonymous_browser, path="password?a=1")

    assert (page.status_code, page.path) == (200, "password?a=1")


async def test_the_address_without_a_slash_opens_the_overview(browser):
    assert (await browser.open("/console")).path == ""


async def test_an_administrator_is_refused(anonymous_browser, admin):
    page = await sign_in(anonymous_browser, "admin1")

    assert page.status_code == 403
    assert "not an operator" in page.alert


async def test_a_wrong_password_keeps_only_the_username(anonymous_browser, operator):
    page = await sign_in(anonymous_browser, password="a wrong password")

    assert page.alert == "Incorrect username or password."
    assert (page.get_value("username"), page.get_value("password")) == ("operator1", "")


async def test_wrong_passwords_are_throttled(anonymous_browser, operator, settings):
    for _ in range(settings.max_password_failures):
        await sign_in(anonymous_browser, password="a wrong password")

    page = await sign_in(anonymous_browser)

    assert page.alert == "Too many attempts. Try again in 15 minutes."


@pytest.mark.parametrize("next_path", ["https://other.test/", "../../other", "\\other"])
async def test_sign_in_leads_nowhere_outside_the_console(anonymous_browser, next_path):
    response = await anonymous_browser.client.get("/console/sign-in", params={"next": next_path})

    assert response.status_code == 422


async def test_the_cookie_is_secure_and_names_no_path(anonymous_browser, operator):
    page = await sign_in(anonymous_browser)

    cookie = page.response.history[0].headers.get_list("set-cookie")[0]
    assert cookie.startswith(f"{SESSION_COOKIE}=")
    assert set(cookie.split("; ")[1:]) == {"HttpOnly", "Max-Age=43200", "SameSite=lax", "Secure"}


async def test_the_api_refuses_the_cookie(browser):
    cookie = browser.client.cookies[SESSION_COOKIE]

    as_cookie = await browser.client.get("/me", headers={"Cookie": f"{SESSION_COOKIE}={cookie}"})
    as_token = await get_with_token(browser.client, cookie)

    assert (as_cookie.status_code, as_token.status_code) == (401, 401)


async def test_a_bearer_token_is_not_a_cookie(anonymous_browser, operator):
    anonymous_browser.client.cookies.set(SESSION_COOKIE, operator.token)

    assert (await anonymous_browser.open("")).path == "sign-in"


async def test_signing_out_revokes_the_cookie(browser):
    cookie = browser.client.cookies[SESSION_COOKIE]
    await browser.submit(await browser.open(""), "Olga Operator Sign out")
    browser.client.cookies.set(SESSION_COOKIE, cookie)

    assert (await browser.open("")).path == "sign-in"


async def test_revoking_the_users_sessions_ends_the_console_session(browser, factory, operator):
    await run_as_operator(factory, sign_out_user, operator.id)

    assert (await browser.open("")).path == "sign-in"


async def test_a_session_expires_after_twelve_hours(browser, clock):
    clock.advance(hours=12)

    assert (await browser.open("")).path == "sign-in"


async def test_replacing_a_one_time_password_opens_the_console(browser, factory, operator):
    await factory.update_row(UserRow, operator.id, must_change_password=True)

    page = await replace_password(browser)

    assert (page.path, page.flash) == ("", "Your password was changed.")


async def test_a_repeated_password_change_gets_the_first_answer(browser):
    form_page = await browser.open("password")
    await replace_password(browser, page=form_page)

    page = await replace_password(browser, page=form_page)

    assert page.flash == "Your password was changed."


async def test_a_mistyped_repeat_of_the_password_is_refused(browser):
    page = await replace_password(browser, "another passphrase")

    assert page.field_errors == {"repeated_password": "The two passwords differ."}


async def test_the_language_follows_the_browser(anonymous_browser):
    anonymous_browser.client.headers["Accept-Language"] = "de-DE,ro;q=0.9,en;q=0.8"

    assert (await anonymous_browser.open("")).list_texts("h1") == ["Autentificare"]


async def test_a_chosen_language_is_remembered(browser):
    await browser.submit(await browser.open(""), "Română")

    assert (await browser.open("")).list_texts("h1") == ["Prezentare"]
