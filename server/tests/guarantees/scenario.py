"""One row of every kind, and a valid request to each route that uses every parameter."""

import secrets
from types import SimpleNamespace
from typing import NamedTuple

from slotline.core.link_secrets import hash_secret
from slotline.domains.photos.schemas import PhotoSize
from slotline.domains.photos.storage import build_photo_path
from slotline.models.reservations import SeriesRow
from slotline.models.resources import ResourceAdminRow
from tests.support.api import build_times
from tests.support.factory import PASSWORD
from tests.support.images import create_png
from tests.support.waitlist import create_waitlist_entry

RECURRENCE = {"frequency": "weekly", "interval": 1, "weekdays": [2], "occurrenceCount": 2}


class RequestData(NamedTuple):
    query: dict | None = None
    body: dict | None = None
    files: dict | None = None


async def create_user(factory, **values):
    """Return a signed-in user who has a calendar feed."""
    secret = secrets.token_urlsafe()
    user = await factory.create_user(calendar_feed_hash=hash_secret(secret), **values)
    user.feed_secret = secret
    return user


async def create_scenario(factory, owner, administrator):
    """Create a resource of `administrator` with every rule on, and reservations of `owner`."""
    feed_secret = secrets.token_urlsafe()
    resource = await factory.create_resource(
        calendar_feed_hash=hash_secret(feed_secret),
        photo_id=secrets.token_hex(),
        buffer_minutes=5,
        weekly_quota_minutes=6000,
        allow_release=True,
        check_in_minutes=10,
    )
    factory.settings.media_directory.mkdir(exist_ok=True)
    build_photo_path(factory.settings.media_directory, resource.photo_id, PhotoSize.CARD).touch()
    await factory.insert_row(ResourceAdminRow, resource_id=resource.id, user_id=administrator.id)
    await factory.create_opening_hours(resource, 0, 24, weekdays=[2])
    series = await factory.insert_row(SeriesRow, time_zone="UTC", recurrence=RECURRENCE)
    return SimpleNamespace(
        resource=resource,
        feed_secret=feed_secret,
        series=series,
        reservation=await factory.create_reservation(resource, owner, series_id=series.id),
        blackout=await factory.create_blackout(resource, "20:00", "21:00"),
        waitlist_entry=await create_waitlist_entry(factory, resource, owner, "20:00", "20:30"),
    )


def build_path_parameters(scenario, caller):
    return {
        "resource_id": scenario.resource.id,
        "reservation_id": scenario.reservation.id,
        "series_id": scenario.series.id,
        "blackout_id": scenario.blackout.id,
        "entry_id": scenario.waitlist_entry.id,
        "resource_secret": scenario.feed_secret,
        "token": "unknown",
        "secret": caller.feed_secret,
    }


def build_request_data(operation_id, scenario, caller):
    times = build_times("14:00", "15:00")
    window = {"from": times["start"], "to": times["end"]}
    resource = {"resourceId": scenario.resource.id}
    page = {"limit": 10, "cursor": None}
    reservation = {**resource, **times, "description": "Planning", "descriptionShared": True}
    series = {**reservation, "timeZone": "UTC", "recurrence": RECURRENCE, "skipConflicts": True}
    version = {"version": 1}
    occurrences = {"occurrences": [{"id": scenario.reservation.id, **version}]}
    reason = {"reason": "Maintenance"}

    queries = {
        "list_approvals": page,
        "list_availability": resource | window,
        "list_messages": {**resource, **page, "afterId": 0},
        "list_notifications": {**page, "afterId": 0},
        "list_reservations": {**resource, **window, **page, "status": "pending", "order": "desc"},
        "list_resources": {
            "availableFrom": times["start"],
            "availableTo": times["end"],
            "location": "Cluj",
            "minCapacity": 4,
        },
        "list_suggestions": {
            **times,
            "excludeReservationId": scenario.reservation.id,
            "timeZone": "UTC",
        },
        "get_resource_feed": {"language": "ro"},
        "search_users": {"search": "user", "limit": 10},
        "get_photo": {"size": "card"},
    }
    bodies = {
        "log_in": {"username": caller.username, "password": PASSWORD},
        "request_password_reset": {"username": caller.username},
        "change_password": {"currentPassword": PASSWORD, "newPassword": "a new password"},
        "update_preferences": {"language": "ro", "emailNotifications": False},
        "send_message": {**resource, "body": "Key is at reception"},
        "mark_notifications_read": {"ids": [1]},
        "create_reservation": reservation,
        "edit_reservation": {
            **times,
            **version,
            "description": "Review",
            "descriptionShared": True,
        },
        "approve_reservation": version,
        "reject_reservation": version | reason,
        "cancel_reservation": version,
        "release_reservation": version | reason,
        "reject_reservations": {"reservations": occurrences["occurrences"], **reason},
        "release_series": occurrences | reason,
        "preview_series": series,
        "create_series": series,
        "approve_series": occurrences,
        "reject_series": occurrences | reason,
        "cancel_series": occurrences,
        "create_waitlist_entry": resource | build_times("20:00", "21:00"),
        "set_subscription": {"state": "following"},
        "create_blackout": times | reason,
    }
    files = {"file": ("photo.png", create_png(8, 8))} if operation_id == "set_photo" else None
    return RequestData(queries.get(operation_id), bodies.get(operation_id), files)
