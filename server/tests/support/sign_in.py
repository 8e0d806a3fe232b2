"""The sign-in flow with one-time codes, read from the fake senders."""

import re

from tests.support.actor import Actor
from tests.support.responses import get_json


async def request_code(marketplace, destination, **overrides):
    channel = "email" if "@" in destination else "sms"
    body = {"channel": channel, "destination": destination, **overrides}
    return await marketplace.http_client.post("/auth/codes", json=body)


async def create_challenge(marketplace, destination="kim@example.com"):
    """Return the body of a correct sign-in request."""
    challenge = get_json(await request_code(marketplace, destination))
    sender = marketplace.fakes.email_sender if "@" in destination else marketplace.fakes.sms_sender
    [code] = re.findall(r"\d{6,}", sender.messages[-1].text)
    return {"challengeId": challenge["challengeId"], "code": code}


async def submit_code(marketplace, challenge):
    return await marketplace.http_client.post("/auth/sessions", json=challenge)


async def sign_in(marketplace, destination="kim@example.com"):
    result = get_json(
        await submit_code(marketplace, await create_challenge(marketplace, destination))
    )
    return Actor(marketplace.http_client, result["user"]["id"], result["token"])
