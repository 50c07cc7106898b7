"""The secret in a link. Only its hash is stored, so a backup does not reveal it."""

import hashlib
import secrets


def generate_secret() -> str:
    # Hexadecimal, because mail clients leave a trailing "-" or "_" out of a link.
    return secrets.token_hex(20)


def hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()
