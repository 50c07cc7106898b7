"""The address by which password checks are throttled."""

from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends, Request

IPV6_PREFIX_LENGTH = 64


def normalize_address(host: str) -> str:
    """Return an IPv4 address, or an IPv6 network, because one host can use a whole /64."""
    try:
        address = ip_address(host)
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        network = IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return str(address)


async def _get_client_address(request: Request) -> str:
    # uvicorn has already applied a trusted proxy's X-Forwarded-For.
    return normalize_address(request.client.host if request.client else "")


ClientAddress = Annotated[str, Depends(_get_client_address)]
