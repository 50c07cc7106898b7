import click

from slotline.cli.transaction import run_in_transaction
from slotline.core.schema_types import MAX_ID
from slotline.domains.context import OperatorContext
from slotline.domains.reservations.operator import cancel_reservation_as_operator


@click.group()
def reservation() -> None:
    """Manage reservations."""


@reservation.command("cancel")
@click.argument("reservation_id", metavar="ID", type=click.IntRange(1, MAX_ID))
@click.option("--reason", required=True, help="Shown to the reservation's owner.")
@run_in_transaction
async def cancel_reservation(context: OperatorContext, reservation_id: int, reason: str) -> str:
    """Release an approved or pending reservation and notify its owner."""
    cancelled = await cancel_reservation_as_operator(
        context.connection,
        reservation_id,
        reason=reason,
        now=context.now,
        mail_enabled=context.settings.mail_enabled,
    )
    return f"Cancelled reservation {cancelled.id} of {cancelled.resource_name}."
