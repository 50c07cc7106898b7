import asyncio
from types import SimpleNamespace

import pytest

from slotline.models.accounts import UserRow
from slotline.models.mail import OutboxRow
from slotline.models.notifications import NotificationRow
from tests.support.api import post_action, post_message, post_reservation
from tests.support.notifications import create_notification
from tests.support.smtp import read_body
from tests.support.waiting import wait_until


async def test_unread_message_is_emailed_after_the_delay(
    client, factory, smtp, drain_outbox_after, resource, member, maria
):
    await factory.create_reservation(resource, maria)
    await post_message(client, member, resource, "Key is at reception")

    await drain_outbox_after(minutes=5)

    [mail] = smtp.mails
    assert mail["To"] == "maria@example.test"
    assert mail["From"] == "Slotline <slotline@example.test>"
    assert mail["Subject"] == "Maria Member wrote about Boardroom"
    assert "Key is at reception" in read_body(mail)


async def test_mail_is_well_formed_mime(smtp, queue_mail, drain_outbox_after, maria):
    await queue_mail(maria)

    await drain_outbox_after(minutes=5)

    assert [part.defects for part in smtp.mails[0].walk()] == [[], []]


async def test_nothing_is_emailed_before_the_delay(smtp, queue_mail, drain_outbox_after, maria):
    await queue_mail(maria)

    await drain_outbox_after(minutes=4)

    assert smtp.mails == []


async def test_notification_is_emailed_once(smtp, queue_mail, drain_outbox_after, maria):
    await queue_mail(maria)

    await drain_outbox_after(minutes=5)
    await drain_outbox_after(hours=1)

    assert len(smtp.mails) == 1


async def test_several_notifications_share_one_mail(smtp, queue_mail, drain_outbox_after, maria):
    for _ in range(3):
        await queue_mail(maria)

    await drain_outbox_after(minutes=5)

    assert [mail["Subject"] for mail in smtp.mails] == ["3 unread notifications in Slotline"]


async def test_user_gets_at_most_one_mail_per_delay(smtp, queue_mail, drain_outbox_after, maria):
    for _ in range(10):
        await queue_mail(maria)
        await drain_outbox_after(minutes=1)

    assert [mail["Subject"] for mail in smtp.mails] == [
        "Your reservation of Boardroom was approved",
        "5 unread notifications in Slotline",
    ]


async def test_mail_uses_the_users_language(factory, smtp, queue_mail, drain_outbox_after, maria):
    await factory.update_row(UserRow, maria.id, language="ro")
    await queue_mail(maria, status="rejected")

    await drain_outbox_after(minutes=5)

    assert smtp.mails[0]["Subject"] == "Rezervarea ta pentru Boardroom a fost respinsă"


async def test_mail_uses_the_organisations_time_zone(
    factory, smtp, queue_mail, drain_outbox_after, maria
):
    await factory.set_setting("time_zone", "Europe/Bucharest")
    await queue_mail(maria)

    await drain_outbox_after(minutes=5)

    assert "2 Feb 2027, 12:00 – 13:00" in read_body(smtp.mails[0])


@pytest.mark.parametrize(("is_reviewed", "mail_count"), [(False, 1), (True, 0)])
async def test_request_is_mailed_only_while_it_waits(
    client, factory, smtp, drain_outbox_after, resource, admin, member, is_reviewed, mail_count
):
    await factory.create_admin(resource, email="second@example.test")
    request = SimpleNamespace(**(await post_reservation(client, member, resource)).json())
    if is_reviewed:
        await post_action(client, admin, request, "approve")

    await drain_outbox_after(minutes=5)

    assert len(smtp.mails) == mail_count


async def test_read_notification_is_discarded(
    factory, clock, smtp, queue_mail, drain_outbox_after, maria
):
    await factory.update_row(NotificationRow, await queue_mail(maria), read_at=clock())

    await drain_outbox_after(minutes=5)

    assert (smtp.mails, await factory.count_rows(OutboxRow)) == ([], 0)


@pytest.mark.parametrize(
    "change", [{"email_notifications": False}, {"email": None}, {"active": False}]
)
async def test_account_change_discards_queued_mail(
    factory, smtp, queue_mail, drain_outbox_after, maria, change
):
    await queue_mail(maria)
    await factory.update_row(UserRow, maria.id, **change)

    await drain_outbox_after(minutes=5)

    assert (smtp.mails, await factory.count_rows(OutboxRow)) == ([], 0)


@pytest.mark.parametrize("change", [{"email_notifications": False}, {"email": None}])
async def test_nothing_is_queued_for_a_user_without_mail(factory, queue_mail, maria, change):
    await factory.update_row(UserRow, maria.id, **change)

    await queue_mail(maria)

    assert await factory.count_rows(OutboxRow) == 0


async def test_notification_from_before_mail_was_configured_is_not_emailed(
    factory, smtp, drain_outbox_after, resource, maria
):
    await create_notification(factory, resource, maria, mail_enabled=False)

    await drain_outbox_after(minutes=5)

    assert smtp.mails == []


async def test_mail_is_sent_after_a_long_outage(smtp, queue_mail, drain_outbox_after, maria):
    await queue_mail(maria)
    smtp.stop()
    await drain_outbox_after(days=30)

    await smtp.start()
    await drain_outbox_after(minutes=1)

    assert smtp.list_recipients() == [maria.email]


async def test_refused_address_does_not_delay_other_users(
    factory, smtp, queue_mail, drain_outbox_after, maria
):
    smtp.refused_addresses.add(maria.email)
    await queue_mail(maria)
    await queue_mail(await factory.create_user(email="ioana@example.local"))

    await drain_outbox_after(minutes=5)

    assert smtp.list_recipients() == ["ioana@example.local"]


async def test_address_that_cannot_be_encoded_does_not_delay_other_users(
    factory, smtp, queue_mail, drain_outbox_after
):
    await queue_mail(await factory.create_user(email="ștefan@example.test"))
    await queue_mail(await factory.create_user(email="ioana@example.test"))

    await drain_outbox_after(minutes=5)

    assert smtp.list_recipients() == ["ioana@example.test"]


async def test_refused_mail_goes_to_the_corrected_address(
    factory, smtp, queue_mail, drain_outbox_after, maria
):
    smtp.refused_addresses.add(maria.email)
    await queue_mail(maria)
    await drain_outbox_after(minutes=5)

    await factory.update_row(UserRow, maria.id, email="maria.pop@example.test")
    await drain_outbox_after(minutes=15)

    assert smtp.list_recipients() == ["maria.pop@example.test"]


async def test_mail_still_refused_after_a_week_is_discarded(
    factory, smtp, queue_mail, drain_outbox_after, maria
):
    smtp.refused_addresses.add(maria.email)
    await queue_mail(maria)

    await drain_outbox_after(days=8)

    assert await factory.count_rows(OutboxRow) == 0


async def test_second_worker_skips_a_mail_that_is_being_sent(
    smtp, queue_mail, drain_outbox_after, maria
):
    await queue_mail(maria)
    smtp.is_responding.clear()
    first_drain = asyncio.create_task(drain_outbox_after(minutes=5))
    await wait_until(lambda: smtp.has_stalled_transfer)

    await asyncio.wait_for(drain_outbox_after(minutes=0), timeout=20)

    assert not first_drain.done()
    smtp.is_responding.set()
    await first_drain


async def test_non_ascii_domain_is_sent_as_idna(factory, smtp, queue_mail, drain_outbox_after):
    await queue_mail(await factory.create_user(email="ana@școală.test"))

    await drain_outbox_after(minutes=5)

    assert smtp.list_recipients() == ["ana@xn--coal-3sa77n.test"]
