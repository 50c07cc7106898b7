"""Imports users."""
