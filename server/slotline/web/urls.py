"""Relative links, which work under any sub-path without the server knowing it."""

from collections.abc import Mapping
from urllib.parse import urlencode

from starlette.requests import HTTPConnection


def build_relative_url(
    request: HTTPConnection, path: str, query: Mapping[str, object] | None = None
) -> str:
    """Return a link from the browser's address to `path`, which is relative to the server."""
    depth = request.scope["raw_path"].count(b"/") - 1
    return ("../" * depth or "./") + path + encode_query(query or {})


def encode_query(query: Mapping[str, object]) -> str:
    """Return "?name=value" without the parameters that are None or blank, or "" for none."""
    parameters = {name: value for name, value in query.items() if value not in (None, "")}
    return f"?{urlencode(parameters, doseq=True)}" if parameters else ""
