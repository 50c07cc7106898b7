from slotline.models.waitlist import WaitlistEntryRow
from tests.support.clock import parse_time


async def create_waitlist_entry(factory, resource, user, start="10:00", end="11:00"):
    return await factory.insert_row(
        WaitlistEntryRow,
        resource_id=resource.id,
        user_id=user.id,
        start_at=parse_time(start),
        end_at=parse_time(end),
    )
