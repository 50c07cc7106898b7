"""Forgot password, and the page that an invitation or a reset link opens."""

import math
from typing import Annotated

from fastapi import Form, Request, Response
from pydantic import ValidationError

from slotline.core.errors import RETRY_AFTER_PARAM, RateLimitError
from slotline.domains.accounts.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from slotline.domains.invitations.links import can_email_links
from slotline.domains.invitations.redemption import (
    InvalidLinkError,
    OpenLink,
    open_link,
    redeem_link,
)
from slotline.domains.invitations.reset import request_password_reset
from slotline.domains.invitations.schemas import PasswordChoice, PasswordResetRequest
from slotline.pages.routing import build_app_link, create_page_router, render_public_page
from slotline.web.client_address import ClientAddress
from slotline.web.dependencies import App

FormText = Annotated[str, Form()]

router = create_page_router("/password")


@router.get("/forgot")
async def show_reset_form(request: Request, app: App) -> Response:
    return await _render_reset_form(request, app)


@router.post("/forgot")
async def submit_reset_form(
    request: Request, app: App, address: ClientAddress, username: FormText = ""
) -> Response:
    if not can_email_links(app.settings):
        return await _render_reset_form(request, app)
    try:
        await request_password_reset(app, address, PasswordResetRequest(username=username))
    except ValidationError:
        return await _render_reset_form(request, app, username, status_code=422)
    except RateLimitError as error:
        wait_minutes = math.ceil(error.params[RETRY_AFTER_PARAM] / 60)
        return await _render_reset_form(request, app, username, 429, wait_minutes)
    return await render_public_page(request, "reset_requested")


@router.get("/{token}")
async def show_password_form(request: Request, app: App, token: str) -> Response:
    try:
        return await _render_password_form(request, await open_link(app, token))
    except InvalidLinkError:
        return await _render_invalid_link(request, app)


@router.post("/{token}")
async def submit_password_form(
    request: Request,
    app: App,
    address: ClientAddress,
    token: str,
    password: FormText = "",
    repeated_password: FormText = "",
) -> Response:
    try:
        link = await open_link(app, token)
        choice = PasswordChoice(password=password)
        if password != repeated_password:
            return await _render_password_form(request, link, "mismatch", 422)
        await redeem_link(app, address, token, choice)
    except InvalidLinkError:
        return await _render_invalid_link(request, app)
    except ValidationError:
        return await _render_password_form(request, link, "length", 422)
    except RateLimitError:
        return await _render_password_form(request, link, "busy", 429)
    app_link = build_app_link(app, username=link.username)
    return await render_public_page(request, "password_saved", link=link, app_link=app_link)


async def _render_reset_form(
    request: Request, app: App, username: str = "", status_code: int = 200, wait_minutes: int = 0
) -> Response:
    return await render_public_page(
        request,
        "reset_form" if can_email_links(app.settings) else "reset_unavailable",
        status_code=status_code,
        username=username,
        is_invalid=status_code == 422,
        wait_minutes=wait_minutes,
        directory_enabled=app.settings.directory_enabled,
    )


async def _render_password_form(
    request: Request, link: OpenLink, error: str | None = None, status_code: int = 200
) -> Response:
    return await render_public_page(
        request,
        "password_form",
        status_code=status_code,
        link=link,
        error=error,
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
    )


async def _render_invalid_link(request: Request, app: App) -> Response:
    return await render_public_page(
        request,
        "invalid_link",
        status_code=404,
        can_reset=can_email_links(app.settings),
        app_link=build_app_link(app),
    )
