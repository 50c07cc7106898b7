import pytest

from slotline.models.accounts import UserRow
from slotline.models.reservations import ReservationRow
from tests.support.accounts import create_calendar_feed
from tests.support.api import get_with_token, log_in
from tests.support.factory import PASSWORD

CREATE_ANA = "user create ana --display-name 'Ana Pop' --role member"


async def test_password_from_stdin_keeps_its_spaces(run_command, client):
    await run_command(f"{CREATE_ANA} --password-stdin", stdin=" long password \n")

    assert (await log_in(client, "ana", " long password ")).status_code == 200


async def test_password_in_another_encoding_is_refused(run_command):
    result = await run_command(
        f"{CREATE_ANA} --password-stdin", stdin="parolă nouă".encode("cp1250")
    )

    assert "must be UTF-8" in result.stderr


async def test_generated_password_must_be_changed_at_first_sign_in(run_command, client):
    result = await run_command(CREATE_ANA)

    token = (await log_in(client, "ana", result.stdout.split()[-1])).json()["token"]
    response = await get_with_token(client, token, "/me")

    assert response.json()["mustChangePassword"] is True


@pytest.mark.parametrize(
    ("command_line", "expected_message"),
    [
        ("user create MEMBER1 --display-name M", "'member1' already exists"),
        ("user create member1\u200b --display-name M", "'member1' already exists"),
        ("user create \u200b\u3164 --display-name M", "username: a value is required"),
        ("user create ana --display-name \u200d", "display_name: a value is required"),
        ("user create 'a;b' --display-name A", "must not contain a comma or a semicolon"),
        ("user create ana --display-name ' '", "display_name"),
        (f"{CREATE_ANA} --email 'Ana <ana@example.org>'", "must be one email address"),
        (f"{CREATE_ANA} --password-stdin", "8 to 128 characters"),
    ],
)
async def test_invalid_account_is_not_created(
    run_command, factory, member, command_line, expected_message
):
    result = await run_command(command_line, stdin="short\n")

    assert expected_message in result.stderr
    assert (result.exit_code, await factory.count_rows(UserRow)) == (1, 1)


async def test_update_changes_only_the_given_fields(run_command, factory, member):
    await run_command("user update Member1 --role admin")

    user = await factory.load_row(UserRow, member.id)

    assert (user.role, user.display_name) == ("admin", "Maria Member")


async def test_empty_email_removes_the_address(run_command, factory):
    user = await factory.create_user(username="ana", email="ana@example.org")

    await run_command("user update ana --email ''")

    assert (await factory.load_row(UserRow, user.id)).email is None


async def test_unknown_username_is_named(run_command):
    result = await run_command("user activate nobody")

    assert (result.exit_code, result.stderr) == (1, "Error: No user has the username 'nobody'\n")


async def test_list_does_not_print_escape_sequences(run_command, factory):
    await factory.create_user(display_name="Ana\x1bcPop")

    assert "Ana cPop" in (await run_command("user list")).stdout


@pytest.mark.parametrize("action", ["set-password", "revoke-sessions", "deactivate"])
async def test_action_ends_the_sessions(run_command, client, member, action):
    await run_command(f"user {action} member1")

    assert (await client.get("/me", headers=member.headers)).status_code == 401


@pytest.mark.parametrize("action", ["set-password", "revoke-sessions", "deactivate"])
async def test_action_ends_the_calendar_feed(run_command, client, member, action):
    feed_path = await create_calendar_feed(client, member)

    await run_command(f"user {action} member1")

    assert (await client.get(feed_path)).status_code == 404


async def test_operator_is_created_with_only_a_username(run_command, factory):
    await run_command("user create elena --operator")

    assert await factory.count_rows(UserRow, UserRow.is_operator) == 1


async def test_command_removes_the_last_operator(run_command, factory):
    await factory.create_user(username="elena", is_operator=True)

    await run_command("user update elena --no-operator")

    assert await factory.count_rows(UserRow, UserRow.is_operator) == 0


async def test_deactivating_the_only_administrator_warns(run_command, admin):
    result = await run_command("user deactivate admin1")

    assert "Warning: Boardroom has no active administrator" in result.stdout


async def test_demoting_the_only_administrator_warns(run_command, admin):
    result = await run_command("user update admin1 --role member")

    assert "Warning: Boardroom has no active administrator" in result.stdout


async def test_deactivating_one_of_two_administrators_does_not_warn(
    run_command, factory, resource, admin
):
    await factory.create_admin(resource)

    assert "Warning" not in (await run_command("user deactivate admin1")).stdout


async def test_activation_does_not_revive_a_session(run_command, client, member):
    await run_command("user deactivate member1")
    await run_command("user activate member1")

    assert (await client.get("/me", headers=member.headers)).status_code == 401


async def test_activated_user_signs_in(run_command, factory, client):
    await factory.create_user(username="ana", active=False)

    await run_command("user activate ana")

    assert (await log_in(client, "ana", PASSWORD)).status_code == 200


async def test_deactivate_cancels_only_pending_requests(run_command, factory, resource, member):
    pending = await factory.create_reservation(resource, member)
    approved = await factory.create_reservation(resource, member, status="approved")

    await run_command("user deactivate member1")

    assert (await factory.load_row(ReservationRow, pending.id)).status == "cancelled"
    assert (await factory.load_row(ReservationRow, approved.id)).status == "approved"


async def test_deactivate_lists_only_approved_reservations_ahead(
    run_command, factory, resource, member
):
    await factory.create_reservation(resource, member, "10:00", "11:00", status="approved")
    await factory.create_reservation(
        resource, member, "2027-01-05T10:00Z", "2027-01-05T11:00Z", status="approved"
    )

    result = await run_command("user deactivate member1")

    assert "2027-02-02 10:00" in result.stdout
    assert "2027-01-05" not in result.stdout


async def test_set_sign_in_hands_every_account_to_the_directory(
    run_command, factory, member, other_member
):
    await run_command("user set-sign-in directory member1 member2")

    assert await factory.count_rows(UserRow, UserRow.is_directory_user) == 2


async def test_set_sign_in_local_keeps_the_password_of_a_local_account(run_command, client, member):
    await run_command("user set-sign-in local member1")

    assert (await log_in(client)).status_code == 200
