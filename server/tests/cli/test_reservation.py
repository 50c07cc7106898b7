from slotline.models.reservations import ReservationRow
from tests.support.api import list_items, post_series


async def test_cancel_releases_an_approved_reservation(run_command, factory, approved_reservation):
    await run_command(f"reservation cancel {approved_reservation.id} --reason Flooded")

    assert (await factory.load_row(ReservationRow, approved_reservation.id)).status == "cancelled"


async def test_cancel_notifies_the_owner_with_the_reason(
    run_command, client, member, approved_reservation
):
    await run_command(f"reservation cancel {approved_reservation.id} --reason Flooded")

    [notification] = await list_items(client, member, "/notifications")

    assert notification["params"]["reason"] == "Flooded"


async def test_cancel_requires_a_reason(run_command, factory, approved_reservation):
    result = await run_command(f"reservation cancel {approved_reservation.id} --reason ''")

    assert "reason: a value is required" in result.stderr
    assert (await factory.load_row(ReservationRow, approved_reservation.id)).status == "approved"


async def test_one_command_cancels_a_leavers_series(run_command, client, member, resource):
    await post_series(client, member, resource)

    await run_command("reservation cancel --user member1 --resource boardroom --reason Left")

    items = await list_items(client, member, "/reservations")
    assert [item["status"] for item in items] == ["cancelled"] * 3


async def test_dry_run_prints_the_selection(run_command, reservation):
    result = await run_command("reservation cancel --to 2027-02-02 --reason Closed --dry-run")

    heading, _, row = result.stdout.splitlines()
    assert (heading, row.split()[0]) == ("Would cancel 1:", str(reservation.id))
