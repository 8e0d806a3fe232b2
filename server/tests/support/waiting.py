import asyncio
import inspect

# Reached only by a failing test.
TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.005


async def wait_until(check_condition):
    """Poll a plain or asynchronous function, and return its first truthy result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = check_condition()
            if result := await result if inspect.isawaitable(result) else result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
