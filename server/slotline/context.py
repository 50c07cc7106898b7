"""What routers hand to services."""

from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.accounts.password_queue import PasswordQueue
from slotline.accounts.sessions import SessionUser
from slotline.clock import Clock
from slotline.config import Settings
from slotline.database import Database
from slotline.write_rate import WriteCounter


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
