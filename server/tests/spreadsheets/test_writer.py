import io

import pytest
from sqlalchemy import Text, literal, select

from slotline.domains.spreadsheets.writer import (
    CsvWriter,
    build_line,
    build_text_cell,
    build_time_cell,
)
from tests.support.clock import DEFAULT_NOW

TEXTS = [None, "șț", "=1+1", "'@A1", ' "+1', "a;=1;-2", ";=1", "a\r\n- b\t@c", 'a "b", c', "%s\\1"]


@pytest.mark.parametrize("text", [*TEXTS, "#1", "#NAME?"])
async def test_database_builds_the_line_that_the_writer_writes(factory, text):
    output = io.StringIO()
    CsvWriter(output, ["text", "time"]).write_row([text, DEFAULT_NOW])
    cells = [build_text_cell(literal(text, Text)), build_time_cell(literal(DEFAULT_NOW))]

    line = (await factory.execute(select(build_line(cells)))).scalar_one()

    assert "text,time\r\n" + line == output.getvalue()
