from collections.abc import Awaitable, Callable
from datetime import datetime
from typing import Concatenate, ParamSpec, TypeVar
from uuid import UUID

from hansap.auth.sessions import find_or_create_user
from hansap.operators.enums import LicenceStatus
from hansap.operators.equipment import add_equipment
from hansap.operators.profile import save_operator_profile
from hansap.operators.schemas import OperatorProfileInput
from hansap.orders.inputs import OrderInput
from hansap.orders.posting import post_order
from hansap.runtime import Runtime, Transaction
from hansap.settings import Settings
from hansap.subscriptions.receipts import redeem_receipt
from hansap.users.account import apply_account_update
from hansap.users.models import User
from hansap.users.schemas import AccountUpdate
from hansap_dev.clocks import ManualClock
from hansap_dev.fakes import Fakes
from hansap_dev.seed.people import Person

Arguments = ParamSpec("Arguments")
ResultT = TypeVar("ResultT")


class Seeder:
    """Calls the services as a seeded person, at the time that `clock` is set to."""

    def __init__(self, settings: Settings, now: datetime) -> None:
        self.clock = ManualClock(now)
        self.fakes = Fakes()
        self.runtime = Runtime(settings, self.fakes.build_adapters(self.clock))

    async def load_user(self, transaction: Transaction, person: Person) -> User:
        auth_subject = f"email:{person.email}"
        return await find_or_create_user(transaction, self.runtime.settings, auth_subject)

    async def create_account(self, person: Person) -> None:
        async with self.runtime.begin_transaction() as transaction:
            user = await self.load_user(transaction, person)
            update = AccountUpdate(
                display_name=person.display_name, active_role=person.role, phone=person.phone
            )
            await apply_account_update(transaction, user, update)
            if person.yard_address is None:
                return
            for equipment_input in person.equipment:
                await add_equipment(transaction, user, equipment_input)
            profile_input = OperatorProfileInput(
                yard_address=person.yard_address, years_experience=person.years_experience
            )
            profile = await save_operator_profile(transaction, user, profile_input)
            if person.is_licence_verified:
                profile.licence_status = LicenceStatus.VERIFIED

    async def subscribe(self, person: Person) -> None:
        async with self.runtime.begin_transaction() as transaction:
            user = await self.load_user(transaction, person)
        receipt = self.fakes.receipt_verifier.issue_receipt("lite", self.clock.now)
        await redeem_receipt(self.runtime, user, receipt)

    async def post_order(self, person: Person, **fields: object) -> UUID:
        async with self.runtime.begin_transaction() as transaction:
            user = await self.load_user(transaction, person)
            return await post_order(transaction, user, OrderInput.model_validate(fields), None)

    async def run_action(
        self,
        person: Person,
        action: Callable[Concatenate[Transaction, UUID, User, Arguments], Awaitable[ResultT]],
        order_id: UUID,
        *arguments: Arguments.args,
        **keywords: Arguments.kwargs,
    ) -> ResultT:
        async with self.runtime.begin_transaction() as transaction:
            user = await self.load_user(transaction, person)
            return await action(transaction, order_id, user, *arguments, **keywords)
