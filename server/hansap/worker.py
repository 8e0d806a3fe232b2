"""The production scheduler and push delivery process: `python -m hansap.worker`."""

import asyncio
import signal

import structlog
import uvloop

from hansap.adapters.production import open_production_adapters
from hansap.background import run_background_work
from hansap.database import check_connection
from hansap.garbage_collector import configure_garbage_collector
from hansap.logs import configure_logging
from hansap.runtime import Runtime
from hansap.settings import ProductionSettings, load_settings

logger = structlog.get_logger()


async def run_worker(settings: ProductionSettings) -> None:
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)

    async with open_production_adapters(settings) as adapters:
        # A plan made while the push queue was empty is quadratic once a broadcast has filled it.
        runtime = Runtime(settings, adapters, reuses_plans=False)
        configure_garbage_collector()
        async with run_background_work(runtime):
            logger.info("worker_started")
            await stop_event.wait()
            logger.info("worker_stopping")
        await runtime.close()


def main() -> None:
    settings = load_settings(ProductionSettings)
    check_connection(settings.database_url)
    configure_logging()
    uvloop.run(run_worker(settings))


if __name__ == "__main__":
    main()
