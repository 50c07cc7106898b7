from datetime import UTC, datetime, timedelta

# A Monday.
DEFAULT_NOW = datetime(2027, 2, 1, 8, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self, now=DEFAULT_NOW):
        self.now = now

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


def format_time(time, date="2027-02-02"):
    """Return `time` ("10:00") in UTC as the API writes it, by default on the day after now."""
    return f"{date}T{time}:00Z"


def parse_time(value):
    """Accept a datetime, an RFC 3339 string, or "10:00" on the day after now."""
    if isinstance(value, datetime):
        return value
    return datetime.fromisoformat(value if "T" in value else format_time(value))
