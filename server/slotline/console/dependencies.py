"""What a console route takes: `Page` for a GET, and `Submission` for a POST."""

import json
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from typing import Annotated, Any

from fastapi import Depends, Request, Response
from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from starlette.datastructures import UploadFile

from slotline.console.guards import OperatorSession, RedirectRequired
from slotline.console.posted_form import ModelT, PostedForm
from slotline.console.refusals import ConsoleError
from slotline.console.rendering import build_redirect, render_console_page
from slotline.console.session import ConsoleSession, compute_signature
from slotline.core.database import Transaction
from slotline.core.errors import ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.domains.context import AppContext, OperatorContext
from slotline.models.console import ConsoleSubmissionRow
from slotline.web.dependencies import App
from slotline.web.languages import negotiate_language
from slotline.web.translations import get_translator


class ConsoleRequest:
    def __init__(self, request: Request, app: AppContext, session: ConsoleSession) -> None:
        self.request = request
        self.app = app
        self.settings = app.settings
        self.now = app.clock()
        self.operator = session.operator
        self.organisation = session.organisation
        self.today = self.now.astimezone(session.organisation.time_zone).date()
        self.translate = get_translator(negotiate_language(request))
        self.flash_messages: list[str] = []

    def render(self, template_name: str, /, **variables: object) -> Response:
        shared_variables = {
            "now": self.now,
            "today": self.today,
            "flash_messages": self.flash_messages,
        }
        return render_console_page(self.request, template_name, shared_variables | variables)


class PageRequest(ConsoleRequest):
    def __init__(
        self,
        request: Request,
        app: AppContext,
        session: ConsoleSession,
        connection: AsyncConnection,
    ) -> None:
        super().__init__(request, app, session)
        self.connection = connection
        self.flash_messages = session.unread_messages


class SubmissionRequest(ConsoleRequest):
    """A posted form. It holds no connection outside `begin`, so slow work can precede that."""

    def __init__(self, request: Request, app: AppContext, session: ConsoleSession) -> None:
        super().__init__(request, app, session)
        self.form: PostedForm = request.state.posted_form
        self.values = self.form.values
        self._transaction: Transaction | None = None
        # The token is unique to one view of a page, so only a repeat has the same digest.
        files = [(file.filename, file.size) for file in self.form.files.values()]
        content = json.dumps([self.form.token, request.scope["path"], self.values, files])
        self._digest = compute_signature(content, self.settings)

    def parse(self, model: type[ModelT], **overrides: object) -> ModelT:
        return self.form.parse(model, **overrides)

    def get_file(self, name: str) -> UploadFile:
        file = self.form.files.get(name)
        if file is None or not file.filename:
            raise InvalidFieldError(name, FieldErrorCode.REQUIRED, f"{name} requires a file")
        return file

    def require_unchanged(self, current_values: Mapping[str, object]) -> None:
        """Refuse the form if a value that it showed differs from the one in `current_values`."""
        if any(self.form.differs_from_baseline(*item) for item in current_values.items()):
            raise ConsoleError(ErrorCode.VERSION_MISMATCH, "errors.stale_form")

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[OperatorContext]:
        """Open the form's transaction. A repeat of an applied form gets the first one's answer."""
        async with self.app.database.begin() as transaction:
            if await self._insert_row(transaction):
                # Serializes the posts to one path, so that the second reads the first's change.
                path_key = func.hashtextextended(self.request.scope["path"], 0)
                await transaction.execute(select(func.pg_advisory_xact_lock(path_key)))
                self._transaction = transaction
                try:
                    yield OperatorContext(transaction, self.now, self.settings, self.operator.id)
                finally:
                    self._transaction = None
                return
            location = await self._repeat_answer(transaction)
        raise RedirectRequired(location)

    @asynccontextmanager
    async def deduplicate(self) -> AsyncIterator[None]:
        """Like `begin`, for work outside a transaction. If that work fails, a repeat retries it."""
        async with self.begin():
            pass
        try:
            yield
        except Exception:
            async with self.app.database.begin() as transaction:
                await transaction.execute(
                    delete(ConsoleSubmissionRow).where(self._filter_own_row())
                )
            raise

    async def redirect(self, console_path: str, message_key: str, /, **params: Any) -> Response:
        """Answer with the page at `console_path`, which shows the message once."""
        message = self.translate(message_key, **params)
        await self._save_answer(console_path, message, is_message_unread=True)
        return build_redirect(self.request, console_path)

    async def render_secret(
        self, template_name: str, repeat_path: str, /, **variables: object
    ) -> Response:
        """Answer with a page that is not stored. A repeat is told so at `repeat_path`."""
        message = self.translate("common.secret_already_shown")
        await self._save_answer(repeat_path, message, is_message_unread=False)
        return self.render(template_name, **variables)

    async def _save_answer(self, location: str, message: str, *, is_message_unread: bool) -> None:
        statement = (
            update(ConsoleSubmissionRow)
            .where(self._filter_own_row())
            .values(location=location, message=message, is_message_unread=is_message_unread)
        )
        if self._transaction is not None:
            await self._transaction.execute(statement)
        else:
            async with self.app.database.begin() as transaction:
                await transaction.execute(statement)

    async def _insert_row(self, transaction: Transaction) -> bool:
        """Return whether the form is new. A concurrent repeat waits here for the first."""
        result = await transaction.execute(
            insert(ConsoleSubmissionRow)
            .values(session_id=self.operator.session_id, digest=self._digest)
            .on_conflict_do_nothing()
        )
        return result.rowcount == 1

    async def _repeat_answer(self, transaction: Transaction) -> str:
        fallback_message = self.translate("common.already_submitted")
        location = await transaction.scalar(
            update(ConsoleSubmissionRow)
            .where(self._filter_own_row())
            .values(
                message=func.coalesce(ConsoleSubmissionRow.message, fallback_message),
                is_message_unread=True,
            )
            .returning(ConsoleSubmissionRow.location)
        )
        return self.form.page_path if location is None else location

    def _filter_own_row(self) -> ColumnElement[bool]:
        return (ConsoleSubmissionRow.session_id == self.operator.session_id) & (
            ConsoleSubmissionRow.digest == self._digest
        )


async def _open_page(
    request: Request, app: App, session: OperatorSession
) -> AsyncIterator[PageRequest]:
    if session.unread_messages:
        async with app.database.begin() as transaction:
            await transaction.execute(
                update(ConsoleSubmissionRow)
                .where(
                    ConsoleSubmissionRow.session_id == session.operator.session_id,
                    ConsoleSubmissionRow.is_message_unread,
                )
                .values(is_message_unread=False)
            )
    async with app.database.connect() as connection:
        yield PageRequest(request, app, session, connection)


async def _open_submission(
    request: Request, app: App, session: OperatorSession
) -> AsyncIterator[SubmissionRequest]:
    try:
        yield SubmissionRequest(request, app, session)
    finally:
        # Deletes the temporary file of an upload.
        await request.close()


Page = Annotated[PageRequest, Depends(_open_page, scope="function")]
Submission = Annotated[SubmissionRequest, Depends(_open_submission)]
