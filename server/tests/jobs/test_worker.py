"""Runs the `slotline worker` command as a process, on the system clock."""

import os
import subprocess
import sys
from datetime import timedelta
from pathlib import Path

import pytest

from slotline.core.clock import get_utc_now
from tests.support.notifications import create_notification
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

COMMAND = [Path(sys.executable).with_name("slotline"), "worker"]


@pytest.fixture
def start_worker(settings, smtp):
    environment = {
        **os.environ,
        **{f"SLOTLINE_{name.upper()}": str(value) for name, value in smtp.get_settings().items()},
        "DATABASE_URL": settings.database_url,
        "SLOTLINE_SECRET_KEY": settings.secret_key.get_secret_value(),
    }
    processes = []

    def start_worker():
        processes.append(subprocess.Popen(COMMAND, env=environment))
        return processes[-1]

    yield start_worker
    for process in processes:
        process.kill()
        process.wait()


@pytest.fixture
async def due_mail(factory, resource):
    user = await factory.create_user(email="maria@example.test")
    created_at = get_utc_now() - timedelta(hours=1)
    await create_notification(factory, resource, user, mail_enabled=True, now=created_at)


@pytest.mark.usefixtures("due_mail")
async def test_mail_survives_a_worker_killed_while_sending(smtp, start_worker):
    smtp.is_responding.clear()
    killed_worker = start_worker()
    await wait_until(lambda: smtp.has_stalled_transfer)

    killed_worker.kill()
    killed_worker.wait()
    smtp.is_responding.set()
    start_worker()

    await wait_until(lambda: smtp.mails)
    assert smtp.list_recipients() == ["maria@example.test"]


@pytest.mark.usefixtures("due_mail")
async def test_worker_deletes_the_broker_rows_that_it_consumed(factory, smtp, start_worker):
    async def is_broker_empty():
        return (await factory.execute("SELECT FROM celery.kombu_message")).rowcount == 0

    start_worker()
    await wait_until(lambda: smtp.mails)

    await wait_until(is_broker_empty)


@pytest.mark.usefixtures("due_mail")
async def test_sigterm_stops_the_worker_with_status_0(smtp, start_worker):
    worker = start_worker()
    await wait_until(lambda: smtp.mails)

    worker.terminate()

    await wait_until(lambda: worker.poll() is not None)
    assert worker.returncode == 0


def test_web_process_does_not_import_the_libraries_that_it_rarely_uses():
    script = "import sys, slotline.app; print(*sys.modules)"

    modules = subprocess.check_output([sys.executable, "-c", script], timeout=TIMEOUT_SECONDS)

    assert {b"PIL", b"bonsai", b"celery", b"fastapi_mail", b"segno"}.isdisjoint(modules.split())
