"""The operator's pages. Each parses its input, calls a use case and presents the result."""
