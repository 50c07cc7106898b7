"""The status that each caller gets from each route, for a pending reservation of "owner".

For the socket it is 101 if it stays open, and otherwise the close code. Add a new route here,
and its request to scenario.py.
"""

CALLERS = (
    "anonymous",
    "member",
    "owner",
    "other_administrator",
    "assigned_administrator",
    "deactivated",
    "one_time_password",
)

# fmt: off
ACCESS_TABLE = {
    #                           anon. memb. owner other assig. deact. one-time
    "get_health":              (200,  200,  200,  200,  200,  200,  200),
    "get_readiness":           (200,  200,  200,  200,  200,  200,  200),
    "get_sign_in_options":     (200,  200,  200,  200,  200,  200,  200),
    "request_password_reset":  (202,  202,  202,  202,  202,  202,  202),
    "log_in":                  (401,  200,  200,  200,  200,  401,  200),
    "get_calendar_feed":       (404,  200,  200,  200,  200,  404,  200),
    "get_resource_feed":       (200,  200,  200,  200,  200,  200,  200),
    "stream_events":           (4401, 101,  101,  101,  101,  4401, 4403),

    "show_home":               (200,  200,  200,  200,  200,  200,  200),
    "show_resource_link":      (200,  200,  200,  200,  200,  200,  200),
    "show_reset_form":         (200,  200,  200,  200,  200,  200,  200),
    "submit_reset_form":       (200,  200,  200,  200,  200,  200,  200),
    "show_password_form":      (404,  404,  404,  404,  404,  404,  404),
    "submit_password_form":    (404,  404,  404,  404,  404,  404,  404),

    "log_out":                 (401,  204,  204,  204,  204,  401,  204),
    "renew_session":           (401,  200,  200,  200,  200,  401,  200),
    "get_me":                  (401,  200,  200,  200,  200,  401,  200),
    "get_config":              (401,  200,  200,  200,  200,  401,  200),
    "update_preferences":      (401,  200,  200,  200,  200,  401,  200),
    "change_password":         (401,  204,  204,  204,  204,  401,  204),
    "create_calendar_feed":    (401,  200,  200,  200,  200,  401,  403),
    "revoke_calendar_feed":    (401,  204,  204,  204,  204,  401,  403),

    "list_resources":          (401,  200,  200,  200,  200,  401,  403),
    "get_resource":            (401,  200,  200,  200,  200,  401,  403),
    "add_favorite":            (401,  204,  204,  204,  204,  401,  403),
    "remove_favorite":         (401,  204,  204,  204,  204,  401,  403),
    "list_availability":       (401,  200,  200,  200,  200,  401,  403),
    "list_suggestions":        (401,  200,  200,  200,  200,  401,  403),
    "list_blackouts":          (401,  200,  200,  200,  200,  401,  403),
    "get_blackout":            (401,  403,  403,  403,  200,  401,  403),
    "create_blackout":         (401,  403,  403,  403,  201,  401,  403),
    "delete_blackout":         (401,  403,  403,  403,  204,  401,  403),
    "get_photo":               (401,  200,  200,  200,  200,  401,  403),
    "set_photo":               (401,  403,  403,  403,  200,  401,  403),
    "remove_photo":            (401,  403,  403,  403,  204,  401,  403),

    "list_reservations":       (401,  200,  200,  200,  200,  401,  403),
    "get_reservation":         (401,  200,  200,  200,  200,  401,  403),
    "create_reservation":      (401,  201,  201,  201,  201,  401,  403),
    "edit_reservation":        (401,  403,  200,  403,  403,  401,  403),
    "cancel_reservation":      (401,  403,  200,  403,  403,  401,  403),
    "approve_reservation":     (401,  403,  403,  403,  200,  401,  403),
    "reject_reservation":      (401,  403,  403,  403,  200,  401,  403),
    "reject_reservations":     (401,  403,  403,  403,  200,  401,  403),
    "release_reservation":     (401,  403,  409,  403,  409,  401,  403),
    "check_in_reservation":    (401,  403,  409,  403,  409,  401,  403),
    "list_extensions":         (401,  403,  200,  403,  200,  401,  403),
    "search_users":            (401,  403,  403,  200,  200,  401,  403),
    "list_approvals":          (401,  403,  403,  200,  200,  401,  403),

    "preview_series":          (401,  200,  200,  200,  200,  401,  403),
    "create_series":           (401,  201,  201,  201,  201,  401,  403),
    "get_series":              (401,  200,  200,  200,  200,  401,  403),
    "cancel_series":           (401,  403,  200,  403,  403,  401,  403),
    "approve_series":          (401,  403,  403,  403,  200,  401,  403),
    "reject_series":           (401,  403,  403,  403,  200,  401,  403),
    "release_series":          (401,  403,  200,  403,  200,  401,  403),

    "list_waitlist_entries":   (401,  200,  200,  200,  200,  401,  403),
    "create_waitlist_entry":   (401,  201,  201,  201,  201,  401,  403),
    "delete_waitlist_entry":   (401,  404,  204,  404,  404,  401,  403),

    "set_subscription":        (401,  204,  204,  204,  204,  401,  403),
    "list_messages":           (401,  200,  200,  200,  200,  401,  403),
    "send_message":            (401,  201,  201,  201,  201,  401,  403),
    "list_notifications":      (401,  200,  200,  200,  200,  401,  403),
    "get_unread_count":        (401,  200,  200,  200,  200,  401,  403),
    "mark_notifications_read": (401,  200,  200,  200,  200,  401,  403),
}

# The same reservation after its rejection, when only its owner and administrators may see it.
REJECTED_ACCESS_TABLE = {
    "get_reservation":         (401,  404,  200,  404,  200,  401,  403),
    "edit_reservation":        (401,  404,  409,  404,  403,  401,  403),
    "cancel_reservation":      (401,  404,  409,  404,  403,  401,  403),
    "approve_reservation":     (401,  404,  403,  404,  409,  401,  403),
    "reject_reservation":      (401,  404,  403,  404,  409,  401,  403),
    "get_series":              (401,  404,  200,  404,  200,  401,  403),
    "cancel_series":           (401,  404,  200,  404,  403,  401,  403),
    "approve_series":          (401,  404,  403,  404,  200,  401,  403),
    "reject_series":           (401,  404,  403,  404,  200,  401,  403),
    "reject_reservations":     (401,  404,  403,  404,  200,  401,  403),
    "release_reservation":     (401,  404,  409,  404,  409,  401,  403),
    "check_in_reservation":    (401,  404,  409,  404,  409,  401,  403),
    "list_extensions":         (401,  404,  200,  404,  200,  401,  403),
    "release_series":          (401,  404,  200,  404,  200,  401,  403),
}

# The same reservation after its approval, when check-in is open.
APPROVED_ACCESS_TABLE = {
    "edit_reservation":        (401,  403,  409,  403,  403,  401,  403),
    "cancel_reservation":      (401,  403,  409,  403,  403,  401,  403),
    "release_reservation":     (401,  403,  200,  403,  200,  401,  403),
    "check_in_reservation":    (401,  403,  200,  403,  200,  401,  403),
}
# fmt: on
