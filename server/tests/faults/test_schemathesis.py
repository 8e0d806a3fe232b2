"""Generated requests, valid and invalid, get no 5xx and no response that OpenAPI omits."""

import asyncio
import json
import sys

import pytest

from scripts.export_api import OPENAPI_PATH
from tests.support.clusters import DAYS_AHEAD, open_cluster_marketplace, open_test_cluster
from tests.support.marketplace import SITE_ADDRESS
from tests.support.responses import get_json
from tests.support.times import DAY

pytestmark = pytest.mark.xdist_group("schemathesis")

SEED = 2027
CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_headers_conformance",
    "response_schema_conformance",
)
# These end the session that the other operations need.
FINAL_OPERATIONS = "^(signOut|deleteOwnAccount)$"


@pytest.fixture(scope="module")
async def marketplace(tmp_path_factory):
    async with open_test_cluster("schemathesis", tmp_path_factory.mktemp("cluster")) as cluster:
        api = cluster.add_api()
        await cluster.start()
        async with open_cluster_marketplace(cluster, api) as marketplace:
            yield marketplace


async def run_schemathesis(marketplace, directory, caller, *options, fixed_values=None):
    """`fixed_values` replace generated ids and addresses, which no request would get past."""
    lines = [f'"{name}" = {json.dumps(value)}' for name, value in (fixed_values or {}).items()]
    (directory / "schemathesis.toml").write_text("\n".join(["[parameters]", *lines]))
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "schemathesis.cli", "--no-color", "run", OPENAPI_PATH),
        *("--url", str(marketplace.http_client.base_url)),
        *("--header", f"Authorization: Bearer {caller.token}"),
        *("--checks", ",".join(CHECKS), "--seed", str(SEED), "--generation-database", "none"),
        *("--max-examples", "15", "--suppress-health-check", "all", "--request-timeout", "30"),
        *options,
        cwd=directory,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    output = (await process.communicate())[0].decode()
    assert process.returncode == 0, output


async def create_started_job(marketplace, client, operator):
    job = await marketplace.create_job(client, operator, "monthly")
    await marketplace.send_message(client, job)
    await marketplace.move_order_back(job, (DAYS_AHEAD + 1) * DAY)
    return await client.load_order(job)


async def test_every_operation_for_a_jobs_operator(marketplace, tmp_path):
    client, operator = await marketplace.create_client(), await marketplace.create_operator()
    job = await create_started_job(marketplace, client, operator)
    fixed_values = {
        "path.orderId": job["id"],
        "path.threadId": job["threadId"],
        "path.userId": client.id,
        "path.equipmentId": get_json(await operator.add_equipment(), 201)["id"],
    }

    await run_schemathesis(
        *(marketplace, tmp_path, operator, "--phases", "coverage,fuzzing"),
        *("--exclude-operation-id-regex", FINAL_OPERATIONS),
        fixed_values=fixed_values,
    )

    assert (await operator.get("/me")).status_code == 200


async def test_order_operations_for_an_open_orders_poster(marketplace, tmp_path):
    client, operator = await marketplace.create_client(), await marketplace.create_operator()
    order = await marketplace.post_order(client, "monthly")
    await marketplace.place_bid(operator, order)

    await run_schemathesis(
        *(marketplace, tmp_path, client, "--phases", "fuzzing"),
        *("--include-path-regex", "^/orders/[{]", "--exclude-operation-id", "cancelOrder"),
        fixed_values={"path.orderId": order["id"]},
    )

    assert await client.load_state(order) == "bidding"


async def test_posting_with_a_known_address_and_a_valid_date(marketplace, tmp_path):
    client = await marketplace.create_client()
    fixed_values = {
        "body.siteAddress": SITE_ADDRESS,
        "body.workDate": marketplace.get_date(DAYS_AHEAD),
    }

    await run_schemathesis(
        *(marketplace, tmp_path, client, "--phases", "fuzzing", "--mode", "positive"),
        *("--include-operation-id", "postOrder", "--max-examples", "300"),
        fixed_values=fixed_values,
    )

    assert await client.load_items("/me/orders") != []


async def test_operations_that_end_the_session(marketplace, tmp_path):
    client = await marketplace.create_client()

    await run_schemathesis(
        *(marketplace, tmp_path, client, "--phases", "coverage,fuzzing"),
        *("--include-operation-id-regex", FINAL_OPERATIONS),
    )

    assert (await client.get("/me")).status_code == 401
