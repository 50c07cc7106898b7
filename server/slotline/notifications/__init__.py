"""The notification inbox."""
