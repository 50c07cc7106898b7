import pytest

from slotline.models.blackouts import BlackoutRow
from tests.support.notifications import list_recipient_ids

FIELDS = {"start": "2027-02-02T09:00", "end": "2027-02-02T12:00", "reason": "Painting"}


@pytest.fixture
def submit_blackout(browser, resource):
    async def submit_form(**changes):
        page = await browser.open(f"resources/{resource.id}/blackouts")
        return await browser.submit(page, "Add the blackout", **FIELDS | changes)

    return submit_form


async def test_blackout_that_affects_nobody_is_added_at_once(submit_blackout):
    page = await submit_blackout()

    assert page.list_texts(".list-item-text") == ["Painting Tue, 2 Feb 2027, 09:00–12:00"]


async def test_affected_reservations_are_shown_first(factory, reservation, submit_blackout):
    page = await submit_blackout()

    assert page.list_texts(".list a") == ["Maria Member"]
    assert await factory.count_rows(BlackoutRow) == 0


async def test_confirmed_blackout_tells_the_owners(
    browser, factory, member, reservation, submit_blackout
):
    await browser.submit(await submit_blackout(), "Close and tell the owners")

    assert await list_recipient_ids(factory) == [member.id]


async def test_repeated_confirmation_adds_one_blackout(
    browser, factory, reservation, submit_blackout
):
    confirmation = await submit_blackout()

    for _ in range(2):
        await browser.submit(confirmation, "Close and tell the owners")

    assert await factory.count_rows(BlackoutRow) == 1


async def test_reservation_made_after_the_preview_returns_to_the_filled_form(
    browser, factory, resource, other_member, reservation, submit_blackout
):
    confirmation = await submit_blackout()
    await factory.create_reservation(resource, other_member)

    page = await browser.submit(confirmation, "Close and tell the owners")

    assert (page.get_value("reason"), await factory.count_rows(BlackoutRow)) == ("Painting", 0)


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"end": "2027-02-02T08:00"}, "end"),
        ({"start": "2027-03-28T03:30", "end": "2027-03-29T00:00"}, "start"),
        ({"start": "2027-10-31T03:30", "end": "2027-11-01T00:00"}, "start"),
        ({"start": "0001-01-01T00:00"}, "start"),
        ({"reason": " "}, "reason"),
    ],
)
async def test_invalid_input_is_refused_beside_its_field(factory, submit_blackout, changes, field):
    await factory.set_setting("time_zone", "Europe/Bucharest")

    assert list((await submit_blackout(**changes)).field_errors) == [field]


async def test_every_active_resource_can_be_closed(factory, submit_blackout):
    await factory.create_resource()
    await factory.create_resource(active=False)

    await submit_blackout(all_resources=True)

    assert await factory.count_rows(BlackoutRow) == 2


@pytest.mark.parametrize(("all_resources", "remaining_count"), [(False, 1), (True, 0)])
async def test_removal_covers_the_chosen_resources(
    browser, factory, submit_blackout, all_resources, remaining_count
):
    await factory.create_resource()
    confirmation = await browser.click(await submit_blackout(all_resources=True), "View or remove")

    await browser.submit(confirmation, "Remove the blackout", all_resources=all_resources)

    assert await factory.count_rows(BlackoutRow) == remaining_count
