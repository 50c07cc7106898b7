import pytest

DAY_PATH = "schedule?day=2027-02-02"


def get_position(page, selector):
    """Return the left edge, the width and the top of each block."""
    return [
        (block.parent["x"], block.parent["width"], block.parent["y"])
        for block in page.select(f".lane {selector}")
    ]


async def test_a_reservation_lies_at_its_local_time(browser, factory, approved_reservation):
    await factory.set_setting("time_zone", "Europe/Bucharest")

    page = await browser.open(DAY_PATH)

    assert get_position(page, ".lane-approved") == [("33.33%", "8.34%", "0")]


async def test_a_block_names_its_owner_time_and_status(browser, reservation):
    [block] = (await browser.open(DAY_PATH)).select(".lane .lane-pending")

    assert block["aria-label"] == "Maria Member, Tue, 2 Feb 2027, 10:00–11:00, Pending"


@pytest.mark.parametrize(
    ("start", "end", "expected"),
    [
        ("05:30", "06:00", ("04", "20")),
        ("21:00", "2027-02-03T09:00:00Z", ("08", "22")),
        ("2027-02-01T22:00:00Z", "06:00", ("04", "20")),
        ("2027-02-01T09:00:00Z", "2027-02-03T09:00:00Z", ("08", "20")),
    ],
)
async def test_the_axis_widens_until_a_reservation_shows(
    browser, factory, resource, member, start, end, expected
):
    await factory.create_reservation(resource, member, start, end)

    hours = (await browser.open(DAY_PATH)).list_texts(".lane-axis span")

    assert (hours[0], hours[-1]) == expected


async def test_overlapping_requests_are_stacked_and_the_rest_counted(
    browser, factory, resource, member
):
    for _ in range(6):
        await factory.create_reservation(resource, member)

    page = await browser.open(DAY_PATH)

    assert [top for _, _, top in get_position(page, ".lane-pending")] == ["0", "36", "72", "108"]
    assert "2 more" in page.text


async def test_a_blackout_shows_its_reason(browser, factory, resource):
    await factory.create_blackout(resource, reason="New carpet")

    assert "Closed: New carpet" in (await browser.open(DAY_PATH)).text


async def test_the_search_ignores_case_and_diacritics(browser, factory, resource):
    await factory.create_resource(name="Sala de Ședințe")

    page = await browser.submit(await browser.open("schedule"), "Search", search="şedinte SALA")

    assert page.list_texts(".lane-name") == ["Sala de Ședințe"]


async def test_a_week_shows_an_overnight_reservation_on_both_days(
    browser, factory, resource, member
):
    await factory.create_reservation(resource, member, "22:00", "2027-02-03T06:00:00Z")

    page = await browser.click(await browser.open(DAY_PATH), "Boardroom")

    counts = [len(lane.select(".lane-pending")) for lane in page.select(".lane")]
    assert counts == [0, 1, 1, 0, 0, 0, 0]


async def test_a_server_without_resources_offers_to_add_one(browser):
    assert "No resources yet" in (await browser.open("schedule")).text
