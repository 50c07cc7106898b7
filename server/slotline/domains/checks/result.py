from typing import Literal, NamedTuple


class CheckResult(NamedTuple):
    name: str
    status: Literal["ok", "warning", "error"]
    detail: str
