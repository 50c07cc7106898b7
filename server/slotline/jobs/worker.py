"""The Celery worker and its schedule. Web processes do not import this module.

A task carries no data: it only starts an idempotent job, whose state is in the database.
A lost or repeated task is therefore harmless, and any number of workers can run.
"""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta
from threading import Thread
from typing import Any

from celery import Celery, signals
from celery.beat import Service

from slotline.core.clock import Clock
from slotline.core.config import Settings
from slotline.core.database import Database
from slotline.domains.context import AppContext
from slotline.domains.invitations.delivery import send_password_links
from slotline.domains.invitations.links import can_email_links
from slotline.domains.mail.delivery import drain_outbox
from slotline.domains.membership.directory_sync import sync_directory
from slotline.domains.reservations.no_shows import release_no_shows
from slotline.domains.waitlist.offers import offer_freed_slots
from slotline.jobs.broker import ReconnectingScheduler, build_database_broker_config
from slotline.jobs.cleanup import delete_consumed_tasks, delete_expired_rows

Job = Callable[[AppContext], Awaitable[None]]

MAIL_INTERVAL = timedelta(minutes=1)
WAITLIST_INTERVAL = timedelta(minutes=1)
NO_SHOW_INTERVAL = timedelta(minutes=1)
# Short, because a user waits for the mail with a reset link.
PASSWORD_LINK_INTERVAL = timedelta(seconds=15)
# Short enough that a removed user loses access within an hour, even if one run fails.
DIRECTORY_INTERVAL = timedelta(minutes=25)
CLEANUP_INTERVAL = timedelta(hours=1)
QUEUE_NAME = "slotline"


def run_worker(settings: Settings, clock: Clock) -> int:
    """Run jobs until the process is told to stop, and return the exit status."""
    celery = create_celery(settings, clock)

    def start_schedule(**_signal_arguments: Any) -> None:
        # A thread: the `beat` option forks a process, which would outlive a killed worker.
        service = Service(celery, scheduler_cls=ReconnectingScheduler)
        Thread(target=service.start, daemon=True).start()
        # The schedule's first run of a job is a whole interval away.
        for task_name in celery.conf.beat_schedule:
            celery.send_task(task_name)

    signals.worker_ready.connect(start_schedule, weak=False)
    worker = celery.Worker(
        pool_cls="solo",
        concurrency=1,
        loglevel="INFO",
        quiet=True,
        # Workers exchange nothing with each other.
        without_gossip=True,
        without_mingle=True,
    )
    worker.start()
    return worker.exitcode or 0


def create_celery(settings: Settings, clock: Clock) -> Celery:
    celery = Celery("slotline")
    celery.conf.update(
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_default_queue=QUEUE_NAME,
        task_ignore_result=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
    )
    _schedule_job(celery, drain_outbox, MAIL_INTERVAL, settings, clock)
    _schedule_job(celery, offer_freed_slots, WAITLIST_INTERVAL, settings, clock)
    _schedule_job(celery, release_no_shows, NO_SHOW_INTERVAL, settings, clock)
    _schedule_job(celery, delete_expired_rows, CLEANUP_INTERVAL, settings, clock)
    if can_email_links(settings):
        _schedule_job(celery, send_password_links, PASSWORD_LINK_INTERVAL, settings, clock)
    if settings.directory_enabled:
        _schedule_job(celery, sync_directory, DIRECTORY_INTERVAL, settings, clock)
    if settings.broker_url is not None:
        celery.conf.update(broker_url=settings.broker_url)
    else:
        celery.conf.update(build_database_broker_config(settings.database_url))
        _schedule_job(celery, delete_consumed_tasks, CLEANUP_INTERVAL, settings, clock)
    return celery


def _schedule_job(
    celery: Celery, job: Job, interval: timedelta, settings: Settings, clock: Clock
) -> None:
    async def run_job() -> None:
        # A pool belongs to one event loop, and each run has its own loop.
        async with Database(settings.database_url, pool_size=1) as database:
            await job(AppContext(settings, clock, database))

    @celery.task(name=job.__name__, shared=False)
    def run_task() -> None:
        asyncio.run(run_job())

    # A task that is still queued when the next one is due would only repeat its work.
    celery.conf.beat_schedule[job.__name__] = {
        "task": job.__name__,
        "schedule": interval,
        "options": {"expires": interval.total_seconds()},
    }
