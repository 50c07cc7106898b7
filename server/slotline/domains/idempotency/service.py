import hashlib
import json
from collections.abc import Awaitable, Callable
from typing import Any, TypeVar

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.core.schema_types import ApiModel
from slotline.domains.context import WriteContext
from slotline.models.idempotency import IdempotencyKeyRow

ResponseT = TypeVar("ResponseT", bound=ApiModel)

_INSERT_KEY = insert(IdempotencyKeyRow).on_conflict_do_nothing().returning(IdempotencyKeyRow.key)
_SELECT_KEY = select(IdempotencyKeyRow.request_hash, IdempotencyKeyRow.response_json).where(
    IdempotencyKeyRow.user_id == bindparam("user_id"), IdempotencyKeyRow.key == bindparam("key")
)


async def run_idempotent(
    context: WriteContext,
    key: str | None,
    body: ApiModel,
    response_type: type[ResponseT],
    operation: Callable[[], Awaitable[ResponseT]],
) -> ResponseT:
    """Run `operation`, or return the response already stored under `key`.

    The key is inserted last, so a first attempt costs one extra statement. A repeat fails, on
    that insert or on a rule that its own first attempt now violates; it is then rolled back.
    """
    if key is None:
        return await operation()

    connection = context.connection
    identity = {"user_id": context.user.id, "key": key}
    request_hash = _hash_request(body)
    try:
        response = await operation()
        row = {
            **identity,
            "request_hash": request_hash,
            "response_json": response.model_dump_json(),
            "created_at": context.now,
        }
        if await connection.scalar(_INSERT_KEY, row) is None:
            raise _build_reuse_error()
        return response
    except ApiError as error:
        # A caller who has lost their access must not read the stored response either.
        if error.code == ErrorCode.FORBIDDEN:
            raise
        await connection.rollback()
        stored = (await connection.execute(_SELECT_KEY, identity)).first()
        if stored is None:
            raise
        if stored.request_hash != request_hash:
            raise _build_reuse_error(_find_created_ids(stored.response_json)) from None
        return response_type.model_validate_json(stored.response_json)


def _hash_request(body: ApiModel) -> bytes:
    return hashlib.sha256(f"{type(body).__name__}:{body.model_dump_json()}".encode()).digest()


def _find_created_ids(response_json: str) -> dict[str, Any]:
    """Name the reservation, or the first of the series, that a stored response created."""
    response = json.loads(response_json)
    if "seriesId" not in response:
        return {}
    first = response.get("items", [response])[0]
    return {"reservationId": first["id"], "seriesId": response["seriesId"]}


def _build_reuse_error(params: dict[str, Any] | None = None) -> InvalidFieldError:
    return InvalidFieldError(
        "Idempotency-Key",
        FieldErrorCode.IDEMPOTENCY_KEY_REUSED,
        "This Idempotency-Key was already used with another request body",
        params,
    )
