import os

import hypothesis
import pytest


@pytest.fixture
def settings(settings):
    """The clock stands still, so every write of a test falls in the same minute."""
    return settings.model_copy(update={"max_writes_per_minute": 10**9})


@pytest.fixture
def build_hypothesis_settings():
    """Seeded settings. EXAMPLE_MULTIPLIER=20 in the environment makes the search longer."""

    def build_settings(example_count, **options):
        return hypothesis.settings(
            max_examples=example_count * int(os.environ.get("EXAMPLE_MULTIPLIER", "1")),
            derandomize=True,
            deadline=None,
            suppress_health_check=list(hypothesis.HealthCheck),
            **options,
        )

    return build_settings
