from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime

from tereno.mail.outbox import Mail
from tereno.mail.settings import MailLanguage, MailSettings

MAX_REMINDER_TASK_COUNT = 50


@dataclass(frozen=True)
class TaskSummary:
    assignee_id: str
    assignee_email: str
    step: str
    due_at: datetime | None
    record_title: str
    record_key: str


@dataclass(frozen=True)
class MailTexts:
    new_task_subject: str
    new_task_introduction: str
    forwarded_task_subject: str
    forwarded_task_introduction: str
    comment: str
    reminder_subject: str
    reminder_introduction: str
    omitted_tasks: str
    due_at: str
    closing: str


TEXTS: dict[MailLanguage, MailTexts] = {
    "en": MailTexts(
        new_task_subject="New task: {step} ({title})",
        new_task_introduction="A new task is waiting for you.",
        forwarded_task_subject="Forwarded task: {step} ({title})",
        forwarded_task_introduction="{name} forwarded a task to you.",
        comment="Comment: {comment}",
        reminder_subject="Overdue tasks: {count}",
        reminder_introduction="These tasks are past their due date.",
        omitted_tasks="And {count} more.",
        due_at="Due {0.day} {0:%B %Y, %H:%M %Z}",
        closing="Open Tasks in Tereno to approve, reject or forward.",
    ),
    "cs": MailTexts(
        new_task_subject="Nový úkol: {step} ({title})",
        new_task_introduction="Čeká na vás nový úkol.",
        forwarded_task_subject="Předaný úkol: {step} ({title})",
        forwarded_task_introduction="{name} vám předává úkol.",
        comment="Komentář: {comment}",
        reminder_subject="Úkoly po termínu: {count}",
        reminder_introduction="Tyto úkoly jsou po termínu.",
        omitted_tasks="Počet dalších: {count}.",
        due_at="Termín {0.day}. {0.month}. {0:%Y, %H:%M %Z}",
        closing="Schválit, zamítnout nebo předat můžete v aplikaci Tereno na kartě Úkoly.",
    ),
}


def build_new_task_mail(settings: MailSettings, task: TaskSummary) -> Mail:
    texts = TEXTS[settings.mail_language]
    return Mail(
        recipient=task.assignee_email,
        subject=format_subject(texts.new_task_subject, task),
        body=format_body(texts, [texts.new_task_introduction, format_task(settings, task)]),
    )


def build_forwarded_task_mail(
    settings: MailSettings, task: TaskSummary, *, sender_name: str, comment: str | None
) -> Mail:
    texts = TEXTS[settings.mail_language]
    paragraphs = [
        texts.forwarded_task_introduction.format(name=sender_name),
        format_task(settings, task),
    ]
    if comment:
        paragraphs.append(texts.comment.format(comment=comment))
    return Mail(
        recipient=task.assignee_email,
        subject=format_subject(texts.forwarded_task_subject, task),
        body=format_body(texts, paragraphs),
    )


def build_reminder_mail(
    settings: MailSettings, tasks: Sequence[TaskSummary], reminder_date: date
) -> Mail:
    """Build the reminder of one user, who is the assignee of all `tasks`."""
    texts = TEXTS[settings.mail_language]
    paragraphs = [texts.reminder_introduction]
    paragraphs += [format_task(settings, task) for task in tasks[:MAX_REMINDER_TASK_COUNT]]
    if (omitted_count := len(tasks) - MAX_REMINDER_TASK_COUNT) > 0:
        paragraphs.append(texts.omitted_tasks.format(count=omitted_count))
    return Mail(
        recipient=tasks[0].assignee_email,
        subject=texts.reminder_subject.format(count=len(tasks)),
        body=format_body(texts, paragraphs),
        deduplication_key=f"overdue-reminder:{reminder_date}:{tasks[0].assignee_id}",
    )


def format_subject(template: str, task: TaskSummary) -> str:
    return template.format(step=task.step, title=task.record_title)


def format_body(texts: MailTexts, paragraphs: Sequence[str]) -> str:
    return "\n\n".join([*paragraphs, texts.closing])


def format_task(settings: MailSettings, task: TaskSummary) -> str:
    lines = [task.step, f"{task.record_title} ({task.record_key})"]
    if task.due_at:
        local_due_at = task.due_at.astimezone(settings.mail_time_zone)
        lines.append(TEXTS[settings.mail_language].due_at.format(local_due_at))
    return "\n".join(lines)
