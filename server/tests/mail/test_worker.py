import socket
import subprocess
import sys

import pytest

from tests.mail.smtp_server import HOST
from tests.support.database import SERVER_DIRECTORY
from tests.support.live_server import TIMEOUT_SECONDS, build_environment
from tests.support.tasks import put_task


@pytest.fixture
def celery_processes(settings, smtp_server, tmp_path):
    """Runs a real Celery worker and beat on Redis."""
    celery = [sys.executable, "-m", "celery", "--quiet", "--app=tereno.worker"]
    commands = [
        [*celery, "worker", "--pool=solo", "--without-mingle", "--without-gossip"],
        [*celery, "beat", f"--schedule={tmp_path / 'schedule'}"],
    ]
    processes = [
        subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=build_environment(settings))
        for command in commands
    ]
    yield
    for process in reversed(processes):
        process.kill()
        process.wait()


@pytest.fixture
def unavailable_redis_url():
    """The address of a bound socket that does not listen, and so refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind((HOST, 0))
        yield f"redis://{HOST}:{bound_socket.getsockname()[1]}"


@pytest.mark.usefixtures("celery_processes")
def test_worker_sends_the_mail_of_a_new_task(main_system, smtp_server):
    put_task(main_system)

    message = smtp_server.inbox.get(timeout=TIMEOUT_SECONDS)

    assert message["Subject"] == "New task: Approve purchase (Pump 7)"


def test_redis_outage_fails_no_request_and_loses_no_mail(
    start_server, unavailable_redis_url, deliver_mails
):
    server = start_server(REDIS_URL=unavailable_redis_url)

    put_task(server.main_system)

    assert len(deliver_mails()) == 1
