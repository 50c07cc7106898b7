"""A real SMTP server on the loopback interface, in the test's event loop."""

import asyncio
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

SENDER = "slotline@example.test"


class SmtpServer:
    def __init__(self, **smtp_options):
        self.smtp_options = smtp_options
        self.port = 0
        self.mails = []
        self.refused_addresses = set()
        # While is_responding is clear, a transfer stalls and then fails.
        self.is_responding = asyncio.Event()
        self.is_responding.set()
        self.has_stalled_transfer = False

    async def __aenter__(self):
        await self.start()
        return self

    async def __aexit__(self, *_exception_info):
        self.stop()

    async def start(self):
        self.server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", **self.smtp_options), "127.0.0.1", self.port
        )
        self.port = self.server.sockets[0].getsockname()[1]

    def stop(self):
        self.server.close()

    def get_settings(self):
        return {
            "smtp_host": "127.0.0.1",
            "smtp_port": self.port,
            "smtp_security": "none",
            "mail_from": SENDER,
        }

    def list_recipients(self):
        return [mail["To"] for mail in self.mails]

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.refused_addresses:
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if not self.is_responding.is_set():
            self.has_stalled_transfer = True
            await self.is_responding.wait()
            return "451 Try again later"
        self.mails.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def read_body(mail):
    return mail.get_body().get_content()
