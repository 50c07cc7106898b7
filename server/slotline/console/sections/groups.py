"""Groups and their members."""

from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic import BaseModel

from slotline.console.dependencies import Page, Submission
from slotline.console.refusals import ConsoleError
from slotline.core.errors import ErrorCode
from slotline.core.schema_types import Id
from slotline.core.table_paging import TableQuery
from slotline.domains.groups import service
from slotline.domains.groups.queries import get_group, list_group_rules, load_groups_page
from slotline.domains.groups.schemas import GroupFields
from slotline.domains.membership.people import PeopleQuery, filter_members, load_people_page
from slotline.models.accounts import UserRow

router = APIRouter(prefix="/groups")


class UserSelection(BaseModel):
    user_ids: list[Id] = []


@router.get("")
async def show_groups(page: Page, query: Annotated[TableQuery, Query()]) -> Response:
    table = await load_groups_page(page.connection, query)
    return page.render("groups/index.html", query=query, table=table)


@router.get("/new")
async def show_new_group(page: Page) -> Response:
    return page.render("groups/new.html")


@router.post("/new")
async def create_group(submission: Submission) -> Response:
    async with submission.begin() as context:
        group = await service.create_group(context, submission.parse(GroupFields))
        return await submission.redirect(f"groups/{group.id}", "groups.created", name=group.name)


@router.get("/{group_id}")
async def show_group(page: Page, group_id: Id, query: Annotated[PeopleQuery, Query()]) -> Response:
    return page.render(
        "groups/show.html",
        group=await get_group(page.connection, group_id),
        rules=await list_group_rules(page.connection, group_id),
        query=query,
        table=await load_people_page(page.connection, query, page.now, filter_members(group_id)),
    )


@router.post("/{group_id}")
async def rename_group(submission: Submission, group_id: Id) -> Response:
    async with submission.begin() as context:
        submission.require_unchanged(dict(await get_group(context.connection, group_id)))
        group = await service.rename_group(context, group_id, submission.parse(GroupFields))
        return await submission.redirect(f"groups/{group_id}", "groups.renamed", name=group.name)


@router.get("/{group_id}/add")
async def show_group_candidates(
    page: Page, group_id: Id, query: Annotated[PeopleQuery, Query()]
) -> Response:
    is_candidate = UserRow.active & ~filter_members(group_id)
    return page.render(
        "groups/add.html",
        group=await get_group(page.connection, group_id),
        query=query,
        table=await load_people_page(page.connection, query, page.now, is_candidate),
    )


@router.post("/{group_id}/add")
async def add_group_members(submission: Submission, group_id: Id) -> Response:
    async with submission.begin() as context:
        count = await service.add_members(context, group_id, _read_selection(submission))
        return await submission.redirect(f"groups/{group_id}", "groups.added", count=count)


@router.post("/{group_id}/remove")
async def remove_group_members(submission: Submission, group_id: Id) -> Response:
    async with submission.begin() as context:
        count = await service.remove_members(context, group_id, _read_selection(submission))
        return await submission.redirect(f"groups/{group_id}", "groups.removed", count=count)


@router.get("/{group_id}/delete")
async def show_group_deletion(page: Page, group_id: Id) -> Response:
    return page.render(
        "groups/delete.html",
        group=await get_group(page.connection, group_id),
        rules=await list_group_rules(page.connection, group_id),
    )


@router.post("/{group_id}/delete")
async def delete_group(submission: Submission, group_id: Id) -> Response:
    async with submission.begin() as context:
        submission.require_unchanged(dict(await get_group(context.connection, group_id)))
        group = await service.delete_group(context, group_id)
        return await submission.redirect("groups", "groups.deleted", name=group.name)


def _read_selection(submission: Submission) -> list[int]:
    user_ids = submission.parse(UserSelection).user_ids
    if not user_ids:
        raise ConsoleError(ErrorCode.VALIDATION_FAILED, "groups.nobody_selected")
    return user_ids
