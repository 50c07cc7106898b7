"""Values at and past what PostgreSQL, Python and JSON can represent."""

import base64
import json

from tests.support.clock import format_time

TEXTS = ["\x00", "a\x00b", "\ud800", "a\udfffb", "\uffff\u2028", "'; --%_\\", " ", "x" * 5000]
INTEGERS = [-1, 0, 2**31, 2**53 - 1, 2**53, 2**63, 10**30, 0.5]
# Pairs, so that both ends of an interval can be replaced together.
INTERVALS = [
    ("0001-01-01T00:00:00Z", "0001-01-01T01:00:00Z"),
    ("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:00-23:59"),
    ("9999-12-31T22:00:00Z", "9999-12-31T23:00:00Z"),
    ("1970-01-01T00:00:00Z", "2199-12-31T23:59:00Z"),
    ("2199-12-31T22:59:00Z", "2199-12-31T23:59:00Z"),
    ("2027-02-02T23:59:60Z", "2027-02-30T24:00:00\ud800"),
]
INTERVAL_FIELDS = [("start", "end"), ("from", "to"), ("availableFrom", "availableTo")]
TIMES = [time for interval in INTERVALS for time in interval]

_CURSOR_KEYS = [
    *INTEGERS,
    None,
    [],
    {"id": 1},
    "\x00",
    *([format_time("10:00"), value] for value in [*INTEGERS, "\x00", None]),
    *([time, 1] for time in TIMES),
]
CURSORS = [
    *TEXTS,
    base64.urlsafe_b64encode(b"[" * 140).decode(),
    *(base64.urlsafe_b64encode(json.dumps(key).encode()).decode() for key in _CURSOR_KEYS),
]


def generate_variants(value, name=None):
    """Yield copies of the JSON `value`, each with a boundary value in one field or interval."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from ({**value, key: variant} for variant in generate_variants(item, key))
        for start_key, end_key in INTERVAL_FIELDS:
            if start_key in value:
                yield from ({**value, start_key: start, end_key: end} for start, end in INTERVALS)
    elif isinstance(value, list):
        yield from ([variant] for variant in generate_variants(value[0]))
    elif name == "cursor":
        yield from CURSORS
    elif any(name in fields for fields in INTERVAL_FIELDS):
        yield from TIMES
    elif isinstance(value, str):
        yield from TEXTS
    elif isinstance(value, int):
        yield from INTEGERS
