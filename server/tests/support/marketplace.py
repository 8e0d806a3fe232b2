"""Arranges users, orders and time around the real application, and reads what it sent.

Each method asserts that its own steps succeed.
"""

from uuid import UUID, uuid4

from sqlalchemy import text

from hansap.adapters.protocols import Platform
from hansap.addresses.geocoder import geocode_address
from hansap.auth.sessions import create_session
from hansap.auth.tokens import decode_token
from hansap.background import drain_outbox, run_due_jobs
from hansap.chat.messages import send_message
from hansap.chat.schemas import MessageInput
from hansap.korean_time import to_korean_date
from hansap.notifications.models import DeviceToken
from hansap.operators.enums import Tier
from hansap.operators.models import OperatorProfile
from hansap.users.enums import Role
from hansap.users.models import User
from tests.support.actor import Actor
from tests.support.responses import get_json
from tests.support.times import DAY, get_start

SITE_ADDRESS = "경기도 용인시 처인구 포곡읍 둔전리 150"
YARD_ADDRESS = "경기도 용인시 처인구 유방동 120"
KM_PER_DEGREE_OF_LATITUDE = 111.195


class Marketplace:
    def __init__(self, runtime, http_client, clock, fakes):
        self.runtime = runtime
        self.http_client = http_client
        self.clock = clock
        self.fakes = fakes

    async def create_client(self, display_name="김소장", **user_fields):
        """Insert a user with a session and a device, which is faster than signing in."""
        email, device_token = f"{uuid4().hex}@example.com", uuid4().hex
        user = User(auth_subject=f"email:{email}", display_name=display_name, **user_fields)
        async with self.runtime.begin_transaction() as transaction:
            session, settings = transaction.session, self.runtime.settings
            user.created_at = transaction.now
            session.add(user)
            await session.flush()
            token = create_session(transaction, settings, user)
            await session.flush()
            session.add(
                DeviceToken(
                    token=device_token,
                    user_id=user.id,
                    session_id=decode_token(settings, token).session_id,
                    platform=Platform.ANDROID,
                    updated_at=transaction.now,
                )
            )
        return Actor(self.http_client, str(user.id), token, email, device_token)

    async def create_operator(
        self, display_name="이기사", *, distance_km=10, tier="free", **user_fields
    ):
        """Create an operator whose yard is `distance_km` north of SITE_ADDRESS."""
        site = geocode_address(SITE_ADDRESS)
        profile = OperatorProfile(
            yard_address=YARD_ADDRESS,
            yard_district="용인시 처인구",
            yard_lat=site.lat + distance_km / KM_PER_DEGREE_OF_LATITUDE,
            yard_lng=site.lng,
            years_experience=7,
            tier=Tier(tier),
            tier_expires_at=None if tier == "free" else self.clock.now + 365 * DAY,
        )
        return await self.create_client(
            display_name, active_role=Role.OPERATOR, operator_profile=profile, **user_fields
        )

    async def create_operators(self, count, **options):
        return [await self.create_operator(**options) for _ in range(count)]

    async def set_action_count(self, operator, action_count):
        await self.execute_sql(
            "UPDATE operator_profiles SET monthly_action_count = :action_count,"
            " monthly_action_period = :period WHERE user_id = :id",
            action_count=action_count,
            period=f"{to_korean_date(self.clock.now):%Y-%m}",
            id=operator.id,
        )

    def issue_receipt(self, tier):
        """Return the sandbox receipt of a 30-day subscription that starts now."""
        return self.fakes.receipt_verifier.issue_receipt(tier, self.clock.now)

    def get_date(self, days_ahead):
        return str(to_korean_date(self.clock.now) + days_ahead * DAY)

    def build_order_input(self, order_type="general", **overrides):
        """General is for 07:00 tomorrow, Urgent for 14:00 today, Monthly for 60 days in a week."""
        fields_by_type = {
            "general": {"workDate": self.get_date(1), "priceKrw": 400_000},
            "urgent": {"workDate": self.get_date(0), "startTime": "14:00"},
            "monthly": {"workDate": self.get_date(7), "endDate": self.get_date(66)},
        }
        return {
            "type": order_type,
            "startTime": "07:00",
            "siteAddress": SITE_ADDRESS,
            "bucketClass": "0.3",
            "description": "배수관 터파기",
            **fields_by_type[order_type],
            **overrides,
        }

    async def submit_order(self, poster, order_type="general", **overrides):
        """Return the response, whatever its status."""
        return await poster.post("/orders", self.build_order_input(order_type, **overrides))

    async def post_order(self, poster, order_type="general", **overrides):
        return get_json(await self.submit_order(poster, order_type, **overrides), 201)

    async def place_bid(self, operator, order, *arguments):
        return get_json(await operator.submit_bid(order, *arguments))["ownBid"]

    async def create_job(self, client, operator, order_type="general", **overrides):
        """Return an order that is assigned to `operator`."""
        order = await self.post_order(client, order_type, **overrides)
        if order_type == "general":
            return get_json(await operator.accept_order(order))
        return get_json(await client.choose_bid(await self.place_bid(operator, order)))

    async def create_started_job(self, client, operator, order_type="general", **overrides):
        """Return a job, with the clock at its start."""
        job = await self.create_job(client, operator, order_type, **overrides)
        await self.advance_to(get_start(job))
        return job

    async def create_completed_job(self, client, operator, **overrides):
        """Return a General job, with the clock at its start and completion."""
        job = await self.create_job(client, operator, **overrides)
        self.clock.now = get_start(job)
        return get_json(await client.complete_order(job))

    async def create_reported_job(self, client, operator):
        """Return a job with a pending no-show report, with the clock at its start."""
        job = await self.create_started_job(client, operator)
        return get_json(await client.report_no_show(job))

    async def record_cancel_strikes(self, canceller, count, *, as_operator=False):
        for _ in range(count):
            if as_operator:
                job = await self.create_job(await self.create_client(), canceller)
            else:
                job = await self.create_job(canceller, await self.create_operator())
            get_json(await canceller.cancel_order(job))

    async def send_message(self, sender, job, message_text="안녕하세요"):
        """Send through the service that the socket handler calls."""
        async with self.runtime.begin_transaction() as transaction:
            message_input = MessageInput(thread_id=job["threadId"], text=message_text)
            return await send_message(transaction, UUID(sender.id), message_input)

    async def advance_to(self, instant):
        """Move the clock with the worker running. Assigning `clock.now` leaves the worker late."""
        await drain_outbox(self.runtime)
        self.clock.now = instant
        await run_due_jobs(self.runtime)

    async def advance_by(self, duration):
        await self.advance_to(self.clock.now + duration)

    async def get_pushes(self, actor, kind=None):
        """Deliver the outbox, and return the pushes that `actor`'s device has received."""
        await drain_outbox(self.runtime)
        return [
            push
            for push in self.fakes.push_sender.pushes
            if push.token == actor.device_token and kind in (None, push.data["kind"])
        ]

    async def count_pushes(self, actor, kind=None):
        return len(await self.get_pushes(actor, kind))

    async def get_strike_kinds(self, actor):
        rows = await self.execute_sql("SELECT kind FROM strikes WHERE user_id = :id", id=actor.id)
        return sorted(row.kind for row in rows)

    async def count_rows(self, table_name):
        [(row_count,)] = await self.execute_sql(f"SELECT count(*) FROM {table_name}")
        return row_count

    async def execute_sql(self, statement, **parameters):
        async with self.runtime.engine.begin() as connection:
            result = await connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else []
