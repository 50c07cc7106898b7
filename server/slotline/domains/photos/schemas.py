from enum import StrEnum


class PhotoSize(StrEnum):
    CARD = "card"
    DETAIL = "detail"
