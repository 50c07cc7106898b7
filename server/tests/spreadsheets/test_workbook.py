import io
import zipfile

import pytest

from slotline.domains.spreadsheets.limits import MAX_UNPACKED_MEGABYTES, MEGABYTE
from slotline.domains.spreadsheets.problems import InvalidFileError
from slotline.domains.spreadsheets.reader import find_table
from slotline.domains.spreadsheets.sources import MAX_FILE_BYTES, load_source
from tests.support.clock import DEFAULT_NOW
from tests.support.import_files import create_workbook, save_workbook

COLUMNS = {"name": [], "type": []}


async def read_rows(content):
    source = await load_source("file.xlsx", content, DEFAULT_NOW)
    return list(find_table(source, COLUMNS, choices={}).iterate_rows())


async def test_table_is_found_below_a_title_on_a_later_sheet():
    workbook = create_workbook(["Read me first"])
    sheet = workbook.create_sheet("Fleet")
    for row in [[], [None, "Our fleet"], [None, "Name", "Type"], [None, "Van", "vehicle"]]:
        sheet.append(row)

    [row] = await read_rows(save_workbook(workbook))

    assert (row.number, row.cells) == (4, {"name": "Van", "type": "vehicle"})


async def test_merged_cell_fills_each_of_its_rows():
    workbook = create_workbook(["Name", "Type"], ["Van", "vehicle"], ["Car"])
    workbook.active.merge_cells("B2:B3")

    rows = await read_rows(save_workbook(workbook))

    assert [row.cells["type"] for row in rows] == ["vehicle", "vehicle"]


async def test_broken_formula_is_an_error():
    [row] = await read_rows(save_workbook(create_workbook(["Name", "Type"], ["Van", "#N/A"])))

    assert [problem.code for problem in row.problems] == ["formula_error"]


async def test_damaged_workbook_is_refused_as_a_workbook():
    with pytest.raises(InvalidFileError, match="The workbook cannot be read"):
        await read_rows(save_workbook(create_workbook(["Name"]))[:-100])


async def test_small_workbook_that_asks_for_gigabytes_is_refused():
    workbook = create_workbook(["Name", "Type"])
    workbook.active["CA1000000"] = "far away"

    with pytest.raises(InvalidFileError, match="too much memory"):
        await read_rows(save_workbook(workbook))


async def test_workbook_that_unpacks_past_the_limit_is_refused():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        archive.writestr("xl/sharedStrings.xml", "")
        archive.getinfo("xl/sharedStrings.xml").file_size = MAX_UNPACKED_MEGABYTES * MEGABYTE + 1

    with pytest.raises(InvalidFileError, match="unpacks to more than"):
        await read_rows(output.getvalue())


async def test_file_past_the_size_limit_is_refused():
    with pytest.raises(InvalidFileError, match="larger than"):
        await read_rows(bytes(MAX_FILE_BYTES + 1))
