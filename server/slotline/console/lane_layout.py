"""Positions the entries of lanes on one axis of wall-clock hours."""

import math
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from slotline.domains.resources.lanes import Lane, LaneEntry

DEFAULT_FIRST_HOUR = 8
DEFAULT_LAST_HOUR = 20
HOURS_PER_TICK = 2
# Overlapping entries are stacked, and those past this many rows are only counted.
MAX_ROW_COUNT = 4
MIN_WIDTH_PERCENT = 0.6


class Block(NamedTuple):
    entry: LaneEntry
    left_percent: float
    width_percent: float
    row_index: int


class LaneLayout(NamedTuple):
    lane: Lane
    blocks: list[Block]
    row_count: int
    omitted_count: int
    now_percent: float | None


class ScheduleLayout(NamedTuple):
    hours: range
    lanes: list[LaneLayout]


def lay_out_lanes(lanes: Sequence[Lane], time_zone: ZoneInfo, now: datetime) -> ScheduleLayout:
    """The axis spans 08:00 to 20:00, and widens until each reservation shows."""
    first_hour: float = DEFAULT_FIRST_HOUR
    last_hour: float = DEFAULT_LAST_HOUR
    for lane in lanes:
        for entry in lane.entries:
            if entry.reservation_id:
                start, end = (_get_hour(lane, time, time_zone) for time in (entry.start, entry.end))
                # One that crosses midnight needs only its last or first hour on the axis.
                first_hour = min(first_hour, start if start > 0 else max(end - 1, 0))
                last_hour = max(last_hour, end if end < 24 else min(start + 1, 24))
    axis = range(
        HOURS_PER_TICK * math.floor(first_hour / HOURS_PER_TICK),
        HOURS_PER_TICK * math.ceil(last_hour / HOURS_PER_TICK) + 1,
        HOURS_PER_TICK,
    )
    return ScheduleLayout(axis, [_lay_out_lane(lane, axis, time_zone, now) for lane in lanes])


def _lay_out_lane(lane: Lane, axis: range, time_zone: ZoneInfo, now: datetime) -> LaneLayout:
    def get_percent(moment: datetime) -> float:
        fraction = (_get_hour(lane, moment, time_zone) - axis[0]) / (axis[-1] - axis[0])
        return round(100 * min(max(fraction, 0), 1), 2)

    blocks = []
    rows: list[list[LaneEntry]] = [[] for _ in range(MAX_ROW_COUNT)]
    omitted_count = 0
    for entry in lane.entries:
        left, right = get_percent(entry.start), get_percent(entry.end)
        if left == 100 or right == 0:
            continue
        # Closed hours lie behind the other entries.
        row_index = 0 if entry.kind == "hours" else _add_to_free_row(rows, entry)
        if row_index is None:
            omitted_count += 1
        else:
            width = max(round(right - left, 2), MIN_WIDTH_PERCENT)
            blocks.append(Block(entry, left, width, row_index))

    now_percent = get_percent(now)
    row_count = max(1, sum(map(bool, rows)))
    return LaneLayout(
        lane, blocks, row_count, omitted_count, now_percent if 0 < now_percent < 100 else None
    )


def _add_to_free_row(rows: list[list[LaneEntry]], entry: LaneEntry) -> int | None:
    for index, row in enumerate(rows):
        if not any(map(entry.overlaps, row)):
            row.append(entry)
            return index
    return None


def _get_hour(lane: Lane, moment: datetime, time_zone: ZoneInfo) -> float:
    if moment <= lane.window.start:
        return 0
    if moment >= lane.window.end:
        return 24
    local_time = moment.astimezone(time_zone)
    return local_time.hour + local_time.minute / 60
