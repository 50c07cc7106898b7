from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import Base


class DatabaseIdentityRow(Base):
    """The database that `slotline db upgrade` last ran on. A restored copy differs from it."""

    __tablename__ = "database_identity"

    fingerprint: Mapped[str] = mapped_column(primary_key=True)
