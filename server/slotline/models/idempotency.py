from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import Base, DefaultNow


class IdempotencyKeyRow(Base):
    __tablename__ = "idempotency_keys"

    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    response_json: Mapped[str]
    created_at: Mapped[DefaultNow] = mapped_column(index=True)
