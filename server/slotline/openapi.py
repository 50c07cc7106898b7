"""Writes the OpenAPI document: `python -m slotline.openapi openapi.json`."""

import json
import secrets
import sys
from pathlib import Path

from pydantic import SecretStr

from slotline.app import create_app
from slotline.core.config import Settings


def render_openapi_document() -> str:
    # The application is never started, so it uses neither value.
    settings = Settings(database_url="postgresql://", secret_key=SecretStr(secrets.token_hex()))
    return json.dumps(create_app(settings).openapi(), indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(render_openapi_document(), encoding="utf-8")
