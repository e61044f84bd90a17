from http import HTTPStatus
from typing import Annotated, Self

from fastapi import APIRouter
from pydantic import Field, StringConstraints, field_validator, model_validator
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.auth.passwords import hash_password, verify_password
from tereno.auth.schemas import Password, SystemLogin
from tereno.auth.service import end_sessions
from tereno.core.batches import Batch, BatchItem, BatchResults, apply_items, list_valid_items
from tereno.core.bulk import is_any_of
from tereno.core.change_counter import increment_metadata_version, lock_change_counter
from tereno.core.dependencies import AppSettings, DatabaseSession, PathId
from tereno.core.errors import ConflictError
from tereno.core.notifications import format_user_topic, notify_topics
from tereno.core.rows import assign_changed_fields
from tereno.core.schemas import EmptyAsNone, Id, Name
from tereno.core.settings import Settings
from tereno.models.users import UserRow
from tereno.users.service import normalize_login, require_user

# The cost is limited to 16 because each further step doubles the time of a sign-in.
BcryptHash = Annotated[
    str, StringConstraints(pattern=r"^\$2[aby]\$(0[4-9]|1[0-6])\$[./A-Za-z0-9]{53}$")
]

router = APIRouter()


class UserItem(BatchItem):
    """Without a stored password the main system checks it. A null `passwordHash` removes it."""

    system_login: SystemLogin | None = None
    display_name: Name | None = None
    email: Annotated[str, StringConstraints(strip_whitespace=True, max_length=320)] | None = None
    active: bool = True
    terminal_id: EmptyAsNone[Id] = None
    rights: list[Name] = Field(default_factory=list)
    agenda_ids: list[Id] = Field(default_factory=list)
    password: Password | None = Field(default=None, exclude=True, repr=False)
    password_hash: BcryptHash | None = Field(default=None, repr=False)

    @field_validator("rights", "agenda_ids")
    @classmethod
    def sort_unique_values(cls, values: list[str]) -> list[str]:
        """A different order must not count as a change of access, which restarts the feed."""
        return sorted(set(values))

    @model_validator(mode="after")
    def require_single_credential(self) -> Self:
        if self.password and self.password_hash:
            raise ValueError("send password or passwordHash, not both")
        return self


@router.put("/users")
async def upsert_users(
    batch: Batch[UserItem], session: DatabaseSession, settings: AppSettings
) -> BatchResults:
    items = list_valid_items(batch.items)
    await hash_passwords(session, settings, items)
    await lock_change_counter(session)
    # While these rows are referenced `session.get` needs no query, so unchanged users cost nothing.
    _stored_users = await load_users(session, items)
    return await apply_items(session, batch, upsert_user)


async def load_users(session: AsyncSession, items: list[UserItem]) -> list[UserRow]:
    statement = select(UserRow).where(is_any_of(UserRow.id, [item.id for item in items]))
    return list(await session.scalars(statement.execution_options(populate_existing=True)))


async def hash_passwords(session: AsyncSession, settings: Settings, items: list[UserItem]) -> None:
    """Fill in `password_hash`, before any lock is taken. An unchanged password keeps its hash."""
    stored_hashes = {user.id: user.password_hash for user in await load_users(session, items)}
    await session.commit()
    for item in items:
        if item.password is None:
            continue
        stored_hash = stored_hashes.get(item.id)
        if stored_hash and await verify_password(settings, item.password, stored_hash):
            item.password_hash = stored_hash
        else:
            item.password_hash = await hash_password(settings, item.password)


async def upsert_user(session: AsyncSession, item: UserItem) -> None:
    user = await session.get(UserRow, item.id)
    fields = item.get_sent_fields() if user else item.model_dump()
    item.require_fields(*({"system_login", "display_name"} & fields.keys()))
    if item.system_login and (user is None or item.system_login != user.system_login):
        fields["normalized_login"] = normalize_login(item.system_login)
        await require_unused_login(session, fields["normalized_login"], user_id=item.id)
    if "email" in fields:
        fields["email"] = item.email or ""
    if user is None:
        session.add(UserRow(**fields, access_version=1))
        await increment_metadata_version(session)
    elif changed_names := assign_changed_fields(user, fields):
        await propagate_user_change(session, user, changed_names)


async def require_unused_login(session: AsyncSession, login: str, *, user_id: str) -> None:
    other_user_id = await session.scalar(
        select(UserRow.id).where(UserRow.normalized_login == login, UserRow.id != user_id)
    )
    if other_user_id:
        raise ConflictError("login_taken", f"User {other_user_id!r} has the login {login!r}.")


async def propagate_user_change(
    session: AsyncSession, user: UserRow, changed_names: set[str]
) -> None:
    if changed_names & {"rights", "agenda_ids"}:
        user.access_version += 1
        await notify_topics(session, [format_user_topic(user.id)])
    if changed_names & {"active", "password_hash"}:
        await end_sessions(session, user_id=user.id)
    await increment_metadata_version(session)


@router.delete("/users/{id}/sessions", status_code=HTTPStatus.NO_CONTENT)
async def end_user_sessions(user_id: PathId, session: DatabaseSession) -> None:
    """Sign the user out everywhere, as after a lost phone or a new delegated password."""
    await require_user(session, user_id=user_id)
    await end_sessions(session, user_id=user_id)
