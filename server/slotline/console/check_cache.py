"""Keeps the latest result of the checks, so that a slow mail server does not delay a page."""

import asyncio
from datetime import datetime, timedelta
from typing import NamedTuple

from slotline.core.config import Settings
from slotline.domains.checks.result import CheckResult

MAX_AGE = timedelta(minutes=5)
# The overview reads these two itself, and always up to date.
_ORGANISATION_CHECKS = ("administrators", "requests")


class CheckReport(NamedTuple):
    checked_at: datetime
    results: list[CheckResult]


class CheckCache:
    def __init__(self) -> None:
        self._task: asyncio.Task[CheckReport] | None = None
        self._started_at: datetime | None = None

    async def get_report(
        self,
        settings: Settings,
        now: datetime,
        *,
        timeout_seconds: float,
        max_age: timedelta = MAX_AGE,
    ) -> CheckReport | None:
        """Return a recent report, or None if the checks are still running after the timeout."""
        is_recent = self._started_at is not None and now - self._started_at < max_age
        if self._task is None or (self._task.done() and not is_recent):
            self._task = asyncio.create_task(_create_report(settings, now))
            self._started_at = now
        if not self._task.done():
            await asyncio.wait([self._task], timeout=timeout_seconds)
        return self._task.result() if self._task.done() else None


async def _create_report(settings: Settings, now: datetime) -> CheckReport:
    # Imported here, because the mail library would add to the memory of every idle worker.
    from slotline.domains.checks.service import run_checks

    results = await run_checks(settings, now)
    return CheckReport(now, [item for item in results if item.name not in _ORGANISATION_CHECKS])
