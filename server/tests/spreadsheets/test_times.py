from zoneinfo import ZoneInfo

import pytest

from slotline.domains.spreadsheets.problems import InvalidCellError
from slotline.domains.spreadsheets.times import parse_moment, round_to_minute

ZONE = ZoneInfo("Europe/Bucharest")


def parse_as_utc(text, date_order=None):
    return round_to_minute(parse_moment(text, ZONE, date_order)).strftime("%Y-%m-%d %H:%M")


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-25 15:00",
        "2027-03-25T13:00:00Z",
        "2027-03-25T14:00:00.000+01:00",
        "2027-03-25 13:00:00+00",
        "2027/3/25 15:00",
        "25.03.2027 15.00",
        "25/03/27, 15:00",
        "3/25/2027 3:00:00 PM",
        "Thursday, March 25, 2027 3pm",
        "25-Mar-2027 14:59:59",
    ],
)
def test_common_spellings_give_one_time(text):
    assert parse_as_utc(text) == "2027-03-25 13:00"


@pytest.mark.parametrize("text", ["2027-03-26", "2027-03-25 24:00", "3/26/2027 12:00 AM"])
def test_spellings_of_midnight_give_one_time(text):
    assert parse_as_utc(text) == "2027-03-25 22:00"


def test_local_time_takes_the_offset_of_its_own_date():
    assert parse_as_utc("2027-03-29 09:00") == "2027-03-29 06:00"


@pytest.mark.parametrize(
    ("text", "date_order", "expected_code"),
    [
        ("01/02/2027 09:00", None, "ambiguous_date"),
        ("01.02.2027 09:00", None, "ambiguous_date"),
        ("03/25/2027 09:00", "day-first", "invalid_time"),
        ("2027-03-28 03:30", None, "skipped_time"),
        ("2027-10-31 03:30", None, "repeated_time"),
        ("25 March 09:00", None, "invalid_time"),
        ("March 2027", None, "invalid_time"),
        ("09:00", None, "invalid_time"),
        ("46471.375", None, "serial_date"),
        ("2027-03-25 09:00 EST", None, "invalid_time"),
        ("2027-02-30 09:00", None, "invalid_time"),
        ("1899-12-30 09:00", None, "invalid_time"),
    ],
)
def test_doubtful_time_is_refused_with_its_cause(text, date_order, expected_code):
    with pytest.raises(InvalidCellError) as raised:
        parse_as_utc(text, date_order)

    assert raised.value.problem.code == expected_code


def test_two_digit_year_from_70_is_in_the_last_century():
    assert parse_as_utc("25.03.99 09:00") == "1999-03-25 07:00"
