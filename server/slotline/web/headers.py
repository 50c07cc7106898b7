"""Headers that every response carries, unless it sets its own."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

# Native HTTP clients cache responses on disk unless told not to.
RESPONSE_HEADERS = [(b"cache-control", b"no-store"), (b"x-content-type-options", b"nosniff")]


class ResponseHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = message.get("headers", ())
                names = {name for name, _ in headers}
                defaults = (header for header in RESPONSE_HEADERS if header[0] not in names)
                message["headers"] = [*headers, *defaults]
            await send(message)

        await self.app(scope, receive, send_with_headers if scope["type"] == "http" else send)
