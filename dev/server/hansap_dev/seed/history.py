"""Accounts, and ten weeks of completed and rated jobs."""

from datetime import date, datetime, timedelta
from itertools import cycle
from uuid import UUID

from sqlalchemy import update

from hansap.background import drain_outbox
from hansap.korean_time import combine_korean_time, to_korean_date
from hansap.notifications.models import Notification
from hansap.orders.assignment import accept_order
from hansap.orders.completion import confirm_completion
from hansap.orders.earnings import set_paid
from hansap.ratings.rating import submit_rating
from hansap.ratings.schemas import RatingInput
from hansap.work_records.records import confirm_work_record, save_work_record
from hansap.work_records.schemas import WorkRecordInput
from hansap_dev.seed import people
from hansap_dev.seed.people import Person
from hansap_dev.seed.seeder import Seeder

JOB_COUNT = 35
UNPAID_DAYS = 12
UNRATED_DAYS = 2

CLIENTS = (people.SITE_MANAGER, people.CONTRACTOR, people.LANDSCAPER)
OPERATORS = (people.VETERAN, people.SENIOR, people.VETERAN, people.SPECIALIST)
JOBS = (
    ("경기도 용인시 처인구 포곡읍 둔전리 150", "0.3", 600_000, "배수관 터파기와 되메우기"),
    ("경기도 용인시 처인구 양지면 남곡리 88", "0.6", 750_000, "창고 기초 터파기"),
    ("경기도 광주시 곤지암읍 삼리 412", "0.3", 650_000, "마당 정리와 조경석 쌓기"),
    ("경기도 이천시 호법면 후안리 19", "0.6", 800_000, "진입로 정지 작업"),
    ("경기도 용인시 처인구 모현읍 왕산리 301", "0.3", 700_000, "정화조 매설"),
    ("경기도 용인시 처인구 원삼면 고당리 7", "0.6", 700_000, "농지 성토와 평탄 작업"),
    ("경기도 용인시 기흥구 보정동 1019", "0.1", 550_000, "상가 뒷마당 배관 교체"),
)
OPERATOR_RATINGS = (
    RatingInput(stars=5, tags=["on_time", "skilled", "clean_site"]),
    RatingInput(stars=5, tags=["on_time", "skilled"]),
    RatingInput(stars=5, tags=["on_time", "polite"]),
    RatingInput(stars=5, tags=["skilled", "clean_site"]),
    RatingInput(stars=4, tags=["on_time"]),
)
CLIENT_RATINGS = (
    RatingInput(stars=5, tags=["paid_promptly", "clear_instructions"]),
    RatingInput(stars=5, tags=["paid_promptly", "polite"]),
    RatingInput(stars=5, tags=["paid_promptly"]),
    RatingInput(stars=4, tags=["clear_instructions"]),
)


async def seed_history(seeder: Seeder, now: datetime) -> None:
    today = to_korean_date(now)
    seeder.clock.now = now - timedelta(days=2 * JOB_COUNT + 2)
    for person in (*people.CLIENTS, *people.OPERATORS):
        await seeder.create_account(person)

    ages_in_days = range(2 * JOB_COUNT, 0, -2)
    parties = zip(cycle(CLIENTS), cycle(OPERATORS), strict=False)
    for index, (age, (client, operator)) in enumerate(zip(ages_in_days, parties, strict=False)):
        order_id = await seed_job(seeder, client, operator, index, today - timedelta(days=age))
        if age > UNPAID_DAYS:
            await seeder.run_action(operator, set_paid, order_id, is_paid=True)
        if age > UNRATED_DAYS:
            operator_rating = OPERATOR_RATINGS[index % len(OPERATOR_RATINGS)]
            client_rating = CLIENT_RATINGS[index % len(CLIENT_RATINGS)]
            await seeder.run_action(client, submit_rating, order_id, operator_rating)
            await seeder.run_action(operator, submit_rating, order_id, client_rating)

    await drain_outbox(seeder.runtime)
    async with seeder.runtime.begin_transaction() as transaction:
        await transaction.session.execute(update(Notification).values(read_at=transaction.now))


async def seed_job(
    seeder: Seeder, client: Person, operator: Person, index: int, work_date: date
) -> UUID:
    site_address, bucket_class, price_krw, description = JOBS[index % len(JOBS)]
    seeder.clock.now = combine_korean_time(work_date - timedelta(days=1), "14:00")
    await seeder.subscribe(operator)
    order_id = await seeder.post_order(
        client,
        type="general",
        work_date=work_date,
        start_time="07:00",
        site_address=site_address,
        bucket_class=bucket_class,
        price_krw=price_krw,
        description=description,
    )
    await seeder.run_action(operator, accept_order, order_id)

    seeder.clock.now = combine_korean_time(work_date, "16:30")
    record = WorkRecordInput(work_date=work_date, hours=8, note=description)
    await seeder.run_action(operator, save_work_record, order_id, record)
    await seeder.run_action(client, confirm_work_record, order_id, work_date, record)
    await seeder.run_action(client, confirm_completion, order_id)
    return order_id
