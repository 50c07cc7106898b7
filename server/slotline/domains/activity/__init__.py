"""The record of what the operator changed, by console or command."""
