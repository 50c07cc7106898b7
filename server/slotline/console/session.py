"""The console's session cookie and form tokens.

A console session is a row of `sessions`, so whatever signs a user out also ends it. Its cookie is
not a JWT, so the API refuses it, and a bearer token is not a valid cookie.
"""

import hmac
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, insert, select
from starlette.responses import Response

from slotline.booking.organisation import OrganisationSettings
from slotline.core.config import Settings
from slotline.core.database import Transaction
from slotline.domains.accounts.sessions import IS_SESSION_VALID
from slotline.domains.context import AppContext, SessionUser
from slotline.domains.organisation.service import SETTINGS_JSON, parse_organisation_settings
from slotline.models.accounts import SessionRow, UserRow
from slotline.models.console import ConsoleSubmissionRow

SESSION_COOKIE = "slotline_console"
SESSION_LIFETIME = timedelta(hours=12)

_UNREAD_MESSAGES = (
    select(ConsoleSubmissionRow.message)
    .where(ConsoleSubmissionRow.session_id == SessionRow.id, ConsoleSubmissionRow.is_message_unread)
    .scalar_subquery()
)
_SELECT_SESSION = (
    select(
        UserRow.id,
        UserRow.display_name,
        UserRow.role,
        UserRow.must_change_password,
        SETTINGS_JSON.label("settings"),
        func.array(_UNREAD_MESSAGES).label("messages"),
    )
    .join_from(SessionRow, UserRow)
    .where(SessionRow.id == bindparam("session_id"), IS_SESSION_VALID, UserRow.is_operator)
)


@dataclass(frozen=True, slots=True)
class ConsoleSession:
    operator: SessionUser
    organisation: OrganisationSettings
    unread_messages: list[str]


async def create_console_session(
    transaction: Transaction, user_id: int, now: datetime, settings: Settings
) -> str:
    """Return the value of the new session's cookie."""
    session_id = uuid4()
    await transaction.execute(
        insert(SessionRow).values(
            id=session_id, user_id=user_id, created_at=now, expires_at=now + SESSION_LIFETIME
        )
    )
    return _sign(session_id.hex, "session", settings)


async def find_console_session(app: AppContext, cookie: str) -> ConsoleSession | None:
    signed_id = _unsign(cookie, "session", app.settings)
    if signed_id is None:
        return None
    session_id = UUID(signed_id)
    async with app.database.connect() as connection:
        parameters = {"session_id": session_id, "now": app.clock()}
        row = (await connection.execute(_SELECT_SESSION, parameters)).first()
    if row is None:
        return None
    operator = SessionUser(row.id, row.display_name, row.role, row.must_change_password, session_id)
    return ConsoleSession(operator, parse_organisation_settings(row.settings), row.messages)


def create_form_token(cookie: str, settings: Settings) -> str:
    """Return a CSRF token that is valid only with `cookie`. No two are equal."""
    return _sign(secrets.token_hex(16), f"form {cookie}", settings)


def is_form_token_valid(token: str, cookie: str, settings: Settings) -> bool:
    return bool(cookie) and _unsign(token, f"form {cookie}", settings) is not None


def set_console_cookie(response: Response, name: str, value: str, max_age: timedelta) -> None:
    """Call it only from a route directly under /console.

    The cookie has no Path, so the browser limits it to that route's directory, which includes a
    proxy's sub-path.
    """
    response.set_cookie(
        name,
        value,
        max_age=int(max_age.total_seconds()),
        path=None,
        secure=True,
        httponly=True,
        samesite="lax",
    )


def compute_signature(text: str, settings: Settings) -> bytes:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"console {text}".encode(), "sha256")


def _sign(value: str, purpose: str, settings: Settings) -> str:
    return f"{value}.{compute_signature(f'{purpose} {value}', settings).hex()}"


def _unsign(signed_value: str, purpose: str, settings: Settings) -> str | None:
    value = signed_value.partition(".")[0]
    expected = _sign(value, purpose, settings)
    return value if hmac.compare_digest(signed_value.encode(), expected.encode()) else None
