"""Booking rules as pure functions, and the queries that load their input."""
