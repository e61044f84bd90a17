from typing import Annotated

from fastapi import APIRouter, Query, Request

from tereno.core.dependencies import CurrentUser, DatabaseSession, PathId, get_database
from tereno.core.rights import require_agenda_access
from tereno.records.queries import load_record
from tereno.records.schemas import BusinessRecord, RecordFilter, RecordPage
from tereno.records.service import list_records

router = APIRouter(tags=["records"])

FilterQuery = Annotated[RecordFilter, Query()]


@router.get("/agendas/{id}/records")
async def fetch_agenda_records(
    agenda_id: PathId, record_filter: FilterQuery, request: Request, user: CurrentUser
) -> RecordPage:
    require_agenda_access(user, agenda_id)
    return await list_records(
        get_database(request),
        user,
        record_filter,
        server_host=request.url.hostname,
        agenda_id=agenda_id,
    )


@router.get("/records")
async def fetch_records(
    record_filter: FilterQuery, request: Request, user: CurrentUser
) -> RecordPage:
    """Search all of the caller's agendas."""
    return await list_records(
        get_database(request), user, record_filter, server_host=request.url.hostname
    )


@router.get("/records/{id}")
async def fetch_record(
    record_id: PathId, user: CurrentUser, session: DatabaseSession
) -> BusinessRecord:
    return await load_record(session, user, record_id=record_id)
