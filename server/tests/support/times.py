from datetime import datetime, timedelta

from hansap.korean_time import KOREAN_TIME_ZONE

SECOND = timedelta(seconds=1)
MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def parse_korean_time(text):
    """Return the instant of a wall-clock time in Korea, such as "2027-03-08 09:00"."""
    return datetime.fromisoformat(text).replace(tzinfo=KOREAN_TIME_ZONE)


def parse_instant(text):
    return datetime.fromisoformat(text)


def get_start(order):
    return parse_instant(order["startsAt"])


# A Monday morning.
START_TIME = parse_korean_time("2027-03-08 09:00")
