"""Finds the templates, translations and static files of the packages that serve HTML."""

from pathlib import Path

HTML_PACKAGES = ("web", "console", "pages")

_SOURCE_DIRECTORY = Path(__file__).parents[1]


def get_package_directories(name: str) -> dict[str, Path]:
    """Map each package to its subdirectory `name`, which need not exist."""
    return {package: _SOURCE_DIRECTORY / package / name for package in HTML_PACKAGES}
