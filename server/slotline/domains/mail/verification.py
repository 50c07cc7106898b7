"""Sends the mail with which the operator verifies the mail settings."""

from slotline.domains.activity.service import record_activity
from slotline.domains.context import AppContext, OperatorContext
from slotline.domains.mail.smtp import build_smtp_config, send_mail


async def send_test_mail(
    app: AppContext, operator_id: int, *, address: str, subject: str, body: str
) -> None:
    """Send without the outbox, so that MailServerError or MailRefusedError reaches the caller."""
    await send_mail(build_smtp_config(app.settings), address=address, subject=subject, body=body)
    async with app.database.begin() as transaction:
        context = OperatorContext(transaction, app.clock(), app.settings, operator_id)
        await record_activity(context, "mail.send_test", address)
