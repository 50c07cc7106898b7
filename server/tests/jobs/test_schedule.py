import asyncio

from slotline.jobs.broker import ReconnectingScheduler
from slotline.jobs.worker import create_celery
from tests.support.outage import take_database_offline


async def test_schedule_queues_tasks_again_after_a_database_outage(settings, clock, factory):
    scheduler = ReconnectingScheduler(create_celery(settings, clock))
    entry = scheduler.schedule["drain_outbox"]
    await asyncio.to_thread(scheduler.apply_entry, entry, scheduler.producer)
    with take_database_offline(settings.database_url):
        await asyncio.to_thread(scheduler.apply_entry, entry, scheduler.producer)
    await factory.execute("DELETE FROM celery.kombu_message")

    await asyncio.to_thread(scheduler.apply_entry, entry, scheduler.producer)

    assert (await factory.execute("DELETE FROM celery.kombu_message")).rowcount == 1
