"""The WebSocket that tells a client when to pull. It carries no data."""

import asyncio
import random
import time
from contextlib import suppress
from datetime import UTC, datetime

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from tereno.core.dependencies import AppSettings, get_current_user
from tereno.core.errors import UnauthorizedError
from tereno.core.notifications import format_agenda_topic, format_user_topic
from tereno.core.schemas import RequestModel
from tereno.core.settings import Settings
from tereno.core.tokens import TokenClaims, decode_token
from tereno.sync.hub import NotificationHub, Subscription
from tereno.sync.message_schedule import PHASE_COUNT, MessageSchedule

UNAUTHORIZED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


class LiveAuthentication(RequestModel):
    access_token: str


@router.websocket("/live")
async def stream_notifications(websocket: WebSocket, settings: AppSettings) -> None:
    await websocket.accept()
    try:
        claims = await receive_claims(websocket, settings)
        token_lifetime = claims.expires_at - datetime.now(UTC)
        async with asyncio.timeout(token_lifetime.total_seconds()), asyncio.TaskGroup() as tasks:
            tasks.create_task(send_notifications(websocket, claims))
            # Only a receive notices that the client has disconnected.
            while True:
                await receive_text(websocket)
    except* (UnauthorizedError, ValidationError, TimeoutError):
        with suppress(WebSocketDisconnect):
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
    except* WebSocketDisconnect:
        pass


async def receive_text(websocket: WebSocket) -> str:
    """Return the next text message. A binary message reads as empty text."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_claims(websocket: WebSocket, settings: Settings) -> TokenClaims:
    """The token arrives as a message because a URL would end up in access logs."""
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        authentication = LiveAuthentication.model_validate_json(await receive_text(websocket))
    return decode_token(settings, "access", authentication.access_token)


async def send_notifications(websocket: WebSocket, claims: TokenClaims) -> None:
    hub: NotificationHub = websocket.app.state.notification_hub
    user = await get_current_user(websocket, claims)
    subscription = Subscription(access_topic=format_user_topic(user.id))
    schedule = MessageSchedule(random.randrange(PHASE_COUNT))
    with hub.subscribe(subscription):
        while True:
            subscription.changed.clear()
            if subscription.is_access_stale:
                subscription.is_access_stale = False
                user = await get_current_user(websocket, claims)
                subscription.topics = set(map(format_agenda_topic, user.agenda_ids))
            await websocket.send_json({"type": "changed"})
            await asyncio.sleep(schedule.reserve_interval(time.monotonic()))
            await subscription.changed.wait()
