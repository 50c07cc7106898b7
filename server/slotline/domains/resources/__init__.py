"""Bookable resources and their administrators."""
