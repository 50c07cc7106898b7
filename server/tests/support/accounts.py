from slotline.domains.context import OperatorContext
from slotline.models.groups import GroupMemberRow, GroupRow


async def run_as_operator(factory, use_case, *arguments, operator=None):
    """Run an operator's use case as a command does, or as the console does for `operator`."""
    async with factory.database.begin() as transaction:
        context = OperatorContext(
            transaction, factory.clock(), factory.settings, operator and operator.id
        )
        return await use_case(context, *arguments)


async def create_group(factory, name, *members):
    group = await factory.insert_row(GroupRow, name=name)
    for member in members:
        await factory.insert_row(GroupMemberRow, group_id=group.id, user_id=member.id)
    return group


async def create_calendar_feed(client, user):
    """Return the path of the user's new feed."""
    return (await client.post("/me/calendar-feed", headers=user.headers)).json()["feedPath"]
