from typing import Any

from sqlalchemy import JSON, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.organisation import OrganisationSettings
from slotline.core.database import Transaction
from slotline.models.organisation import SettingRow

# A column that any query can add, to read the settings without another round trip.
SETTINGS_JSON = select(
    func.json_object_agg(SettingRow.key, SettingRow.value, type_=JSON)
).scalar_subquery()

_SELECT_SETTINGS = select(SETTINGS_JSON)


def parse_organisation_settings(values: dict[str, Any] | None) -> OrganisationSettings:
    return OrganisationSettings.model_validate(values or {})


async def load_organisation_settings(connection: AsyncConnection) -> OrganisationSettings:
    return parse_organisation_settings(await connection.scalar(_SELECT_SETTINGS))


async def save_setting(connection: Transaction, key: str, value: str | int | bool | None) -> None:
    """Store one setting. None restores its default."""
    if value is None:
        await connection.execute(delete(SettingRow).filter_by(key=key))
        return
    text = str(value).lower() if isinstance(value, bool) else str(value)
    await connection.execute(
        insert(SettingRow)
        .values(key=key, value=text)
        .on_conflict_do_update(index_elements=[SettingRow.key], set_={"value": text})
    )
