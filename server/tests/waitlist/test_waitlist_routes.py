from datetime import timedelta

import pytest

from slotline.domains.waitlist.service import MAX_ENTRIES_PER_USER
from tests.support.api import build_times, get_error, get_field_codes, list_ids, list_items
from tests.support.clock import format_time, parse_time
from tests.support.waitlist import create_waitlist_entry


@pytest.fixture
def post_entry(client, resource, other_member, approved_reservation):
    async def send_request(start="10:00", end="11:00"):
        body = {"resourceId": resource.id, **build_times(start, end)}
        return await client.post("/waitlist", json=body, headers=other_member.headers)

    return send_request


async def test_entry_for_a_taken_time_is_listed(client, resource, other_member, post_entry):
    response = await post_entry()

    assert response.status_code == 201
    assert await list_items(client, other_member, "/waitlist") == [
        {
            "id": response.json()["id"],
            "resourceId": resource.id,
            "resourceName": "Boardroom",
            "start": format_time("10:00"),
            "end": format_time("11:00"),
            "createdAt": "2027-02-01T08:00:00Z",
        }
    ]


async def test_repeated_request_returns_the_same_entry(post_entry):
    assert (await post_entry()).json() == (await post_entry()).json()


@pytest.mark.parametrize(
    ("start", "end", "expected"),
    [
        ("12:00", "13:00", {"start": "already_available"}),
        ("10:00", "13:00", {"end": "duration_above_maximum"}),
        ("11:00", "10:00", {"end": "not_after_start"}),
        ("2027-01-01T10:00:00Z", "2027-01-01T11:00:00Z", {"start": "in_past"}),
    ],
)
async def test_time_that_waiting_cannot_change_is_refused(post_entry, start, end, expected):
    assert get_field_codes(await post_entry(start, end)) == expected


async def test_entry_count_is_limited(factory, resource, other_member, post_entry):
    for days in range(1, MAX_ENTRIES_PER_USER + 1):
        start = parse_time("10:00") + timedelta(days=days)
        await create_waitlist_entry(
            factory, resource, other_member, start, start + timedelta(hours=1)
        )

    assert get_field_codes(await post_entry()) == {"start": "too_many_entries"}


async def test_list_omits_other_users_entries(client, factory, resource, member, other_member):
    await create_waitlist_entry(factory, resource, other_member)

    assert await list_ids(client, member, "/waitlist") == []


async def test_list_omits_entries_that_have_ended(client, factory, clock, resource, member):
    await create_waitlist_entry(factory, resource, member, "10:00", "11:00")
    later = await create_waitlist_entry(factory, resource, member, "11:00", "12:00")

    clock.now = parse_time("11:00")

    assert await list_ids(client, member, "/waitlist") == [later.id]


async def test_deleted_entry_is_not_listed(client, factory, resource, member):
    entry = await create_waitlist_entry(factory, resource, member)

    await client.delete(f"/waitlist/{entry.id}", headers=member.headers)

    assert await list_ids(client, member, "/waitlist") == []


async def test_another_users_entry_returns_404(client, factory, resource, member, other_member):
    entry = await create_waitlist_entry(factory, resource, other_member)

    response = await client.delete(f"/waitlist/{entry.id}", headers=member.headers)

    assert get_error(response) == (404, "not_found")
