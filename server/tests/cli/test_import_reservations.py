from datetime import date, datetime, time

import pytest
from sqlalchemy import delete

from slotline.models.accounts import UserRow
from slotline.models.notifications import NotificationRow
from slotline.models.reservations import ReservationEventRow, ReservationRow
from slotline.models.resources import ResourceRow
from tests.support.import_files import (
    build_calendar,
    build_event,
    create_workbook,
    export_values,
    save_workbook,
)

HEADER = "resourceName,username,start,end\n"
ROW = "Boardroom,member1,2027-02-02 12:00,2027-02-02 13:00\n"
ROW_IN_UTC = ("2027-02-02T10:00:00Z", "2027-02-02T11:00:00Z")


@pytest.fixture(autouse=True)
async def organisation(factory, resource, member):
    await factory.set_setting("time_zone", "Europe/Bucharest")


@pytest.fixture
def import_file(run_command):
    return lambda content, options="": run_command(f"import reservations - {options}", content)


@pytest.fixture
def export_columns(run_command):
    return lambda *columns: export_values(run_command, "reservations", *columns)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(HEADER + ROW, id="local times"),
        pytest.param(
            "Room;Booked by;Date;From;To\nboardroom;Maria Member;2 Feb 2027;12:00;1:00 PM\n",
            id="date and times",
        ),
        pytest.param(
            save_workbook(
                create_workbook(
                    ["Resource", "Owner", "Date", "Start", "End"],
                    ["Boardroom", "member1", date(2027, 2, 2), time(12), datetime(2027, 2, 2, 13)],  # noqa: DTZ001
                )
            ),
            id="workbook",
        ),
        pytest.param(
            build_calendar(
                build_event(
                    "DTSTART;TZID=Europe/Bucharest:20270202T120000",
                    "DTEND;TZID=Europe/Bucharest:20270202T130000",
                    "LOCATION:Head office/Boardroom",
                    "ORGANIZER;CN=Maria;X-MRBS-USERNAME=member1:mailto:maria@example.org",
                )
            ),
            id="calendar",
        ),
    ],
)
async def test_each_format_gives_the_same_reservation(import_file, export_columns, content):
    await import_file(content)

    assert await export_columns("resourceName", "username", "status", "start", "end") == [
        ("Boardroom", "member1", "approved", *ROW_IN_UTC)
    ]


async def test_export_is_restored_in_an_empty_schedule(
    run_command, import_file, export_columns, factory, clock, resource, member, admin
):
    review = {"reviewed_by": admin.id, "reviewed_at": clock()}
    await factory.create_reservation(resource, member, description="=1+1\nșț")
    await factory.create_reservation(resource, member, status="approved", **review)
    await factory.create_reservation(
        resource, member, status="rejected", reject_reason="No", **review
    )
    columns = (
        "status",
        "description",
        "reviewerUsername",
        "reviewedAt",
        "rejectReason",
        "createdAt",
    )
    expected_values = await export_columns(*columns)
    exported = await run_command("export reservations")
    await factory.execute(delete(ReservationRow))

    await import_file(exported.stdout_bytes)

    assert await export_columns(*columns) == expected_values


async def test_second_run_changes_nothing(import_file):
    await import_file(HEADER + ROW)

    result = await import_file(HEADER + ROW)

    assert result.stdout == "0 new, 0 updated, 1 unchanged.\n"


async def test_second_run_does_not_bring_back_a_cancelled_reservation(
    import_file, export_columns, factory, resource, member
):
    await factory.create_reservation(resource, member, status="cancelled")

    await import_file(HEADER + ROW)

    assert await export_columns("status") == [("cancelled",)]


async def test_dry_run_saves_nothing(import_file, factory):
    await import_file(HEADER + ROW, "--dry-run")

    assert await factory.count_rows(ReservationRow) == 0


async def test_nobody_is_notified(import_file, factory, admin):
    await import_file("status," + HEADER + "pending," + ROW + "approved," + ROW)

    counts = [await factory.count_rows(model) for model in (ReservationRow, NotificationRow)]
    assert counts == [2, 0]


async def test_history_shows_the_import(import_file, factory):
    await import_file(HEADER + ROW)

    events = await factory.execute(ReservationEventRow.__table__.select().order_by("id"))
    assert [event.type for event in events] == ["imported"]


async def test_reservation_in_progress_needs_no_check_in(import_file, factory, resource):
    await factory.update_row(ResourceRow, resource.id, check_in_minutes=10)

    await import_file(HEADER + "Boardroom,member1,2027-02-01 09:00,2027-02-01 12:00\n")

    assert await factory.count_rows(ReservationRow, ReservationRow.checked_in_at.is_not(None)) == 1


async def test_booking_rules_do_not_apply(import_file, factory, resource):
    await factory.create_opening_hours(resource, 8, 9)

    await import_file(HEADER + "Boardroom,member1,2020-01-01 22:00,2020-01-05 06:00\n")

    assert await factory.count_rows(ReservationRow) == 1


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        (ROW.replace("Boardroom", "Attic"), "resourceName: no resource has the name 'Attic'"),
        (ROW.replace("member1", "eva"), "username: no user matches 'eva'"),
        (ROW.replace("13:00", "12:00"), "end: the end must be after the start"),
        (ROW.replace("2027-02-02 12", "01/02/2027 12"), "start: '01/02/2027' could be day-first"),
        (
            ROW.replace("12:00", "12:59"),
            "start: 2027-02-02 12:59 to 2027-02-02 13:00 overlaps the approved reservation "
            "from row 2",
        ),
    ],
)
async def test_error_names_its_row_and_cause(import_file, row, expected_message):
    result = await import_file(HEADER + ROW + row)

    assert f"Row 3, column {expected_message}" in result.stderr


async def test_one_invalid_row_imports_nothing(import_file, factory):
    await import_file(HEADER + ROW + ROW)

    assert await factory.count_rows(ReservationRow) == 0


async def test_overlap_names_the_stored_reservation(import_file, approved_reservation):
    result = await import_file(HEADER + ROW.replace("12:00", "12:30"))

    assert f"overlaps the approved reservation {approved_reservation.id}" in result.stderr


async def test_row_may_adjoin_a_stored_reservation(import_file, approved_reservation):
    result = await import_file(HEADER + "Boardroom,member1,2027-02-02 13:00,2027-02-02 14:00\n")

    assert result.stdout.startswith("1 new")


async def test_deactivated_user_gets_no_pending_request(import_file, factory, member):
    await factory.update_row(UserRow, member.id, active=False)

    result = await import_file("status," + HEADER + "pending," + ROW)

    assert "'member1' is deactivated" in result.stderr


async def test_date_order_settles_an_ambiguous_date(import_file, export_columns):
    await import_file(
        HEADER + "Boardroom,member1,01/02/2027 12:00,13:00\n", "--date-order month-first"
    )

    assert await export_columns("start") == [("2027-01-02T10:00:00Z",)]


async def test_options_name_the_resource_and_the_owner(import_file, export_columns):
    content = "start,end\n2027-02-02 12:00,13:00\n"

    await import_file(content, "--resource boardroom --default-owner member1")

    assert await export_columns("resourceName", "username") == [("Boardroom", "member1")]


async def test_default_owner_does_not_replace_a_known_one(import_file, export_columns, admin):
    await import_file(HEADER + ROW, "--default-owner admin1")

    assert await export_columns("username") == [("member1",)]


async def test_namesake_with_another_address_is_not_the_owner(import_file, factory, member):
    await factory.update_row(UserRow, member.id, email="maria@example.org")
    content = "resource,email,display name,start,end\n" + ROW.replace(
        "member1", "other@example.org,Maria Member"
    )

    result = await import_file(content)

    assert "no user matches 'other@example.org'" in result.stderr


async def test_resource_is_found_in_a_list_of_locations(import_file, export_columns):
    await import_file(HEADER + ROW.replace("Boardroom", "Teams Meeting; Boardroom"))

    assert await export_columns("resourceName") == [("Boardroom",)]


async def test_two_areas_with_one_room_name_are_reported(import_file):
    later_row = ROW.replace("02-02", "02-03")

    result = await import_file(f"{HEADER}North/{ROW}South/{later_row}")

    assert "North/Boardroom, South/Boardroom all name the resource 'Boardroom'" in result.stderr
