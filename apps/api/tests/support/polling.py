import asyncio

_TIMEOUT_SECONDS = 60
_INTERVAL_SECONDS = 0.01


async def wait_until(condition):
    async with asyncio.timeout(_TIMEOUT_SECONDS):
        while True:
            if condition():
                return
            await asyncio.sleep(_INTERVAL_SECONDS)
