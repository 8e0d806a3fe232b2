"""The sign-in flow with one-time codes, read from the fake senders."""

import re

from tests.support.actor import Actor
from tests.support.responses import get_json


async def request_code(market, destination, **overrides):
    channel = "email" if "@" in destination else "sms"
    body = {"channel": channel, "destination": destination, **overrides}
    return await market.http_client.post("/auth/codes", json=body)


async def create_challenge(market, destination="kim@example.com"):
    """Return the body of a correct sign-in request."""
    challenge = get_json(await request_code(market, destination))
    sender = market.fakes.email_sender if "@" in destination else market.fakes.sms_sender
    [code] = re.findall(r"\d{6,}", sender.messages[-1].text)
    return {"challengeId": challenge["challengeId"], "code": code}


async def submit_code(market, challenge):
    return await market.http_client.post("/auth/sessions", json=challenge)


async def sign_in(market, destination="kim@example.com"):
    result = get_json(await submit_code(market, await create_challenge(market, destination)))
    return Actor(market.http_client, result["user"]["id"], result["token"])
