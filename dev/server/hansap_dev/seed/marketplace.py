"""The orders, bids and chat that are live at start-up."""

from datetime import date, datetime, timedelta
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from hansap.bids.bidding import submit_bid
from hansap.bids.schemas import BidInput
from hansap.chat.messages import send_message
from hansap.chat.models import ChatThread
from hansap.chat.schemas import MessageInput
from hansap.korean_time import to_korean_date, to_korean_time
from hansap.orders.assignment import accept_order
from hansap_dev.seed import people
from hansap_dev.seed.people import CONTRACTOR, LANDSCAPER, SITE_MANAGER, VETERAN
from hansap_dev.seed.seeder import Seeder

# Poster, days ahead, site, class, price and description.
OPEN_ORDERS = (
    (LANDSCAPER, 1, "용인시 처인구 포곡읍 둔전리 212", "0.3", 650_000, "마당 배수관 터파기 약 30m"),
    (CONTRACTOR, 2, "용인시 기흥구 동백동 601", "0.6", 780_000, "상가 기초 터파기와 잔토 상차"),
    (SITE_MANAGER, 3, "광주시 곤지암읍 삼리 77", "breaker", 850_000, "주차장 콘크리트 깨기"),
    (LANDSCAPER, 4, "수원시 영통구 이의동 1381", "0.1", 550_000, "정원수 이식. 대문 폭 1.2m"),
    (CONTRACTOR, 5, "이천시 마장면 덕평리 310", "1.0", 950_000, "물류창고 부지 절토와 상차"),
)
URGENT_BIDS = (
    (people.SENIOR, 750_000, "브레이커 달고 바로 출발할 수 있습니다."),
    (people.SPECIALIST, 720_000, ""),
    (people.NEWCOMER, 780_000, "오전 작업 끝나고 갑니다."),
)
CONVERSATION = (
    (SITE_MANAGER, "안녕하세요, 잘 부탁드립니다."),
    (VETERAN, "네, 6시 40분까지 도착하겠습니다. 트럭 세울 자리가 있을까요?"),
    (SITE_MANAGER, "대문 옆 공터에 세우시면 됩니다."),
    (VETERAN, "알겠습니다. 좁은 버킷도 챙겨 갈게요."),
)


async def seed_marketplace(seeder: Seeder, now: datetime) -> None:
    today = to_korean_date(now)
    seeder.clock.now = now - timedelta(minutes=40)
    for operator in people.OPERATORS:
        if operator.is_subscriber:
            await seeder.subscribe(operator)
    await seed_assigned_order(seeder, today)
    await seed_open_orders(seeder, today)
    await seed_monthly_order(seeder, today)
    seeder.clock.now = now - timedelta(minutes=5)
    await seed_urgent_order(seeder, now)
    seeder.clock.now = now


async def seed_open_orders(seeder: Seeder, today: date) -> None:
    for poster, days_ahead, site_address, bucket_class, price_krw, description in OPEN_ORDERS:
        seeder.clock.now += timedelta(minutes=4)
        await seeder.post_order(
            poster,
            type="general",
            work_date=today + timedelta(days=days_ahead),
            start_time="07:00",
            site_address=f"경기도 {site_address}",
            bucket_class=bucket_class,
            price_krw=price_krw,
            description=description,
            payment_term="same_day",
        )


async def seed_assigned_order(seeder: Seeder, today: date) -> None:
    order_id = await seeder.post_order(
        SITE_MANAGER,
        type="general",
        work_date=today + timedelta(days=2),
        start_time="07:00",
        site_address="경기도 용인시 처인구 모현읍 왕산리 52",
        bucket_class="0.3",
        price_krw=650_000,
        description="단독주택 마당 배수관 터파기와 되메우기까지입니다. 진입로 폭은 3m예요.",
        undercarriage="wheeled",
        attachments=["narrow_bucket"],
        payment_term="within_week",
        access_note="파란 대문 앞으로 진입해 주세요.",
    )
    await seeder.run_action(VETERAN, accept_order, order_id)
    await seed_conversation(seeder, order_id)


async def seed_conversation(seeder: Seeder, order_id: UUID) -> None:
    for person, text in CONVERSATION:
        seeder.clock.now += timedelta(minutes=2)
        async with seeder.runtime.begin_transaction() as transaction:
            thread_id = await transaction.session.scalar(
                select(ChatThread.id).where(ChatThread.order_id == order_id)
            )
            sender = await seeder.load_user(transaction, person)
            await send_message(transaction, sender.id, MessageInput(thread_id=thread_id, text=text))


async def seed_monthly_order(seeder: Seeder, today: date) -> None:
    work_date = (today + relativedelta(months=1)).replace(day=1)
    order_id = await seeder.post_order(
        CONTRACTOR,
        type="monthly",
        work_date=work_date,
        end_date=work_date + relativedelta(months=3, days=-1),
        start_time="07:00",
        site_address="충청북도 청주시 흥덕구 오송읍 연제리 640",
        bucket_class="1.0",
        description="산업단지 부지 조성. 주 6일 근무, 숙소와 유류는 현장에서 제공합니다.",
        undercarriage="tracked",
        payment_term="next_month_end",
    )
    await seeder.run_action(people.SENIOR, submit_bid, order_id, BidInput(amount_krw=13_500_000))


async def seed_urgent_order(seeder: Seeder, now: datetime) -> None:
    """Late in the evening no Urgent order is possible, and none is seeded."""
    start = to_korean_time(now + timedelta(hours=3)).replace(minute=0)
    if start.date() != to_korean_date(seeder.clock.now):
        return
    order_id = await seeder.post_order(
        SITE_MANAGER,
        type="urgent",
        work_date=start.date(),
        start_time=f"{start:%H:%M}",
        site_address="경기도 용인시 처인구 양지면 양지리 115",
        bucket_class="0.6",
        description="상수도관이 터져 도로를 파야 합니다. 아스팔트 절단은 끝났어요.",
        attachments=["breaker"],
        payment_term="same_day",
    )
    for operator, amount_krw, note in URGENT_BIDS:
        seeder.clock.now += timedelta(minutes=1)
        bid_input = BidInput(amount_krw=amount_krw, note=note)
        await seeder.run_action(operator, submit_bid, order_id, bid_input)
