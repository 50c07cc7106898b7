"""Text that looks the same as other text, or like none."""

import unicodedata

# Unicode's default-ignorable code points outside the category Cf, and the blank Braille pattern.
_BLANK_CODE_POINTS = {
    *(0x034F, 0x115F, 0x1160, 0x17B4, 0x17B5, 0x2800, 0x3164, 0xFFA0),
    *range(0x180B, 0x1810),
    *range(0xFE00, 0xFE10),
    *range(0xE0100, 0xE01F0),
}


def remove_invisible_characters(text: str, *, keep: str = "") -> str:
    """Remove zero-width spaces, byte-order marks and the like, but not white space or `keep`."""
    return "".join(
        character for character in text if character in keep or not _is_invisible(character)
    )


def _is_invisible(character: str) -> bool:
    return unicodedata.category(character) == "Cf" or ord(character) in _BLANK_CODE_POINTS
