from datetime import timedelta
from functools import cache
from importlib.metadata import version
from zoneinfo import available_timezones

from fastapi import APIRouter, Response
from pydantic import BaseModel

from slotline.console.dependencies import Page, Submission
from slotline.console.refusals import ConsoleError
from slotline.core.errors import ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.domains.accounts.fields import EmailAddress
from slotline.domains.accounts.queries import get_user
from slotline.domains.organisation.service import load_organisation_settings
from slotline.domains.settings.operator import SettingChanges, update_settings

router = APIRouter(prefix="/settings")

CHECK_TIMEOUT_SECONDS = 5
SERVER_VERSION = version("slotline")


class TestMailFields(BaseModel):
    email: EmailAddress


@cache
def list_time_zone_names() -> list[str]:
    """Omit the legacy names without a region, and the fixed offsets, whose sign is inverted."""
    names = (name for name in available_timezones() if "/" in name and not name.startswith("Etc/"))
    return ["UTC", *sorted(names)]


@router.get("")
async def show_settings(page: Page) -> Response:
    return page.render(
        "settings/index.html",
        account=await get_user(page.connection, page.operator.id),
        server=page.settings,
        server_version=SERVER_VERSION,
        time_zone_names=list_time_zone_names(),
    )


@router.post("")
async def save_settings(submission: Submission) -> Response:
    async with submission.begin() as context:
        submission.require_unchanged(dict(await load_organisation_settings(context.connection)))
        await update_settings(context, submission.parse(SettingChanges))
        return await submission.redirect(submission.form.page_path, "settings.saved")


@router.post("/test-email")
async def send_test_email(submission: Submission) -> Response:
    # Imported here, because the mail library would add to the memory of every idle worker.
    from slotline.domains.mail.smtp import MailRefusedError, MailServerError
    from slotline.domains.mail.verification import send_test_mail

    address = submission.parse(TestMailFields).email
    if not address:
        raise InvalidFieldError("email", FieldErrorCode.REQUIRED, "email is required")
    operator = submission.operator
    try:
        async with submission.deduplicate():
            await send_test_mail(
                submission.app,
                operator.id,
                address=address,
                subject=submission.translate("settings.mail.subject"),
                body=submission.translate("settings.mail.body", name=operator.display_name),
            )
    except (MailRefusedError, MailServerError) as error:
        raise ConsoleError(ErrorCode.UNAVAILABLE, "settings.mail.failed", cause=error) from error
    return await submission.redirect("settings", "settings.mail.sent", address=address)


@router.get("/checks")
async def show_checks(page: Page) -> Response:
    report = await page.request.app.state.check_cache.get_report(
        page.settings, page.now, timeout_seconds=CHECK_TIMEOUT_SECONDS, max_age=timedelta(seconds=5)
    )
    return page.render("settings/checks.html", report=report, server=page.settings)
