"""Slotline booking server."""
