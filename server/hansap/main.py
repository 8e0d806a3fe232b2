"""The production API process: `python -m hansap.main`."""

import signal

import uvloop

from hansap.adapters.production import open_production_adapters
from hansap.app import create_app
from hansap.database import check_connection
from hansap.logs import configure_logging
from hansap.settings import ProductionSettings, load_settings
from hansap.web.serving import create_http_server


async def serve_api(settings: ProductionSettings) -> None:
    async with open_production_adapters(settings) as adapters:
        server = create_http_server(create_app(settings, adapters), settings)
        # uvicorn raises the signal again after its shutdown. The default handlers would then end
        # the process with a failure status, before the adapters close.
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, server.handle_exit)
        await server.serve()


def main() -> None:
    settings = load_settings(ProductionSettings)
    check_connection(settings.database_url)
    configure_logging()
    uvloop.run(serve_api(settings))


if __name__ == "__main__":
    main()
