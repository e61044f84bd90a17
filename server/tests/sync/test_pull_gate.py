import asyncio
from contextlib import suppress

from tereno.sync.pull_gate import PullGate


async def start_pull(gate):
    pull = asyncio.create_task(gate.wait_until_open())
    await asyncio.sleep(0)
    return pull


def test_pull_waits_during_a_push():
    async def is_pull_done():
        gate = PullGate()
        with gate.pause_pulls():
            return (await start_pull(gate)).done()

    assert not asyncio.run(is_pull_done())


def test_pull_proceeds_after_a_failed_push():
    async def is_pull_done():
        gate = PullGate()
        with suppress(ConnectionError), gate.pause_pulls():
            raise ConnectionError
        return (await start_pull(gate)).done()

    assert asyncio.run(is_pull_done())


def test_waiting_pull_is_not_starved_by_the_next_push():
    async def is_pull_done():
        gate = PullGate()
        with gate.pause_pulls():
            pull = await start_pull(gate)
        with gate.pause_pulls():
            await asyncio.sleep(0)
            return pull.done()

    assert asyncio.run(is_pull_done())
