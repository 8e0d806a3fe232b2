"""Random sequences of actions, checked only against invariants.

They run in the test process, because they move the clock.
"""

import asyncio
from collections import Counter, defaultdict

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    precondition,
    rule,
    run_state_machine_as_test,
)

from hansap.operators.enums import Tier
from hansap.subscriptions.usage import ACTION_LIMITS
from tests.support.databases import delete_all_rows
from tests.support.responses import get_error
from tests.support.times import DAY, HOUR, MINUTE, START_TIME

SEED = 2027
SETTINGS = settings(
    max_examples=40,
    stateful_step_count=40,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)

USER_COUNT = 4
# More blocks would hide most orders for the rest of a sequence.
MAX_BLOCK_COUNT = 2
ACTION_LIMIT = ACTION_LIMITS[Tier.FREE]
ORDER_TYPES = ("general", "urgent", "monthly")
USER_INDEXES = st.integers(0, USER_COUNT - 1)
# A user's position after an order's poster. The last offset is the poster.
USER_OFFSETS = st.integers(1, USER_COUNT)

SELECT_ORDERS_WITH_WRONG_WON_BIDS = """
    SELECT orders.id FROM orders JOIN bids ON bids.order_id = orders.id AND bids.state = 'won'
    GROUP BY orders.id
    HAVING count(*) > 1 OR bool_or(bids.operator_id IS DISTINCT FROM orders.assigned_operator_id)
"""


class MarketplaceMachine(RuleBasedStateMachine):
    """Every user is on the Free plan, in range, and both posts and takes orders."""

    orders = Bundle("orders")
    orders_with_own_bid = Bundle("orders_with_own_bid")

    def __init__(self, marketplace, event_loop, outcomes):
        super().__init__()
        self.marketplace, self.event_loop, self.outcomes = marketplace, event_loop, outcomes
        self.operator_ids_by_order = defaultdict(set)
        self.taken_orders = set()
        self.monthly_action_counts = Counter()
        self.block_count = 0
        self.run_coroutine(delete_all_rows(marketplace.runtime))
        marketplace.clock.now = START_TIME
        self.users = self.run_coroutine(marketplace.create_operators(USER_COUNT))

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.event_loop).result()

    def select_rows(self, statement):
        return self.run_coroutine(self.marketplace.execute_sql(statement))

    def get_user(self, order, offset):
        poster_index = [user.id for user in self.users].index(order["posterId"])
        return self.users[(poster_index + offset) % USER_COUNT]

    def get_month(self):
        return self.marketplace.get_date(0)[:7]

    def send_request(self, action_name, request):
        """Return the response's JSON, or None if the action was refused."""
        response = self.run_coroutine(request)
        assert response.status_code < 500, response.text
        self.outcomes[action_name, get_error(response)[1]] += 1
        if response.is_error:
            return None
        body = response.json()
        if operator_id := body.get("assignedOperatorId"):
            self.operator_ids_by_order[body["id"]].add(operator_id)
        return body

    @initialize(target=orders)
    def arrange_marketplace(self):
        """Start with an order of each type, and with users at different distances from the cap."""
        for index, user in enumerate(self.users):
            action_count = ACTION_LIMIT - USER_COUNT + index
            self.run_coroutine(self.marketplace.set_action_count(user, action_count))
            self.monthly_action_counts[user.id, self.get_month()] = action_count
        return multiple(*(self.post_order(*pair) for pair in enumerate(ORDER_TYPES)))

    @rule(target=orders, user_index=USER_INDEXES, order_type=st.sampled_from(ORDER_TYPES))
    def post_order(self, user_index, order_type):
        request = self.marketplace.submit_order(self.users[user_index], order_type)
        return self.send_request("post", request) or multiple()

    @rule(target=orders_with_own_bid, order=orders, offsets=st.lists(USER_OFFSETS, min_size=1))
    def accept_or_bid(self, order, offsets):
        """Several users try in turn. A repeated bid changes its amount."""
        results = []
        for index, offset in enumerate(offsets):
            user = self.get_user(order, offset)
            if order["type"] == "general":
                result = self.send_request("accept", user.accept_order(order))
            else:
                result = self.send_request("bid", user.submit_bid(order, 1_000_000 + index))
            if result and (user.id, order["id"]) not in self.taken_orders:
                self.taken_orders.add((user.id, order["id"]))
                self.monthly_action_counts[user.id, self.get_month()] += 1
            results.append(result)
        return multiple(*(result for result in results if result and result["ownBid"]))

    @rule(order=orders_with_own_bid)
    def choose_bid(self, order):
        self.send_request("choose", self.get_user(order, 0).choose_bid(order["ownBid"]))

    @rule(order=orders, offset=USER_OFFSETS)
    def cancel_order(self, order, offset):
        self.send_request("cancel", self.get_user(order, offset).cancel_order(order))

    @precondition(lambda self: self.block_count < MAX_BLOCK_COUNT)
    @rule(order=orders, offset=USER_OFFSETS, is_poster_blocker=st.booleans())
    def block_user(self, order, offset, is_poster_blocker):
        poster, other = self.get_user(order, 0), self.get_user(order, offset)
        blocker, blocked = (poster, other) if is_poster_blocker else (other, poster)
        self.send_request("block", blocker.block_user(blocked))
        self.block_count += 1

    @rule(
        duration=st.sampled_from((MINUTE, 59 * MINUTE, 5 * HOUR, 22 * HOUR, 3 * DAY, 24 * DAY)),
        is_worker_late=st.booleans(),
    )
    def advance_time(self, duration, is_worker_late):
        # The users' sessions last 90 days.
        self.marketplace.clock.now = min(
            self.marketplace.clock.now + duration, START_TIME + 80 * DAY
        )
        if not is_worker_late:
            self.run_coroutine(self.marketplace.advance_to(self.marketplace.clock.now))

    @invariant()
    def check_one_operator_per_order(self):
        rows = self.select_rows(
            "SELECT id::text, assigned_operator_id::text FROM orders"
            " WHERE assigned_operator_id IS NOT NULL"
        )
        assert self.operator_ids_by_order == {row.id: {row.assigned_operator_id} for row in rows}

    @invariant()
    def check_at_most_one_won_bid_per_order(self):
        assert self.select_rows(SELECT_ORDERS_WITH_WRONG_WON_BIDS) == []

    @invariant()
    def check_no_cap_is_exceeded(self):
        assert max(self.monthly_action_counts.values()) <= ACTION_LIMIT

    def teardown(self):
        """Every order closes eventually, and leaves no active bid."""
        self.run_coroutine(self.marketplace.advance_by(365 * DAY))
        assert self.select_rows("SELECT id FROM orders WHERE closed_at IS NULL") == []
        assert self.select_rows("SELECT id FROM bids WHERE state = 'active'") == []


async def test_invariants_hold_in_every_sequence(marketplace):
    event_loop, outcomes = asyncio.get_running_loop(), Counter()

    @seed(SEED)
    def create_machine():
        return MarketplaceMachine(marketplace, event_loop, outcomes)

    # Hypothesis is synchronous, so it runs in a thread and sends its requests to this loop.
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)

    # The sequences must reach the states in which the invariants could break.
    successes = {(name, None) for name in ("post", "accept", "bid", "choose", "cancel", "block")}
    assert successes <= outcomes.keys()
    assert {"action_limit_reached", "order_already_taken"} <= {code for _, code in outcomes}
