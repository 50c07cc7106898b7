"""Alembic migrations. Revision ids are the four-digit prefixes of the files in versions/."""
