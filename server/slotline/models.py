"""Imports every models module, so that `metadata` describes the whole schema."""

import slotline.accounts.models
import slotline.blackouts.models
import slotline.idempotency.models
import slotline.mail.models
import slotline.messages.models
import slotline.notifications.models
import slotline.organisation.models
import slotline.reservations.models
import slotline.resources.models  # noqa: F401
from slotline.orm import Base

metadata = Base.metadata
