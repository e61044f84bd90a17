from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tereno.models.base import Base


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[str] = mapped_column(primary_key=True)
    system_login: Mapped[str]
    normalized_login: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    email: Mapped[str]
    # NULL delegates the password check to the main system.
    password_hash: Mapped[str | None]
    active: Mapped[bool]
    terminal_id: Mapped[str | None]
    rights: Mapped[list[str]]
    agenda_ids: Mapped[list[str]]
    # Part of the feed cursor: raising it restarts the user's feed.
    access_version: Mapped[int]


class SessionRow(Base):
    """One sign-in on one device. Deleting the row invalidates its tokens."""

    __tablename__ = "sessions"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    # The generation of the newest refresh token used so far. Older tokens are refused.
    refresh_generation: Mapped[int]
    expires_at: Mapped[datetime]


class LoginFailureRow(Base):
    """The count of failed sign-ins in one throttling window."""

    __tablename__ = "login_failures"

    key: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]
