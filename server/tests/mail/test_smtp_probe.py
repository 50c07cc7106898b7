import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from slotline.domains.mail.smtp import MailServerError, probe_mail_server
from tests.support.smtp import SmtpServer

CREDENTIALS = {"smtp_username": "slotline", "smtp_password": SecretStr("smtp password")}


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def trusted_authority(authority, monkeypatch):
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


@pytest.fixture
def logins():
    return []


@pytest.fixture
async def tls_settings(settings, authority, logins):
    """Settings for a server that requires STARTTLS and the password in CREDENTIALS."""

    def check_login(_server, _session, _envelope, _mechanism, credentials):
        logins.append(credentials.login)
        return AuthResult(success=credentials.password == b"smtp password", handled=False)

    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    async with SmtpServer(tls_context=tls_context, authenticator=check_login) as server:
        values = server.get_settings() | CREDENTIALS | {"smtp_security": "starttls"}
        yield settings.model_copy(update=values)


@pytest.mark.usefixtures("trusted_authority")
async def test_probe_logs_in_over_starttls(tls_settings, logins):
    await probe_mail_server(tls_settings)

    assert logins == [b"slotline"]


@pytest.mark.usefixtures("trusted_authority")
async def test_wrong_password_is_reported(tls_settings):
    with pytest.raises(MailServerError, match="535"):
        await probe_mail_server(tls_settings.model_copy(update={"smtp_password": SecretStr("x")}))


async def test_untrusted_certificate_is_reported(tls_settings):
    with pytest.raises(MailServerError, match="CERTIFICATE_VERIFY_FAILED"):
        await probe_mail_server(tls_settings)


async def test_password_without_tls_is_refused(tls_settings):
    with pytest.raises(MailServerError, match="SLOTLINE_SMTP_SECURITY"):
        await probe_mail_server(tls_settings.model_copy(update={"smtp_security": "none"}))


async def test_missing_sender_is_reported(tls_settings):
    with pytest.raises(MailServerError, match="SLOTLINE_MAIL_FROM"):
        await probe_mail_server(tls_settings.model_copy(update={"mail_from": None}))
