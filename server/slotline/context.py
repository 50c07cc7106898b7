"""What routers hand to services."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.accounts.sessions import SessionUser
from slotline.clock import Clock
from slotline.config import Settings
from slotline.database import Database


@dataclass(frozen=True, slots=True)
class AppContext:
    settings: Settings
    clock: Clock
    database: Database


@dataclass(frozen=True, slots=True)
class RequestContext:
    """An authenticated request, with the one connection that it uses."""

    connection: AsyncConnection
    user: SessionUser
    now: datetime
    settings: Settings
