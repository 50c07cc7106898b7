"""Renders a Jinja template as a page that can load nothing but the server's own files."""

from collections.abc import Mapping
from datetime import UTC, tzinfo
from functools import cache, partial

from jinja2 import Environment, FileSystemLoader, StrictUndefined
from markupsafe import Markup
from starlette.requests import Request
from starlette.responses import HTMLResponse

from slotline.models.accounts import Language
from slotline.web.assets import get_asset_path, render_icon
from slotline.web.formatting import Formatter
from slotline.web.languages import LANGUAGES, negotiate_language
from slotline.web.packages import get_package_directories
from slotline.web.translations import get_translator
from slotline.web.urls import build_relative_url

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; "
        "connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "Cross-Origin-Opener-Policy": "same-origin",
}


def render_page(
    request: Request,
    template_name: str,
    variables: Mapping[str, object] | None = None,
    *,
    status_code: int = 200,
    language: Language | None = None,
    time_zone: tzinfo = UTC,
) -> HTMLResponse:
    translate = get_translator(language or negotiate_language(request))
    html = (
        get_environment()
        .get_template(template_name)
        .render(
            variables or {},
            t=translate,
            language=translate.language,
            format=Formatter(translate, time_zone),
            root_url=partial(build_relative_url, request),
        )
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)


@cache
def get_environment() -> Environment:
    environment = Environment(
        loader=FileSystemLoader(list(get_package_directories("templates").values())),
        extensions=["jinja2.ext.do"],
        autoescape=True,
        auto_reload=False,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.globals.update(icon=render_icon, asset_path=get_asset_path, languages=LANGUAGES)
    environment.filters["attributes"] = _render_attributes
    return environment


def _render_attributes(attributes: Mapping[str, object]) -> Markup:
    """Render HTML attributes. None and False omit one, and "_" in a name stands for "-"."""
    return Markup().join(
        Markup(' {}="{}"').format(name.replace("_", "-"), "" if value is True else value)
        for name, value in attributes.items()
        if value is not None and value is not False
    )
