from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from structlog.contextvars import bind_contextvars

from tereno.core.dependencies import AccessClaims, CurrentUser
from tereno.sync import live
from tereno.sync.feed import ChangeFeed
from tereno.sync.page_keys import FeedCursor, PullRequest
from tereno.sync.push import PushQueue
from tereno.sync.push_state import PushRequest
from tereno.sync.schemas import ChangePage, SyncRequest, SyncResponse

MAX_PAGE_SIZE = 2000

router = APIRouter(tags=["sync"])
router.include_router(live.router)


@router.post("/sync")
async def push_changes(body: SyncRequest, request: Request, user: CurrentUser) -> SyncResponse:
    """Apply up to 500 changes, at most one a record. Each succeeds or fails alone."""
    queue: PushQueue = request.app.state.push_queue
    return SyncResponse(results=await queue.submit_request(PushRequest(user, body.changes)))


@router.get("/changes", response_model=ChangePage)
async def fetch_changes(
    request: Request,
    claims: AccessClaims,
    since: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> Response:
    """Return what changed after the cursor `since`, or everything if it is omitted."""
    feed: ChangeFeed = request.app.state.change_feed
    cursor = FeedCursor.decode(since) if since else None
    result = await feed.read_page(PullRequest(claims.session_id, cursor, limit))
    bind_contextvars(user_id=result.user_id)
    return Response(result.page_json, media_type="application/json")
