"""A user's reservations as a private iCalendar feed."""
