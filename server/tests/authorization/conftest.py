from dataclasses import dataclass

import pytest

from tests.support.actor import Actor
from tests.support.responses import get_json
from tests.support.times import get_start


@dataclass
class Scenario:
    """An Urgent job in progress, whose client has blocked its operator."""

    job: dict
    winning_bid: dict
    client: Actor
    stranger: Actor
    losing_bidder: Actor
    blocked_party: Actor
    path_values: dict
    """The job's resources, and the client's own block and machine."""


@pytest.fixture
async def scenario(marketplace):
    client, stranger, losing_bidder, operator = await marketplace.create_operators(4)
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(losing_bidder, order)
    winning_bid = await marketplace.place_bid(operator, order)
    job = get_json(await client.choose_bid(winning_bid))
    await marketplace.send_message(client, job)
    marketplace.clock.now = get_start(job)
    get_json(await operator.save_work_record(job))
    path_values = {
        "orderId": job["id"],
        "threadId": job["threadId"],
        "workDate": job["workDate"],
        "userId": client.id,
        "equipmentId": get_json(await client.add_equipment(), 201)["id"],
        "blockId": get_json(await client.block_user(operator, job), 201)["id"],
    }
    return Scenario(job, winning_bid, client, stranger, losing_bidder, operator, path_values)
