"""The settings that apply to every resource."""

from zoneinfo import ZoneInfo

from pydantic import BaseModel, ConfigDict, Field


class OrganisationSettings(BaseModel):
    """The settings table. Each attribute is named for its key."""

    model_config = ConfigDict(frozen=True, extra="forbid")

    min_minutes: int = Field(default=15, ge=1, le=99_999)
    allow_overlap_pending: bool = True
    time_zone: ZoneInfo = Field(default_factory=lambda: ZoneInfo("UTC"))
    help_contact: str | None = None
    app_download_url: str | None = None
