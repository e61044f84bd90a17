"""Limits a live connection to one message an interval, because each message causes a pull."""

import math

INTERVAL_SECONDS = 0.75
# The connections of one phase pull together and share statements. The phases spread the load.
PHASE_COUNT = 15


class MessageSchedule:
    """Divides time into intervals, shifted by `phase_index / PHASE_COUNT` of their length."""

    def __init__(self, phase_index: int) -> None:
        self.offset_seconds = INTERVAL_SECONDS * phase_index / PHASE_COUNT
        self.interval_index = 0

    def reserve_interval(self, now: float) -> float:
        """Count a message sent at `now`, and return the seconds until the next may be sent."""
        current_index = math.floor((now - self.offset_seconds) / INTERVAL_SECONDS)
        # A timer may fire slightly early, which must not put two messages into one interval.
        self.interval_index = max(self.interval_index + 1, current_index)
        return self.offset_seconds + (self.interval_index + 1) * INTERVAL_SECONDS - now
