"""Shows the links that a command issued."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.cli.formatting import format_table
from slotline.domains.invitations.service import IssuedLink
from slotline.domains.organisation.service import load_organisation_settings


async def format_links(connection: AsyncConnection, links: Sequence[IssuedLink]) -> str:
    rows = [(link.username, link.expires_at, link.url) for link in links if link.url]
    lines = [f"Emails queued for `slotline worker`: {len(links) - len(rows)}"]
    if rows:
        time_zone = (await load_organisation_settings(connection)).time_zone
        lines.append("Links to hand over, shown only now:")
        lines.append(format_table(["username", "expires", "link"], rows, time_zone))
    return "\n".join(lines)
