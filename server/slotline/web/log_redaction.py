"""Keeps the credentials that travel in a URL out of uvicorn's log."""

import logging
import re

# uvicorn logs WebSocket handshakes through uvicorn.error, even with the access log off.
LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")

# Any query on /ws is removed whole: a percent-encoded parameter name is accepted as `token` too.
SECRET_PATTERN = re.compile(r"(/ws/?\?|[?&]token=|/calendar/|/password/)\S+")


def redact_url_secrets(record: logging.LogRecord) -> bool:
    # The arguments are edited one by one because uvicorn's access formatter unpacks them.
    if isinstance(record.args, tuple):
        record.args = tuple(
            SECRET_PATTERN.sub(r"\1[redacted]", argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def install_log_redaction() -> None:
    for logger_name in LOGGER_NAMES:
        logging.getLogger(logger_name).addFilter(redact_url_secrets)
