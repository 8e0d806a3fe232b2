"""Keyset pagination. A cursor holds the sort key of the last row of the previous page."""

import base64
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, ConfigDict, Field, FiniteFloat, TypeAdapter
from sqlalchemy import Row, Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from hansap.errors import InvalidInputError
from hansap.limits import MAX_PAGE_SIZE
from hansap.schemas import ApiModel

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")
RowT = TypeVar("RowT")

DEFAULT_PAGE_SIZE = 20


class Page(ApiModel, Generic[ItemT]):
    # Pydantic cannot find the source of a parametrized class to read docstrings from.
    model_config = ConfigDict(use_attribute_docstrings=False)

    items: list[ItemT]
    next_cursor: str | None


class PageQuery(ApiModel):
    cursor: Annotated[str, Field(max_length=200)] | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class CursorCodec(Generic[KeyT]):
    def __init__(self, key_adapter: TypeAdapter[KeyT]) -> None:
        self._key_adapter = key_adapter

    def decode(self, cursor: str) -> KeyT:
        try:
            return self._key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
        except ValueError:
            raise InvalidInputError(
                "cursor is not a nextCursor of this list", fields={"cursor": "invalid_cursor"}
            ) from None

    def split_page(
        self, rows: Sequence[RowT], limit: int, get_key: Callable[[RowT], KeyT]
    ) -> tuple[Sequence[RowT], str | None]:
        """Return the page and the next cursor, from a query for up to `limit + 1` rows."""
        if len(rows) <= limit:
            return rows, None
        last_key = self._key_adapter.dump_json(get_key(rows[limit - 1]))
        return rows[:limit], base64.urlsafe_b64encode(last_key).decode()


TIME_CURSOR = CursorCodec(TypeAdapter(tuple[AwareDatetime, UUID]))
NUMBER_CURSOR = CursorCodec(TypeAdapter(tuple[FiniteFloat, UUID]))


async def load_time_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    key_columns: tuple[SQLColumnExpression[datetime], SQLColumnExpression[UUID]],
    *,
    is_ascending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of `statement`, sorted by a time and an id, and the next cursor."""
    time_column, id_column = key_columns
    statement = (
        statement.add_columns(time_column.label("key_time"), id_column.label("key_id"))
        .order_by(*(column if is_ascending else column.desc() for column in key_columns))
        .limit(query.limit + 1)
    )
    if query.cursor:
        key, previous_key = tuple_(*key_columns), TIME_CURSOR.decode(query.cursor)
        statement = statement.where(key > previous_key if is_ascending else key < previous_key)
    rows = (await session.execute(statement)).unique().all()
    return TIME_CURSOR.split_page(rows, query.limit, lambda row: (row.key_time, row.key_id))
