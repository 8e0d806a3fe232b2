from collections.abc import Collection, Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, select

from hansap.errors import NotFoundError, check_field
from hansap.korean_time import to_korean_date
from hansap.limits import MAX_EQUIPMENT_COUNT
from hansap.operators.enums import Attachment, BucketClass
from hansap.operators.errors import EquipmentLimitReachedError
from hansap.operators.models import Equipment
from hansap.operators.profile import ensure_operator_profile
from hansap.operators.schemas import EquipmentInput
from hansap.runtime import Transaction
from hansap.users.access import lock_current_user
from hansap.users.models import User


def owns_bucket_class(
    operator_id: UUID | SQLColumnExpression[UUID], bucket_class: BucketClass
) -> ColumnElement[bool]:
    """A machine of any size with a breaker attachment counts as the breaker class."""
    is_match = Equipment.bucket_class == bucket_class
    if bucket_class is BucketClass.BREAKER:
        is_match |= Equipment.attachments.contains([Attachment.BREAKER.value])
    return exists().where(Equipment.operator_id == operator_id, is_match)


async def load_equipment(
    transaction: Transaction, operator_ids: Collection[UUID]
) -> Sequence[Equipment]:
    equipment = await transaction.session.scalars(
        select(Equipment)
        .where(Equipment.operator_id.in_(operator_ids))
        .order_by(Equipment.year.desc(), Equipment.id)
    )
    return equipment.all()


async def load_own_equipment(transaction: Transaction, user: User, equipment_id: UUID) -> Equipment:
    equipment = await transaction.session.get(Equipment, equipment_id, with_for_update=True)
    if equipment is None or equipment.operator_id != user.id:
        raise NotFoundError(f"equipment {equipment_id} does not exist")
    return equipment


async def add_equipment(
    transaction: Transaction, user: User, equipment_input: EquipmentInput
) -> Equipment:
    await lock_current_user(transaction, user)
    ensure_operator_profile(user)
    if len(await load_equipment(transaction, [user.id])) >= MAX_EQUIPMENT_COUNT:
        raise EquipmentLimitReachedError(f"an operator has at most {MAX_EQUIPMENT_COUNT} machines")
    equipment = Equipment(id=uuid4(), operator_id=user.id)
    apply_equipment_input(transaction, equipment, equipment_input)
    transaction.session.add(equipment)
    return equipment


def apply_equipment_input(
    transaction: Transaction, equipment: Equipment, equipment_input: EquipmentInput
) -> None:
    max_year = to_korean_date(transaction.now).year + 1
    check_field(equipment_input.year <= max_year, "year", "too_late", f"must be at most {max_year}")
    equipment.bucket_class = equipment_input.bucket_class
    equipment.model = equipment_input.model
    equipment.year = equipment_input.year
    equipment.undercarriage = equipment_input.undercarriage
    equipment.attachments = [attachment.value for attachment in equipment_input.attachments]
