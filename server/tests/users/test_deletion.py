import pytest

from hansap.migrations.metadata import metadata
from tests.support.admin_manual import run_admin_statement
from tests.support.images import encode_image
from tests.support.marketplace import SITE_ADDRESS, YARD_ADDRESS
from tests.support.responses import get_error, get_json
from tests.support.sign_in import sign_in
from tests.support.times import DAY, get_start

DELETION_BLOCKED = (409, "deletion_blocked")


async def delete_account(user):
    response = await user.delete("/me")
    assert response.status_code == 204, response.text


async def dump_database(marketplace):
    rows = []
    for table in metadata.sorted_tables:
        rows += await marketplace.execute_sql(f"SELECT CAST(entry AS text) FROM {table} AS entry")
    return "\n".join(row_text for (row_text,) in rows)


@pytest.mark.parametrize("create_job", ["create_job", "create_started_job"])
async def test_unfinished_job_blocks_deletion_for_both_parties(
    marketplace, client, operator, create_job
):
    await getattr(marketplace, create_job)(client, operator)

    assert get_error(await client.delete("/me")) == DELETION_BLOCKED
    assert get_error(await operator.delete("/me")) == DELETION_BLOCKED


async def test_pending_no_show_on_a_cancelled_job_blocks_deletion(marketplace, client, operator):
    await client.cancel_order(await marketplace.create_reported_job(client, operator))

    assert get_error(await client.delete("/me")) == DELETION_BLOCKED
    assert get_error(await operator.delete("/me")) == DELETION_BLOCKED


async def test_disputed_no_show_on_a_cancelled_job_does_not_block_deletion(
    marketplace, client, operator
):
    job = await marketplace.create_reported_job(client, operator)
    await client.cancel_order(job)
    await operator.dispute_no_show(job)

    assert (await operator.delete("/me")).status_code == 204


async def test_deletion_revokes_every_session(marketplace):
    phone, tablet = await sign_in(marketplace), await sign_in(marketplace)

    await delete_account(phone)

    assert get_error(await tablet.get("/me")) == (401, "unauthenticated")


async def test_deletion_cancels_open_orders_and_tells_their_bidders(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    await marketplace.place_bid(operator, order)

    await delete_account(client)

    assert await operator.load_state(order) == "cancelled"
    assert await marketplace.count_pushes(operator, "order_cancelled") == 1


async def test_deletion_withdraws_active_bids(marketplace, client, operator):
    order = await marketplace.post_order(client, "urgent")
    bid = await marketplace.place_bid(operator, order)

    await delete_account(operator)

    assert (await client.load_order(order))["bidCount"] == 0
    assert get_error(await client.choose_bid(bid)) == (409, "bid_changed")


async def test_deletion_erases_a_clients_personal_data(marketplace, operator):
    client = await marketplace.create_client("홍길동", phone="+821011112222")
    job = await marketplace.create_completed_job(
        client, operator, description="뒷마당 공사", accessNote="비밀번호 7788"
    )
    await marketplace.send_message(client, job, "제 계좌번호는")

    await delete_account(client)

    dump = await dump_database(marketplace)
    identity = (client.email, "홍길동", "+821011112222", client.device_token)
    typed_texts = (SITE_ADDRESS, "뒷마당 공사", "비밀번호 7788", "제 계좌번호는")
    assert [value for value in (*identity, *typed_texts) if value in dump] == []


async def test_deletion_erases_an_operators_personal_data(marketplace, client):
    operator = await marketplace.create_operator("임꺽정")
    await operator.add_equipment(model="DX140W")
    await operator.upload_licence(encode_image())
    await operator.submit_receipt(marketplace.issue_receipt("lite"))
    await marketplace.place_bid(
        operator, await marketplace.post_order(client, "urgent"), 500_000, "입찰 메모"
    )
    job = await marketplace.create_started_job(client, operator)
    await operator.save_work_record(job, note="작업 메모")
    await operator.cancel_order(job, "취소 사유")

    await delete_account(operator)

    dump = await dump_database(marketplace)
    identity = (operator.email, "임꺽정", YARD_ADDRESS, "DX140W", "sandbox:lite")
    typed_texts = ("입찰 메모", "작업 메모", "취소 사유")
    assert [value for value in (*identity, *typed_texts) if value in dump] == []
    assert await marketplace.count_rows("licence_images") == 0


async def test_other_party_keeps_an_anonymous_history_entry(marketplace, client, operator):
    await marketplace.create_completed_job(client, operator)

    await delete_account(client)

    [entry] = await operator.load_items("/me/work-history")
    assert (entry["counterpart"]["displayName"], entry["jobDays"]) == (None, 1)


async def test_deleted_user_has_no_profile(client, operator):
    await delete_account(operator)

    assert get_error(await client.get(f"/users/{operator.id}")) == (404, "not_found")


async def test_deletion_closes_the_other_partys_thread(marketplace, client, operator):
    await marketplace.create_completed_job(client, operator)

    await delete_account(client)

    [thread] = await operator.load_items("/threads")
    assert thread["isClosed"] is True


async def test_erased_messages_no_longer_count_as_unread(marketplace, client, operator):
    job = await marketplace.create_completed_job(client, operator)
    await marketplace.send_message(client, job)

    await delete_account(client)

    assert await operator.load_json("/threads/unread-count") == {"count": 0}


async def test_signing_in_after_deletion_creates_an_empty_account(marketplace, client):
    await marketplace.post_order(client)
    await delete_account(client)

    new_user = await sign_in(marketplace, client.email)

    assert new_user.id != client.id
    assert await new_user.load_items("/me/orders") == []


async def test_restriction_survives_deletion_and_re_registration(marketplace, client):
    await marketplace.record_cancel_strikes(client, 3)
    restriction_end = marketplace.clock.now + 7 * DAY
    await delete_account(client)
    await marketplace.advance_by(DAY)

    new_user = await sign_in(marketplace, client.email)

    assert await new_user.load_restriction_end() == restriction_end


async def test_lifted_restriction_does_not_return_on_a_second_re_registration(marketplace, client):
    await marketplace.record_cancel_strikes(client, 3)
    await delete_account(client)
    second_user = await sign_in(marketplace, client.email)
    await run_admin_statement(marketplace, "Lift a restriction", user_id=second_user.id)
    await delete_account(second_user)

    third_user = await sign_in(marketplace, client.email)

    assert await third_user.load_restriction_end() is None


async def test_lifting_a_deleted_users_restriction_erases_their_subject_hash(marketplace, client):
    await marketplace.record_cancel_strikes(client, 3)
    await delete_account(client)

    await run_admin_statement(marketplace, "Lift a restriction", user_id=client.id)
    await marketplace.advance_by(DAY)

    assert await marketplace.execute_sql("SELECT FROM users WHERE deleted_subject_hash <> ''") == []


async def test_order_of_a_deleted_operator_stays_readable(marketplace, client, operator):
    job = await marketplace.create_job(client, operator, "urgent")
    marketplace.clock.now = get_start(job)
    await client.complete_order(job)

    await delete_account(operator)

    profile = get_json(await client.get_order(job))["counterpartProfile"]
    assert (profile["displayName"], profile["yardDistrict"]) == (None, None)
