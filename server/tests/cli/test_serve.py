import pytest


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
