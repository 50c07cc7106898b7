import asyncio
import ssl

import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from slotline.domains.context import AppContext
from slotline.domains.invitations.delivery import send_password_links
from slotline.domains.invitations.service import invite_users, issue_reset_link
from slotline.domains.membership.deactivation import deactivate_user
from tests.support.accounts import run_as_operator
from tests.support.smtp import SmtpServer, read_body
from tests.support.waiting import wait_until


async def test_invitation_is_sent_once(send_links, invitation_url):
    assert await send_links() == [invitation_url]


async def test_invitation_names_the_username(smtp, invitation_url):
    assert "Username: ana" in read_body(smtp.mails[0])


async def test_invitation_says_when_it_expires(smtp, invitation_url):
    assert "until 8 February 2027, 08:00 (UTC)" in read_body(smtp.mails[0])


async def test_mail_is_in_the_language_of_the_user(factory, smtp, send_links):
    user = await factory.create_user(email="ion@example.test", language="ro")
    await run_as_operator(factory, invite_users, [user.id])

    await send_links()

    assert smtp.mails[0]["Subject"] == "Ai o invitație în Slotline"


async def test_reset_is_sent_before_invitations(factory, smtp, ana, send_links):
    user = await factory.create_user(email="ion@example.test")
    await run_as_operator(factory, invite_users, [ana.id])
    await run_as_operator(factory, issue_reset_link, user.id)

    await send_links()

    assert smtp.list_recipients() == ["ion@example.test", "ana@example.test"]


async def test_mail_is_sent_after_an_outage(factory, clock, smtp, ana, send_links):
    await run_as_operator(factory, invite_users, [ana.id])
    smtp.stop()
    await send_links()
    await smtp.start()
    clock.advance(minutes=1)

    assert len(await send_links()) == 1


async def test_refused_address_does_not_delay_the_others(factory, smtp, ana, send_links):
    user = await factory.create_user(email="ion@example.test")
    smtp.refused_addresses.add(ana.email)
    await run_as_operator(factory, invite_users, [ana.id, user.id])

    await send_links()

    assert smtp.list_recipients() == ["ion@example.test"]


async def test_stalled_mail_does_not_block_a_deactivation(factory, smtp, ana, send_links):
    await run_as_operator(factory, invite_users, [ana.id])
    smtp.is_responding.clear()
    sending = asyncio.create_task(send_links())
    await wait_until(lambda: smtp.has_stalled_transfer)

    await run_as_operator(factory, deactivate_user, ana.id)

    assert not sending.done()
    smtp.is_responding.set()
    await sending


async def test_mail_is_sent_over_starttls_with_a_login(
    factory, settings, clock, database, ana, monkeypatch, tmp_path
):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    server = SmtpServer(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=lambda *arguments: AuthResult(success=arguments[-1].password == b"secret"),
    )
    await run_as_operator(factory, invite_users, [ana.id])

    async with server:
        values = server.get_settings() | {
            "smtp_security": "starttls",
            "smtp_username": "slotline",
            "smtp_password": SecretStr("secret"),
        }
        await send_password_links(AppContext(settings.model_copy(update=values), clock, database))

    assert server.list_recipients() == ["ana@example.test"]
