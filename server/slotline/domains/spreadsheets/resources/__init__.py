"""Imports and exports resources."""
