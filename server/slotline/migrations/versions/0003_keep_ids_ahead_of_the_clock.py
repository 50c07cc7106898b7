"""Keep notification and message ids ahead of the clock

A phone asks for the rows after the last id that it saw. Restoring a backup moves a sequence back,
which would hide new rows from that phone. So each INSERT first advances the sequence to the current
time in microseconds, which exceeds every id issued earlier and stays below 2^53 until 2255.
"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION advance_id_sequence() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE
            id_sequence regclass := pg_get_serial_sequence(TG_RELID::regclass::text, 'id');
            minimum_id bigint := extract(epoch FROM clock_timestamp()) * 1000000;
            -- More ids than other transactions can draw between nextval and setval below,
            -- so setval never moves the sequence back.
            margin CONSTANT bigint := 50000;
        BEGIN
            IF nextval(id_sequence) >= minimum_id THEN
                RETURN NULL;
            END IF;
            BEGIN
                PERFORM pg_advisory_xact_lock(id_sequence::oid::bigint);
                IF nextval(id_sequence) < minimum_id THEN
                    PERFORM setval(id_sequence, minimum_id + margin);
                END IF;
                -- Rolling this block back releases the lock at once, and does not undo setval.
                RAISE EXCEPTION 'release the advisory lock';
            EXCEPTION WHEN raise_exception THEN
                RETURN NULL;
            END;
        END $$
    """)
    for table in ("notifications", "messages"):
        op.execute(f"""
            CREATE TRIGGER {table}_advance_id_sequence BEFORE INSERT ON {table}
            FOR EACH STATEMENT EXECUTE FUNCTION advance_id_sequence()
        """)
