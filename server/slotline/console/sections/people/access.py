"""Gives a person a way to sign in, and signs them out."""

from typing import Literal

from fastapi import APIRouter, Response
from pydantic import BaseModel

from slotline.console.dependencies import ConsoleRequest, Page, Submission
from slotline.console.refusals import ConsoleError
from slotline.core.errors import ErrorCode
from slotline.core.schema_types import Id
from slotline.domains.accounts.credentials import (
    create_credential,
    set_password,
    set_sign_in_method,
    sign_out_user,
)
from slotline.domains.accounts.queries import get_user
from slotline.domains.accounts.schemas import User
from slotline.domains.context import OperatorContext
from slotline.domains.invitations.links import can_email_links
from slotline.domains.invitations.service import invite_users, issue_reset_link
from slotline.domains.membership.people import load_profile

AccessMethod = Literal["email", "link", "password", "directory"]

router = APIRouter()


class AccessChoice(BaseModel):
    method: AccessMethod


@router.get("/{user_id}/access")
async def show_access_choice(page: Page, user_id: Id) -> Response:
    profile = await load_profile(page.connection, user_id, page.now)
    methods = list_access_methods(page, profile.user)
    return page.render("people/access.html", profile=profile, methods=methods)


@router.post("/{user_id}/access")
async def submit_access_choice(submission: Submission, user_id: Id) -> Response:
    async with submission.begin() as context:
        submission.require_unchanged(dict(await get_user(context.connection, user_id)))
        return await grant_access(submission, context, user_id, submission.parse(AccessChoice))


@router.get("/{user_id}/sign-out")
async def show_person_sign_out(page: Page, user_id: Id) -> Response:
    profile = await load_profile(page.connection, user_id, page.now)
    return page.render("people/sign_out.html", profile=profile)


@router.post("/{user_id}/sign-out")
async def sign_out_person(submission: Submission, user_id: Id) -> Response:
    async with submission.begin() as context:
        session_count = await sign_out_user(context, user_id)
        return await submission.redirect(
            f"people/{user_id}", "people.sign_out.done", count=session_count
        )


def list_access_methods(request: ConsoleRequest, user: User | None = None) -> list[AccessMethod]:
    """Return the methods that can work for `user`, or for a new person, with the best first."""
    is_self = user is not None and user.id == request.operator.id
    is_available: dict[AccessMethod, bool] = {
        # An operator who is not in the directory would lock themselves out.
        "directory": request.settings.directory_enabled and not is_self,
        "email": can_email_links(request.settings) and (user is None or user.email is not None),
        "link": request.settings.public_url is not None,
        "password": True,
    }
    methods = [method for method, available in is_available.items() if available]
    if user is not None and not user.is_directory_user:
        # The reset of a local password must not move the account to the directory by default.
        methods.sort(key=lambda method: method == "directory")
    return methods


async def grant_access(
    submission: Submission, context: OperatorContext, user_id: int, choice: AccessChoice
) -> Response:
    """Answer with the secret to hand over, or with the person's page if there is none."""
    user = await get_user(context.connection, user_id)
    # Without an address, "email" becomes a link to hand over.
    if choice.method != "email" and choice.method not in list_access_methods(submission, user):
        raise ConsoleError(ErrorCode.VALIDATION_FAILED, "errors.stale_form")
    await set_sign_in_method(context, [user_id], is_directory_user=choice.method == "directory")
    person_path = f"people/{user_id}"
    if choice.method == "directory":
        return await submission.redirect(
            person_path, "people.access.uses_directory", name=user.display_name
        )
    if choice.method == "password":
        credential = await create_credential(None)
        await set_password(context, user_id, credential)
        return await submission.render_secret(
            "people/password.html",
            person_path,
            user=user,
            password=credential.one_time_password,
            public_url=submission.settings.public_url,
        )

    by_email = choice.method == "email"
    if (await load_profile(context.connection, user_id, context.now)).status == "active":
        link = await issue_reset_link(context, user_id, by_email=by_email)
    else:
        [link] = await invite_users(context, [user_id], by_email=by_email)
    if link.url is None:
        return await submission.redirect(person_path, "people.access.emailed", email=link.email)
    return await submission.render_secret("people/links.html", person_path, links=[link])
