"""Chooses the language of a page."""

from typing import get_args

from starlette.requests import HTTPConnection

from slotline.models.accounts import Language

LANGUAGES: tuple[Language, ...] = get_args(Language)
LANGUAGE_COOKIE = "slotline_language"


def negotiate_language(request: HTTPConnection) -> Language:
    """Return the first supported language of the query, the cookie and Accept-Language."""
    # Browsers list their languages in order of preference.
    browser_tags = request.headers.get("accept-language", "").split(",")
    candidates = [
        request.query_params.get("language"),
        request.cookies.get(LANGUAGE_COOKIE),
        *(tag.strip()[:2].lower() for tag in browser_tags),
    ]
    return next(
        (language for candidate in candidates for language in LANGUAGES if language == candidate),
        "en",
    )
