"""Keeps a restored database from issuing an id or a version that a phone already holds.

A restore moves every counter back, and nothing records how far it had come. So the counters move
on to a value that is derived from the time, and that grows faster than they do.
"""

from sqlalchemy import delete, insert, select, text

from slotline.core.database import Transaction
from slotline.models.database_identity import DatabaseIdentityRow

# pg_restore creates the tables anew, under other object ids or in another cluster.
_SELECT_FINGERPRINT = text(
    "SELECT system_identifier || '/' || 'reservations'::regclass::oid FROM pg_control_system()"
)
_ELAPSED_SECONDS = "extract(epoch FROM now() - '2026-01-01Z')"
_ADVANCE_IDS = text(f"""
    SELECT setval(id_sequence, greatest(nextval(id_sequence), ({_ELAPSED_SECONDS} * 1000)::bigint))
    FROM information_schema.columns,
        pg_get_serial_sequence(quote_ident(table_name), column_name) AS id_sequence
    WHERE table_schema = current_schema() AND is_identity = 'YES'
""")
_ADVANCE_VERSIONS = text(f"""
    UPDATE reservations SET version = greatest(version, {_ELAPSED_SECONDS}::integer)
    WHERE status = 'pending' OR (status = 'approved' AND end_at > now())
""")


async def advance_counters_after_restore(transaction: Transaction, *, is_new: bool) -> None:
    """`is_new` tells that the tables were just created, so that no id was ever issued."""
    # Hosts that upgrade at the same time run one after the other.
    await transaction.execute(text("LOCK TABLE database_identity"))
    fingerprint = await transaction.scalar(_SELECT_FINGERPRINT)
    recorded_fingerprint = await transaction.scalar(select(DatabaseIdentityRow.fingerprint))
    if fingerprint == recorded_fingerprint:
        return
    # A database without a recorded fingerprint may be a restored one too.
    if not is_new:
        await transaction.execute(_ADVANCE_IDS)
    if recorded_fingerprint is not None:
        await transaction.execute(_ADVANCE_VERSIONS)
    await transaction.execute(delete(DatabaseIdentityRow))
    await transaction.execute(insert(DatabaseIdentityRow).values(fingerprint=fingerprint))
