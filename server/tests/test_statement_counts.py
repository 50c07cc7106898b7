"""No route runs more SQL statements for more rows."""

import asyncio
import json

from benchmarks.dataset import Dataset, generate_data
from benchmarks.route_cases import CASE_NAMES, RouteCases
from benchmarks.scenario import LARGE_INPUT, SMALL_INPUT
from benchmarks.servers import SECRET_KEY
from slotline.core.config import Settings
from slotline.migrations.upgrade import upgrade_database
from tests.support.application import OPENAPI_PATH, create_client, open_app
from tests.support.databases import create_temporary_database
from tests.support.statements import StatementCounter

FEW_ROWS = Dataset(
    resource_count=1,
    user_count=6,
    administrator_count=2,
    reservations_per_resource=40,
    messages_per_resource=1,
    day_count=400,
)
MANY_ROWS = Dataset(
    resource_count=12,
    user_count=40,
    administrator_count=2,
    reservations_per_resource=400,
    messages_per_resource=60,
    day_count=400,
)


async def count_statements(settings, dataset, size):
    """Return the statement count of each case."""
    await generate_data(settings.database_url, dataset)

    counts = {}
    async with open_app(settings) as app, create_client(app) as client:
        counter = StatementCounter(app.state.context.database)
        cases = RouteCases(client, settings.database_url, dataset, size)
        for name in CASE_NAMES:
            request = await getattr(cases, name)()
            counter.take_count()
            (await client.send(request)).raise_for_status()
            counts[name] = counter.take_count()
    return counts


def count_on_new_database(dataset, size, media_directory):
    with create_temporary_database() as url:
        upgrade_database(url)
        settings = Settings(
            database_url=url, secret_key=SECRET_KEY, media_directory=media_directory
        )
        return asyncio.run(count_statements(settings, dataset, size))


def test_statement_counts_do_not_grow_with_row_counts(tmp_path):
    counts_for_few_rows = count_on_new_database(FEW_ROWS, SMALL_INPUT, tmp_path)

    counts_for_many_rows = count_on_new_database(MANY_ROWS, LARGE_INPUT, tmp_path)

    assert counts_for_few_rows["list_reservations"] == 2
    assert counts_for_many_rows == counts_for_few_rows


def test_every_route_has_a_case():
    paths = json.loads(OPENAPI_PATH.read_text())["paths"]
    operation_ids = {item["operationId"] for path in paths.values() for item in path.values()}

    assert operation_ids - set(CASE_NAMES) == set()
