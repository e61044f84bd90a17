import asyncio

from tereno.core.background import run_in_background
from tereno.sync.group_queue import MAX_GROUP_SIZE, GroupQueue


class UppercaseProcessor:
    def __init__(self):
        self.groups = []

    async def process_group(self, requests):
        self.groups.append(requests)
        if "invalid" in requests:
            raise ValueError("invalid request")
        return [request.upper() for request in requests]


def submit_together(queue, *requests):
    async def submit_requests():
        async with run_in_background(queue.process_requests()):
            submissions = map(queue.submit_request, requests)
            return await asyncio.gather(*submissions, return_exceptions=True)

    return asyncio.run(submit_requests())


def test_each_request_gets_its_own_result():
    queue = GroupQueue(UppercaseProcessor().process_group)

    assert submit_together(queue, "a", "b") == ["A", "B"]


def test_waiting_requests_share_a_group_of_limited_size():
    processor = UppercaseProcessor()

    submit_together(GroupQueue(processor.process_group), *"a" * (MAX_GROUP_SIZE + 2))

    assert [len(group) for group in processor.groups] == [MAX_GROUP_SIZE, 2]


def test_request_that_cannot_join_starts_the_next_group():
    processor = UppercaseProcessor()
    queue = GroupQueue(processor.process_group, lambda request, group: request not in group)

    submit_together(queue, "a", "b", "a", "c")

    assert processor.groups == [["a", "b"], ["a", "c"]]


def test_failing_request_does_not_fail_its_group():
    queue = GroupQueue(UppercaseProcessor().process_group)

    first_result, error, last_result = submit_together(queue, "a", "invalid", "b")

    assert (first_result, str(error), last_result) == ("A", "invalid request", "B")


def test_cancelled_caller_does_not_stop_the_queue():
    async def submit_after_cancellation():
        queue = GroupQueue(UppercaseProcessor().process_group)
        caller = asyncio.create_task(queue.submit_request("a"))
        await asyncio.sleep(0)
        caller.cancel()
        async with run_in_background(queue.process_requests()):
            return await queue.submit_request("b")

    assert asyncio.run(submit_after_cancellation()) == "B"
