from slotline.web.assets import get_asset_path


async def test_a_stylesheet_is_cached_by_its_version(client):
    response = await client.get(get_asset_path("web.css"))

    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


async def test_a_package_is_served_as_one_stylesheet(client):
    response = await client.get("/assets/web.css")

    assert response.headers["content-type"].startswith("text/css")
    assert "--color-screen:" in response.text
    assert ".button {" in response.text


async def test_a_file_outside_the_static_directories_is_not_served(client):
    assert (await client.get("/assets/icons.toml")).status_code == 404
