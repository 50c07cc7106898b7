from slotline.domains.mail.outbox import load_outbox_backlog


async def load_backlog(database, clock):
    async with database.connect() as connection:
        return await load_outbox_backlog(connection, clock())


async def test_backlog_omits_mail_that_waits_for_its_delay(database, clock, queue_mail, maria):
    await queue_mail(maria)

    assert (await load_backlog(database, clock)).overdue_count == 0


async def test_backlog_counts_mail_that_no_worker_took(database, clock, queue_mail, maria):
    queued_at = clock()
    await queue_mail(maria)

    clock.advance(hours=1)

    backlog = await load_backlog(database, clock)
    assert (backlog.overdue_count, backlog.oldest_queued_at) == (1, queued_at)


async def test_backlog_names_the_last_error(
    database, clock, smtp, queue_mail, drain_outbox_after, maria
):
    smtp.refused_addresses.add(maria.email)
    await queue_mail(maria)

    await drain_outbox_after(minutes=5)

    assert "No such mailbox" in (await load_backlog(database, clock)).last_error
