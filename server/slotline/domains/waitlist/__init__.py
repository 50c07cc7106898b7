"""Times that members wait for, and the notification when one can be booked."""
