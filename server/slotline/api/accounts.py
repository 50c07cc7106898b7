from fastapi import APIRouter

from slotline.api.dependencies import AccountCaller, AccountReader, AccountWriter
from slotline.domains.accounts import service, sessions, sign_in
from slotline.domains.accounts.schemas import (
    LoginRequest,
    Me,
    PasswordChange,
    PreferencesUpdate,
    Session,
)
from slotline.domains.invitations import reset
from slotline.domains.invitations.schemas import PasswordResetRequest, SignInOptions
from slotline.web.client_address import ClientAddress
from slotline.web.dependencies import App

router = APIRouter(tags=["account"])


@router.post("/login")
async def log_in(app: App, address: ClientAddress, body: LoginRequest) -> Session:
    return await sign_in.log_in(app, address, body)


@router.get("/sign-in-options")
async def get_sign_in_options(app: App) -> SignInOptions:
    return await reset.load_sign_in_options(app)


@router.post("/password-reset", status_code=202)
async def request_password_reset(
    app: App, address: ClientAddress, body: PasswordResetRequest
) -> None:
    """The answer is the same whether or not the account exists."""
    await reset.request_password_reset(app, address, body)


@router.post("/logout", status_code=204)
async def log_out(context: AccountWriter) -> None:
    await sessions.revoke_session(context.connection, context.user.session_id)


@router.post("/me/session")
async def renew_session(context: AccountWriter) -> Session:
    return await sessions.renew_session(context)


@router.get("/me")
async def get_me(context: AccountReader) -> Me:
    return await service.get_me(context)


@router.patch("/me/preferences")
async def update_preferences(context: AccountWriter, body: PreferencesUpdate) -> Me:
    return await service.update_preferences(context, body)


@router.post("/me/password", status_code=204)
async def change_password(
    app: App, address: ClientAddress, user: AccountCaller, body: PasswordChange
) -> None:
    await service.change_password(app, address, user, body)
