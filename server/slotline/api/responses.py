import orjson
from fastapi import Response


class UnvalidatedJsonResponse(Response):
    """JSON from database rows that already have the fields of the route's response model."""

    media_type = "application/json"

    def render(self, content: object) -> bytes:
        return orjson.dumps(content, option=orjson.OPT_UTC_Z)
