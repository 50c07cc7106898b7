"""Each report as one table, from which its chart, its page and its CSV are drawn."""

from typing import Any, Literal, NamedTuple

from slotline.booking.intervals import Interval
from slotline.console.dependencies import PageRequest
from slotline.domains.reports.no_shows import load_attendance
from slotline.domains.reports.occupancy import Utilisation
from slotline.domains.reports.review_times import load_review_times
from slotline.domains.reports.usage import Dimension, convert_to_hours, load_usage

TableView = Literal["resources", "members", "groups", "no-shows", "member-no-shows", "reviews"]
Unit = Literal["count", "hours", "ratio", "minutes"]

# The names are also the CSV's column titles.
UNITS: dict[str, Unit] = {
    "reservationCount": "count",
    "approvedHours": "hours",
    "openHours": "hours",
    "utilisation": "ratio",
    "share": "ratio",
    "noShowCount": "count",
    "checkInCount": "count",
    "noShowRate": "ratio",
    "reviewCount": "count",
    "medianMinutes": "minutes",
    "longestMinutes": "minutes",
}

_SECTIONS = {"resource": "resources", "user": "people", "group": "groups"}


class ReportRow(NamedTuple):
    name: str
    username: str | None
    console_path: str | None
    figures: dict[str, Any]


class ReportTable(NamedTuple):
    dimension: Dimension
    columns: list[str]
    charted_column: str
    rows: list[ReportRow]


async def load_report_table(
    page: PageRequest, view: TableView, period: Interval, utilisation: Utilisation
) -> ReportTable:
    match view:
        case "resources":
            return _build_resource_table(utilisation)
        case "members":
            return await _load_usage_table(page, period, "user", utilisation)
        case "groups":
            return await _load_usage_table(page, period, "group", utilisation)
        case "no-shows":
            return await _load_no_show_table(page, period, "resource")
        case "member-no-shows":
            return await _load_no_show_table(page, period, "user")
        case "reviews":
            return await _load_review_table(page, period)


def _build_resource_table(utilisation: Utilisation) -> ReportTable:
    table = ReportTable(
        "resource",
        ["reservationCount", "approvedHours", "openHours", "utilisation"],
        "utilisation",
        [],
    )
    for item in utilisation.resources:
        hours = map(convert_to_hours, (item.used_minutes, item.open_minutes))
        _add_row(table, item.resource_id, item.name, [item.reservation_count, *hours, item.ratio])
    return table


async def _load_usage_table(
    page: PageRequest, period: Interval, dimension: Dimension, utilisation: Utilisation
) -> ReportTable:
    table = ReportTable(
        dimension, ["reservationCount", "approvedHours", "share"], "approvedHours", []
    )
    for item in await load_usage(page.connection, period, dimension):
        share = item.used_minutes / utilisation.used_minutes if utilisation.used_minutes else None
        figures = [item.reservation_count, convert_to_hours(item.used_minutes), share]
        name = item.display_name or page.translate("reports.no_group")
        _add_row(table, item.id, name, figures, username=item.name)
    return table


async def _load_no_show_table(
    page: PageRequest, period: Interval, dimension: Literal["resource", "user"]
) -> ReportTable:
    table = ReportTable(dimension, ["noShowCount", "checkInCount", "noShowRate"], "noShowCount", [])
    for item in await load_attendance(page.connection, period, dimension):
        figures = [item.no_show_count, item.check_in_count, item.no_show_ratio]
        _add_row(table, item.id, item.display_name, figures, username=item.name)
    return table


async def _load_review_table(page: PageRequest, period: Interval) -> ReportTable:
    table = ReportTable(
        "resource", ["reviewCount", "medianMinutes", "longestMinutes"], "medianMinutes", []
    )
    for item in await load_review_times(page.connection, period):
        figures = [item.review_count, item.median_minutes, item.longest_minutes]
        _add_row(table, item.resource_id, item.name, figures)
    return table


def _add_row(
    table: ReportTable,
    row_id: int | None,
    name: str,
    figures: list[Any],
    username: str | None = None,
) -> None:
    table.rows.append(
        ReportRow(
            name,
            username if table.dimension == "user" else None,
            f"{_SECTIONS[table.dimension]}/{row_id}" if row_id else None,
            dict(zip(table.columns, figures, strict=True)),
        )
    )
