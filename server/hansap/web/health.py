from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from hansap.schemas import ApiModel
from hansap.web.dependencies import RequestTransaction

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(transaction: RequestTransaction) -> Health:
    await transaction.session.execute(select(1))
    return Health(status="ok")
