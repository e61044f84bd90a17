"""Group commit: the pushes that arrive while one transaction runs share the next one.

All writers take turns on the change counter's lock. With a transaction for each push, a backlog
would grow without bound once they arrive faster than that. A group only becomes larger.
"""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass, field

from tereno.core.batches import MAX_BATCH_SIZE
from tereno.records.schemas import ChangeResult
from tereno.sync.push_state import PushRequest

CommitPushes = Callable[[Sequence[PushRequest]], Awaitable[list[list[ChangeResult]]]]


@dataclass(frozen=True)
class QueuedPush:
    request: PushRequest
    results: asyncio.Future[list[ChangeResult]] = field(default_factory=asyncio.Future)


class PushQueue:
    def __init__(self, commit_pushes: CommitPushes) -> None:
        self.commit_pushes = commit_pushes
        self.pushes: list[QueuedPush] = []
        self.push_added = asyncio.Event()

    async def submit_push(self, request: PushRequest) -> list[ChangeResult]:
        """Return the results of `request` once they are committed."""
        push = QueuedPush(request)
        self.pushes.append(push)
        self.push_added.set()
        # A cancelled caller must leave the future open, because `commit_group` still settles it.
        return await asyncio.shield(push.results)

    async def process_pushes(self) -> None:
        while await self.push_added.wait():
            self.push_added.clear()
            while self.pushes:
                await self.commit_group(self.take_group())

    def take_group(self) -> list[QueuedPush]:
        """Remove the oldest pushes that address distinct records and fit into one batch."""
        group = [self.pushes.pop(0)]
        record_ids = set(group[0].request.record_ids)
        change_count = len(group[0].request.changes)
        while self.pushes:
            request = self.pushes[0].request
            change_count += len(request.changes)
            if change_count > MAX_BATCH_SIZE or record_ids & request.record_ids:
                break
            record_ids |= request.record_ids
            group.append(self.pushes.pop(0))
        return group

    async def commit_group(self, group: list[QueuedPush]) -> None:
        try:
            results_by_push = await self.commit_pushes([push.request for push in group])
        except Exception as error:
            if len(group) == 1:
                group[0].results.set_exception(error)
                return
            # One push must not fail the others. Their change ids make a second attempt safe.
            for push in group:
                await self.commit_group([push])
        else:
            for push, results in zip(group, results_by_push, strict=True):
                push.results.set_result(results)
