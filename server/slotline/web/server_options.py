"""The uvicorn options that bound what one connection can hold."""

import asyncio
from typing import Any

from uvicorn.protocols.http.httptools_impl import HttpToolsProtocol


class HeaderTimeoutProtocol(HttpToolsProtocol):
    """Closes a connection that stalls outside a request, for which uvicorn has no timeout.

    That is before its headers are complete, or in the body of a request that was refused early.
    """

    timeout_seconds: float = 30
    _stall_timer: asyncio.TimerHandle | None = None

    def connection_made(self, transport: asyncio.Transport) -> None:  # type: ignore[override]
        super().connection_made(transport)
        self._update_stall_timer()

    def data_received(self, data: bytes | memoryview) -> None:
        super().data_received(data)
        self._update_stall_timer()

    def connection_lost(self, exc: Exception | None) -> None:
        super().connection_lost(exc)
        self._cancel_stall_timer()

    def _update_stall_timer(self) -> None:
        is_websocket = self.transport.get_protocol() is not self
        if is_websocket or (self.cycle and not self.cycle.response_complete):
            self._cancel_stall_timer()
        elif self._stall_timer is None:
            self._stall_timer = self.loop.call_later(self.timeout_seconds, self.transport.close)

    def _cancel_stall_timer(self) -> None:
        if self._stall_timer:
            self._stall_timer.cancel()
            self._stall_timer = None


UVICORN_OPTIONS: dict[str, Any] = {
    "http": HeaderTimeoutProtocol,
    # Events are a few dozen bytes, and a compression context would dominate a socket's memory.
    "ws_per_message_deflate": False,
    # Clients send nothing but control frames.
    "ws_max_size": 1024,
    # Pings keep a proxy from closing an idle socket and detect a phone that left the network.
    "ws_ping_interval": 20,
    "ws_ping_timeout": 20,
}
