import asyncio
from collections.abc import Iterator
from contextlib import contextmanager


class PullGate:
    """Holds back this worker's pulls while one of its pushes has the change counter's lock.

    Otherwise each statement of the push queues behind pulls in the event loop, and the writers
    of all workers wait that much longer for the lock.
    """

    def __init__(self) -> None:
        self.opened = asyncio.Event()
        self.opened.set()

    @contextmanager
    def pause_pulls(self) -> Iterator[None]:
        self.opened.clear()
        try:
            yield
        finally:
            # The waiting pulls always resume, so that a series of pushes cannot starve them.
            self.opened.set()

    async def wait_until_open(self) -> None:
        await self.opened.wait()
