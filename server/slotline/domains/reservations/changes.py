"""Adds changed reservations to a response whose other content the change has altered."""

from slotline.core.pagination import MAX_PAGE_SIZE, Page
from slotline.domains.availability.schemas import Availability, AvailabilityQuery
from slotline.domains.availability.service import list_availability
from slotline.domains.context import RequestContext
from slotline.domains.reservations.queries import list_reservations
from slotline.domains.reservations.schemas import (
    ChangeQuery,
    ChangeResult,
    Reservation,
    ReservationQuery,
)


class AvailabilityPageQuery(ChangeQuery, AvailabilityQuery):
    pass


class AvailabilityPage(ChangeResult, Page[Availability]):
    pass


async def load_changed_reservations(
    context: RequestContext, query: ChangeQuery
) -> list[Reservation] | None:
    """Call it before the other reads, so that their results are at least as recent."""
    if not query.changed_id:
        return None
    reservation_query = ReservationQuery(id=query.changed_id, limit=MAX_PAGE_SIZE)
    return (await list_reservations(context, reservation_query)).items


async def load_availability_page(
    context: RequestContext, query: AvailabilityPageQuery
) -> AvailabilityPage:
    changed_reservations = await load_changed_reservations(context, query)
    return AvailabilityPage(
        items=await list_availability(context, query),
        next_cursor=None,
        changed_reservations=changed_reservations,
    )
