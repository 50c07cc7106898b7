import asyncio
import inspect

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(condition, timeout=TIMEOUT_SECONDS):
    """Poll `condition`, a plain or async function, for an effect of another process or task."""
    async with asyncio.timeout(timeout):
        while True:
            result = condition()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
