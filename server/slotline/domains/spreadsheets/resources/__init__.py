"""Imports resources."""
