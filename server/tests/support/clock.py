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


def format_time(value):
    """Expand "10:00" to that time in UTC on the day after now. An RFC 3339 string is kept."""
    return value if "T" in value else f"2027-02-02T{value}:00Z"


def parse_time(value):
    """Accept a datetime, or a string for format_time."""
    return value if isinstance(value, datetime) else datetime.fromisoformat(format_time(value))
