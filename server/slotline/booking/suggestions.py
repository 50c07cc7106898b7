"""The bookable slots nearest to a refused one. The booking rules decide what is bookable."""

from collections.abc import Callable, Iterator, Sequence
from datetime import UTC, datetime, time
from zoneinfo import ZoneInfo

from slotline.booking.intervals import Interval, list_gaps
from slotline.booking.local_time import list_days

SUGGESTION_COUNT = 4
DAYTIME_START = time(8)
DAYTIME_END = time(20)


def select_slots(
    target: Interval,
    window: Interval,
    zone: ZoneInfo,
    *,
    unavailable: Sequence[Interval],
    contested: Sequence[Interval],
    is_bookable: Callable[[Interval], bool],
) -> list[Interval]:
    """Return the best slots in `window` that are as long as `target`, in time order.

    Slots clear of `contested` come first, then those at usual hours, then the nearest.
    """
    slots: list[Interval] = []
    for slot in _rank_candidates(target, window, zone, [[*unavailable, *contested], unavailable]):
        if not any(map(slot.overlaps, slots)) and is_bookable(slot):
            slots.append(slot)
        if len(slots) == SUGGESTION_COUNT:
            break
    return sorted(slots, key=lambda slot: slot.start)


def _rank_candidates(
    target: Interval, window: Interval, zone: ZoneInfo, exclusions: list[Sequence[Interval]]
) -> Iterator[Interval]:
    """Yield the slots outside the first of `exclusions`, best first, then outside the next."""
    for excluded in exclusions:
        yield from sorted(
            (slot for gap in list_gaps(window, excluded) for slot in _fit_slots(gap, target, zone)),
            key=lambda slot: (
                not _has_usual_hours(slot, target, zone),
                abs(slot.start - target.start),
                slot.start,
            ),
        )


def _fit_slots(gap: Interval, target: Interval, zone: ZoneInfo) -> Iterator[Interval]:
    """Yield the slot in `gap` nearest to `target`, those beside it, and three for each day."""
    duration = target.end - target.start
    last_start = gap.end - duration
    nearest_start = max(gap.start, min(target.start, last_start))
    starts = {
        nearest_start + step * duration for step in range(1 - SUGGESTION_COUNT, SUGGESTION_COUNT)
    }
    for day in list_days(zone, gap):
        same_time, morning, evening = (
            datetime.combine(day, local_time, zone).astimezone(UTC)
            for local_time in (target.start.astimezone(zone).time(), DAYTIME_START, DAYTIME_END)
        )
        starts.update((same_time, morning, evening - duration))
    return (
        Interval(start, start + duration) for start in starts if gap.start <= start <= last_start
    )


def _has_usual_hours(slot: Interval, target: Interval, zone: ZoneInfo) -> bool:
    """Whether `slot` reaches no further into the night than `target`, which the user chose."""
    start, end, target_start, target_end = (
        moment.astimezone(zone) for moment in (slot.start, slot.end, target.start, target.end)
    )
    return (
        _is_usual_time(start.time(), target_start.time())
        and _is_usual_time(end.time(), target_end.time())
        and end.date() - start.date() <= target_end.date() - target_start.date()
    )


def _is_usual_time(local_time: time, target_time: time) -> bool:
    return min(DAYTIME_START, target_time) <= local_time <= max(DAYTIME_END, target_time)
