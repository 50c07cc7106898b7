"""Converts workbooks and calendars to rows of text, in a process of its own."""
