from contextlib import asynccontextmanager

import pytest

from tests.support.application import create_client, open_app
from tests.support.slapd import Slapd


@pytest.fixture
async def slapd(tmp_path_factory):
    async with Slapd(tmp_path_factory.mktemp("slapd")) as server:
        yield server


@pytest.fixture
def settings(settings, slapd):
    return settings.model_copy(update=slapd.get_settings())


@pytest.fixture
def radu_dn(slapd):
    return slapd.add_person("Radu Stan", uid="radu", mail="radu@example.test")


@pytest.fixture
def open_client(settings, clock, database):
    """Open a client of a server with other settings."""

    @asynccontextmanager
    async def open_with_settings(**values):
        async with (
            open_app(settings.model_copy(update=values), clock) as app,
            create_client(app) as client,
        ):
            yield client

    return open_with_settings
