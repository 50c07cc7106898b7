"""Periods in which an administrator closes a resource."""
