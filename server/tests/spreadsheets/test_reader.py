import io

import pytest

from slotline.domains.spreadsheets.limits import MAX_ROW_COUNT
from slotline.domains.spreadsheets.problems import InvalidFileError
from slotline.domains.spreadsheets.reader import find_table
from slotline.domains.spreadsheets.sources import Source
from slotline.domains.spreadsheets.writer import CsvWriter

COLUMNS = {"name": ["Resource", "Title"], "maxBookingMinutes": [], "description": []}


def read_table(text, encoding="utf-8", **choices):
    table = find_table(Source("file.csv", "csv", text.encode(encoding)), COLUMNS, choices=choices)
    table.require_columns(["name"], ["maxBookingMinutes"])
    return table


def read_cells(text, **choices):
    return [row.cells for row in read_table(text, **choices).iterate_rows()]


def list_problems(text):
    rows = read_table(text).iterate_rows()
    return [(problem.row_number, problem.code) for row in rows for problem in row.problems]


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
        pytest.param("name,maxBookingMinutes\n\u200bMașina 1,60\u200e\n", id="invisible"),
        pytest.param(
            'name,maxBookingMinutes\nMașina 1,60\n\ufeff"Name","maxBookingMinutes"\n',
            id="repeated header",
        ),
        pytest.param("maxBookingMinutes,name\n60,Mașina 1\n", id="column order"),
    ],
)
def test_ways_of_saving_give_the_same_rows(text):
    assert read_cells(text) == [{"name": "Mașina 1", "maxBookingMinutes": "60"}]


def test_rows_are_numbered_as_in_a_spreadsheet():
    text = 'Fleet\nname,maxBookingMinutes,description\nVan,60,"two\nlines"\n\nCar,60,\n'

    assert [row.number for row in read_table(text).iterate_rows()] == [3, 5]


def test_table_past_the_row_limit_is_refused():
    table = read_table("name,maxBookingMinutes\n" + "Van,60\n" * (MAX_ROW_COUNT + 1))

    with pytest.raises(InvalidFileError, match="more than 250000 rows"):
        table.count_rows()


def test_unknown_column_is_reported():
    [warning] = read_table("name,Floor,maxBookingMinutes\nVan,2,60\n").list_warnings()

    assert warning.params["title"] == "Floor"


def test_better_of_two_known_titles_fills_the_column():
    [cells] = read_cells("Title,Resource,maxBookingMinutes\nBlue,Van,60\n")

    assert cells["name"] == "Van"


def test_chosen_title_replaces_the_known_one():
    [cells] = read_cells("name,Plate,maxBookingMinutes\nVan,B 12,60\n", plate="name")

    assert cells["name"] == "B 12"


def test_title_chosen_for_no_column_is_ignored():
    [cells] = read_cells("name,maxBookingMinutes,description\nVan,60,blue\n", description="")

    assert "description" not in cells


@pytest.mark.parametrize(
    ("choices", "expected_message"),
    [
        ({"Plate": "name"}, "no column 'Plate'"),
        ({"name": "plate"}, "'plate' is not a column"),
        ({"name": "description", "Floor": "description"}, "description more than once"),
    ],
)
def test_wrong_choice_is_refused_with_its_cause(choices, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        read_table("name,maxBookingMinutes,Floor\n", **choices)


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        ("Van, red,60,blue", "extra_cell"),
        ("Van,60", "missing_cells"),
        ("Van,60,#REF!", "formula_error"),
        ("description,name,maxBookingMinutes", "different_header"),
    ],
)
def test_row_that_does_not_fit_the_header_is_an_error(row, expected_code):
    assert list_problems(f"name,maxBookingMinutes,description\n{row}\n") == [(2, expected_code)]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("name,type\nVan,vehicle\n", "lacks the columns: maxBookingMinutes"),
        ("", "No header row"),
        ("name,Name,maxBookingMinutes\n", "name more than once"),
        ('name,maxBookingMinutes\n"Van,60\nCar,60\n', "Row 2: A quoted value is malformed"),
        pytest.param("name," * 300_000, "A line has more than", id="long line"),
    ],
)
def test_unreadable_table_is_refused_with_its_cause(text, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        read_cells(text)


@pytest.mark.parametrize("encoding", ["cp1250", "utf-16"])
def test_other_encoding_is_refused_with_the_option_named(encoding):
    with pytest.raises(InvalidFileError, match="--encoding"):
        read_table("Sală", encoding)


@pytest.mark.parametrize(
    ("value", "expected_cell"),
    [("=1+1", "'=1+1"), ("+1", "'+1"), ("-1", "'-1"), ("@A1", "'@A1"), ("a;=1", "a;'=1")],
)
def test_written_formula_is_escaped(value, expected_cell):
    assert write_cell(value).splitlines()[1] == f"Van,60,{expected_cell}"


@pytest.mark.parametrize("value", ["=1+1", "'=1+1", "''-1", "'quoted'", 'a;"=1"', "a\n- b", "a, b"])
def test_written_text_is_read_back_unchanged(value):
    assert read_cells(write_cell(value))[0]["description"] == value


@pytest.mark.parametrize("value", ["60", "2027-03-25 09:00", "ana@example.org"])
def test_row_of_data_that_resembles_titles_is_not_the_header(value):
    content = f"Item,Kind,Detail\nVan,Resource,{value}\n".encode()

    table = find_table(Source("file.csv", "csv", content), COLUMNS, choices={})

    assert table.titles == ["Item", "Kind", "Detail"]


def test_exported_text_that_resembles_a_broken_formula_is_read_back():
    [row] = read_table(write_cell("#N/A")).iterate_rows()

    assert (row.cells["description"], row.problems) == ("#N/A", [])


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Item,Kind,Detail\nVan,Resource,blue\n", id="no known title"),
        pytest.param("Name,Kind,Detail\nVan,Resource,Description\n", id="one known title"),
        pytest.param("Item,Kind,Detail\nVan,car,red\n\nBus,Resource,\n", id="later row"),
        pytest.param(",Item,Kind\n1,Van,Resource\n", id="untitled column"),
        pytest.param(",Item,Kind\n1,Van,car\n", id="untitled column and no known title"),
        pytest.param("Item,Kind,2027\nVan,Resource,yes\n", id="numeric title"),
    ],
)
def test_row_below_unknown_titles_is_not_the_header(text):
    table = find_table(Source("file.csv", "csv", text.encode()), COLUMNS, choices={})

    assert table.header.number == 1


@pytest.mark.parametrize(
    "preamble", ["Fleet, north depot", "Exported,2027-01-11,09:30", "Vehicle,Limits,"]
)
def test_preamble_of_several_cells_is_not_the_header(preamble):
    table = read_table(f"{preamble}\nname,maxBookingMinutes,description\nVan,60,\n")

    assert table.header.number == 2


def test_preamble_as_wide_as_the_header_is_refused_with_the_remedy():
    with pytest.raises(InvalidFileError, match="Remove any rows above the header"):
        read_table("Fleet,North\nname,maxBookingMinutes\nVan,60\n")
