import io

import pytest

from slotline.domains.spreadsheets.reader import InvalidFileError, decode_file, read_table
from slotline.domains.spreadsheets.writer import CsvWriter

COLUMNS = ["name", "maxBookingMinutes", "description"]
REQUIRED_COLUMNS = ["name", "maxBookingMinutes"]


def read_cells(text):
    return [row.cells for row in read_table(text, COLUMNS, REQUIRED_COLUMNS).rows]


def write_cell(value):
    output = io.StringIO()
    CsvWriter(output, COLUMNS).write_row(["Van", 60, value])
    return output.getvalue()


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("name,maxBookingMinutes\nMașina 1,60\n", id="clean"),
        pytest.param('\ufeff"name";"maxBookingMinutes"\r\n"Mașina 1";60\r\n', id="excel"),
        pytest.param("name\tmaxBookingMinutes\rMașina 1\t60", id="tabs"),
        pytest.param("sep=;\nname;maxBookingMinutes\nMașina 1;60\n", id="separator hint"),
        pytest.param("Fleet, 2027\n\nname;maxBookingMinutes\nMașina 1;60\n", id="title"),
        pytest.param("name,maxBookingMinutes\n\n , \nMașina 1,60\n,\n", id="empty rows"),
        pytest.param(",name,maxBookingMinutes,,\n,Mașina 1,60,,\n", id="empty columns"),
        pytest.param(' NAME , Max booking minutes\n "Mașina 1", 60 \n', id="case and spaces"),
        pytest.param("maxBookingMinutes,name\n60,Mașina 1\n", id="column order"),
    ],
)
def test_ways_of_saving_give_the_same_rows(text):
    assert read_cells(text) == [{"name": "Mașina 1", "maxBookingMinutes": "60"}]


def test_rows_are_numbered_as_in_a_spreadsheet():
    text = 'Title\nname,maxBookingMinutes,description\nVan,60,"two\nlines"\n\nCar,60\n'

    table = read_table(text, COLUMNS, REQUIRED_COLUMNS)

    assert [row.number for row in table.rows] == [3, 5]


def test_unknown_columns_are_reported():
    table = read_table("name,Floor,maxBookingMinutes\nVan,2,60\n", COLUMNS, REQUIRED_COLUMNS)

    assert table.ignored_columns == ["Floor"]


def test_unquoted_delimiter_is_an_error_in_its_row():
    table = read_table("name,maxBookingMinutes\nVan, red,60\n", COLUMNS, REQUIRED_COLUMNS)

    assert [error.row_number for error in table.errors] == [2]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("name,type\nVan,vehicle\n", "lacks the columns: maxBookingMinutes"),
        ("", "No header row"),
        ("name,Name,maxBookingMinutes\n", "name more than once"),
        ('name,maxBookingMinutes\n"Van,60\nCar,60\n', "Row 2: A quoted value is malformed"),
    ],
)
def test_unreadable_table_is_refused_with_its_cause(text, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        read_cells(text)


@pytest.mark.parametrize("encoding", ["cp1250", "utf-16"])
def test_other_encoding_is_refused_with_the_option_named(encoding):
    with pytest.raises(InvalidFileError, match="--encoding"):
        decode_file("Sală".encode(encoding), "utf-8")


@pytest.mark.parametrize(
    ("value", "expected_cell"),
    [("=1+1", "'=1+1"), ("+1", "'+1"), ("-1", "'-1"), ("@A1", "'@A1"), ("a;=1", "a;'=1")],
)
def test_written_formula_is_escaped(value, expected_cell):
    assert write_cell(value).splitlines()[1] == f"Van,60,{expected_cell}"


@pytest.mark.parametrize("value", ["=1+1", "'=1+1", "''-1", "'quoted'", 'a;"=1"', "a\n- b", "a, b"])
def test_written_text_is_read_back_unchanged(value):
    assert read_cells(write_cell(value))[0]["description"] == value
