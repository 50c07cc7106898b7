from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from slotline.booking.intervals import Interval
from slotline.core.errors import InvalidFieldError
from slotline.domains.series.recurrence import expand_recurrence
from slotline.domains.series.schemas import Recurrence


def expand_series(start, frequency, count, **fields):
    start = datetime.fromisoformat(start)
    return expand_recurrence(
        Interval(start, start + timedelta(hours=2)),
        Recurrence(frequency=frequency, occurrence_count=count, **fields),
        ZoneInfo("Europe/Bucharest"),
    )


def format_starts(occurrences, pattern="%m-%d"):
    return [occurrence.interval.start.strftime(pattern) for occurrence in occurrences]


def test_weekly_series_keeps_its_local_time_across_dst():
    occurrences = expand_series("2027-03-22T07:00Z", "weekly", 2)

    assert format_starts(occurrences, "%m-%d %H:%M") == ["03-22 07:00", "03-29 06:00"]


def test_occurrence_keeps_its_elapsed_duration_across_dst():
    occurrences = expand_series("2027-10-29T23:30Z", "daily", 2)

    assert [occurrence.interval.minutes for occurrence in occurrences] == [120, 120]


def test_skipped_local_time_is_marked():
    occurrences = expand_series("2027-03-27T01:30Z", "daily", 3)

    assert [occurrence.exists for occurrence in occurrences] == [True, False, True]


@pytest.mark.parametrize("start", ["2027-10-31T00:30Z", "2027-10-31T01:30Z"])
def test_first_occurrence_in_the_repeated_hour_is_the_requested_one(start):
    assert expand_series(start, "daily", 1)[0].interval.start == datetime.fromisoformat(start)


def test_daily_series_applies_the_interval():
    occurrences = expand_series("2027-02-02T10:00Z", "daily", 3, interval=3)

    assert format_starts(occurrences) == ["02-02", "02-05", "02-08"]


def test_fortnightly_series_uses_the_chosen_weekdays():
    occurrences = expand_series("2027-02-02T10:00Z", "weekly", 4, interval=2, weekdays=[2, 7])

    assert format_starts(occurrences) == ["02-02", "02-07", "02-16", "02-21"]


def test_weekdays_are_those_of_the_local_date():
    occurrences = expand_series("2027-02-01T22:30Z", "weekly", 2, weekdays=[2])

    assert format_starts(occurrences) == ["02-01", "02-08"]


def test_monthly_series_skips_months_without_its_day():
    assert format_starts(expand_series("2027-01-31T10:00Z", "monthly", 3)) == [
        "01-31",
        "03-31",
        "05-31",
    ]


def test_series_past_the_supported_years_is_refused():
    with pytest.raises(InvalidFieldError, match="before the year 2200"):
        expand_series("2027-02-02T10:00Z", "monthly", 104, interval=99)


@pytest.mark.parametrize(
    ("weekday", "week_of_month", "expected"),
    [(2, 2, ["02-09", "03-09", "04-13"]), (5, -1, ["02-26", "03-26", "04-30"])],
    ids=["second Tuesday", "last Friday"],
)
def test_monthly_series_follows_a_weekday(weekday, week_of_month, expected):
    occurrences = expand_series(
        "2027-02-09T10:00Z", "monthly", 3, weekdays=[weekday], week_of_month=week_of_month
    )

    assert format_starts(occurrences) == expected


def test_until_date_is_local_and_included():
    occurrences = expand_series("2027-02-01T22:30Z", "daily", None, until_date="2027-02-03")

    assert format_starts(occurrences) == ["02-01", "02-02"]


@pytest.mark.parametrize(
    ("frequency", "count", "fields", "expected_code"),
    [
        ("monthly", 3, {"weekdays": [2]}, "invalid"),
        ("daily", 3, {"weekdays": [2]}, "invalid"),
        ("weekly", 3, {"weekdays": [2], "week_of_month": 2}, "invalid"),
        ("monthly", 3, {"week_of_month": 2}, "invalid"),
        ("monthly", 3, {"weekdays": [2, 3], "week_of_month": 2}, "invalid"),
        ("daily", 3, {"until_date": "2027-03-01"}, "invalid"),
        ("daily", None, {}, "invalid"),
        ("daily", None, {"until_date": "2027-02-08"}, "no_occurrences"),
        ("daily", None, {"until_date": "9999-12-31"}, "too_many_occurrences"),
    ],
)
def test_options_that_cannot_be_followed_are_refused(frequency, count, fields, expected_code):
    with pytest.raises(InvalidFieldError) as raised:
        expand_series("2027-02-09T10:00Z", frequency, count, **fields)

    assert raised.value.field_errors["recurrence"].code == expected_code
