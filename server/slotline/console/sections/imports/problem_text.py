"""An import's problems and warnings in the operator's language."""

from collections.abc import Sequence

from slotline.console.refusals import ConsoleError
from slotline.domains.spreadsheets.problems import InvalidFileError, Problem
from slotline.web.translations import Translator

MAX_LISTED_PROBLEMS = 5


def describe_problem(problem: Problem, translate: Translator) -> str:
    def translate_columns(names: str) -> str:
        return ", ".join(translate(f"imports.columns.{name}") for name in names.split(", "))

    params = dict(problem.params)
    for name in params.keys() & {"column", "columns"}:
        params[name] = translate_columns(params[name])
    if problem.column:
        params["field"] = translate_columns(problem.column)
    key = f"imports.problems.{problem.code}"
    # Pydantic has more codes than are worth a text of their own.
    return translate(key if key in translate else "imports.problems.invalid_value", **params)


def describe_problems(problems: Sequence[Problem], translate: Translator) -> str:
    """Describe the problems of a whole file, each with the line at which it was found."""
    sentences = []
    for problem in problems[:MAX_LISTED_PROBLEMS]:
        text = describe_problem(problem, translate)
        if problem.row_number is not None:
            text = translate("imports.at_line", number=problem.row_number, text=text)
        sentences.append(text)
    if len(problems) > MAX_LISTED_PROBLEMS:
        sentences.append(translate("imports.more", count=len(problems) - MAX_LISTED_PROBLEMS))
    return " ".join(sentences)


def convert_file_error(error: InvalidFileError, translate: Translator) -> ConsoleError:
    reason = describe_problems(error.problems, translate)
    return ConsoleError(error.code, "imports.refused", reason=reason)
