from datetime import timedelta

import pytest

from slotline.models.groups import GroupMemberRow, GroupRow
from slotline.models.reservations import ReservationEventRow
from tests.support.import_files import parse_csv

PERIOD = "firstDay=2027-02-02&lastDay=2027-02-02"
VIEWS = ["resources", "members", "groups", "hours", "no-shows", "member-no-shows", "reviews"]


@pytest.fixture
def open_report(browser):
    return lambda view, query="": browser.open(f"reports?view={view}&{PERIOD}&{query}")


async def test_resources_show_hours_and_utilisation(
    open_report, factory, resource, approved_reservation
):
    await factory.create_opening_hours(resource, 8, 12)

    assert (await open_report("resources")).rows == [["Boardroom", "1", "1 h", "4 h", "25%"]]


async def test_members_show_their_share(
    open_report, factory, resource, other_member, approved_reservation
):
    await factory.create_reservation(resource, other_member, "12:00", "15:00", status="approved")

    assert (await open_report("members")).rows == [
        ["Oana Other member2", "1", "3 h", "75%"],
        ["Maria Member member1", "1", "1 h", "25%"],
    ]


async def test_groups_include_the_members_of_none(
    open_report, factory, resource, other_member, approved_reservation
):
    group = await factory.insert_row(GroupRow, name="Lab")
    await factory.insert_row(GroupMemberRow, group_id=group.id, user_id=other_member.id)
    await factory.create_reservation(resource, other_member, "12:00", "15:00", status="approved")

    assert [row[:3] for row in (await open_report("groups")).rows] == [
        ["Lab", "1", "3 h"],
        ["No group", "1", "1 h"],
    ]


async def test_busiest_hours_are_a_table_of_figures(open_report, approved_reservation):
    tuesday = (await open_report("hours")).rows[1]

    assert tuesday[:5] == ["Tue", "0", "0", "1", "0"]


async def test_no_show_rate_leaves_out_cancellations(open_report, factory, clock, resource, member):
    await factory.create_reservation(resource, member, status="approved", checked_in_at=clock())
    await factory.create_reservation(resource, member, status="cancelled")
    missed = await factory.create_reservation(resource, member, status="cancelled")
    await factory.insert_row(
        ReservationEventRow,
        reservation_id=missed.id,
        type="no_show",
        start_at=missed.start_at,
        end_at=missed.end_at,
    )

    assert (await open_report("no-shows")).rows == [["Boardroom", "1", "1", "50%"]]


async def test_time_to_review_leaves_out_automatic_approvals(
    open_report, factory, clock, resource, member, admin
):
    await factory.create_reservation(resource, member, status="approved", reviewed_at=clock())
    for minutes in (10, 20, 55):
        review = {"reviewed_by": admin.id, "reviewed_at": clock() + timedelta(minutes=minutes)}
        await factory.create_reservation(resource, member, status="rejected", **review)

    assert (await open_report("reviews")).rows == [["Boardroom", "3", "20 min", "55 min"]]


async def test_search_ignores_diacritics(open_report, factory, resource):
    await factory.create_resource(name="Sala de Ședințe")

    page = await open_report("resources", "search=sedinte")

    assert [row[0] for row in page.rows] == ["Sala de Ședințe"]


async def test_names_sort_alphabetically(open_report, factory):
    expected_names = ["ălbum", "Lab 2", "Lab 10", "Șura", "Zona"]
    for name in reversed(expected_names):
        await factory.create_resource(name=name)

    page = await open_report("resources", "sort=name")

    assert [row[0] for row in page.rows] == expected_names


async def test_csv_has_the_table_s_figures(browser, open_report, approved_reservation):
    download = await browser.click(await open_report("members"), "Download CSV")

    assert parse_csv(download.response.content.decode("utf-8-sig")) == [
        {
            "name": "Maria Member",
            "username": "member1",
            "reservationCount": "1",
            "approvedHours": "1.00",
            "share": "1.0",
        }
    ]


@pytest.mark.parametrize("view", VIEWS)
async def test_empty_server_shows_an_empty_state(open_report, view):
    assert (await open_report(view)).select(".empty-state")


@pytest.mark.parametrize(
    ("first_day", "expected_text"), [("2027-02-03", "before the first"), ("2001-01-01", "5 years")]
)
async def test_unusable_period_is_explained(browser, first_day, expected_text):
    page = await browser.open(f"reports?firstDay={first_day}&lastDay=2027-02-02")

    assert expected_text in page.alert
