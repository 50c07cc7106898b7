from fastapi import APIRouter

from slotline.api.dependencies import AccountReader
from slotline.core.schema_types import ApiModel
from slotline.domains.organisation.service import load_organisation_settings

router = APIRouter(tags=["organisation"])


class Config(ApiModel):
    min_minutes: int
    allow_overlap_pending: bool
    time_zone: str
    mail_enabled: bool


@router.get("/config")
async def get_config(context: AccountReader) -> Config:
    organisation = await load_organisation_settings(context.connection)
    return Config(
        min_minutes=organisation.min_minutes,
        allow_overlap_pending=organisation.allow_overlap_pending,
        time_zone=organisation.time_zone.key,
        mail_enabled=context.settings.mail_enabled,
    )
