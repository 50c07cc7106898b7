"""Reads DATABASE_URL as libpq would, for asyncpg, which lacks some of libpq's options."""

from typing import NamedTuple
from urllib.parse import parse_qsl, urlencode, urlsplit

DEFAULT_CONNECT_TIMEOUT_SECONDS = 5

# asyncpg would send these to the server as settings. Each maps to the values that ask for
# nothing but what asyncpg does anyway.
_UNSUPPORTED_OPTIONS: dict[str, tuple[str, ...]] = {
    "channel_binding": ("disable", "prefer"),
    "fallback_application_name": (),
    "gssdelegation": ("0",),
    "gssencmode": ("disable", "prefer"),
    "hostaddr": (),
    "keepalives": (),
    "keepalives_count": (),
    "keepalives_idle": (),
    "keepalives_interval": (),
    "load_balance_hosts": ("disable",),
    "require_auth": (),
    "requirepeer": (),
    "requiressl": (),
    "sslcertmode": ("allow",),
    "sslcompression": ("0",),
    "sslcrldir": (),
    "sslsni": ("1",),
    "tcp_user_timeout": (),
}


class ConnectionOptions(NamedTuple):
    dsn: str
    timeout_seconds: int


def parse_database_url(url: str) -> ConnectionOptions:
    """Raise ValueError for a URL that cannot be honoured. The message quotes no password."""
    _validate_address(url)
    address, _, query = url.partition("?")
    options = dict(parse_qsl(query))
    timeout = options.pop("connect_timeout", str(DEFAULT_CONNECT_TIMEOUT_SECONDS))
    if not timeout.isdecimal() or int(timeout) == 0:
        raise ValueError("connect_timeout must be a positive number of seconds")
    for name, accepted_values in _UNSUPPORTED_OPTIONS.items():
        if name in options and (value := options.pop(name)) not in accepted_values:
            raise ValueError(f"the option {name}={value} is not supported; remove it")
    return ConnectionOptions(f"{address}?{urlencode(options)}", int(timeout))


def _validate_address(url: str) -> None:
    if not url.startswith(("postgresql://", "postgres://")):
        raise ValueError("must start with postgresql://")
    try:
        for host in urlsplit(url).netloc.rpartition("@")[2].split(","):
            _ = urlsplit(f"//{host}").port
    except ValueError:
        # The parser's own message would quote part of the password.
        raise ValueError(
            "the host or port is invalid; percent-encode special characters in the password"
        ) from None
