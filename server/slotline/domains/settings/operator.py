import re
from typing import Annotated

from pydantic import AfterValidator

from slotline.booking.organisation import OrganisationSettings
from slotline.core.operator_fields import SINGLE_LINE
from slotline.core.schema_types import EMPTY_AS_NONE, constrain_text
from slotline.domains.activity.service import diff_fields, record_activity
from slotline.domains.context import OperatorContext
from slotline.domains.notifications.sending import send_notifications
from slotline.domains.organisation.service import load_organisation_settings, save_setting
from slotline.domains.schedules.policies import lock_resources
from slotline.domains.waitlist.offers import SELECT_AWAITED_RESOURCE_IDS, claim_freed_slots


def _require_https(url: str | None) -> str | None:
    if url is not None and not re.fullmatch(r"https://[^\s/]+\S*", url):
        raise ValueError("expected an address that starts with https://")
    return url


class SettingChanges(OrganisationSettings):
    """Only the fields that are set change. Empty text removes a setting."""

    help_contact: (
        Annotated[str, constrain_text(max_length=200), SINGLE_LINE, EMPTY_AS_NONE] | None
    ) = None
    app_download_url: (
        Annotated[
            str, constrain_text(max_length=500), EMPTY_AS_NONE, AfterValidator(_require_https)
        ]
        | None
    ) = None


async def update_settings(
    context: OperatorContext, changes: SettingChanges
) -> OrganisationSettings:
    connection = context.connection
    before = await load_organisation_settings(connection)
    values = changes.model_dump(mode="json", exclude_unset=True)
    for key, value in values.items():
        await save_setting(connection, key, value)
    if differences := diff_fields(before.model_dump(mode="json"), values):
        await record_activity(context, "setting.update", details=differences)
        awaited_ids = list(await connection.scalars(SELECT_AWAITED_RESOURCE_IDS))
        await lock_resources(connection, awaited_ids)
        offers = await claim_freed_slots(context, awaited_ids)
        await send_notifications(context, offers)
    return await load_organisation_settings(connection)
