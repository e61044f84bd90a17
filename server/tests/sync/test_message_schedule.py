import pytest

from tereno.sync.message_schedule import INTERVAL_SECONDS, PHASE_COUNT, MessageSchedule

START_TIME = 1000.01


def test_connections_woken_together_resume_at_distinct_times_within_one_interval():
    delays = {MessageSchedule(index).reserve_interval(START_TIME) for index in range(PHASE_COUNT)}

    assert len({delay for delay in delays if 0 < delay <= INTERVAL_SECONDS}) == PHASE_COUNT


@pytest.mark.parametrize("timer_error", [-0.001, 0.1])
def test_early_or_late_timer_does_not_shift_the_next_message(timer_error):
    schedule = MessageSchedule(0)
    due_time = START_TIME + schedule.reserve_interval(START_TIME)

    delay = schedule.reserve_interval(due_time + timer_error)

    assert delay == pytest.approx(INTERVAL_SECONDS - timer_error)


def test_idle_intervals_do_not_permit_a_burst():
    schedule = MessageSchedule(0)
    first_delay = schedule.reserve_interval(START_TIME)

    delay = schedule.reserve_interval(START_TIME + 100 * INTERVAL_SECONDS)

    assert delay == pytest.approx(first_delay)
