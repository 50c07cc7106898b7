"""Loads the policies and schedules that the booking rules read."""
