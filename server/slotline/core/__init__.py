"""Configuration, the clock, errors, the database and pagination."""
