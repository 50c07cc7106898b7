"""Recurring reservations."""
