"""Saves a plan of users with a fixed number of statements, so that locks are held briefly."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from itertools import zip_longest
from typing import Any, NamedTuple, TextIO

from slotline.domains.accounts.credentials import Credential
from slotline.domains.accounts.passwords import generate_one_time_password
from slotline.domains.accounts.schemas import UserChanges, UserFields
from slotline.domains.accounts.users import insert_users, save_user_changes
from slotline.domains.activity.service import record_activity
from slotline.domains.context import OperatorContext
from slotline.domains.groups.service import create_missing_groups, replace_memberships
from slotline.domains.invitations.service import IssuedLink, invite_users
from slotline.domains.membership.deactivation import Deactivation, activate_users, deactivate_users
from slotline.domains.spreadsheets.plan import ImportPlan, refuse_concurrent_changes
from slotline.domains.spreadsheets.progress import ProgressCallback, track_progress
from slotline.domains.spreadsheets.users.planning import ImportedUser
from slotline.domains.spreadsheets.writer import CsvWriter

# A password takes about a millisecond to hash.
PASSWORD_PROGRESS_INTERVAL = 250


class UserImportResult(NamedTuple):
    invitations: list[IssuedLink]
    deactivation: Deactivation | None


async def create_credentials(
    plan: ImportPlan[ImportedUser], report_progress: ProgressCallback
) -> list[Credential]:
    """Generate a one-time password for each new user, before the transaction begins."""
    count = len(plan.list_new_records())
    indexes = track_progress(
        range(count),
        "passwords",
        report_progress,
        total_count=count,
        interval=PASSWORD_PROGRESS_INTERVAL,
    )
    pairs = await asyncio.to_thread(lambda: [generate_one_time_password() for _ in indexes])
    return [Credential(password_hash, password) for password, password_hash in pairs]


async def apply_user_import(
    context: OperatorContext,
    plan: ImportPlan[ImportedUser],
    credentials: Sequence[Credential] | None,
) -> UserImportResult:
    """Without `credentials`, the new users who are active get invitations."""
    plan.require_valid()
    new_users = plan.list_new_records()
    with refuse_concurrent_changes():
        new_ids = await _insert_new_users(context, new_users, credentials)
        users_by_id = dict(zip(new_ids, new_users, strict=True))
        await _save_groups(context, users_by_id | plan.index_changed_records("groups"))
        invited_ids = [user_id for user_id, user in users_by_id.items() if user.active]
        is_inviting = credentials is None and invited_ids
        invitations = await invite_users(context, invited_ids) if is_inviting else []
        # Last, because only these steps lock rows for which the API may wait.
        deactivation = await _update_stored_users(context, plan)
    counts = plan.count_outcomes()
    if counts["new"] or counts["changed"]:
        await record_activity(context, "import.users", plan.file_name, details=counts)
    return UserImportResult(invitations, deactivation)


def write_one_time_passwords(
    plan: ImportPlan[ImportedUser], credentials: Sequence[Credential], output: TextIO
) -> None:
    writer = CsvWriter(output, ["username", "displayName", "email", "oneTimePassword"])
    for user, credential in zip(plan.list_new_records(), credentials, strict=True):
        writer.write_row(
            [user.username, user.display_name, user.email, credential.one_time_password]
        )


def write_invitation_links(invitations: Sequence[IssuedLink], output: TextIO) -> None:
    writer = CsvWriter(output, ["username", "displayName", "email", "invitationLink"])
    for link in invitations:
        writer.write_row([link.username, link.display_name, link.email, link.url])


async def _insert_new_users(
    context: OperatorContext, users: list[ImportedUser], credentials: Sequence[Credential] | None
) -> list[int]:
    accounts = [UserFields.model_construct(**vars(user)) for user in users]
    return await insert_users(context.connection, list(zip_longest(accounts, credentials or [])))


async def _save_groups(context: OperatorContext, users_by_id: dict[int, ImportedUser]) -> None:
    names = {name for user in users_by_id.values() for name in user.groups}
    group_ids = await create_missing_groups(context.connection, names)
    await replace_memberships(
        context.connection,
        {
            user_id: [group_ids[name] for name in user.groups]
            for user_id, user in users_by_id.items()
        },
    )


async def _update_stored_users(
    context: OperatorContext, plan: ImportPlan[ImportedUser]
) -> Deactivation | None:
    values_by_id: dict[int, dict[str, Any]] = defaultdict(dict)
    for field in UserChanges.model_fields:
        for user_id, user in plan.index_changed_records(field).items():
            values_by_id[user_id][field] = getattr(user, field)
    changes = {user_id: UserChanges(**values) for user_id, values in values_by_id.items()}
    switched_users = plan.index_changed_records("active")
    activated_ids = {user_id for user_id, user in switched_users.items() if user.active}
    deactivated_ids = switched_users.keys() - activated_ids

    # First, because it locks resources, which every write locks before users.
    deactivation = await deactivate_users(context, deactivated_ids) if deactivated_ids else None
    await activate_users(context, activated_ids)
    await save_user_changes(context, changes)
    return deactivation
