from tests.support.api import get_json


async def test_config_has_defaults(client, member):
    assert await get_json(client, member, "/config") == {
        "minMinutes": 15,
        "allowOverlapPending": True,
        "timeZone": "UTC",
        "mailEnabled": False,
    }


async def test_config_follows_the_settings_table(client, factory, member):
    await get_json(client, member, "/config")
    await factory.execute("INSERT INTO settings VALUES ('time_zone', 'Europe/Bucharest')")

    assert (await get_json(client, member, "/config"))["timeZone"] == "Europe/Bucharest"
