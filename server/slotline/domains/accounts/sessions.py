"""Bearer tokens. Each is a signed reference to a session row, which can be revoked."""

from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.config import Settings
from slotline.core.database import Transaction
from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.accounts.schemas import Session
from slotline.domains.context import SessionUser, WriteContext
from slotline.models.accounts import SessionRow, UserRow

_ALGORITHM = "HS256"


IS_SESSION_VALID = UserRow.active & (SessionRow.expires_at > bindparam("now"))

_SELECT_SESSION_USER = (
    select(
        UserRow.id, UserRow.display_name, UserRow.role, UserRow.must_change_password, SessionRow.id
    )
    .join_from(SessionRow, UserRow)
    .where(SessionRow.id == bindparam("session_id"), IS_SESSION_VALID)
)


async def create_session(
    connection: Transaction, user_id: int, *, now: datetime, settings: Settings
) -> Session:
    session_id = uuid4()
    expires_at = _compute_expiry(now, settings)
    await connection.execute(
        insert(SessionRow),
        {"id": session_id, "user_id": user_id, "created_at": now, "expires_at": expires_at},
    )
    return _issue_token(session_id, user_id, expires_at, settings)


async def renew_session(context: WriteContext) -> Session:
    """Extend the caller's session.

    The row stays the same, so the previous token keeps working and a revocation ends both.
    """
    user = context.user
    expires_at = _compute_expiry(context.now, context.settings)
    result = await context.connection.execute(
        update(SessionRow).where(SessionRow.id == user.session_id).values(expires_at=expires_at)
    )
    if result.rowcount == 0:
        raise ApiError(ErrorCode.INVALID_TOKEN)
    return _issue_token(user.session_id, user.id, expires_at, context.settings)


def decode_session_id(token: str, settings: Settings) -> UUID:
    return _verify_token(token, settings.secret_key.get_secret_value())


async def load_session_user(
    connection: AsyncConnection, session_id: UUID, now: datetime
) -> SessionUser:
    result = await connection.execute(_SELECT_SESSION_USER, {"session_id": session_id, "now": now})
    row = result.first()
    if row is None:
        raise ApiError(ErrorCode.INVALID_TOKEN)
    return SessionUser(*row)


async def revoke_session(connection: Transaction, session_id: UUID) -> None:
    await connection.execute(delete(SessionRow).where(SessionRow.id == session_id))


def _compute_expiry(now: datetime, settings: Settings) -> datetime:
    return (now + timedelta(days=settings.session_days)).replace(microsecond=0)


def _issue_token(
    session_id: UUID, user_id: int, expires_at: datetime, settings: Settings
) -> Session:
    claims = {"sub": str(user_id), "jti": str(session_id), "exp": expires_at}
    token = jwt.encode(claims, _load_key(settings.secret_key.get_secret_value()), _ALGORITHM)
    return Session(token=token, user_id=user_id, expires_at=expires_at)


def _load_key(secret_key: str) -> jwt.Key:
    return jwt.Key.from_secret(secret_key, _ALGORITHM)


@lru_cache(maxsize=4096)
def _verify_token(token: str, secret_key: str) -> UUID:
    # The session row decides expiry and revocation, so this result never changes.
    try:
        claims = jwt.decode(
            token,
            _load_key(secret_key),
            [_ALGORITHM],
            options={"verify_exp": False, "require": ["jti"]},
        )
        return UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise ApiError(ErrorCode.INVALID_TOKEN) from error
