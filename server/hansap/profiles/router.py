from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from hansap.auth.dependencies import CurrentUser
from hansap.errors import NotFoundError
from hansap.profiles.loading import load_profile
from hansap.profiles.schemas import PublicProfile
from hansap.users.enums import Role
from hansap.web.dependencies import RequestTransaction
from hansap.web.error_responses import describe_errors

router = APIRouter(tags=["profiles"])


@router.get("/users/{userId}", responses=describe_errors(NotFoundError))
async def get_profile(
    transaction: RequestTransaction,
    viewer: CurrentUser,
    user_id: Annotated[UUID, Path(alias="userId")],
    role: Role | None = None,
) -> PublicProfile:
    """`role` defaults to operator for a user with an operator profile, and to client otherwise."""
    return await load_profile(transaction, viewer, user_id, role)
