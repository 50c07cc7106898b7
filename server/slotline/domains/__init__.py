"""Use cases and their schemas. pyproject.toml declares the order in which domains import."""
