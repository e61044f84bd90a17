from fastapi import APIRouter

from tereno.core.dependencies import CurrentUser, DatabaseSession
from tereno.users.schemas import DirectoryUser, User
from tereno.users.service import list_directory_users

router = APIRouter(tags=["users"])


@router.get("/me")
async def fetch_current_user(user: CurrentUser) -> User:
    return User.model_validate(user)


@router.get("/users")
async def fetch_users(user: CurrentUser, session: DatabaseSession) -> list[DirectoryUser]:
    """Return the user directory. A caller without any agenda or right sees only themselves."""
    return await list_directory_users(session, user)
