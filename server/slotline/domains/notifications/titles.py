"""The English title of each type of notification."""

from slotline.domains.notifications.schemas import NotificationParams
from slotline.models.notifications import NotificationType


def build_title(notification_type: NotificationType, params: NotificationParams) -> str:
    actor, resource = params.actor_display_name, params.resource_name
    is_approved = params.status == "approved"
    match notification_type:
        case "reservation_new":
            return f"{actor} {'booked' if is_approved else 'requested'} {resource}"
        case "reservation_assigned":
            return f"{actor} {'booked' if is_approved else 'requested'} {resource} for you"
        case "reservation_reviewed":
            return f"Your reservation of {resource} was {params.status}"
        case "reservation_released" if is_approved:
            return f"{actor} ended a reservation of {resource} early"
        case "reservation_released":
            return f"{actor} released a reservation of {resource}"
        case "reservation_no_show":
            return f"Your reservation of {resource} was released because nobody checked in"
        case "resource_closed":
            return f"{resource} is closed during your reservation"
        case "slot_available":
            return f"{resource} is free at the time you were waiting for"
        case "message_new":
            return f"{actor} wrote about {resource}"
