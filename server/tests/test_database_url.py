import pytest
from pydantic import ValidationError
from sqlalchemy import make_url, text

from slotline.core.config import DatabaseSettings
from slotline.core.database import Database
from slotline.core.database_url import parse_database_url


@pytest.mark.parametrize(
    "option", ["connect_timeout=10", "channel_binding=prefer", "gssencmode=disable"]
)
async def test_url_with_a_supported_libpq_option_connects(database_url, option):
    url = make_url(database_url).update_query_string(option).render_as_string(hide_password=False)

    async with Database(url) as database, database.connect() as connection:
        assert await connection.scalar(text("SELECT 1")) == 1


def test_connect_timeout_is_honoured():
    assert parse_database_url("postgresql:///slotline?connect_timeout=9").timeout_seconds == 9


@pytest.mark.parametrize(
    "option", ["keepalives=1", "channel_binding=require", "connect_timeout=soon", "hostaddr=::1"]
)
def test_unsupported_libpq_option_is_refused_by_name(option):
    with pytest.raises(ValidationError, match=option.partition("=")[0]):
        DatabaseSettings(database_url=f"postgresql:///slotline?{option}")


async def test_session_settings_are_not_startup_parameters(database):
    """PgBouncer refuses a startup parameter that it does not track."""
    async with database.connect() as connection:
        names = await connection.scalars(
            text("SELECT name FROM pg_settings WHERE source = 'client'")
        )

    assert set(names) <= {"application_name", "client_encoding"}
