from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import Base


class ImportUploadRow(Base):
    """A file that an operator is checking in the console. It ends with their session."""

    __tablename__ = "import_uploads"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[str] = mapped_column(primary_key=True)
    file_name: Mapped[str]
    format: Mapped[str]
    content: Mapped[bytes]
    warnings: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class ImportProgressRow(Base):
    """How far a session's import is, for whichever web worker the browser asks."""

    __tablename__ = "import_progress"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    stage: Mapped[str]
    done_count: Mapped[int]
    total_count: Mapped[int | None]
