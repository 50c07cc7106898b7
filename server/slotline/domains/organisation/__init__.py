"""Organisation-wide settings, stored in the database."""
