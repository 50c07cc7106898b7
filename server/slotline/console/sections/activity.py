from collections.abc import Mapping
from contextlib import suppress
from datetime import datetime
from functools import partial
from typing import Annotated, get_args

from fastapi import APIRouter, Query, Response

from slotline.console.dependencies import Page
from slotline.domains.activity.listing import ActivityQuery, SubjectType, list_activity
from slotline.web.formatting import Formatter

router = APIRouter(prefix="/activity")

MAX_LISTED_ITEMS = 10
_TIME_FIELDS = ("start", "end")
# These hold one of a few codes, which have translations. Other text is the users' own.
_CODE_FIELDS = ("role", "approval")


@router.get("")
async def show_activity(page: Page, query: Annotated[ActivityQuery, Query()]) -> Response:
    formatter = Formatter(page.translate, page.organisation.time_zone)
    return page.render(
        "activity/index.html",
        query=query,
        subject_types=get_args(SubjectType),
        table=await list_activity(page.connection, query),
        format_detail=partial(format_detail, formatter),
    )


def format_detail(formatter: Formatter, field: str, value: object) -> str:
    translate = formatter.translate
    if value is None or value in ("", []):
        return translate("activity.no_value")
    if isinstance(value, bool):
        return translate("common.yes" if value else "common.no")
    if isinstance(value, Mapping):
        value = list(value.values())
    if isinstance(value, list):
        text = ", ".join(format_detail(formatter, field, item) for item in value[:MAX_LISTED_ITEMS])
        omitted_count = len(value) - MAX_LISTED_ITEMS
        if omitted_count > 0:
            return translate("common.and_more", names=text, count=omitted_count)
        return text
    if field in _CODE_FIELDS and f"activity.values.{value}" in translate:
        return translate(f"activity.values.{value}")
    if field in _TIME_FIELDS:
        with suppress(ValueError):
            return formatter.date_time(datetime.fromisoformat(str(value)))
    return str(value)
