"""Changes to an account that span several domains."""
