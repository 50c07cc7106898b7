"""Invites everyone who has neither chosen a password nor has an open invitation."""

from typing import Annotated

from fastapi import APIRouter, Query, Response

from slotline.console.dependencies import Page, Submission
from slotline.domains.invitations.service import invite_users, list_uninvited_user_ids
from slotline.domains.membership.people import PeopleQuery, load_people_page

router = APIRouter()


@router.get("/invite")
async def show_uninvited_people(page: Page, query: Annotated[PeopleQuery, Query()]) -> Response:
    uninvited = PeopleQuery(status="new", sort=query.sort, page=query.page)
    return page.render(
        "people/invite.html",
        table=await load_people_page(page.connection, uninvited, page.now),
        user_ids=await list_uninvited_user_ids(page.connection, page.now),
        has_public_url=page.settings.public_url is not None,
        mail_enabled=page.settings.mail_enabled,
    )


@router.post("/invite")
async def invite_people(submission: Submission) -> Response:
    async with submission.begin() as context:
        user_ids = await list_uninvited_user_ids(context.connection, context.now)
        submission.require_unchanged({"user_ids": user_ids})
        links = await invite_users(context, user_ids)
        if any(link.url for link in links):
            return await submission.render_secret("people/links.html", "people", links=links)
        return await submission.redirect("people", "people.invite.emailed", count=len(links))
