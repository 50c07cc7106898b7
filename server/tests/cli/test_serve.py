import resource
import sys

import pytest

from benchmarks.servers import run_slotline


@pytest.mark.parametrize("options", ["", f"--tls-cert {__file__}"])
async def test_serve_refuses_to_start_without_tls_or_a_proxy(run_command, options):
    result = await run_command(f"serve {options}")

    assert result.exit_code == 2
    assert "either --tls-cert and --tls-key, or --behind-proxy" in result.stderr


async def test_serve_refuses_a_file_that_is_no_certificate(run_command):
    result = await run_command(f"serve --tls-cert {__file__} --tls-key {__file__}")

    assert "are not a PEM certificate" in result.stderr


async def test_serve_refuses_a_short_secret_key_without_printing_it(run_command):
    result = await run_command("serve --behind-proxy", SLOTLINE_SECRET_KEY="hunter2")

    assert "SLOTLINE_SECRET_KEY" in result.stderr
    assert "hunter2" not in result.output


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux reads another process's limits")
def test_serve_raises_the_soft_descriptor_limit(database_url):
    limits = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (256, limits[1]))
    try:
        with run_slotline(database_url) as server:
            assert server.process.rlimit(resource.RLIMIT_NOFILE) == (limits[1], limits[1])
    finally:
        resource.setrlimit(resource.RLIMIT_NOFILE, limits)
