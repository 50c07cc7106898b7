"""The state machine's inputs. A repeated value is more likely."""

from hypothesis import strategies as st

from tests.guarantees.booking_model import DAY, GROUP_NAME, WEEK

UTC_OFFSETS = {"UTC": 0, "Europe/Bucharest": 120}

# Few distinct times, so that requests meet: two mornings, and the end of the week in both zones.
INTERVALS = st.builds(
    lambda base, offset, duration: range(base + offset, base + offset + duration),
    st.sampled_from([DAY + 540] * 4 + [450, WEEK - 150]),
    st.sampled_from([0, 30, 60, 75, 120, 29]),
    st.sampled_from([60, 30, 120, 15] * 4 + [121, 14, 0]),
)
USER_INDEXES = st.sampled_from([0, 0, 0, 1, 2, 3])
RESOURCE_INDEXES = st.sampled_from([0, 0, 0, 1])
RESERVATION_INDEXES = st.integers(0, 50)
# None is the user whom the action requires.
ACTOR_INDEXES = st.sampled_from([None] * 16 + [0, 1, 2, 3])
VERSION_OFFSETS = st.sampled_from([0] * 7 + [-1])
ACTIONS = st.sampled_from(["approve", "approve", "approve", "reject", "cancel"])
BLACKOUT_STARTS = st.sampled_from([DAY + 600, DAY + 660, 2 * DAY + 570])
MINUTES_AFTER_START = st.sampled_from([10, 0, 9, -15, -16, 14, 29, 30])
NEW_REQUESTS = st.tuples(RESOURCE_INDEXES, USER_INDEXES, INTERVALS)
RESOURCE_RULES = st.fixed_dictionaries(
    {
        "buffer_minutes": st.sampled_from([15, 30, 0]),
        "max_advance_days": st.sampled_from([0, 0, 0, 2]),
        "weekly_quota_minutes": st.sampled_from([120, 0, 60, 180]),
        "open_minutes": st.sampled_from([range(DAY)] * 3 + [range(570, 750)]),
        "approval": st.sampled_from(["manual", "automatic"]),
        "allow_release": st.sampled_from([True, False]),
        "check_in_minutes": st.sampled_from([10, 10, 0]),
        "allowed_groups": st.sampled_from([[]] * 5 + [[GROUP_NAME]]),
        "automatic_groups": st.sampled_from([[]] * 3 + [[GROUP_NAME]]),
    }
)
