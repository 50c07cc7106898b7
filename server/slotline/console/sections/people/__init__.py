from fastapi import APIRouter

from slotline.console.sections.people import access, accounts, deactivation, invitations

router = APIRouter()
# "/invite" comes before "/{user_id}", which would match it too.
for module in (invitations, accounts, access, deactivation):
    router.include_router(module.router, prefix="/people")
