from slotline.models.reservations import ReservationRow
from tests.support.api import list_items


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

    assert "The reason must have 1 to 200 characters" in result.stderr
    assert (await factory.load_row(ReservationRow, approved_reservation.id)).status == "approved"
