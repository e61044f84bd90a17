from typing import Annotated

from fastapi import APIRouter, Query, Request

from tereno.core.change_counter import lock_change_counter
from tereno.core.dependencies import AccessClaims, AppDatabase, CurrentUser, DatabaseSession
from tereno.sync import live
from tereno.sync.feed import read_change_page
from tereno.sync.pull_gate import PullGate
from tereno.sync.push import apply_changes
from tereno.sync.record_cache import RecordCache
from tereno.sync.schemas import ChangePage, SyncRequest, SyncResponse

MAX_PAGE_SIZE = 2000

router = APIRouter(tags=["sync"])
router.include_router(live.router)


@router.post("/sync")
async def push_changes(
    body: SyncRequest, request: Request, user: CurrentUser, session: DatabaseSession
) -> SyncResponse:
    """Apply up to 500 changes, at most one a record. Each succeeds or fails alone."""
    gate: PullGate = request.app.state.pull_gate
    counter = await lock_change_counter(session)
    with gate.pause_pulls():
        results = await apply_changes(session, counter, user, body.changes)
        await session.commit()
    return SyncResponse(results=results)


@router.get("/changes")
async def fetch_changes(
    request: Request,
    claims: AccessClaims,
    database: AppDatabase,
    since: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> ChangePage:
    """Return what changed after the cursor `since`, or everything if it is omitted."""
    gate: PullGate = request.app.state.pull_gate
    await gate.wait_until_open()
    cache: RecordCache = request.app.state.record_cache
    async with database.open_feed_session() as session:
        return await read_change_page(
            session, cache, session_id=claims.session_id, since=since, limit=limit
        )
