"""Imports and exports users."""
