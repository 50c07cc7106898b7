from types import SimpleNamespace
from typing import get_args
from zoneinfo import ZoneInfo

import pytest

from slotline.domains.mail.digest import render_digest
from slotline.domains.notifications.schemas import NotificationParams
from slotline.domains.notifications.titles import build_title
from slotline.models.notifications import NotificationType
from tests.support.clock import parse_time

TIMES = {"start": parse_time("10:00"), "end": parse_time("11:00")}


def build_notification(notification_type="reservation_new", **params):
    defaults = {"resource_name": "Boardroom", "actor_display_name": "Ion"}
    all_params = NotificationParams(**defaults | params)
    title = build_title(notification_type, all_params)
    return SimpleNamespace(type=notification_type, title=title, params=all_params)


def render_mail(notifications, language="en"):
    return render_digest(
        notifications, display_name="Ana", language=language, time_zone=ZoneInfo("Europe/Bucharest")
    )


ONE_OF_EACH_TYPE = [
    build_notification("reservation_new", occurrence_count=20, **TIMES),
    build_notification("reservation_reviewed", status="rejected", reason="<Audit> & co", **TIMES),
    build_notification("message_new", preview="{{ key }} is at reception"),
]


def test_english_body_lists_each_notification():
    assert render_mail(ONE_OF_EACH_TYPE).body.splitlines() == [
        "Hello Ana,",
        "",
        "Ion requested Boardroom",
        "  Tue 2 Feb 2027, 12:00 – 13:00",
        "  The first of 20 dates",
        "",
        "Your reservation of Boardroom was rejected",
        "  Tue 2 Feb 2027, 12:00 – 13:00",
        "  Reason: <Audit> & co",
        "",
        "Ion wrote about Boardroom",
        "  {{ key }} is at reception",
        "",
        "Open Slotline to see the details. Times are in the Europe/Bucharest time zone.",
        "You can turn these emails off in the app's Settings.",
    ]


def test_romanian_body_lists_each_notification():
    assert render_mail(ONE_OF_EACH_TYPE, "ro").body.splitlines() == [
        "Bună, Ana,",
        "",
        "Ion a cerut o rezervare pentru Boardroom",
        "  mar. 2 feb. 2027, 12:00 – 13:00",
        "  Prima dintr-o serie de 20 de rezervări",
        "",
        "Rezervarea ta pentru Boardroom a fost respinsă",
        "  mar. 2 feb. 2027, 12:00 – 13:00",
        "  Motiv: <Audit> & co",
        "",
        "Ion a scris despre Boardroom",
        "  {{ key }} is at reception",
        "",
        "Deschide Slotline pentru detalii. Orele sunt în fusul orar Europe/Bucharest.",
        "Poți opri aceste e-mailuri din Setările aplicației.",
    ]


@pytest.mark.parametrize(
    ("count", "expected"), [(19, "19"), (20, "20 de"), (100, "100 de"), (101, "101")]
)
def test_romanian_subject_follows_the_plural_rule(count, expected):
    subject = render_mail([build_notification()] * count, "ro").subject

    assert subject == f"{expected} notificări necitite în Slotline"


def test_interval_across_local_midnight_names_both_days():
    notification = build_notification(start=parse_time("20:00"), end=parse_time("23:00"))

    assert "Tue 2 Feb 2027, 22:00 – Wed 3 Feb 2027, 01:00" in render_mail([notification]).body


def test_long_list_is_shortened_with_a_count():
    body = render_mail([build_notification()] * 23).body

    assert body.count("Ion requested") == 20
    assert "Your Inbox has 3 more." in body


def test_line_break_in_a_name_stays_inside_the_subject():
    notification = build_notification(resource_name="Van\r\nBcc: someone@example.test")

    assert render_mail([notification]).subject == "Ion requested Van Bcc: someone@example.test"


@pytest.mark.parametrize("language", ["en", "ro"])
def test_each_type_has_a_subject_of_its_own(language):
    notifications = [
        build_notification(notification_type, status="approved")
        for notification_type in get_args(NotificationType)
    ]

    subjects = {render_mail([item], language).subject for item in notifications}

    assert len([subject for subject in subjects if "Boardroom" in subject]) == len(notifications)


@pytest.mark.parametrize(
    ("notification_type", "status", "language", "expected"),
    [
        ("reservation_new", "approved", "en", "Ion booked Boardroom"),
        ("reservation_new", "approved", "ro", "Ion a rezervat Boardroom"),
        ("reservation_assigned", None, "en", "Ion requested Boardroom for you"),
        ("reservation_assigned", None, "ro", "Ion a cerut Boardroom pentru tine"),
        ("reservation_released", "cancelled", "en", "Ion released a reservation of Boardroom"),
        ("reservation_released", "cancelled", "ro", "Ion a eliberat o rezervare pentru Boardroom"),
    ],
)
def test_subject_follows_the_status(notification_type, status, language, expected):
    notification = build_notification(notification_type, status=status)

    assert render_mail([notification], language).subject == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [("en", "Whoever books it first gets it."), ("ro", "Îl primește cine îl rezervă primul.")],
)
def test_offer_says_that_the_time_is_not_held(language, expected):
    assert expected in render_mail([build_notification("slot_available", **TIMES)], language).body
