"""Socket events between processes, published without making any request wait for Redis."""

import asyncio
import json
from collections import deque
from typing import Any

import socketio
import structlog
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError
from redis.exceptions import RedisError

logger = structlog.get_logger()

TIMEOUT_SECONDS = 2
# While Redis hangs, the oldest events beyond this count are dropped.
MAX_QUEUED_EVENT_COUNT = 10_000


class QueuedRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]
    """Publishes from a background task, in order and in batches.

    The base class publishes inside `emit`, where a hanging Redis costs each event 10 seconds.
    """

    def __init__(self, url: str) -> None:
        super().__init__(url, redis_options={"socket_connect_timeout": TIMEOUT_SECONDS})
        self._publisher = Redis.from_url(
            url,
            socket_connect_timeout=TIMEOUT_SECONDS,
            socket_timeout=TIMEOUT_SECONDS,
            # One retry replaces a connection that Redis closed while it was idle.
            retry=Retry(NoBackoff(), 1, supported_errors=(RedisConnectionError,)),
        )
        self._queue: deque[str] = deque(maxlen=MAX_QUEUED_EVENT_COUNT)
        self._flush_task: asyncio.Task[None] | None = None

    async def _publish(self, data: dict[str, Any]) -> None:
        """The method that python-socketio's pub/sub managers implement for their backend."""
        self._queue.append(json.dumps(data))
        if self._flush_task is None or self._flush_task.done():
            self._flush_task = asyncio.create_task(self._flush_queue())

    async def _flush_queue(self) -> None:
        while event_count := len(self._queue):
            pipeline = self._publisher.pipeline(transaction=False)
            for _ in range(event_count):
                pipeline.publish(self.channel, self._queue.popleft())
            try:
                await pipeline.execute()
            except (RedisError, OSError) as error:
                logger.error("socket_events_dropped", count=event_count, reason=repr(error))

    async def close(self) -> None:
        """Publish the queued events, then disconnect."""
        if self._flush_task:
            await self._flush_task
        await self._publisher.aclose()
