"""The statements of docs/admin.md."""

import base64
import re
from datetime import UTC, datetime

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.admin_manual import STATEMENTS, decide_dispute, run_admin_statement
from tests.support.images import encode_image
from tests.support.times import DAY, MINUTE


@pytest.fixture
async def image_key(marketplace, operator):
    await operator.upload_licence(encode_image())
    [licence] = await run_admin_statement(marketplace, "List pending licences")
    return licence.image_key


@pytest.fixture
async def disputed_job(marketplace, client, operator):
    job = await marketplace.create_reported_job(client, operator)
    await operator.dispute_no_show(job, "7시에 도착했습니다")
    return job


async def test_manual_reads_every_admin_view(marketplace):
    views = await marketplace.execute_sql(
        "SELECT viewname FROM pg_views WHERE schemaname = 'public'"
    )

    documented_views = set(re.findall(r"FROM (admin_\w+)", "".join(STATEMENTS.values())))

    assert documented_views == {view.viewname for view in views}


async def test_licence_image_is_shown_as_base64_jpeg(marketplace, image_key):
    [(encoded,)] = await run_admin_statement(
        marketplace, "View a licence image", image_key=image_key
    )

    assert await marketplace.execute_sql("SELECT jpeg FROM licence_images") == [
        (base64.b64decode(encoded),)
    ]


async def test_verification_applies_at_once_and_empties_the_list(marketplace, operator, image_key):
    await run_admin_statement(marketplace, "Verify a licence", image_key=image_key)

    assert (await operator.load_json("/me/licence"))["licenceStatus"] == "verified"
    assert await run_admin_statement(marketplace, "List pending licences") == []


async def test_rejection_gives_the_operator_its_reason(marketplace, operator, image_key):
    await run_admin_statement(marketplace, "Reject a licence", image_key=image_key, reason="흐림")

    expected = {"licenceStatus": "rejected", "licenceRejectionReason": "흐림"}
    assert await operator.load_json("/me/licence") == expected


@pytest.mark.parametrize(
    ("statement_name", "expected_kind"),
    [("Verify a licence", "licence_verified"), ("Reject a licence", "licence_rejected")],
)
async def test_operator_is_told_the_decision_once(
    marketplace, operator, image_key, statement_name, expected_kind
):
    await run_admin_statement(marketplace, statement_name, image_key=image_key, reason="흐림")

    await marketplace.advance_by(MINUTE)
    await marketplace.advance_by(MINUTE)

    assert [push.data["kind"] for push in await marketplace.get_pushes(operator)] == [expected_kind]


@pytest.mark.parametrize("statement_name", ["Verify a licence", "Reject a licence"])
async def test_decision_on_a_replaced_image_changes_nothing(
    marketplace, operator, image_key, statement_name
):
    await operator.upload_licence(encode_image())

    rows = await run_admin_statement(
        marketplace, statement_name, image_key=image_key, reason="흐림"
    )

    assert rows == []
    assert (await operator.load_json("/me/licence"))["licenceStatus"] == "pending"


async def test_dispute_is_listed_until_it_is_decided(marketplace, disputed_job):
    [dispute] = await run_admin_statement(marketplace, "List disputes")
    assert (dispute.operator_name, dispute.dispute_reason) == ("이기사", "7시에 도착했습니다")

    await decide_dispute(marketplace, disputed_job, "dismissed")

    assert await run_admin_statement(marketplace, "List disputes") == []


async def test_pending_report_is_neither_listed_nor_decidable(marketplace, client, operator):
    job = await marketplace.create_reported_job(client, operator)

    assert await run_admin_statement(marketplace, "List disputes") == []
    assert await decide_dispute(marketplace, job, "upheld") == []


async def test_misspelled_decision_is_refused(marketplace, disputed_job):
    with pytest.raises(IntegrityError):
        await decide_dispute(marketplace, disputed_job, "uphold")


async def test_restricted_user_is_listed_until_the_restriction_is_lifted(marketplace):
    # The view compares with the database's clock.
    marketplace.clock.now = datetime.now(UTC).replace(hour=3) - DAY
    client = await marketplace.create_client()
    await marketplace.record_cancel_strikes(client, 3)
    [row] = await run_admin_statement(marketplace, "List restricted users")
    assert (str(row.user_id), row.cancel_strike_count) == (client.id, 3)

    await run_admin_statement(marketplace, "Lift a restriction", user_id=client.id)

    assert await run_admin_statement(marketplace, "List restricted users") == []


async def test_report_is_kept_after_unblocking(marketplace, client, operator):
    block = (await client.block_user(operator)).json()

    await client.delete(f"/blocks/{block['id']}")

    [report] = await run_admin_statement(marketplace, "List reports")
    assert (report.reported_name, report.reason) == ("이기사", "욕설")
    assert report.lifted_at == marketplace.clock.now


async def test_cancels_after_a_block_are_counted_per_blocker(marketplace, client, operator):
    first, second, third = [await marketplace.create_job(client, operator) for _ in range(3)]
    await client.block_user(operator)
    await client.cancel_order(first)
    await client.cancel_order(second)
    await operator.cancel_order(third)

    [row] = await run_admin_statement(marketplace, "List strike-free cancels")

    assert (str(row.user_id), row.cancel_count) == (client.id, 2)
