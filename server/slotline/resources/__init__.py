"""Bookable resources, their administrators and their blackouts."""
