from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, UploadFile

from hansap.addresses.errors import AddressNotFoundError
from hansap.auth.dependencies import CurrentUser, DetachedUser
from hansap.errors import NotFoundError
from hansap.limits import MAX_LICENCE_BYTES
from hansap.operators.equipment import (
    add_equipment,
    apply_equipment_input,
    load_equipment,
    load_own_equipment,
)
from hansap.operators.errors import (
    EquipmentLimitReachedError,
    ImageInvalidError,
    ImageTooLargeError,
    OperatorProfileRequiredError,
)
from hansap.operators.licence import save_licence
from hansap.operators.profile import get_operator_profile, save_operator_profile
from hansap.operators.schemas import (
    EquipmentInput,
    EquipmentItem,
    Licence,
    OperatorProfileInput,
    OwnOperatorProfile,
)
from hansap.pagination import Page
from hansap.web.dependencies import AppRuntime, RequestTransaction
from hansap.web.error_responses import describe_errors

router = APIRouter(prefix="/me", tags=["operators"])

EquipmentIdPath = Annotated[UUID, Path(alias="equipmentId")]
MULTIPART_OVERHEAD_BYTES = 64 * 1024


@router.put("/operator-profile", responses=describe_errors(AddressNotFoundError))
async def update_operator_profile(
    transaction: RequestTransaction, user: CurrentUser, body: OperatorProfileInput
) -> OwnOperatorProfile:
    return OwnOperatorProfile.model_validate(await save_operator_profile(transaction, user, body))


@router.get("/equipment")
async def list_equipment(transaction: RequestTransaction, user: CurrentUser) -> Page[EquipmentItem]:
    equipment = await load_equipment(transaction, [user.id])
    return Page(items=[EquipmentItem.model_validate(item) for item in equipment], next_cursor=None)


@router.post("/equipment", status_code=201, responses=describe_errors(EquipmentLimitReachedError))
async def create_equipment(
    transaction: RequestTransaction, user: CurrentUser, body: EquipmentInput
) -> EquipmentItem:
    return EquipmentItem.model_validate(await add_equipment(transaction, user, body))


@router.put("/equipment/{equipmentId}", responses=describe_errors(NotFoundError))
async def update_equipment(
    transaction: RequestTransaction,
    user: CurrentUser,
    equipment_id: EquipmentIdPath,
    body: EquipmentInput,
) -> EquipmentItem:
    equipment = await load_own_equipment(transaction, user, equipment_id)
    apply_equipment_input(transaction, equipment, body)
    return EquipmentItem.model_validate(equipment)


@router.delete(
    "/equipment/{equipmentId}", status_code=204, responses=describe_errors(NotFoundError)
)
async def delete_equipment(
    transaction: RequestTransaction, user: CurrentUser, equipment_id: EquipmentIdPath
) -> None:
    await transaction.session.delete(await load_own_equipment(transaction, user, equipment_id))


@router.get("/licence", responses=describe_errors(OperatorProfileRequiredError))
async def get_licence(user: CurrentUser) -> Licence:
    return Licence.model_validate(get_operator_profile(user))


@router.put(
    "/licence",
    max_body_size=MAX_LICENCE_BYTES + MULTIPART_OVERHEAD_BYTES,
    responses=describe_errors(OperatorProfileRequiredError, ImageInvalidError, ImageTooLargeError),
)
async def upload_licence(runtime: AppRuntime, user: DetachedUser, file: UploadFile) -> Licence:
    return Licence.model_validate(await save_licence(runtime, user.id, await file.read()))
