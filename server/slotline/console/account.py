"""Signing in and out, and the operator's own password and language."""

import secrets
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response

from slotline.console.dependencies import Page, Submission
from slotline.console.guards import authenticate_operator, read_verified_form
from slotline.console.refusals import ConsoleError
from slotline.console.rendering import build_redirect, render_console_page
from slotline.console.session import (
    SESSION_COOKIE,
    SESSION_LIFETIME,
    create_console_session,
    set_console_cookie,
)
from slotline.core.errors import ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.core.schema_types import ApiModel
from slotline.domains.accounts.schemas import LoginRequest, PasswordChange
from slotline.domains.accounts.service import change_password
from slotline.domains.accounts.sessions import revoke_session
from slotline.domains.accounts.sign_in import begin_sign_in
from slotline.models.accounts import Language
from slotline.web.client_address import ClientAddress
from slotline.web.dependencies import App
from slotline.web.languages import LANGUAGE_COOKIE, negotiate_language

# Binds the sign-in form's CSRF token to one browser, which has no session yet.
SIGN_IN_COOKIE = "slotline_sign_in"
COOKIE_LIFETIME = timedelta(days=365)

# A path inside the console: it has no dot, so it cannot leave.
NextPath = Annotated[str, Query(alias="next", pattern=r"^[a-z0-9/_-]*(\?[!-~]*)?$")]

public_router = APIRouter()
# Open to an operator who has yet to replace a one-time password.
router = APIRouter(dependencies=[Depends(authenticate_operator)])


class LanguageChoice(ApiModel):
    language: Language


@public_router.get("/sign-in")
async def show_sign_in(request: Request, next_path: NextPath = "") -> Response:
    cookie = request.cookies.get(SIGN_IN_COOKIE) or secrets.token_hex(16)
    response = render_console_page(
        request, "account/sign_in.html", {"next_path": next_path}, token_cookie=cookie
    )
    set_console_cookie(response, SIGN_IN_COOKIE, cookie, COOKIE_LIFETIME)
    return response


@public_router.post("/sign-in")
async def sign_in(
    request: Request, app: App, client_address: ClientAddress, next_path: NextPath = ""
) -> Response:
    form = await read_verified_form(request, app, SIGN_IN_COOKIE)
    async with begin_sign_in(app, client_address, form.parse(LoginRequest)) as (transaction, user):
        if not user.is_operator:
            raise ConsoleError(ErrorCode.FORBIDDEN, "account.not_an_operator")
        cookie = await create_console_session(transaction, user.id, app.clock(), app.settings)
    response = build_redirect(request, next_path)
    set_console_cookie(response, SESSION_COOKIE, cookie, SESSION_LIFETIME)
    set_console_cookie(response, LANGUAGE_COOKIE, negotiate_language(request), COOKIE_LIFETIME)
    return response


@router.post("/sign-out")
async def sign_out(submission: Submission) -> Response:
    async with submission.app.database.begin() as transaction:
        await revoke_session(transaction, submission.operator.session_id)
    response = build_redirect(submission.request, "sign-in")
    set_console_cookie(response, SESSION_COOKIE, "", timedelta())
    return response


@router.post("/language")
async def set_language(submission: Submission) -> Response:
    language = submission.parse(LanguageChoice).language
    response = build_redirect(submission.request, submission.form.page_path)
    set_console_cookie(response, LANGUAGE_COOKIE, language, COOKIE_LIFETIME)
    return response


@router.get("/password")
async def show_own_password(page: Page) -> Response:
    return page.render("account/password.html")


@router.post("/password")
async def change_own_password(submission: Submission, client_address: ClientAddress) -> Response:
    change = submission.parse(PasswordChange)
    if submission.values.get("repeated_password") != submission.values["new_password"]:
        raise InvalidFieldError(
            "repeatedPassword", FieldErrorCode.INVALID, "The two passwords must be equal"
        )
    async with submission.deduplicate():
        await change_password(submission.app, client_address, submission.operator, change)
    return await submission.redirect("", "account.password_changed")
