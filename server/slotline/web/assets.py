"""Static files. The stylesheets of a package are served as one file, and so are its scripts."""

import hashlib
import tomllib
from functools import cache
from pathlib import Path
from typing import NamedTuple

from fastapi import APIRouter, Response
from markupsafe import Markup

from slotline.core.errors import ApiError, ErrorCode
from slotline.web.packages import get_package_directories

_MEDIA_TYPES = {".css": "text/css", ".js": "text/javascript", ".svg": "image/svg+xml"}
_JOINED_SUFFIXES = (".css", ".js")
_ICON_MARKUP = Markup(
    '<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{}"/></svg>'
)

router = APIRouter(include_in_schema=False)


class Asset(NamedTuple):
    content: bytes
    media_type: str
    version: str


@router.get("/assets/{asset_name}")
async def get_asset(asset_name: str) -> Response:
    asset = _load_assets().get(asset_name)
    if asset is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    # A link names the content's version, so a browser never has to ask again.
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return Response(asset.content, media_type=asset.media_type, headers=headers)


def get_asset_path(name: str) -> str:
    return f"assets/{name}?v={_load_assets()[name].version}"


@cache
def render_icon(name: str) -> Markup:
    return _ICON_MARKUP.format(_load_icon_paths()[name])


@cache
def _load_icon_paths() -> dict[str, str]:
    return tomllib.loads(Path(__file__).with_name("icons.toml").read_text("utf-8"))


@cache
def _load_assets() -> dict[str, Asset]:
    contents: dict[str, bytes] = {}
    for package, directory in get_package_directories("static").items():
        # The files in base/ come first, so that a section's rules override theirs.
        for path in [*sorted(directory.glob("base/*.*")), *sorted(directory.glob("*.*"))]:
            name = package + path.suffix if path.suffix in _JOINED_SUFFIXES else path.name
            contents[name] = contents.get(name, b"") + path.read_bytes()
    return {
        name: Asset(content, _MEDIA_TYPES[Path(name).suffix], _hash_content(content))
        for name, content in contents.items()
    }


def _hash_content(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()[:12]
