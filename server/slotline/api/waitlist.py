from fastapi import APIRouter

from slotline.api.dependencies import Reader, Writer
from slotline.core.schema_types import Id
from slotline.domains.waitlist import service
from slotline.domains.waitlist.schemas import WaitlistEntry, WaitlistEntryCreate, WaitlistPage

router = APIRouter(prefix="/waitlist", tags=["waitlist"])


@router.get("")
async def list_waitlist_entries(context: Reader) -> WaitlistPage:
    """The caller's entries that have not ended, by start."""
    return WaitlistPage(items=await service.list_entries(context), next_cursor=None)


@router.post("", status_code=201)
async def create_waitlist_entry(context: Writer, body: WaitlistEntryCreate) -> WaitlistEntry:
    """Ask for one `slot_available` notification when this time can be booked."""
    return await service.create_entry(context, body)


@router.delete("/{entry_id}", status_code=204)
async def delete_waitlist_entry(context: Writer, entry_id: Id) -> None:
    await service.delete_entry(context, entry_id)
