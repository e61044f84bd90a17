from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import ProgrammingError

from tereno.core.dependencies import DatabaseSession
from tereno.core.errors import UnavailableError
from tereno.core.schemas import ApiModel
from tereno.models.sync import ChangeCounterRow

router = APIRouter(prefix="/health", tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/live")
async def fetch_liveness() -> Health:
    """Succeed while the process serves requests."""
    return Health()


@router.get("/ready")
async def fetch_readiness(session: DatabaseSession) -> Health:
    """Succeed while the database is reachable and has the schema."""
    try:
        await session.execute(select(ChangeCounterRow.epoch))
    except ProgrammingError as error:
        raise UnavailableError("schema_missing", "Run `alembic upgrade head`.") from error
    return Health()
