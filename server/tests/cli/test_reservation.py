import pytest

from slotline.reservations.models import ReservationRow


@pytest.fixture
async def approved(factory, resource, member):
    return await factory.create_reservation(resource, member, status="approved")


async def test_cancel_releases_an_approved_reservation(run_command, factory, approved):
    await run_command(f"reservation cancel {approved.id} --reason Flooded")

    assert (await factory.load_row(ReservationRow, approved.id)).status == "cancelled"


async def test_cancel_notifies_the_owner_with_the_reason(run_command, client, member, approved):
    await run_command(f"reservation cancel {approved.id} --reason Flooded")

    [notification] = (await client.get("/notifications", headers=member.headers)).json()["items"]

    assert notification["params"]["reason"] == "Flooded"


async def test_cancel_requires_a_reason(run_command, factory, approved):
    result = await run_command(f"reservation cancel {approved.id} --reason ''")

    assert "The reason must have 1 to 200 characters" in result.stderr
    assert (await factory.load_row(ReservationRow, approved.id)).status == "approved"
