"""What the operator chooses about an uploaded file. It travels in the address."""

from typing import Literal

from pydantic import Field

from slotline.core.schema_types import Id
from slotline.core.table_paging import TableQuery
from slotline.domains.spreadsheets.plan import Outcome
from slotline.domains.spreadsheets.reader import Table
from slotline.domains.spreadsheets.schemas import ImportKind, ImportOptions
from slotline.domains.spreadsheets.service import read_table
from slotline.domains.spreadsheets.sources import Source
from slotline.domains.spreadsheets.times import DateOrder
from slotline.models.accounts import Language

# Not an empty value, which the console drops from an address.
IGNORED = "none"

Encoding = Literal[
    "utf-8", "utf-16", "cp1250", "cp1252", "cp1251", "iso8859-2", "iso8859-16", "mac-roman"
]


class ImportQuery(TableQuery):
    kind: ImportKind = "users"
    encoding: Encoding = "utf-8"
    # The column of each title that is not empty, in the file's order.
    column: list[str] = Field(default_factory=list)
    default_language: Language = "en"
    resource_id: Id | None = None
    default_owner_id: Id | None = None
    date_order: DateOrder | None = None
    result: Outcome | Literal["error"] | None = None

    def build_options(self) -> ImportOptions:
        return ImportOptions.model_validate(dict(self))


async def read_chosen_table(source: Source, query: ImportQuery) -> Table:
    table = await read_table(query.kind, source, query.build_options())
    title_indexes = [index for index, title in enumerate(table.titles) if title]
    # Another encoding can give another header, to which the choices do not belong.
    if len(query.column) != len(title_indexes):
        return table
    columns = [column if column in table.columns else "" for column in query.column]
    return table.choose_columns(dict(zip(title_indexes, columns, strict=True)))


def list_column_choices(table: Table) -> list[tuple[str, str]]:
    """Return each title with the column that it fills."""
    columns = {index: column for column, index in table.column_indexes.items()}
    return [
        (title, columns.get(index, IGNORED)) for index, title in enumerate(table.titles) if title
    ]
