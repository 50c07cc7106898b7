"""The JSON API: one router per domain. A route parses its input and calls one use case."""
