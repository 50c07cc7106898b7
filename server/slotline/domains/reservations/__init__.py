"""Reservations, their review and their history."""
