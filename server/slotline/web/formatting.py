"""Dates, durations and numbers in a page's language and time zone."""

import datetime as dt
from functools import lru_cache

from babel import Locale, dates, numbers

from slotline.web.translations import Translator

MINUTES_PER_HOUR = 60
MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR


class Formatter:
    """Templates know it as `format`, which is the verb of each method: `format.date(x)`."""

    def __init__(self, translate: Translator, time_zone: dt.tzinfo) -> None:
        self.translate = translate
        self.locale = translate.locale
        self.time_zone = time_zone

    def date(self, value: dt.date, pattern: str = "d MMM y") -> str:
        return _format_date(self._convert_to_local_date(value), pattern, self.locale)

    def day(self, value: dt.date) -> str:
        return self.date(value, "EEE, d MMM")

    def time(self, moment: dt.datetime) -> str:
        return f"{moment.astimezone(self.time_zone):%H:%M}"

    def date_time(self, moment: dt.datetime) -> str:
        return f"{self.date(moment)}, {self.time(moment)}"

    def period(self, start: dt.datetime, end: dt.datetime) -> str:
        if self._convert_to_local_date(start) == self._convert_to_local_date(end):
            return f"{self.date(start, 'EEE, d MMM y')}, {self.time(start)}–{self.time(end)}"
        # Non-breaking spaces, so that the text wraps only at the dash.
        return " – ".join(self.date_time(moment).replace(" ", "\u00a0") for moment in (start, end))

    def weekday(self, iso_weekday: int, *, is_short: bool = False) -> str:
        names = dates.get_day_names("abbreviated" if is_short else "wide", locale=self.locale)
        return str(names[iso_weekday - 1]).capitalize()

    def duration(self, minutes: float) -> str:
        days, day_minutes = divmod(round(minutes), MINUTES_PER_DAY)
        hours, hour_minutes = divmod(day_minutes, MINUTES_PER_HOUR)
        counts = {"days": days, "hours": hours, "minutes": hour_minutes}
        parts = [
            self.translate(f"units.{unit}", count=count) for unit, count in counts.items() if count
        ]
        return " ".join(parts) or self.translate("units.minutes", count=0)

    def number(self, value: float) -> str:
        return _format_number(value, self.locale)

    def percent(self, fraction: float) -> str:
        return numbers.format_percent(fraction, "#,##0%", locale=self.locale)

    def _convert_to_local_date(self, value: dt.date) -> dt.date:
        return value.astimezone(self.time_zone).date() if isinstance(value, dt.datetime) else value


# The rows of a table share few dates and figures, and Babel takes longer than the rest of a row.
@lru_cache(maxsize=1024)
def _format_date(day: dt.date, pattern: str, locale: Locale) -> str:
    return dates.format_date(day, pattern, locale=locale)


@lru_cache(maxsize=1024)
def _format_number(value: float, locale: Locale) -> str:
    return numbers.format_decimal(value, "#,##0.#", locale=locale)
