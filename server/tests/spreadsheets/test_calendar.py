import pytest

from slotline.domains.spreadsheets.conversion import calendar
from slotline.domains.spreadsheets.problems import InvalidFileError, Problem
from slotline.models.reservations import MAX_DESCRIPTION_LENGTH
from tests.support.import_files import build_calendar, build_event

MONDAY = (
    "DTSTART;TZID=Europe/Bucharest:20270322T090000",
    "DTEND;TZID=Europe/Bucharest:20270322T100000",
)
OUTLOOK_ZONE = """BEGIN:VTIMEZONE
TZID:Customized Time Zone
BEGIN:STANDARD
DTSTART:16011028T040000
RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10
TZOFFSETFROM:+0300
TZOFFSETTO:+0200
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:16010325T030000
RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3
TZOFFSETFROM:+0200
TZOFFSETTO:+0300
END:DAYLIGHT
END:VTIMEZONE"""


def convert_content(content):
    return list(calendar.convert_calendar(content, last_year=2028))[1:]


def list_values(column, *components):
    index = calendar.TITLES.index(column)
    items = convert_content(build_calendar(*components))
    return [item.values[index] for item in items if not isinstance(item, Problem)]


def test_series_keeps_its_local_time_across_a_clock_change():
    starts = list_values("start", build_event(*MONDAY, "RRULE:FREQ=WEEKLY;COUNT=2"))

    assert starts == ["2027-03-22T07:00:00+00:00", "2027-03-29T06:00:00+00:00"]


def test_series_follows_its_exceptions():
    series = build_event(
        *MONDAY, "RRULE:FREQ=DAILY;COUNT=4", "EXDATE;TZID=Europe/Bucharest:20270323T090000"
    )
    moved = build_event(
        "RECURRENCE-ID:20270324T070000Z", "DTSTART:20270324T120000Z", "DURATION:PT1H"
    )
    cancelled = build_event(
        "RECURRENCE-ID:20270325T070000Z", "DTSTART:20270325T070000Z", "STATUS:CANCELLED"
    )

    starts = list_values("start", moved, series, cancelled)

    assert starts == ["2027-03-22T07:00:00+00:00", "2027-03-24T12:00:00+00:00"]


@pytest.mark.parametrize("until", ["", ";UNTIL=45001231T000000Z"])
def test_endless_series_stops_after_the_last_year(until):
    starts = list_values("start", build_event(*MONDAY, f"RRULE:FREQ=YEARLY{until}"))

    assert [start[:4] for start in starts] == ["2027", "2028"]


def test_endless_series_is_reported():
    items = convert_content(build_calendar(build_event(*MONDAY, "RRULE:FREQ=YEARLY")))

    assert str(items[-1]) == "events that repeat without end are imported through 2028: 1."


def test_all_day_event_ends_at_the_next_local_midnight():
    ends = list_values("end", build_event("DTSTART;VALUE=DATE:20270322"))

    assert ends == ["2027-03-23T00:00:00"]


@pytest.mark.parametrize("zone", ["GTB Standard Time", "Customized Time Zone"])
def test_time_zones_of_outlook_are_read(zone):
    event = build_event(f'DTSTART;TZID="{zone}":20270329T090000', "DURATION:PT1H")

    assert list_values("start", OUTLOOK_ZONE, event) == ["2027-03-29T06:00:00+00:00"]


def test_end_wins_over_a_duration():
    ends = list_values("end", build_event(*MONDAY, "DURATION:PT5H"))

    assert ends == ["2027-03-22T08:00:00+00:00"]


def test_tentative_event_is_pending():
    assert list_values("status", build_event(*MONDAY, "STATUS:TENTATIVE")) == ["pending"]


def test_description_joins_the_summary_and_the_text():
    event = build_event(*MONDAY, "SUMMARY:Buget", r"DESCRIPTION:a\, b\nc")

    assert list_values("description", event) == ["Buget\na, b\nc"]


def test_long_description_is_cut_to_the_stored_limit():
    [description] = list_values("description", build_event(*MONDAY, "SUMMARY:" + "ș" * 600))

    assert len(description) == MAX_DESCRIPTION_LENGTH


@pytest.mark.parametrize("line_end", [b"\n", b"\r", b" \r\n"])
def test_other_line_ends_give_the_same_rows(line_end):
    content = build_calendar(build_event(*MONDAY, "LOCATION:Van"))

    assert convert_content(content.replace(b"\r\n", line_end)) == convert_content(content)


def test_line_folded_inside_a_letter_is_read():
    content = build_calendar(build_event(*MONDAY, "LOCATION:Dubă"))

    [record] = convert_content(content.replace(b"\xc4\x83", b"\xc4\r\n \x83"))

    assert record.values[0] == "Dubă"


@pytest.mark.parametrize(
    ("lines", "expected_code"),
    [
        (["DTSTART;TZID=Atlantis:20270322T090000"], "unknown_time_zone"),
        (["DTSTART:20270322T090000Z", "DTEND:20270322T080000Z"], "not_after_start"),
        (["DTSTART:tomorrow"], "invalid_event"),
        (["SUMMARY:No start"], "invalid_event"),
        ([*MONDAY, "RRULE:FREQ=DAILY;INTERVAL=0"], "invalid_event"),
        ([*MONDAY, "RRULE:FREQ=SECONDLY"], "repeats_too_often"),
        ([*MONDAY, "RRULE:FREQ=DAILY;COUNT=10001"], "repeats_too_often"),
    ],
)
def test_unusable_event_is_refused_with_its_line(lines, expected_code):
    with pytest.raises(InvalidFileError) as raised:
        convert_content(build_calendar(build_event(*lines)))

    assert [(item.row_number, item.code) for item in raised.value.problems] == [(3, expected_code)]


def test_calendar_that_is_cut_short_is_refused():
    with pytest.raises(InvalidFileError, match="cut short"):
        convert_content(build_calendar(build_event(*MONDAY))[:-20])


def test_meeting_from_the_calendars_of_two_rooms_is_kept_for_both():
    events = [build_event(*MONDAY, f"LOCATION:{room}") for room in ("Boardroom", "Studio")]

    assert list_values("resourceName", *events) == ["Boardroom", "Studio"]


def test_events_that_share_a_uid_keep_their_own_times():
    events = [build_event(f"DTSTART:202703{day}T070000Z", "DURATION:PT1H") for day in (22, 23)]

    starts = list_values("start", *events)

    assert starts == ["2027-03-22T07:00:00+00:00", "2027-03-23T07:00:00+00:00"]


def test_only_the_latest_revision_of_an_event_is_kept():
    original = build_event(*MONDAY, "LOCATION:Boardroom", "SEQUENCE:0")
    revision = build_event(*MONDAY, "LOCATION:Studio", "SEQUENCE:1")

    assert list_values("resourceName", original, revision, revision) == ["Studio"]


def test_exception_that_could_belong_to_two_series_is_refused():
    series = [
        build_event(*MONDAY, "RRULE:FREQ=DAILY;COUNT=2", f"LOCATION:{room}")
        for room in ("Boardroom", "Studio")
    ]
    moved = build_event("RECURRENCE-ID:20270323T070000Z", "DTSTART:20270323T120000Z")

    with pytest.raises(InvalidFileError, match="same UID"):
        convert_content(build_calendar(*series, moved))


@pytest.mark.parametrize("year", [1969, 2200])
def test_single_event_outside_the_supported_years_is_refused(year):
    event = build_event(f"DTSTART:{year}0322T090000Z", f"DTEND:{year}0322T100000Z")

    with pytest.raises(InvalidFileError) as error:
        convert_content(build_calendar(event))

    assert [problem.code for problem in error.value.problems] == ["invalid_time"]
