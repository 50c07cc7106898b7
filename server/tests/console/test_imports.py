from base64 import b64decode
from string import Formatter

import pytest

from slotline.domains.spreadsheets.problems import MESSAGES
from slotline.domains.spreadsheets.progress import Progress
from slotline.domains.spreadsheets.service import COLUMNS_BY_KIND
from slotline.domains.spreadsheets.uploads import find_progress, publish_progress
from slotline.models.accounts import SessionRow, UserRow
from slotline.models.imports import ImportUploadRow
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceRow
from slotline.web.translations import get_translator
from tests.support.api import log_in
from tests.support.import_files import (
    build_calendar,
    build_event,
    create_workbook,
    parse_csv,
    save_workbook,
)
from tests.support.waiting import wait_until

STAFF_CSV = b"username,name\nana,Ana Pop\n"
IS_ANA = UserRow.username == "ana"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"public_url": "https://slotline.test"})


@pytest.fixture
def upload(browser):
    async def upload_file(content, kind="users"):
        page = await browser.open(f"import?kind={kind}")
        return await browser.submit(page, "Check the file", files={"file": ("staff", content)})

    return upload_file


def list_placeholders(message):
    text = message["other"] if isinstance(message, dict) else message
    return {name for _, name, _, _ in Formatter().parse(text) if name}


async def test_preview_lists_errors_then_changes_then_new_rows(upload, member):
    workbook = create_workbook(
        ["SamAccountName", "DisplayName", "EmailAddress"],
        ["ana", "Ana Pop", "ana@example.org"],
        ["member1", "Maria Dinu", None],
        ["sorina", "Sorina", "sorina.example.org"],
    )

    page = await upload(save_workbook(workbook))

    assert page.rows == [
        ["4", "sorina", "Sorina", "sorina.example.org", "Not an email address"],
        ["3", "member1", "Maria Member Maria Dinu", "", "Changed"],
        ["2", "ana", "Ana Pop", "ana@example.org", "New"],
    ]


async def test_preview_saves_nobody(upload, factory):
    await upload(STAFF_CSV)

    assert await factory.count_rows(UserRow, IS_ANA) == 0


async def test_preview_shows_markup_as_text(upload):
    page = await upload(b"username,name\nana,<b>Ana</b>\n")

    assert page.rows[0][2] == "<b>Ana</b>"


async def test_count_filters_the_preview(browser, upload, member):
    page = await browser.click(await upload(STAFF_CSV + b"member1,Maria\n"), "1 new")

    assert [row[1] for row in page.rows] == ["ana"]


async def test_preview_says_what_a_deactivation_affects(upload, admin):
    page = await upload(b"username,active\nadmin1,no\n")

    assert "Left without an active administrator: Boardroom." in page.text


async def test_file_with_an_error_cannot_be_imported(browser, upload, factory):
    page = await upload(STAFF_CSV + b"bob,\n")

    await browser.submit(page, "Import with passwords")

    assert await factory.count_rows(UserRow, IS_ANA) == 0


async def test_matched_columns_are_imported(browser, upload, factory):
    page = await upload(b"Cont;Persoana;Etaj\nana;Ana Pop;2\n")
    page = await browser.submit(
        page, "Update the preview", column=["username", "displayName", "none"]
    )

    await browser.submit(page, "Import with passwords")

    assert await factory.count_rows(UserRow, IS_ANA, UserRow.display_name == "Ana Pop") == 1


async def test_one_of_two_columns_with_the_same_title_can_be_chosen(browser, upload):
    page = await upload(b"Username,Name,Name\nana,Sales,Ana Pop\n")

    page = await browser.submit(
        page, "Update the preview", column=["username", "none", "displayName"]
    )

    assert page.rows == [["2", "ana", "Ana Pop", "New"]]


async def test_address_of_two_people_does_not_create_a_third(upload, factory):
    for username in ("ana", "dan"):
        await factory.create_user(username=username, email="office@example.org")

    page = await upload(b"email,name\noffice@example.org,Office\n")

    assert page.rows[0][-1] == "Several people have this address. Add a column of usernames"


async def test_file_that_deactivates_the_last_operator_is_refused(browser, upload):
    page = await browser.submit(await upload(b"username,active\noperator1,no\n"), "Import")

    assert page.alert == "This is the last operator. Make somebody else an operator first."


async def test_new_people_get_the_chosen_language(browser, upload, factory):
    page = await browser.submit(await upload(STAFF_CSV), "Update the preview", defaultLanguage="ro")

    await browser.submit(page, "Import and invite")

    assert await factory.count_rows(UserRow, IS_ANA, UserRow.language == "ro") == 1


async def test_wrong_encoding_is_named(upload):
    page = await upload("username,name\nana,Ană\n".encode("cp1250"))

    assert "Choose another text encoding" in page.alert


async def test_chosen_encoding_is_read(browser, upload):
    page = await upload("username,name\nana,Ană\n".encode("cp1250"))

    page = await browser.submit(page, "Update the preview", encoding="cp1250")

    assert page.rows == [["2", "ana", "Ană", "New"]]


async def test_damaged_workbook_is_refused_at_the_upload(upload):
    page = await upload(b"PK\x03\x04 and nothing else")

    assert "The workbook cannot be read" in page.alert


async def test_downloaded_password_signs_in(browser, upload, client):
    page = await browser.submit(await upload(STAFF_CSV), "Import with passwords")
    encoded_file = page.find_control("a", "Download CSV")["href"].partition(",")[2]
    [row] = parse_csv(b64decode(encoded_file).decode("utf-8-sig"))

    response = await log_in(client, "ana", row["oneTimePassword"])

    assert response.status_code == 200


async def test_invitation_without_email_shows_its_link(browser, upload):
    page = await browser.submit(await upload(STAFF_CSV), "Import and invite")

    assert page.rows[0][2].startswith("https://slotline.test/password/")


async def test_imported_file_is_not_kept(browser, upload, factory):
    await browser.submit(await upload(STAFF_CSV), "Import with passwords")

    assert await factory.count_rows(ImportUploadRow) == 0


async def test_second_submit_says_that_it_did_nothing(browser, upload):
    preview = await upload(STAFF_CSV)
    await browser.submit(preview, "Import with passwords")

    page = await browser.submit(preview, "Import with passwords")

    assert "nothing was done twice" in page.alert


async def test_stale_preview_does_not_overwrite_a_newer_change(browser, upload, factory, resource):
    preview = await upload(b"name,type\nBoardroom,hall\n", "resources")
    await factory.update_row(ResourceRow, resource.id, type="studio")

    await browser.submit(preview, "Import")

    assert (await factory.load_row(ResourceRow, resource.id)).type == "studio"


async def test_deactivating_a_resource_lists_what_remains(browser, upload, approved_reservation):
    preview = await upload(b"name,active\nBoardroom,no\n", "resources")

    page = await browser.submit(preview, "Import")

    assert "1 reservation remains" in page.text


async def test_last_operator_cannot_be_deactivated(browser, upload, factory, operator):
    preview = await upload(f"username,active\n{operator.username},no\n".encode())

    await browser.submit(preview, "Import")

    assert (await factory.load_row(UserRow, operator.id)).active


async def test_calendar_is_imported_for_the_chosen_resource_and_owner(
    browser, upload, factory, resource, member
):
    event = build_event("DTSTART:20270202T100000Z", "DURATION:PT1H", "RRULE:FREQ=DAILY;COUNT=3")
    page = await upload(build_calendar(event), "reservations")
    page = await browser.submit(
        page, "Update the preview", resourceId=resource.id, defaultOwnerId=member.id
    )

    await browser.submit(page, "Import")

    assert await factory.count_rows(ReservationRow, ReservationRow.user_id == member.id) == 3


@pytest.mark.parametrize("kind", COLUMNS_BY_KIND)
async def test_export_is_previewed_as_unchanged(browser, upload, reservation, kind):
    export = await browser.open(f"import/export?kind={kind}")

    page = await upload(export.response.content, kind)

    assert "Everything in this file is already saved." in page.text


async def test_progress_reaches_another_connection(database, factory, member):
    session_id = (await factory.execute(SessionRow.__table__.select())).one().id
    progress = Progress("saving", 2500, 5000)

    async with publish_progress(database, session_id) as report, database.connect() as connection:
        report(progress)
        await wait_until(lambda: find_progress(connection, session_id))

        assert await find_progress(connection, session_id) == progress


@pytest.mark.parametrize("language", ["en", "ro"])
def test_every_problem_has_a_text_that_its_parameters_fill(language):
    messages = get_translator(language).messages

    unfilled_codes = [
        code
        for code, message in MESSAGES.items()
        if list_placeholders(messages[f"imports.problems.{code}"])
        - list_placeholders(message)
        - {"field"}
    ]

    assert unfilled_codes == []


def test_every_column_has_a_label():
    columns = {column for columns in COLUMNS_BY_KIND.values() for column in columns}

    assert [name for name in columns if f"imports.columns.{name}" not in get_translator("en")] == []
