"""Half-open time intervals, [start, end), in UTC."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from typing import TypeVar

MINUTE = timedelta(minutes=1)


@dataclass(frozen=True, slots=True)
class Interval:
    start: datetime
    end: datetime

    @property
    def minutes(self) -> int:
        return (self.end - self.start) // MINUTE

    def overlaps(self, other: "Interval") -> bool:
        return self.start < other.end and other.start < self.end

    def count_shared_minutes(self, other: "Interval") -> int:
        return max(0, (min(self.end, other.end) - max(self.start, other.start)) // MINUTE)

    def pad(self, margin: timedelta) -> "Interval":
        return Interval(self.start - margin, self.end + margin)

    def extend_over(self, other: "Interval") -> "Interval":
        return Interval(min(self.start, other.start), max(self.end, other.end))


IntervalT = TypeVar("IntervalT", bound=Interval)


def merge_intervals(intervals: Iterable[IntervalT]) -> list[IntervalT]:
    """Join those that overlap or adjoin, in time order. A run keeps its first's other fields."""
    runs: list[IntervalT] = []
    for interval in sorted(intervals, key=lambda item: item.start):
        if not runs or interval.start > runs[-1].end:
            runs.append(interval)
        elif interval.end > runs[-1].end:
            runs[-1] = replace(runs[-1], end=interval.end)
    return runs


def list_gaps(window: Interval, intervals: Iterable[Interval]) -> list[Interval]:
    """Return the parts of `window` that none of `intervals` covers, in time order."""
    gaps = []
    gap_start = window.start
    for interval in sorted(filter(window.overlaps, intervals), key=lambda item: item.start):
        if interval.start > gap_start:
            gaps.append(Interval(gap_start, interval.start))
        gap_start = max(gap_start, interval.end)
    if gap_start < window.end:
        gaps.append(Interval(gap_start, window.end))
    return gaps
