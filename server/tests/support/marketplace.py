"""Drives the real application over HTTP, with fakes for the clock and the outbound services."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import text

from hansap.auth.sessions import create_session, find_or_create_user
from hansap.background import drain_outbox, run_due_jobs
from hansap.korean_time import KOREAN_TIME_ZONE, to_korean_date

# A Monday morning in Korea.
START_TIME = datetime(2027, 3, 8, 9, 0, tzinfo=KOREAN_TIME_ZONE)
SITE_ADDRESS = "경기도 용인시 처인구 포곡읍 둔전리 150"
KM_PER_DEGREE_OF_LATITUDE = 111.195


def get_json(response, expected_status=200):
    assert response.status_code == expected_status, response.text
    return response.json()


def get_error(response):
    """Return the status and the error code, for comparing with one tuple."""
    return response.status_code, response.json().get("code")


@dataclass
class Actor:
    """A signed-in user with a registered device."""

    http_client: object
    id: str
    token: str
    device_token: str

    async def request(self, method, path, json=None, *, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return await self.http_client.request(method, path, json=json, headers=headers, **options)

    async def get(self, path, **parameters):
        return await self.request("GET", path, params=parameters)

    async def post(self, path, json=None, **options):
        return await self.request("POST", path, json, **options)

    async def put(self, path, json=None, **options):
        return await self.request("PUT", path, json, **options)

    async def patch(self, path, json=None):
        return await self.request("PATCH", path, json)

    async def delete(self, path):
        return await self.request("DELETE", path)


class Marketplace:
    def __init__(self, app, http_client, clock, fakes):
        self.app = app
        self.runtime = app.state.runtime
        self.http_client = http_client
        self.clock = clock
        self.fakes = fakes

    async def create_client(self, display_name="김소장"):
        async with self.runtime.begin_transaction() as transaction:
            settings = self.runtime.settings
            user = await find_or_create_user(transaction, settings, f"email:{uuid4()}@example.com")
            user.display_name = display_name
            token = create_session(transaction, settings, user)
        actor = Actor(self.http_client, str(user.id), token, device_token=uuid4().hex)
        await actor.put("/device-tokens", {"token": actor.device_token, "platform": "android"})
        return actor

    async def create_operator(self, display_name="이기사", *, distance_km=10):
        """Create an operator whose yard is `distance_km` north of SITE_ADDRESS."""
        actor = await self.create_client(display_name)
        await actor.patch("/me", {"activeRole": "operator"})
        await actor.put("/me/operator-profile", {"yardAddress": SITE_ADDRESS, "yearsExperience": 7})
        await self.execute_sql(
            "UPDATE operator_profiles SET yard_lat = yard_lat + :degrees WHERE user_id = :id",
            degrees=distance_km / KM_PER_DEGREE_OF_LATITUDE,
            id=actor.id,
        )
        return actor

    def get_date(self, days_ahead):
        return str(to_korean_date(self.clock.now) + timedelta(days=days_ahead))

    def build_order_input(self, **overrides):
        """A General order for 07:00 tomorrow."""
        return {
            "type": "general",
            "workDate": self.get_date(1),
            "startTime": "07:00",
            "siteAddress": SITE_ADDRESS,
            "bucketClass": "0.3",
            "priceKrw": 400_000,
            "description": "배수관 터파기",
            **overrides,
        }

    async def post_order(self, poster, **overrides):
        return get_json(await poster.post("/orders", self.build_order_input(**overrides)), 201)

    async def advance_clock(self, **duration):
        """Move the clock by a timedelta's arguments, and run the worker's due jobs."""
        await drain_outbox(self.runtime)
        self.clock.now += timedelta(**duration)
        await run_due_jobs(self.runtime)

    async def get_pushes(self, actor):
        """Deliver the outbox, and return every push that `actor`'s device has received."""
        await drain_outbox(self.runtime)
        return [push for push in self.fakes.push_sender.pushes if push.token == actor.device_token]

    async def execute_sql(self, statement, **parameters):
        async with self.runtime.engine.begin() as connection:
            result = await connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else []
