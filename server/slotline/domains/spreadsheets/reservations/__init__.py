"""Imports reservations."""
