import pytest

from slotline.models.password_links import PasswordLinkRow

PUBLIC_URL = {"SLOTLINE_PUBLIC_URL": "https://example.test/booking/"}
MAIL = PUBLIC_URL | {"SLOTLINE_SMTP_HOST": "127.0.0.1"}


@pytest.fixture
async def ana(factory):
    return await factory.create_user(username="ana", email="ana@example.test", password_hash=None)


@pytest.mark.parametrize("action", ["invite", "reset-password"])
async def test_link_is_printed_without_a_mail_server(run_command, ana, action):
    result = await run_command(f"user {action} ana", **PUBLIC_URL)

    assert result.stdout.split()[-1].startswith("https://example.test/booking/password/")


async def test_link_is_printed_for_a_user_without_an_address(run_command, member):
    assert "/password/" in (await run_command("user invite member1", **MAIL)).stdout


async def test_emailed_link_is_not_printed(run_command, ana):
    result = await run_command("user invite ana", **MAIL)

    assert result.stdout == "Emails queued for `slotline worker`: 1\n"


async def test_no_email_prints_the_link(run_command, ana):
    assert "/password/" in (await run_command("user invite ana --no-email", **MAIL)).stdout


async def test_missing_public_url_is_named(run_command, ana):
    assert "SLOTLINE_PUBLIC_URL" in (await run_command("user invite ana")).stderr


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"active": False}, "is deactivated"),
        ({"is_directory_user": True, "password_hash": None}, "kept in the directory"),
    ],
)
async def test_user_who_could_not_use_a_link_is_refused(
    run_command, factory, values, expected_message
):
    await factory.create_user(username="radu", **values)

    assert expected_message in (await run_command("user invite radu", **PUBLIC_URL)).stderr


async def test_all_new_invites_those_who_never_chose_a_password(run_command, factory, ana, member):
    await factory.create_user(username="radu", must_change_password=True)

    result = await run_command("user invite --all-new", **PUBLIC_URL)

    assert [line.split()[0] for line in result.stdout.splitlines()[3:]] == ["ana", "radu"]


async def test_all_new_keeps_an_open_invitation(run_command, ana):
    await run_command("user invite --all-new", **PUBLIC_URL)

    assert "ana" not in (await run_command("user invite --all-new", **PUBLIC_URL)).stdout


async def test_all_new_replaces_an_expired_invitation(run_command, clock, ana):
    await run_command("user invite --all-new", **PUBLIC_URL)
    clock.advance(days=7)

    assert "ana" in (await run_command("user invite --all-new", **PUBLIC_URL)).stdout


async def test_table_does_not_hold_the_token(run_command, factory, ana):
    token = (await run_command("user invite ana", **PUBLIC_URL)).stdout.split("/")[-1].strip()

    rows = (await factory.execute(PasswordLinkRow.__table__.select())).all()

    assert token not in str(rows)


async def test_check_reports_an_invitation_that_no_worker_sent(run_command, clock, ana):
    await run_command("user invite ana", **MAIL)
    clock.advance(hours=1)

    result = await run_command("check", **PUBLIC_URL)

    assert "unsent invitations and resets: 1; is `slotline worker` running?" in result.stdout
