"""The table of people, and the forms that add and edit one."""

from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic import BaseModel

from slotline.console.dependencies import Page, Submission
from slotline.console.sections.people.access import AccessChoice, grant_access, list_access_methods
from slotline.core.schema_types import Id
from slotline.domains.accounts.queries import get_user, lock_users
from slotline.domains.accounts.schemas import UserChanges, UserFields
from slotline.domains.accounts.users import create_user, update_user
from slotline.domains.groups.queries import list_group_ids_of_user, list_groups
from slotline.domains.groups.service import set_user_groups
from slotline.domains.membership.holdings import list_solely_administered_resources
from slotline.domains.membership.people import (
    PeopleQuery,
    count_people,
    load_people_page,
    load_profile,
)

router = APIRouter()


class GroupSelection(BaseModel):
    group_ids: list[Id] = []


@router.get("")
async def show_people(page: Page, query: Annotated[PeopleQuery, Query()]) -> Response:
    return page.render(
        "people/index.html",
        query=query,
        table=await load_people_page(page.connection, query, page.now),
        counts=await count_people(page.connection, page.now),
        group_options=await _list_group_options(page),
    )


@router.get("/new")
async def show_new_person(page: Page) -> Response:
    return page.render(
        "people/new.html",
        group_options=await _list_group_options(page),
        methods=list_access_methods(page),
    )


@router.post("/new")
async def create_person(submission: Submission) -> Response:
    async with submission.begin() as context:
        user = await create_user(context, submission.parse(UserFields), credential=None)
        await set_user_groups(context, user.id, submission.parse(GroupSelection).group_ids)
        return await grant_access(submission, context, user.id, submission.parse(AccessChoice))


@router.get("/{user_id}")
async def show_person(page: Page, user_id: Id) -> Response:
    return page.render(
        "people/show.html",
        profile=await load_profile(page.connection, user_id, page.now),
        group_options=await _list_group_options(page),
        group_ids=await list_group_ids_of_user(page.connection, user_id),
        solely_administered=await list_solely_administered_resources(page.connection, [user_id]),
    )


@router.post("/{user_id}")
async def save_person(submission: Submission, user_id: Id) -> Response:
    async with submission.begin() as context:
        await lock_users(context.connection, [user_id])
        stored_values = dict(await get_user(context.connection, user_id))
        stored_values["group_ids"] = await list_group_ids_of_user(context.connection, user_id)
        submission.require_unchanged(stored_values)
        user = await update_user(context, user_id, submission.parse(UserChanges))
        await set_user_groups(context, user_id, submission.parse(GroupSelection).group_ids)
        return await submission.redirect(
            f"people/{user_id}", "people.saved", name=user.display_name
        )


async def _list_group_options(page: Page) -> list[tuple[int, str]]:
    return [(group.id, group.name) for group in await list_groups(page.connection)]
