"""Email for unread notifications."""
