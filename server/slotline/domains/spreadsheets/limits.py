"""The limits of an import. docs/importing.md states them."""

MEGABYTE = 1024 * 1024

MAX_FILE_MEGABYTES = 100
MAX_UNPACKED_MEGABYTES = 300
MAX_ROW_COUNT = 250_000
# A spreadsheet may save every row that it has, and Excel has this many.
MAX_EMPTY_ROW_COUNT = 1_048_576
MAX_COLUMN_COUNT = 500
MAX_LINE_LENGTH = 1_000_000
MAX_INVALID_ROW_COUNT = 1_000
MAX_OCCURRENCE_COUNT = 10_000

CONVERTER_MEMORY_MEGABYTES = 400
# The converter's processor time: a reserve, which each row refills a little.
CONVERTER_RESERVE_SECONDS = 15
CONVERTER_SECONDS_PER_ROW = 0.02
