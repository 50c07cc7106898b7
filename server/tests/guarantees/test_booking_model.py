import asyncio

from hypothesis.stateful import run_state_machine_as_test

from tests.guarantees.booking_driver import BookingDriver
from tests.guarantees.usage_machine import UsageMachine

EXAMPLE_COUNT = 30
STEP_COUNT = 15


async def test_api_agrees_with_the_model(client, factory, build_hypothesis_settings):
    driver = BookingDriver(client, factory)

    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: UsageMachine(driver),
        settings=build_hypothesis_settings(EXAMPLE_COUNT, stateful_step_count=STEP_COUNT),
    )
