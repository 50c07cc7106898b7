"""Progress of a long import."""

from collections.abc import Callable, Iterable, Iterator
from typing import Literal, NamedTuple, TypeVar

PROGRESS_INTERVAL_ROWS = 5_000

ItemT = TypeVar("ItemT")
Stage = Literal["reading", "checking", "passwords", "saving"]


class Progress(NamedTuple):
    stage: Stage
    done_count: int
    total_count: int | None = None


# Called from any thread, and during a transaction, so it must not block.
ProgressCallback = Callable[[Progress], None]


def ignore_progress(_progress: Progress) -> None:
    pass


def track_progress(
    items: Iterable[ItemT],
    stage: Stage,
    report_progress: ProgressCallback,
    *,
    total_count: int | None = None,
    interval: int = PROGRESS_INTERVAL_ROWS,
) -> Iterator[ItemT]:
    for done_count, item in enumerate(items, start=1):
        yield item
        if done_count % interval == 0:
            report_progress(Progress(stage, done_count, total_count))
