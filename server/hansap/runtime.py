"""The resources of one process, and the transaction that services work in."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from hansap.adapters.protocols import Adapters
from hansap.database import create_engine
from hansap.realtime.events import SocketEventQueue
from hansap.realtime.server import close_socket_server, create_socket_server
from hansap.settings import Settings


@dataclass(frozen=True)
class Transaction:
    """One database transaction. Services never commit it, and read the time only from `now`."""

    session: AsyncSession
    now: datetime
    socket_events: SocketEventQueue


class Runtime:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_engine(settings)
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.socket_server = create_socket_server(settings.redis_url)
        self._create_session = async_sessionmaker(self.engine, expire_on_commit=False)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Transaction]:
        """Commit when the block ends without an exception, then publish its socket events."""
        socket_events = SocketEventQueue()
        async with self._create_session.begin() as session:
            yield Transaction(session, self.adapters.clock.get_now(), socket_events)
        await socket_events.publish(self.socket_server)

    async def close(self) -> None:
        await close_socket_server(self.socket_server)
        await self.engine.dispose()
