import os
import resource
import ssl
from pathlib import Path

import click
import uvicorn

from slotline.cli.environment import load_settings
from slotline.core.config import Settings
from slotline.web.server_options import UVICORN_OPTIONS

# Longer than the app's 60 s poll, so that a phone keeps its connection.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10
MACOS_OPEN_MAX = 10_240

_PEM_FILE = click.Path(exists=True, dir_okay=False, path_type=Path)


@click.command()
@click.option("--host", help="Address to bind.  [default: 0.0.0.0; 127.0.0.1 behind a proxy]")
@click.option("--port", type=click.IntRange(0, 65535), default=8000, show_default=True)
@click.option("--workers", type=click.IntRange(min=1), default=1, show_default=True)
@click.option("--tls-cert", type=_PEM_FILE, help="Certificate chain, in PEM.")
@click.option("--tls-key", type=_PEM_FILE, help="Unencrypted private key, in PEM.")
@click.option("--behind-proxy", is_flag=True, help="Serve plain HTTP to a TLS proxy.")
@click.option(
    "--trusted-proxy",
    "trusted_proxies",
    multiple=True,
    default=("127.0.0.1", "::1"),
    show_default=True,
    help="Address or network whose X-Forwarded-For is trusted behind a proxy. Repeatable.",
)
@click.option("--access-log", is_flag=True, help="Log every request.")
def serve(
    host: str | None,
    port: int,
    workers: int,
    tls_cert: Path | None,
    tls_key: Path | None,
    behind_proxy: bool,
    trusted_proxies: tuple[str, ...],
    access_log: bool,
) -> None:
    """Serve the API, with a certificate or behind a TLS proxy."""
    if tls_cert and tls_key and not behind_proxy:
        _verify_certificate(tls_cert, tls_key)
    elif tls_cert or tls_key or not behind_proxy:
        raise click.UsageError("Give either --tls-cert and --tls-key, or --behind-proxy.")
    # Fail here with one message, not in each worker with a traceback.
    load_settings(Settings)
    # With Pillow's default 16 MB blocks, a worker keeps about 30 MB after decoding a photo.
    os.environ.setdefault("PILLOW_BLOCK_SIZE", "1m")
    # libjpeg holds a progressive image whole, and refuses one that needs more than this.
    os.environ.setdefault("JPEGMEM", "250M")
    raise_descriptor_limit()

    uvicorn.run(
        "slotline.app:create_app_from_environment",
        factory=True,
        host=host or ("127.0.0.1" if behind_proxy else "0.0.0.0"),
        port=port,
        workers=workers,
        ssl_certfile=tls_cert,
        ssl_keyfile=tls_key,
        proxy_headers=behind_proxy,
        forwarded_allow_ips=list(trusted_proxies),
        access_log=access_log,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        **UVICORN_OPTIONS,
    )


def raise_descriptor_limit() -> None:
    """Each phone holds a socket and a connection, and the usual soft limit is 1,024."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    # macOS reports an unlimited hard limit, but refuses that value.
    new_limit = MACOS_OPEN_MAX if hard_limit == resource.RLIM_INFINITY else hard_limit
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, new_limit), hard_limit))


def _verify_certificate(certificate_path: Path, key_path: Path) -> None:
    try:
        # The empty password makes an encrypted key fail instead of prompting.
        ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER).load_cert_chain(certificate_path, key_path, "")
    except OSError as error:
        raise click.ClickException(
            f"{certificate_path} and {key_path} are not a PEM certificate and its "
            f"unencrypted key: {error}"
        ) from error
