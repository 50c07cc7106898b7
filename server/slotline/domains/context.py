"""What the interfaces hand to use cases."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.clock import Clock
from slotline.core.config import CommandSettings, Settings
from slotline.core.database import Database, Transaction
from slotline.core.password_queue import PasswordQueue
from slotline.core.write_rate import WriteCounter
from slotline.models.accounts import Role


class SessionUser(NamedTuple):
    id: int
    display_name: str
    role: Role
    must_change_password: bool
    session_id: UUID


@dataclass(frozen=True, slots=True)
class AppContext:
    """For jobs, and for use cases that hold no connection during slow work."""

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


@dataclass(frozen=True, slots=True)
class WriteContext(RequestContext):
    """An authenticated request in a transaction, which commits before the response."""

    connection: Transaction

    @property
    def actor_id(self) -> int:
        return self.user.id


@dataclass(frozen=True, slots=True)
class OperatorContext:
    """A command or a console request, in a transaction."""

    connection: Transaction
    now: datetime
    settings: CommandSettings
    # The operator who is signed in to the console, or None in a command.
    operator_id: int | None = None

    @property
    def actor_id(self) -> int | None:
        return self.operator_id


AnyWriteContext = WriteContext | OperatorContext
