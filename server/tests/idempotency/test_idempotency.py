from slotline.models.notifications import NotificationRow
from slotline.models.reservations import ReservationRow
from tests.support.api import get_field_codes, get_field_params, post_reservation, post_series


async def test_repeated_key_returns_the_first_response(client, clock, member, resource):
    first = await post_reservation(client, member, resource, key="a")
    clock.advance(minutes=1)

    repeat = await post_reservation(client, member, resource, key="a")

    assert (repeat.status_code, repeat.json()) == (201, first.json())


async def test_repeated_key_writes_nothing(client, factory, member, resource, admin):
    await post_reservation(client, member, resource, key="a")
    await post_reservation(client, member, resource, key="a")

    assert await factory.count_rows(ReservationRow) == 1
    assert await factory.count_rows(NotificationRow) == 1


async def test_repeated_key_succeeds_after_the_start_has_passed(client, clock, member, resource):
    first = await post_reservation(client, member, resource, key="a")
    clock.advance(days=2)

    assert (await post_reservation(client, member, resource, key="a")).json() == first.json()


async def test_same_key_with_another_body_is_refused(client, member, resource):
    await post_reservation(client, member, resource, key="a")

    response = await post_reservation(client, member, resource, "12:00", "13:00", key="a")

    assert get_field_codes(response) == {"Idempotency-Key": "idempotency_key_reused"}


async def test_key_of_a_refused_request_is_not_stored(client, member, resource):
    await post_reservation(client, member, resource, "10:00", "10:01", key="a")

    assert (await post_reservation(client, member, resource, key="a")).status_code == 201


async def test_keys_are_scoped_to_the_user(client, member, other_member, resource):
    await post_reservation(client, member, resource, key="a")

    response = await post_reservation(client, other_member, resource, key="a")

    assert response.json()["userId"] == other_member.id


async def test_reused_key_names_the_reservation_that_it_created(client, member, resource):
    first = (await post_reservation(client, member, resource, key="a")).json()

    response = await post_series(client, member, resource, key="a")

    expected = {"reservationId": first["id"], "seriesId": None}
    assert get_field_params(response, "Idempotency-Key") == expected


async def test_reused_key_names_the_series_that_it_created(client, member, resource):
    series = (await post_series(client, member, resource, key="a")).json()

    response = await post_reservation(client, member, resource, key="a")

    expected = {"reservationId": series["items"][0]["id"], "seriesId": series["seriesId"]}
    assert get_field_params(response, "Idempotency-Key") == expected
