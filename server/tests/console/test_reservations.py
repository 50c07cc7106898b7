import csv
import io
from typing import get_args

import pytest

from slotline.core.table_paging import TABLE_PAGE_SIZE
from slotline.models.reservations import EventType, ReservationRow
from slotline.web.translations import get_translator
from tests.support.api import list_items, post_reservation, put_reservation

PAST = ("2027-01-20T10:00:00Z", "2027-01-20T11:00:00Z")


@pytest.fixture
async def van_reservation(factory, other_member):
    van = await factory.create_resource(name="Mașina")
    return await factory.create_reservation(
        van, other_member, "12:00", "13:00", status="approved", description="Airport run"
    )


def list_resource_names(page):
    return [row[1] for row in page.rows]


async def get_status(factory, reservation):
    return (await factory.load_row(ReservationRow, reservation.id)).status


@pytest.mark.parametrize("search", ["masina", "OANA", "member2", "airport", "oana airport"])
async def test_the_search_covers_resource_owner_and_description(
    browser, reservation, van_reservation, search
):
    page = await browser.submit(await browser.open("reservations"), "Search", search=search)

    assert list_resource_names(page) == ["Mașina"]


async def test_a_percent_sign_is_not_a_wildcard(browser, reservation):
    assert "Nothing matches" in (await browser.open("reservations?search=%25")).text


async def test_the_status_filter_narrows_the_list(browser, reservation, van_reservation):
    page = await browser.submit(await browser.open("reservations"), "Search", status="pending")

    assert list_resource_names(page) == ["Boardroom"]


async def test_past_reservations_have_their_own_tab(
    browser, factory, resource, member, van_reservation
):
    await factory.create_reservation(resource, member, *PAST)

    upcoming_page = await browser.open("reservations")
    past_page = await browser.click(upcoming_page, "Past")

    assert list(map(list_resource_names, (upcoming_page, past_page))) == [["Mașina"], ["Boardroom"]]


async def test_reversed_dates_select_the_days_between_them(browser, reservation):
    page = await browser.open("reservations?firstDay=2027-02-03&lastDay=2027-02-01")

    assert list_resource_names(page) == ["Boardroom"]


async def test_a_second_click_on_a_heading_reverses_the_order(
    browser, reservation, van_reservation
):
    page = await browser.click(await browser.open("reservations"), "Resource")

    assert list_resource_names(await browser.click(page, "Resource")) == ["Mașina", "Boardroom"]


async def test_the_next_page_keeps_the_filter(browser, factory, resource, member, van_reservation):
    for _ in range(TABLE_PAGE_SIZE + 1):
        await factory.create_reservation(resource, member)

    page = await browser.click(await browser.open("reservations?status=pending"), "Next")

    assert list_resource_names(page) == ["Boardroom"]
    assert "51–51 of 51" in page.text


async def test_the_export_holds_the_filtered_rows(browser, reservation, van_reservation):
    page = await browser.click(await browser.open("reservations?search=oana"), "Export as CSV")

    rows = csv.DictReader(io.StringIO(page.response.content.decode("utf-8-sig")))
    assert [row["resourceName"] for row in rows] == ["Mașina"]


async def test_the_history_names_who_did_what(browser, client, resource, member, admin):
    created = (await post_reservation(client, member, resource)).json()
    body = {"reason": "Audit"}
    await client.post(f"/reservations/{created['id']}/reject", json=body, headers=admin.headers)

    page = await browser.open(f"reservations/{created['id']}")

    assert page.list_texts(".history li") == [
        "Requested 1 Feb 2027, 08:00 · Maria Member",
        "Rejected 1 Feb 2027, 08:00 · Andrei Admin Audit",
    ]


async def test_cancelling_tells_the_owner_why(browser, client, member, approved_reservation):
    page = await browser.open(f"reservations/{approved_reservation.id}")
    page = await browser.click(page, "Cancel the reservation")

    await browser.submit(page, "Cancel the reservation", reason="Flooded")

    [notification] = await list_items(client, member, "/notifications")
    assert (notification["params"]["status"], notification["params"]["reason"]) == (
        "cancelled",
        "Flooded",
    )


async def test_only_the_selected_rows_are_cancelled(browser, factory, reservation, van_reservation):
    page = await browser.open("reservations")
    page = await browser.submit(page, "Cancel the selected", id=[reservation.id])

    await browser.submit(page, "Cancel the reservation", reason="Flooded")

    statuses = [await get_status(factory, item) for item in (reservation, van_reservation)]
    assert statuses == ["cancelled", "approved"]


async def test_an_empty_selection_cancels_nothing(browser, reservation):
    page = await browser.open("reservations?search=boardroom")

    assert "Nothing to cancel" in (await browser.submit(page, "Cancel the selected")).text


async def test_cancelling_all_matches_spares_what_has_ended(
    browser, factory, resource, member, reservation, approved_reservation
):
    past_reservation = await factory.create_reservation(resource, member, *PAST, status="approved")
    page = await browser.open(f"reservations?period=all&userId={member.id}")
    page = await browser.click(page, "Cancel all that match")

    page = await browser.submit(page, "Cancel 2 reservations", reason="Left the company")

    assert page.flash == "2 reservations were cancelled."
    assert await get_status(factory, past_reservation) == "approved"


async def test_a_cancellation_needs_a_reason(browser, reservation):
    page = await browser.open(f"reservations/cancel?id={reservation.id}")

    page = await browser.submit(page, "Cancel the reservation", reason="  ")

    assert page.field_errors == {"reason": "Fill this in."}


async def test_an_edit_after_the_confirm_page_is_shown_first(
    browser, client, factory, member, reservation
):
    page = await browser.open(f"reservations/cancel?id={reservation.id}")
    await put_reservation(client, member, reservation, "15:00", "16:00")

    page = await browser.submit(page, "Cancel the reservation", reason="Flooded")

    assert (page.status_code, await get_status(factory, reservation)) == (409, "pending")
    assert "15:00–16:00" in page.text


async def test_a_new_match_is_not_cancelled_unseen(browser, factory, resource, member, reservation):
    page = await browser.open(f"reservations/cancel?allMatching=true&userId={member.id}")
    await factory.create_reservation(resource, member, "15:00", "16:00")

    page = await browser.submit(page, "Cancel the reservation", reason="Flooded")

    assert (page.status_code, page.list_texts("h1")) == (409, ["Cancel 2 reservations?"])


async def test_a_server_without_reservations_offers_the_import(browser):
    assert "No reservations yet" in (await browser.open("reservations")).text


async def test_the_rows_of_one_owner_are_in_time_order(browser, factory, resource, member):
    await factory.create_reservation(resource, member, "15:00", "16:00")
    await factory.create_reservation(resource, member, "09:00", "10:00")

    page = await browser.open("reservations?sort=owner")

    assert [row[0][-11:] for row in page.rows] == ["09:00–10:00", "15:00–16:00"]


def test_every_history_event_has_a_translation():
    keys = {f"reservations.events.{event_type}" for event_type in get_args(EventType)}

    assert keys <= get_translator("en").messages.keys()


async def test_past_list_does_not_offer_to_cancel_all(
    browser, factory, clock, operator, member, reservation
):
    clock.advance(days=2)
    await browser.start_session(factory, operator)

    page = await browser.open(f"reservations?period=past&userId={member.id}")

    assert (len(page.rows), "Cancel all that match" in page.text) == (1, False)
