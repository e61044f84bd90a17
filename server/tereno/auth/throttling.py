"""Limits failed sign-ins. The counts are in PostgreSQL, so all API workers share them."""

import math
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import case, delete, extract, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.errors import TooManyAttemptsError
from tereno.models.users import LoginFailureRow

WINDOW = timedelta(minutes=5)
MAX_FAILURES_PER_ADDRESS = 5
# Higher than the limit of one address, so that a single client cannot lock a user out.
MAX_FAILURES_PER_LOGIN = 25


class LoginThrottle:
    """The failure counts of one login: from one client address, and from all addresses."""

    def __init__(self, session: AsyncSession, login: str, client_address: str) -> None:
        self.session = session
        # Hashed because people type passwords into the login field.
        self.login_key = sha256(login.encode()).hexdigest()
        self.address_key = f"{self.login_key}:{client_address}"
        self.limits_by_key = {
            self.login_key: MAX_FAILURES_PER_LOGIN,
            self.address_key: MAX_FAILURES_PER_ADDRESS,
        }

    async def lock_counts(self) -> None:
        """Serialize the attempts on this login until the transaction ends."""
        await self.session.execute(
            select(func.pg_advisory_xact_lock(func.hashtext(self.login_key)))
        )

    async def require_below_limit(self) -> None:
        remaining_seconds = await self.session.scalar(
            select(extract("epoch", func.max(LoginFailureRow.expires_at) - func.now())).where(
                LoginFailureRow.key.in_(self.limits_by_key),
                LoginFailureRow.failure_count
                >= case(self.limits_by_key, value=LoginFailureRow.key),
                LoginFailureRow.expires_at > func.now(),
            )
        )
        if remaining_seconds:
            raise TooManyAttemptsError(math.ceil(remaining_seconds))

    async def record_failure(self) -> None:
        window_end = func.now() + WINDOW
        is_expired = LoginFailureRow.expires_at <= func.now()
        rows = [
            {"key": key, "failure_count": 1, "expires_at": window_end} for key in self.limits_by_key
        ]
        updated_columns = {
            "failure_count": case((is_expired, 1), else_=LoginFailureRow.failure_count + 1),
            "expires_at": case((is_expired, window_end), else_=LoginFailureRow.expires_at),
        }
        await self.session.execute(
            insert(LoginFailureRow)
            .values(rows)
            .on_conflict_do_update(index_elements=[LoginFailureRow.key], set_=updated_columns)
        )

    async def reset_address_failures(self) -> None:
        await self.session.execute(
            delete(LoginFailureRow).where(LoginFailureRow.key == self.address_key)
        )
