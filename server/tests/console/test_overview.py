from datetime import timedelta

from slotline.models.resources import ResourceRow


async def test_a_new_server_starts_by_asking_for_the_time_zone(browser, factory):
    # The first migration stores this row.
    await factory.set_setting("time_zone", "UTC")

    page = await browser.open("")

    assert len(page.select("ol li:first-child select[name=time_zone]")) == 1


async def test_saving_the_time_zone_completes_its_step(browser):
    page = await browser.submit(await browser.open(""), "Save", time_zone="Europe/Bucharest")

    assert page.list_texts("ol li")[0] == "Choose the time zone Europe/Bucharest Done"


async def test_the_set_up_list_goes_when_it_is_complete(browser, factory, admin):
    await factory.set_setting("time_zone", "Europe/Bucharest")

    assert "Set up Slotline" not in (await browser.open("")).text


async def test_an_organisation_that_books_in_utc_is_not_asked_again(browser, admin, reservation):
    assert "Set up Slotline" not in (await browser.open("")).text


async def test_the_figures_describe_this_moment(browser, factory, clock, resource, member):
    await factory.create_resource()
    await factory.create_reservation(resource, member, "10:00", "12:00", status="approved")
    await factory.create_reservation(resource, member, "14:00", "15:00")
    clock.advance(hours=27)
    await browser.start_session(factory, await factory.create_user(is_operator=True))

    page = await browser.open("")

    assert page.list_texts(".stat strong") == ["1 of 2", "1", "2 h", "3"]


async def test_a_resource_without_an_administrator_links_to_its_remedy(browser, reservation):
    page = await browser.open("")

    assert "Boardroom has no administrator 1 request is waiting" in page.text
    link = page.find_control("a", "Assign")["href"]
    assert link.endswith(f"resources/{reservation.resource_id}/administrators")


async def test_an_instant_resource_needs_no_administrator(browser, factory, resource):
    await factory.update_row(ResourceRow, resource.id, approval="automatic")

    assert "has no administrator" not in (await browser.open("")).text


async def test_an_old_request_leads_to_the_queue(browser, factory, clock, resource, member, admin):
    await factory.create_reservation(resource, member, created_at=clock() - timedelta(hours=49))

    page = await browser.open("")

    assert "1 request is over 48 hours old Boardroom" in page.text
    assert [row[1] for row in (await browser.click(page, "Open")).rows] == ["Boardroom"]


async def test_a_failed_check_needs_attention(browser, settings):
    settings.media_directory.write_text("not a directory")
    await browser.open("settings/checks")

    assert "Photos have a problem" in (await browser.open("")).text
