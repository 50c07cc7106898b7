import pytest

from slotline.domains.context import AppContext
from slotline.domains.mail.delivery import drain_outbox
from tests.support.notifications import create_notification


@pytest.fixture
def settings(settings, smtp):
    return settings.model_copy(update=smtp.get_settings())


@pytest.fixture
async def maria(factory):
    return await factory.create_user(display_name="Maria", email="maria@example.test")


@pytest.fixture
def queue_mail(factory, resource):
    return lambda user, **values: create_notification(
        factory, resource, user, mail_enabled=True, **values
    )


@pytest.fixture
def drain_outbox_after(settings, clock, database):
    async def advance_and_drain(**duration):
        clock.advance(**duration)
        await drain_outbox(AppContext(settings, clock, database))

    return advance_and_drain
