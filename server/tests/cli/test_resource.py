import pytest

from slotline.models.resources import ResourceAdminRow, ResourceRow
from tests.support.api import list_items


async def test_created_resource_is_served(run_command, client, member):
    await run_command("resource create ' Van ' --type vehicle --max-booking-minutes 600")

    [van] = await list_items(client, member, "/resources")

    assert (van["name"], van["type"], van["maxBookingMinutes"]) == ("Van", "vehicle", 600)


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ("BOARDROOM --type room --max-booking-minutes 60", "'Boardroom' already exists"),
        ("Van --type vehicle --max-booking-minutes 0", "max_booking_minutes: '0' is invalid"),
    ],
)
async def test_invalid_resource_is_refused(run_command, resource, arguments, expected_message):
    result = await run_command(f"resource create {arguments}")

    assert expected_message in result.stderr


async def test_update_renames_a_resource(run_command, factory, resource):
    await run_command("resource update boardroom --name 'Board Room'")

    assert (await factory.load_row(ResourceRow, resource.id)).name == "Board Room"


async def test_assigned_administrator_is_listed(run_command, factory, resource):
    await factory.create_admin(username="ana")

    await run_command("resource assign Boardroom ana")

    assert "ana" in (await run_command("resource list")).stdout.splitlines()[1].split()


async def test_member_cannot_be_assigned(run_command, factory, resource, member):
    result = await run_command("resource assign Boardroom member1")

    assert "give them the role admin" in result.stderr
    assert await factory.count_rows(ResourceAdminRow) == 0


async def test_unassign_removes_the_assignment(run_command, factory, admin):
    await run_command("resource unassign Boardroom admin1")

    assert await factory.count_rows(ResourceAdminRow) == 0


@pytest.mark.parametrize(("action", "expected"), [("deactivate", False), ("activate", True)])
async def test_action_sets_the_active_flag(run_command, factory, action, expected):
    van = await factory.create_resource(name="Van", active=not expected)

    await run_command(f"resource {action} Van")

    assert (await factory.load_row(ResourceRow, van.id)).active is expected


async def test_deactivate_lists_the_remaining_reservations(
    run_command, factory, resource, other_member, approved_reservation
):
    await factory.create_reservation(resource, other_member, "12:00", "13:00")

    lines = (await run_command("resource deactivate Boardroom")).stdout.splitlines()

    assert [line.split()[2:4] for line in lines[3:]] == [
        ["member1", "approved"],
        ["member2", "pending"],
    ]


async def test_location_capacity_and_icon_are_served(run_command, client, resource, member):
    await run_command("resource update Boardroom --location Cluj --capacity 8 --icon projector")

    [item] = await list_items(client, member, "/resources")

    assert (item["location"], item["capacity"], item["icon"]) == ("Cluj", 8, "projector")


async def test_empty_values_remove_the_optional_details(run_command, factory):
    van = await factory.create_resource(name="Van", location="Cluj", capacity=3, icon="bike")

    await run_command("resource update Van --location '' --capacity 0 --icon ''")

    row = await factory.load_row(ResourceRow, van.id)
    assert (row.location, row.capacity, row.icon) == (None, None, None)


async def test_update_keeps_the_fields_that_are_not_given(run_command, factory, resource):
    await run_command("resource update Boardroom --capacity 8")

    row = await factory.load_row(ResourceRow, resource.id)
    assert (row.name, row.type, row.max_booking_minutes) == ("Boardroom", "room", 120)


async def test_unknown_icon_is_refused(run_command, resource):
    result = await run_command("resource update Boardroom --icon rocket")

    assert "icon: 'rocket' is invalid" in result.stderr


async def test_feed_prints_a_path_that_is_served(run_command, client, resource):
    path = (await run_command("resource feed Boardroom")).stdout.strip()

    assert (await client.get(path)).status_code == 200


async def test_revoked_feed_returns_404(run_command, client, resource):
    path = (await run_command("resource feed Boardroom")).stdout.strip()

    await run_command("resource feed Boardroom --revoke")

    assert (await client.get(path)).status_code == 404
