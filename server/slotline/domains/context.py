"""What routers hand to services."""

from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.clock import Clock
from slotline.core.config import Settings
from slotline.core.database import Database
from slotline.core.password_queue import PasswordQueue
from slotline.core.write_rate import WriteCounter
from slotline.domains.accounts.sessions import SessionUser


@dataclass(frozen=True, slots=True)
class AppContext:
    settings: Settings
    clock: Clock
    database: Database
    write_counter: WriteCounter = field(default_factory=WriteCounter)
    password_queue: PasswordQueue = field(default_factory=PasswordQueue)


@dataclass(frozen=True, slots=True)
class RequestContext:
    """An authenticated request, with the one connection that it uses."""

    connection: AsyncConnection
    user: SessionUser
    now: datetime
    settings: Settings
