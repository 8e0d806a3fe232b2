"""Route dependencies that do not need a signed-in user."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Query, Request

from hansap.pagination import PageQuery
from hansap.runtime import Runtime, Transaction


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


async def begin_request_transaction(request: Request) -> AsyncIterator[Transaction]:
    runtime = await get_runtime(request)
    begin = runtime.begin_reading if request.method == "GET" else runtime.begin_transaction
    async with begin() as transaction:
        yield transaction


AppRuntime = Annotated[Runtime, Depends(get_runtime)]
# The "function" scope commits before the response is sent, so a failed commit is never a 200.
RequestTransaction = Annotated[Transaction, Depends(begin_request_transaction, scope="function")]

OrderIdPath = Annotated[UUID, Path(alias="orderId")]
PageParameters = Annotated[PageQuery, Query()]
