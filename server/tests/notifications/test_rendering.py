import re
from string import Formatter

import pytest

from hansap.notifications.kinds import NotificationKind
from hansap.notifications.rendering import load_translations, render_notification
from hansap.operators.enums import BucketClass
from hansap.orders.enums import OrderType
from hansap.orders.models import Order
from hansap.users.enums import Locale
from tests.support.times import parse_korean_time

HANGUL = re.compile("[가-힣]")
KINDS_WITHOUT_ORDER = (NotificationKind.LICENCE_VERIFIED, NotificationKind.LICENCE_REJECTED)


def render_text(kind, locale, *, start="2027-03-09 07:00", actor_name="Kim", **overrides):
    order = Order(
        type=OrderType.GENERAL,
        bucket_class=BucketClass.SMALL,
        area_name="Pogok",
        starts_at=parse_korean_time(start),
    )
    arguments = {"amount_krw": 400_000, "message_text": "Hello", **overrides}
    order = None if kind in KINDS_WITHOUT_ORDER else order
    return render_notification(kind, locale, order=order, actor_name=actor_name, **arguments)


def list_placeholders(locale, kind):
    template = "".join(load_translations(locale)["kinds"][kind])
    return {name for _, name, _, _ in Formatter().parse(template) if name}


@pytest.mark.parametrize("kind", NotificationKind)
@pytest.mark.parametrize("locale", Locale)
def test_every_kind_renders_in_the_locales_own_script(kind, locale):
    text = render_text(kind, locale)

    is_korean_text = locale is Locale.KOREAN and kind is not NotificationKind.CHAT_MESSAGE
    assert "" not in (text.title, text.body)
    assert bool(HANGUL.search(text.title + text.body)) is is_korean_text


def test_both_locales_state_the_same_facts():
    korean, english = (
        {kind: list_placeholders(locale, kind) for kind in NotificationKind} for locale in Locale
    )

    assert korean == english


@pytest.mark.parametrize("locale", Locale)
def test_every_order_type_and_class_has_a_label(locale):
    translations = load_translations(locale)

    assert translations["orderTypes"].keys() == set(OrderType)
    assert translations["bucketClasses"].keys() == set(BucketClass)


@pytest.mark.parametrize(
    ("time_of_day", "expected"), [("00:05", "Mar 9, 12:05 AM"), ("12:00", "Mar 9, 12:00 PM")]
)
def test_start_uses_the_12_hour_clock(time_of_day, expected):
    text = render_text(NotificationKind.BID_LOST, Locale.ENGLISH, start=f"2027-03-09 {time_of_day}")

    assert text.body == f"{expected} · Pogok"


def test_braces_typed_by_a_user_stay_text():
    text = render_text(
        NotificationKind.CHAT_MESSAGE, Locale.KOREAN, actor_name="{area}", message_text="{0} {"
    )

    assert (text.title, text.body) == ("{area}", "{0} {")


def test_long_message_is_cut_to_120_characters():
    text = render_text(NotificationKind.CHAT_MESSAGE, Locale.KOREAN, message_text="가" * 2_000)

    assert text.body == "가" * 120


@pytest.mark.usefixtures("time_zone")
async def test_push_is_in_the_recipients_language_and_in_korean_time(marketplace, client, operator):
    english_operator = await marketplace.create_operator(locale=Locale.ENGLISH)

    await marketplace.post_order(client)

    [korean], [english] = (
        await marketplace.get_pushes(operator),
        await marketplace.get_pushes(english_operator),
    )
    assert korean.title == "새 일반 오더 · 400,000원"
    assert korean.body == "3월 9일 오전 7:00 · 용인시 처인구 포곡읍 · 0.3m³"
    assert english.title == "New General order · ₩400,000"
    assert english.body == "Mar 9, 7:00 AM · 용인시 처인구 포곡읍 · 0.3 m³"
