"""API requests and response readers. Times are "10:00" on the day after now, or RFC 3339."""

from tests.support.clock import format_time
from tests.support.factory import PASSWORD

NEW_PASSWORD = "a new passphrase"


def build_times(start, end):
    return {"start": format_time(start), "end": format_time(end)}


async def log_in(client, username="member1", password=PASSWORD):
    return await client.post("/login", json={"username": username, "password": password})


async def change_password(client, user, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/me/password", json=body, headers=user.headers)


async def get_with_token(client, token, path="/me"):
    return await client.get(path, headers={"Authorization": f"Bearer {token}"})


async def post_reservation(client, user, resource, start="10:00", end="11:00", key=None, **fields):
    body = {"resourceId": resource.id, **build_times(start, end), **fields}
    return await client.post("/reservations", json=body, headers=build_headers(user, key))


async def put_reservation(client, user, reservation, start="10:00", end="11:30", **fields):
    body = {**build_times(start, end), **fields}
    return await client.put(f"/reservations/{reservation.id}", json=body, headers=user.headers)


async def post_action(client, user, reservation, action, **body):
    path = f"/reservations/{reservation.id}/{action}"
    return await client.post(path, json=body, headers=user.headers)


async def post_series(
    client, user, resource, start="10:00", end="11:00", *, preview=False, key=None, **fields
):
    """Request a series, by default of three days."""
    body = {
        "resourceId": resource.id,
        **build_times(start, end),
        "timeZone": "Europe/Bucharest",
        "recurrence": {"frequency": "daily", "occurrenceCount": 3},
        **fields,
    }
    path = "/reservations/series/preview" if preview else "/reservations/series"
    return await client.post(path, json=body, headers=build_headers(user, key))


async def post_message(client, user, resource, text="Key is at reception", key=None):
    body = {"resourceId": resource.id, "body": text}
    return await client.post("/messages", json=body, headers=build_headers(user, key))


async def get_json(client, user, path, **params):
    response = await client.get(path, params=params, headers=user.headers)
    assert response.status_code == 200, response.text
    return response.json()


async def list_items(client, user, path, **params):
    return (await get_json(client, user, path, **params))["items"]


async def list_ids(client, user, path, **params):
    return [item["id"] for item in await list_items(client, user, path, **params)]


def build_headers(user, idempotency_key):
    return user.headers | ({"Idempotency-Key": idempotency_key} if idempotency_key else {})


def get_item_ids(response):
    return [item["id"] for item in response.json()["items"]]


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_codes(response):
    assert get_error(response) == (422, "validation_failed"), response.text
    return {field: error["code"] for field, error in response.json()["fieldErrors"].items()}


def get_field_params(response, field):
    return response.json()["fieldErrors"][field]["params"]
