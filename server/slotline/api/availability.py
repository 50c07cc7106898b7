from typing import Annotated

from fastapi import APIRouter, Query

from slotline.api.dependencies import Reader
from slotline.core.schema_types import Id
from slotline.domains.availability.schemas import SuggestionPage, SuggestionQuery
from slotline.domains.availability.suggestions import suggest_slots
from slotline.domains.reservations.changes import (
    AvailabilityPage,
    AvailabilityPageQuery,
    load_availability_page,
)

router = APIRouter(tags=["availability"])


@router.get("/availability")
async def list_availability(
    context: Reader, query: Annotated[AvailabilityPageQuery, Query()]
) -> AvailabilityPage:
    return await load_availability_page(context, query)


@router.get("/resources/{resource_id}/suggestions")
async def list_suggestions(
    context: Reader, resource_id: Id, query: Annotated[SuggestionQuery, Query()]
) -> SuggestionPage:
    return SuggestionPage(items=await suggest_slots(context, resource_id, query), next_cursor=None)
