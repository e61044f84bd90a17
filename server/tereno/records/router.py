from typing import Annotated

from fastapi import APIRouter, Query, Request

from tereno.core.callers import load_caller
from tereno.core.dependencies import (
    AccessClaims,
    CurrentUser,
    DatabaseSession,
    PathId,
    get_database,
)
from tereno.core.rights import require_agenda_access
from tereno.core.tokens import TokenClaims
from tereno.records.queries import load_record
from tereno.records.schemas import BusinessRecord, RecordFilter, RecordPage
from tereno.records.service import list_records

router = APIRouter(tags=["records"])

FilterQuery = Annotated[RecordFilter, Query()]


@router.get("/agendas/{id}/records")
async def fetch_agenda_records(
    agenda_id: PathId, record_filter: FilterQuery, request: Request, claims: AccessClaims
) -> RecordPage:
    return await read_record_page(request, claims, record_filter, agenda_id=agenda_id)


@router.get("/records")
async def fetch_records(
    record_filter: FilterQuery, request: Request, claims: AccessClaims
) -> RecordPage:
    """Search all of the caller's agendas."""
    return await read_record_page(request, claims, record_filter, agenda_id=None)


async def read_record_page(
    request: Request, claims: TokenClaims, record_filter: RecordFilter, *, agenda_id: str | None
) -> RecordPage:
    async with get_database(request).read_engine.connect() as connection:
        user = await load_caller(connection, session_id=claims.session_id)
        if agenda_id:
            require_agenda_access(user, agenda_id)
        return await list_records(
            connection, user, record_filter, server_host=request.url.hostname, agenda_id=agenda_id
        )


@router.get("/records/{id}")
async def fetch_record(
    record_id: PathId, user: CurrentUser, session: DatabaseSession
) -> BusinessRecord:
    return await load_record(session, user, record_id=record_id)
