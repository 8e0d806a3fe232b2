"""The monthly cap on accepts and bids."""

from datetime import datetime

from hansap.korean_time import to_korean_date
from hansap.operators.enums import Tier
from hansap.operators.models import OperatorProfile
from hansap.operators.profile import get_operator_profile
from hansap.settings import Settings
from hansap.subscriptions.errors import ActionLimitReachedError
from hansap.subscriptions.schemas import Plan, Subscription
from hansap.users.models import User

ACTION_LIMITS = {Tier.FREE: 5, Tier.LITE: 30, Tier.VIP: None}


def get_current_tier(profile: OperatorProfile, now: datetime) -> Tier:
    is_paid_up = profile.tier_expires_at is not None and profile.tier_expires_at > now
    return profile.tier if is_paid_up else Tier.FREE


def get_current_period(profile: OperatorProfile, now: datetime) -> str:
    """A request from just before midnight that commits after it cannot turn the period back."""
    return max(f"{to_korean_date(now):%Y-%m}", profile.monthly_action_period)


def count_monthly_actions(profile: OperatorProfile, now: datetime) -> int:
    is_current = profile.monthly_action_period == get_current_period(profile, now)
    return profile.monthly_action_count if is_current else 0


def consume_monthly_action(locked_user: User, now: datetime) -> None:
    profile = get_operator_profile(locked_user)
    action_count = count_monthly_actions(profile, now)
    action_limit = ACTION_LIMITS[get_current_tier(profile, now)]
    if action_limit is not None and action_count >= action_limit:
        raise ActionLimitReachedError(f"the plan allows {action_limit} accepts and bids a month")
    profile.monthly_action_period = get_current_period(profile, now)
    profile.monthly_action_count = action_count + 1


def build_subscription(settings: Settings, profile: OperatorProfile, now: datetime) -> Subscription:
    tier = get_current_tier(profile, now)
    prices = {Tier.FREE: 0, Tier.LITE: settings.lite_price_krw, Tier.VIP: settings.vip_price_krw}
    return Subscription(
        tier=tier,
        tier_expires_at=None if tier is Tier.FREE else profile.tier_expires_at,
        monthly_action_count=count_monthly_actions(profile, now),
        action_limit=ACTION_LIMITS[tier],
        plans=[
            Plan(tier=plan_tier, price_krw=price_krw, action_limit=ACTION_LIMITS[plan_tier])
            for plan_tier, price_krw in prices.items()
        ],
    )
