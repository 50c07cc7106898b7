import asyncio

import pytest

from slotline.web.server_options import HeaderTimeoutProtocol
from tests.support.server import run_server
from tests.support.waiting import TIMEOUT_SECONDS

JSON_HEADERS = b"Host: test\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n"


class ShortTimeoutProtocol(HeaderTimeoutProtocol):
    timeout_seconds = 0.2


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"body_timeout_seconds": 0.2})


async def send_and_read_status_line(app, content):
    """Return the first line of the response, which is empty if the server closes without one."""
    async with run_server(app, http=ShortTimeoutProtocol) as server:
        reader, writer = await asyncio.open_connection(*server.address.split(":"))
        writer.write(content)
        response = await asyncio.wait_for(reader.readline(), TIMEOUT_SECONDS)
        writer.close()
    return response


@pytest.mark.parametrize("content", [b"", b"GET /health HTTP/1.1\r\nHost: te"])
async def test_connection_that_stalls_before_its_headers_end_is_closed(app, content):
    assert await send_and_read_status_line(app, content) == b""


async def test_request_that_stalls_in_its_body_gets_408(app):
    response = await send_and_read_status_line(app, b"POST /login HTTP/1.1\r\n" + JSON_HEADERS)

    assert response.startswith(b"HTTP/1.1 408")
