"""The booking rules, as pure functions."""
