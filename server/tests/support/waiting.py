import asyncio
import inspect

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02
IS_BLOCKED = "wait_event_type = 'Lock'"


async def wait_until(condition, timeout=TIMEOUT_SECONDS):
    """Poll `condition`, a plain or async function, for an effect of another process or task."""
    async with asyncio.timeout(timeout):
        while True:
            result = condition()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def count_connections(factory, condition):
    """Count the test database's connections whose pg_stat_activity row meets `condition`."""
    result = await factory.execute(
        f"SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND {condition}"
    )
    return result.scalar_one()


async def wait_for_connections(factory, condition, expected_count):
    async def has_expected_count():
        return await count_connections(factory, condition) == expected_count

    await wait_until(has_expected_count)
