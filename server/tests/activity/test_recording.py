from sqlalchemy import select

from slotline.domains.activity.service import diff_fields, record_activity
from slotline.domains.context import OperatorContext
from slotline.models.activity import ActivityRow


async def test_details_are_stored_as_json(database, factory, settings, clock):
    async with database.begin() as transaction:
        context = OperatorContext(transaction, clock(), settings)
        await record_activity(context, "blackout.create", "Van", details={"day": clock().date()})

    assert (await factory.execute(select(ActivityRow.details))).scalar_one() == {
        "day": clock().date().isoformat()
    }


def test_diff_holds_only_the_changed_fields():
    changes = diff_fields({"name": "Van", "capacity": 3}, {"name": "Van", "capacity": 9})

    assert changes == {"capacity": {"from": 3, "to": 9}}
