"""Imports spreadsheets and calendars, and exports CSV."""
