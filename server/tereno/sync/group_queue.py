"""Lets the requests that arrive while one group is processed share the next group's round trips.

With statements for each request, a backlog grows without bound once requests arrive faster than
they are served. Here a backlog only makes the groups larger.
"""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass, field
from typing import Generic, TypeVar

RequestT = TypeVar("RequestT")
ResultT = TypeVar("ResultT")

MAX_GROUP_SIZE = 32


@dataclass(frozen=True)
class QueueEntry(Generic[RequestT, ResultT]):
    request: RequestT
    result: asyncio.Future[ResultT] = field(default_factory=asyncio.Future)


class GroupQueue(Generic[RequestT, ResultT]):
    """Processes requests in order of arrival, one group at a time.

    `process_group` returns a result for each request, and must be safe to repeat after it raised.
    `can_join_group` says whether a request may be processed together with the given earlier ones.
    """

    def __init__(
        self,
        process_group: Callable[[Sequence[RequestT]], Awaitable[list[ResultT]]],
        can_join_group: Callable[[RequestT, Sequence[RequestT]], bool] = lambda *_: True,
    ) -> None:
        self.process_group = process_group
        self.can_join_group = can_join_group
        self.entries: list[QueueEntry[RequestT, ResultT]] = []
        self.entry_added = asyncio.Event()

    async def submit_request(self, request: RequestT) -> ResultT:
        entry: QueueEntry[RequestT, ResultT] = QueueEntry(request)
        self.entries.append(entry)
        self.entry_added.set()
        # A cancelled caller must leave the future open, because `settle_group` still resolves it.
        return await asyncio.shield(entry.result)

    async def process_requests(self) -> None:
        """Run until cancelled."""
        while await self.entry_added.wait():
            self.entry_added.clear()
            while self.entries:
                await self.settle_group(self.take_group())

    def take_group(self) -> list[QueueEntry[RequestT, ResultT]]:
        requests = [self.entries[0].request]
        for entry in self.entries[1:MAX_GROUP_SIZE]:
            if not self.can_join_group(entry.request, requests):
                break
            requests.append(entry.request)
        group, self.entries = self.entries[: len(requests)], self.entries[len(requests) :]
        return group

    async def settle_group(self, group: list[QueueEntry[RequestT, ResultT]]) -> None:
        try:
            results = await self.process_group([entry.request for entry in group])
        except Exception as error:
            if len(group) == 1:
                group[0].result.set_exception(error)
                return
            # One request must not fail the others.
            for entry in group:
                await self.settle_group([entry])
        else:
            for entry, result in zip(group, results, strict=True):
                entry.result.set_result(result)
