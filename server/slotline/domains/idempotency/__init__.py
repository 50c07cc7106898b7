"""Safe repetition of requests that create rows."""
