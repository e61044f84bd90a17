"""The background processes: `celery -A tereno.worker worker` and `... beat`."""

from celery import Celery

from tereno.attachments.jobs import JOBS as ATTACHMENT_JOBS
from tereno.auth.jobs import JOBS as AUTH_JOBS
from tereno.core.jobs import run_job
from tereno.core.logs import configure_logging
from tereno.core.settings import Settings
from tereno.mail.jobs import JOBS as MAIL_JOBS
from tereno.payments.jobs import JOBS as PAYMENT_JOBS
from tereno.tasks.jobs import JOBS as TASK_JOBS

JOBS_BY_NAME = {
    job.function.__name__: job
    for job in (*AUTH_JOBS, *ATTACHMENT_JOBS, *MAIL_JOBS, *PAYMENT_JOBS, *TASK_JOBS)
}
# Runs that were queued while no worker was running are dropped. The next run does their work.
JOB_OPTIONS = {"expires": 600}

settings = Settings()
configure_logging(settings.log_level)

app = Celery("tereno", broker=settings.redis_url)
app.conf.update(
    broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
    worker_redirect_stdouts=False,
    beat_schedule={
        name: {
            "task": "run_periodic_job",
            "args": [name],
            "schedule": job.schedule,
            "options": JOB_OPTIONS,
        }
        for name, job in JOBS_BY_NAME.items()
    },
)


@app.task(name="run_periodic_job")
def run_periodic_job(job_name: str) -> None:
    run_job(JOBS_BY_NAME[job_name].function, settings)
