from tests.support.clock import format_time, parse_time

RESOURCE_COUNT = 200
RESERVATIONS_PER_RESOURCE = 4


async def test_resources_with_200_day_bars_take_under_50_kb(client, factory, member):
    await factory.execute(
        "INSERT INTO resources (name, type, description, max_booking_minutes)"
        " SELECT 'Room ' || number, 'room', md5(number::text), 120"
        " FROM generate_series(1, :count) AS number",
        count=RESOURCE_COUNT,
    )
    await factory.execute(
        "INSERT INTO reservations (resource_id, user_id, start_at, end_at, status)"
        " SELECT id, :user_id, start_at, start_at + interval '1 hour', 'approved'"
        " FROM resources, generate_series(1, :count) AS number, LATERAL ("
        "   SELECT CAST(:day AS timestamptz) + (number * 120 + id % 60) * interval '1 minute'"
        " ) AS times (start_at)",
        user_id=member.id,
        count=RESERVATIONS_PER_RESOURCE,
        day=parse_time("00:00"),
    )
    day = {"from": format_time("00:00"), "to": format_time("23:59")}

    responses = [
        await client.get("/resources", headers=member.headers),
        await client.get("/availability", params=day, headers=member.headers),
    ]

    assert [len(response.json()["items"]) for response in responses] == [RESOURCE_COUNT] * 2
    assert sum(response.num_bytes_downloaded for response in responses) < 50_000


async def test_pages_are_not_compressed(client):
    response = await client.get("/console/sign-in")

    assert (response.status_code, response.headers.get("Content-Encoding")) == (200, None)
