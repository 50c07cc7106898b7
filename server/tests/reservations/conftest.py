import pytest


@pytest.fixture
async def reservation(factory, resource, member):
    """The member's pending request for 10:00 to 11:00."""
    return await factory.create_reservation(resource, member)
