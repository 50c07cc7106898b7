"""Message threads of resources."""
