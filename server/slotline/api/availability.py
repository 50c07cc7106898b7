from typing import Annotated

from fastapi import APIRouter, Query

from slotline.api.dependencies import Reader
from slotline.core.schema_types import Id
from slotline.domains.availability import service
from slotline.domains.availability.schemas import (
    AvailabilityPage,
    AvailabilityQuery,
    SuggestionPage,
    SuggestionQuery,
)
from slotline.domains.availability.suggestions import suggest_slots

router = APIRouter(tags=["availability"])


@router.get("/availability")
async def list_availability(
    context: Reader, query: Annotated[AvailabilityQuery, Query()]
) -> AvailabilityPage:
    return AvailabilityPage(items=await service.list_availability(context, query), next_cursor=None)


@router.get("/resources/{resource_id}/suggestions")
async def list_suggestions(
    context: Reader, resource_id: Id, query: Annotated[SuggestionQuery, Query()]
) -> SuggestionPage:
    return SuggestionPage(items=await suggest_slots(context, resource_id, query), next_cursor=None)
