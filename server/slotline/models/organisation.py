from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import Base


class SettingRow(Base):
    """One setting. A key without a row has the default of OrganisationSettings."""

    __tablename__ = "settings"
    __table_args__ = (
        # The trigger settings_check_time_zone validates the value of time_zone.
        CheckConstraint(
            "(key = 'min_minutes' AND value ~ '^[1-9][0-9]{0,4}$')"
            " OR (key = 'allow_overlap_pending' AND value IN ('true', 'false'))"
            " OR (key = 'help_contact' AND char_length(value) BETWEEN 1 AND 200)"
            r" OR (key = 'app_download_url' AND value ~ '^https://\S+$')"
            " OR key = 'time_zone'",
            name="known_key_and_valid_value",
        ),
    )

    key: Mapped[str] = mapped_column(primary_key=True)
    value: Mapped[str]
