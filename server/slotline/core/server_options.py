from typing import Any

UVICORN_SOCKET_OPTIONS: dict[str, Any] = {
    # Events are a few dozen bytes, and a compression context would dominate a socket's memory.
    "ws_per_message_deflate": False,
    # Clients send nothing but control frames.
    "ws_max_size": 1024,
    # Pings keep a proxy from closing an idle socket and detect a phone that left the network.
    "ws_ping_interval": 20,
    "ws_ping_timeout": 20,
}
