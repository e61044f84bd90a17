from datetime import datetime

import pytest

from tereno.core.jobs import run_job
from tereno.mail.settings import load_mail_settings
from tereno.tasks.jobs import remind_of_overdue_tasks
from tereno.tasks.notifications import enqueue_overdue_reminders
from tests.support.tasks import act_on_task, build_task, put_task

PAST_DUE_AT = "2020-01-01T12:00:00Z"
REMINDER_TIME = "2027-01-09T07:00+01:00"


@pytest.fixture(autouse=True)
def overdue_task(main_system, jana, configure_mail, deliver_mails):
    configure_mail(mail_time_zone="Europe/Prague", mail_reminder_hour=7)
    put_task(main_system, dueAt=PAST_DUE_AT)
    deliver_mails()


@pytest.fixture
def deliver_reminders(settings, deliver_mails):
    """Returns the reminders that a run of the job at the ISO time `now` causes."""

    def run_reminder_job(now=REMINDER_TIME):
        async def enqueue_reminders(session, _settings):
            await enqueue_overdue_reminders(
                session, load_mail_settings(), datetime.fromisoformat(now)
            )

        deliver_mails()
        run_job(enqueue_reminders, settings)
        return deliver_mails()

    return run_reminder_job


def test_each_user_gets_one_reminder_of_their_tasks(main_system, deliver_reminders):
    put_task(main_system, id="t2", dueAt=PAST_DUE_AT, assigneeId="petr")
    put_task(main_system, id="t3", dueAt=PAST_DUE_AT)

    assert sorted((message["To"], message["Subject"]) for message in deliver_reminders()) == [
        ("jana@example.test", "Overdue tasks: 2"),
        ("petr@example.test", "Overdue tasks: 1"),
    ]


def test_no_reminder_before_the_local_reminder_hour(deliver_reminders):
    assert deliver_reminders("2027-01-09T06:59+01:00") == []


def test_missed_reminder_is_sent_later_that_day(deliver_reminders):
    assert len(deliver_reminders("2027-01-09T15:00+01:00")) == 1


def test_reminder_is_sent_once_a_day(deliver_reminders):
    times = [REMINDER_TIME, "2027-01-09T08:00+01:00", "2027-01-10T07:00+01:00"]

    assert [len(deliver_reminders(now)) for now in times] == [1, 0, 1]


def test_reminder_omits_acted_and_future_tasks(jana, main_system, deliver_reminders):
    act_on_task(jana)
    put_task(main_system, id="t2", dueAt="2027-01-09T12:00:00Z")

    assert deliver_reminders() == []


def test_long_reminder_counts_the_omitted_tasks(main_system, deliver_reminders):
    tasks = [build_task(id=f"task-{index}", dueAt=PAST_DUE_AT) for index in range(51)]
    main_system.put_items("tasks", *tasks)

    [message] = deliver_reminders()
    assert "And 2 more." in message.get_content()


def test_job_reminds_at_the_current_time(settings, configure_mail, deliver_mails):
    configure_mail(mail_reminder_hour=0)

    run_job(remind_of_overdue_tasks, settings)

    assert [message["Subject"] for message in deliver_mails()] == ["Overdue tasks: 1"]
