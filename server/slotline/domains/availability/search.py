from slotline.booking.intervals import Interval
from slotline.booking.rules import find_violation
from slotline.domains.context import RequestContext
from slotline.domains.schedules.policies import load_policies
from slotline.domains.schedules.queries import load_request_schedules
from slotline.domains.schedules.requesters import load_requester


async def search_free_resources(context: RequestContext, interval: Interval) -> dict[int, int]:
    """Map each resource that the caller could reserve to its count of competing requests."""
    policies = await load_policies(context.connection)
    requester = await load_requester(context.connection, context.user.id, policies)
    schedules = await load_request_schedules(
        context.connection, [(policy, interval) for policy in policies]
    )
    return {
        policy.resource_id: schedule.count_pending_overlaps(interval)
        for policy, schedule in zip(policies, schedules, strict=True)
        if not find_violation(policy, schedule, interval, requester, context.now)
    }
