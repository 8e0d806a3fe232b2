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
    def __init__(
        self, settings: Settings, adapters: Adapters, *, reuses_plans: bool = True
    ) -> None:
        """`reuses_plans` suits requests, whose statements take longer to plan than to run."""
        self.settings = settings
        self.adapters = adapters
        self.autocommit_engine = create_engine(settings, reuses_plans=reuses_plans)
        self.engine = self.autocommit_engine.execution_options(isolation_level="READ COMMITTED")
        self.socket_server = create_socket_server(settings.redis_url)
        self._create_session = async_sessionmaker(self.engine, expire_on_commit=False)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Transaction]:
        """Commit when the block ends without an exception, then publish its socket events."""
        socket_events = SocketEventQueue()
        async with self._create_session.begin() as session:
            yield Transaction(session, self.adapters.clock.get_now(), socket_events)
        await socket_events.publish(self.socket_server)

    @asynccontextmanager
    async def begin_reading(self) -> AsyncIterator[Transaction]:
        """For a block that writes nothing, and so needs no BEGIN and COMMIT.

        It sees what a READ COMMITTED transaction would: a new snapshot for each statement.
        """
        async with AsyncSession(self.autocommit_engine, autoflush=False) as session:
            yield Transaction(session, self.adapters.clock.get_now(), SocketEventQueue())

    async def close(self) -> None:
        await close_socket_server(self.socket_server)
        await self.autocommit_engine.dispose()
