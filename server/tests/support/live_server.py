"""Runs the API in a real uvicorn process."""

import os
import socket
import subprocess
import sys
from contextlib import ExitStack

import httpx

from tests.support.database import SERVER_DIRECTORY
from tests.support.main_system import MainSystem

TIMEOUT_SECONDS = 60


def build_environment(settings):
    """Return the environment in which a child process has the same `settings`."""
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "TERENO_JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "TERENO_INTEGRATION_KEY": settings.integration_key.get_secret_value(),
        "TERENO_STORAGE_DIRECTORY": str(settings.storage_directory),
        "TERENO_REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "TERENO_BCRYPT_ROUNDS": str(settings.bcrypt_rounds),
        "TERENO_ALLOW_LOOPBACK_HTTP": str(settings.allow_loopback_http),
        "TERENO_LOG_LEVEL": settings.log_level,
    }


def build_authorization_header(token):
    return {"Authorization": f"Bearer {token}"} if token else {}


class LiveServer:
    def __init__(self, environment):
        self.clients = ExitStack()
        # The socket listens before uvicorn starts, so early requests wait in its backlog.
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.url = f"http://127.0.0.1:{listener.getsockname()[1]}"
            command = [sys.executable, "-m", "uvicorn", "--factory", "tereno.app:create_app"]
            self.process = subprocess.Popen(
                [*command, "--fd", str(listener.fileno()), "--log-level", "warning"],
                cwd=SERVER_DIRECTORY,
                env=environment,
                pass_fds=[listener.fileno()],
            )
        self.main_system = MainSystem(self.create_client, environment["TERENO_INTEGRATION_KEY"])

    def create_client(self, token=None):
        headers = build_authorization_header(token)
        client = httpx.Client(base_url=self.url, headers=headers, timeout=TIMEOUT_SECONDS)
        self.clients.callback(client.close)
        return client

    def stop(self):
        self.clients.close()
        self.process.kill()
        self.process.wait()
