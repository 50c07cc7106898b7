"""When resources are free: day bars, search and suggestions."""
