"""The WebSocket, and the events that it relays between processes."""
