"""Calendar rules use Korean time, whatever the zone of the server or the device."""

from datetime import date, datetime, time, timedelta, timezone

KOREAN_TIME_ZONE = timezone(timedelta(hours=9))


def to_korean_time(instant: datetime) -> datetime:
    return instant.astimezone(KOREAN_TIME_ZONE)


def to_korean_date(instant: datetime) -> date:
    return to_korean_time(instant).date()


def combine_korean_time(day: date, time_of_day: str) -> datetime:
    """Return the instant of `time_of_day` (HH:mm) on `day` in Korea."""
    return datetime.combine(day, time.fromisoformat(time_of_day), KOREAN_TIME_ZONE)
