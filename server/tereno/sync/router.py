from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from tereno.core.dependencies import AccessClaims, CurrentUser, get_database
from tereno.sync import live
from tereno.sync.feed import read_change_page
from tereno.sync.push_queue import PushQueue
from tereno.sync.push_state import PushRequest
from tereno.sync.record_cache import RecordCache
from tereno.sync.schemas import ChangePage, SyncRequest, SyncResponse

MAX_PAGE_SIZE = 2000

router = APIRouter(tags=["sync"])
router.include_router(live.router)


@router.post("/sync")
async def push_changes(body: SyncRequest, request: Request, user: CurrentUser) -> SyncResponse:
    """Apply up to 500 changes, at most one a record. Each succeeds or fails alone."""
    queue: PushQueue = request.app.state.push_queue
    return SyncResponse(results=await queue.submit_push(PushRequest(user, body.changes)))


@router.get("/changes", response_model=ChangePage)
async def fetch_changes(
    request: Request,
    claims: AccessClaims,
    since: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> Response:
    """Return what changed after the cursor `since`, or everything if it is omitted."""
    cache: RecordCache = request.app.state.record_cache
    async with get_database(request).feed_engine.connect() as connection:
        page_json = await read_change_page(
            connection, cache, session_id=claims.session_id, since=since, limit=limit
        )
    return Response(page_json, media_type="application/json")
