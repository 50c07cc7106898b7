from datetime import date, timedelta
from typing import Annotated, Literal

from fastapi import APIRouter, Query, Response

from slotline.booking.intervals import Interval
from slotline.booking.local_time import build_period
from slotline.console.csv_download import CsvDownload
from slotline.console.dependencies import Page, PageRequest
from slotline.console.sections.reports.paging import build_report_page, sort_rows
from slotline.console.sections.reports.tables import UNITS, TableView, load_report_table
from slotline.core.schema_types import Day
from slotline.core.table_paging import TableQuery
from slotline.domains.reports.no_shows import load_attendance
from slotline.domains.reports.occupancy import load_busiest_hours, load_utilisation
from slotline.domains.reports.review_times import load_median_review_minutes
from slotline.domains.reports.usage import convert_to_hours
from slotline.domains.spreadsheets.writer import CsvWriter

DEFAULT_LENGTH = timedelta(days=27)
MAX_YEAR_COUNT = 5
CHARTED_ROW_COUNT = 10

router = APIRouter(prefix="/reports")


class ReportQuery(TableQuery):
    view: TableView | Literal["hours"] = "resources"
    first_day: Day | None = None
    last_day: Day | None = None


@router.get("")
async def show_report(page: Page, query: Annotated[ReportQuery, Query()]) -> Response:
    first_day, last_day = _choose_days(page, query)
    variables = {
        "query": query,
        "first_day": first_day,
        "last_day": last_day,
        "presets": _list_presets(page.today),
        "period_error": _find_period_error(page, first_day, last_day),
    }
    if variables["period_error"]:
        return page.render("reports/index.html", **variables)

    period = build_period(first_day, last_day, page.organisation.time_zone)
    utilisation = await load_utilisation(page.connection, period)
    attendance = await load_attendance(page.connection, period, "resource")
    variables |= {
        "utilisation": utilisation,
        "no_show_count": sum(item.no_show_count for item in attendance),
        "check_in_count": sum(item.check_in_count for item in attendance),
        "review_minutes": await load_median_review_minutes(page.connection, period),
    }
    if query.view == "hours":
        minutes = await load_busiest_hours(page.connection, period, page.organisation.time_zone)
        return page.render("reports/index.html", minutes=minutes, **variables)
    table = await load_report_table(page, query.view, period, utilisation)
    top_rows = sort_rows(table.rows, f"-{table.charted_column}")[:CHARTED_ROW_COUNT]
    return page.render(
        "reports/index.html",
        report=table,
        report_page=build_report_page(table, query),
        charted_rows=[row for row in top_rows if row.figures[table.charted_column]],
        units=UNITS,
        **variables,
    )


@router.get("/download")
async def download_report(page: Page, query: Annotated[ReportQuery, Query()]) -> Response:
    first_day, last_day = _choose_days(page, query)
    if _find_period_error(page, first_day, last_day):
        return await show_report(page, query)
    period = build_period(first_day, last_day, page.organisation.time_zone)
    download = CsvDownload(f"{query.view}-{first_day}-to-{last_day}.csv")
    if query.view == "hours":
        await _write_busiest_hours(page, period, download)
    else:
        await _write_table(page, query.view, period, download)
    return download.build_response()


async def _write_busiest_hours(page: PageRequest, period: Interval, download: CsvDownload) -> None:
    minutes = await load_busiest_hours(page.connection, period, page.organisation.time_zone)
    writer = CsvWriter(download.output, ["weekday", "hour", "approvedHours"])
    for weekday, minutes_by_hour in enumerate(minutes, start=1):
        for hour, used_minutes in enumerate(minutes_by_hour):
            writer.write_row([weekday, hour, convert_to_hours(used_minutes)])


async def _write_table(
    page: PageRequest, view: TableView, period: Interval, download: CsvDownload
) -> None:
    utilisation = await load_utilisation(page.connection, period)
    table = await load_report_table(page, view, period, utilisation)
    has_usernames = table.dimension == "user"
    name_columns = ["name", "username"] if has_usernames else ["name"]
    writer = CsvWriter(download.output, [*name_columns, *table.columns])
    for row in sort_rows(table.rows, f"-{table.charted_column}"):
        names = [row.name, row.username] if has_usernames else [row.name]
        figures = [
            round(value, 4) if isinstance(value, float) else value for value in row.figures.values()
        ]
        writer.write_row([*names, *figures])


def _choose_days(page: PageRequest, query: ReportQuery) -> tuple[date, date]:
    last_day = query.last_day or page.today
    return query.first_day or last_day - DEFAULT_LENGTH, last_day


def _find_period_error(page: PageRequest, first_day: date, last_day: date) -> str | None:
    if last_day < first_day:
        return page.translate("reports.reversed_period")
    if (last_day - first_day).days > MAX_YEAR_COUNT * 366:
        return page.translate("reports.long_period", years=MAX_YEAR_COUNT)
    return None


def _list_presets(today: date) -> dict[str, tuple[date, date]]:
    previous_month_end = today.replace(day=1) - timedelta(days=1)
    return {
        "four_weeks": (today - DEFAULT_LENGTH, today),
        "last_month": (previous_month_end.replace(day=1), previous_month_end),
        "this_year": (date(today.year, 1, 1), today),
        "last_year": (date(today.year - 1, 1, 1), date(today.year - 1, 12, 31)),
    }
