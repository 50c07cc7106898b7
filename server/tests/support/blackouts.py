from tests.support.api import build_headers, build_times


async def post_blackout(
    client, user, resource, start="10:00", end="12:00", reason="Painting", key=None
):
    body = {**build_times(start, end), "reason": reason}
    path = f"/resources/{resource.id}/blackouts"
    return await client.post(path, json=body, headers=build_headers(user, key))


async def delete_blackout(client, user, resource, blackout):
    path = f"/resources/{resource.id}/blackouts/{blackout.id}"
    return await client.delete(path, headers=user.headers)
