"""The development server: the API and the worker in one process, with fakes and seed data."""

import asyncio
import logging
from contextlib import suppress
from datetime import UTC, datetime

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from hansap.app import create_app
from hansap.background import run_background_work
from hansap.database import migrate_database
from hansap.logs import configure_logging
from hansap.settings import load_settings
from hansap.web.request_context import SERVER_TIME_HEADER
from hansap.web.serving import create_http_server
from hansap_dev.clocks import OffsetClock
from hansap_dev.databases import create_database_if_missing, drop_database
from hansap_dev.fakes import Fakes
from hansap_dev.router import create_development_router
from hansap_dev.seed import seed_database
from hansap_dev.seed.people import TEST_LOGINS
from hansap_dev.settings import DevelopmentSettings

BROWSER_PREVIEW_ORIGINS = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_development_app(settings: DevelopmentSettings) -> FastAPI:
    fakes, clock = Fakes(), OffsetClock()
    app = create_app(settings, fakes.build_adapters(clock))
    app.include_router(create_development_router(fakes, clock))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=BROWSER_PREVIEW_ORIGINS,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER],
    )
    return app


def print_banner(settings: DevelopmentSettings) -> None:
    lines = [f"Hansap API: http://{settings.host}:{settings.port}"]
    if settings.seed_data:
        lines.append("Test logins (the sign-in screen offers them too):")
        lines += [
            f"  {login.email:24} {login.role:9} {login.display_name}" for login in TEST_LOGINS
        ]
    print("\n".join(lines), flush=True)


async def serve(settings: DevelopmentSettings) -> None:
    if settings.seed_data:
        await seed_database(settings, datetime.now(UTC))
    app = create_development_app(settings)
    print_banner(settings)
    async with run_background_work(app.state.runtime):
        await create_http_server(app, settings).serve()


def main() -> None:
    settings = load_settings(DevelopmentSettings)
    configure_logging(logging.WARNING)
    if settings.reset_database:
        drop_database(settings.database_url)
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    with suppress(KeyboardInterrupt):
        asyncio.run(serve(settings))


if __name__ == "__main__":
    main()
