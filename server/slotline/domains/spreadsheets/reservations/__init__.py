"""Imports and exports reservations."""
