import pytest

from slotline.models.accounts import UserRow
from slotline.models.activity import ActivityRow
from slotline.models.resources import ResourceAdminRow, ResourceRow
from tests.support.images import create_png
from tests.support.notifications import list_recipient_ids


@pytest.fixture
def open_tab(browser, resource):
    return lambda tab="": browser.open(f"resources/{resource.id}/{tab}".rstrip("/"))


@pytest.fixture
def upload_photo(browser, open_tab):
    async def submit_file(content):
        return await browser.submit(await open_tab(), "Upload", files={"file": ("a.png", content)})

    return submit_file


async def test_empty_list_offers_to_add_or_import(browser):
    page = await browser.open("resources")

    assert page.list_texts(".empty-state a") == ["Add a resource", "Import a spreadsheet"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("", ["Lab 2", "Lab 10", "Sala de Ședințe"]),
        ("search=sedinte", ["Sala de Ședințe"]),
        ("location=Cluj", ["Lab 10"]),
        ("status=inactive", ["Lab 2"]),
        ("sort=-name", ["Sala de Ședințe", "Lab 10", "Lab 2"]),
    ],
)
async def test_list_searches_filters_and_sorts(browser, factory, query, expected):
    await factory.create_resource(name="Sala de Ședințe")
    await factory.create_resource(name="Lab 10", location="Cluj")
    await factory.create_resource(name="Lab 2", active=False)

    assert (await browser.open(f"resources?{query}")).list_texts("tbody a") == expected


async def test_list_flags_a_resource_that_nobody_reviews(browser, resource):
    assert "No administrator" in (await browser.open("resources")).rows[0]


async def test_name_stays_text(browser, factory):
    await factory.create_resource(name="<b>Lab</b>")

    assert (await browser.open("resources")).list_texts("tbody a") == ["<b>Lab</b>"]


async def test_new_resource_is_stored(browser, factory):
    form = await browser.open("resources/new")

    await browser.submit(form, "Add the resource", name="Van", type="vehicle", icon="van-utility")

    rows = await factory.execute("SELECT name, max_booking_minutes, icon, capacity FROM resources")
    assert rows.all() == [("Van", 120, "van-utility", None)]


async def test_taken_name_is_refused_beside_its_field(browser, resource):
    form = await browser.open("resources/new")

    page = await browser.submit(form, "Add the resource", name="BOARDROOM", type="room")

    assert page.field_errors == {"name": "There is already a resource named Boardroom."}


async def test_details_are_saved(browser, factory, resource, open_tab):
    await browser.submit(await open_tab(), "Save", location="Cluj", capacity=8)

    row = await factory.load_row(ResourceRow, resource.id)
    assert (row.name, row.location, row.capacity) == ("Boardroom", "Cluj", 8)


@pytest.mark.parametrize("tab", ["", "administrators", "rules", "opening-hours"])
async def test_saving_an_untouched_form_records_no_change(browser, factory, admin, open_tab, tab):
    page = await browser.submit(await open_tab(tab), "Save")

    assert (page.status_code, await factory.count_rows(ActivityRow)) == (200, 0)


async def test_stale_form_does_not_overwrite_a_newer_change(browser, factory, resource, open_tab):
    form = await open_tab()
    await factory.update_row(ResourceRow, resource.id, location="Iași")

    page = await browser.submit(form, "Save", capacity=8)

    row = await factory.load_row(ResourceRow, resource.id)
    assert (page.status_code, row.location, row.capacity) == (409, "Iași", None)


async def test_stale_form_names_the_newer_icon(browser, factory, resource, open_tab):
    form = await open_tab()
    await factory.update_row(ResourceRow, resource.id, icon="desk")

    page = await browser.submit(form, "Save", icon="bike")

    assert "changed this meanwhile, to “Desk”" in page.text


async def test_stale_form_names_the_newer_administrators(browser, factory, admin, open_tab):
    ana = await factory.create_admin(display_name="Ana Pop")
    form = await open_tab("administrators")
    await browser.submit(await open_tab("administrators"), "Save", admin_ids=[ana.id])

    page = await browser.submit(form, "Save", admin_ids=[])

    assert "changed this meanwhile, to “Ana Pop”" in page.text


async def test_uploaded_photo_is_shown(browser, resource, upload_photo):
    await upload_photo(create_png(40, 30))

    response = await browser.client.get(f"/console/resources/{resource.id}/photo")

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_file_that_is_no_photo_is_refused_beside_its_field(upload_photo):
    assert list((await upload_photo(b"not an image")).field_errors) == ["file"]


async def test_photo_is_removed_after_a_confirmation(browser, factory, resource, upload_photo):
    confirmation = await browser.click(await upload_photo(create_png(40, 30)), "Remove")

    await browser.submit(confirmation, "Remove the photo")

    assert (await factory.load_row(ResourceRow, resource.id)).photo_id is None


async def test_deactivation_first_lists_the_reservations(reservation, open_tab):
    page = await open_tab("deactivate")

    assert page.list_texts(".list a") == ["Maria Member"]


async def test_deactivation_tells_the_owners(browser, factory, member, reservation, open_tab):
    await browser.submit(await open_tab("deactivate"), "Deactivate")

    assert await list_recipient_ids(factory) == [member.id]


async def test_deactivation_is_refused_if_a_reservation_was_not_shown(
    browser, factory, resource, member, open_tab
):
    confirmation = await open_tab("deactivate")
    await factory.create_reservation(resource, member)

    await browser.submit(confirmation, "Deactivate")

    assert (await factory.load_row(ResourceRow, resource.id)).active is True


async def test_inactive_resource_can_be_activated(browser, factory, resource, open_tab):
    await factory.update_row(ResourceRow, resource.id, active=False)

    await browser.submit(await open_tab(), "Activate")

    assert (await factory.load_row(ResourceRow, resource.id)).active is True


async def test_administrators_are_replaced(browser, factory, admin, open_tab):
    successor = await factory.create_admin()

    page = await browser.submit(await open_tab("administrators"), "Save", admin_ids=[successor.id])

    assert page.get_value("admin_ids") == [str(successor.id)]


async def test_user_demoted_meanwhile_is_not_assigned(browser, factory, open_tab):
    user = await factory.create_admin(username="ana")
    form = await open_tab("administrators")
    await factory.update_row(UserRow, user.id, role="member")

    page = await browser.submit(form, "Save", admin_ids=[user.id])

    assert page.alert == "ana no longer has the administrator role."
    assert await factory.count_rows(ResourceAdminRow) == 0
