"""Runs a real trytond on loopback, with a temporary database."""

import os
import shutil
import socket
import subprocess
import time
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from sqlalchemy import make_url

from tests.support.database import create_temporary_database
from tryton_connector.tryton_client import TrytonClient

ADMIN_PASSWORD = "administrator's test password"
GATEWAY_DIRECTORY = Path(__file__).parents[1] / "tereno_gateway"
LOGGING_FILE = Path(__file__).with_name("trytond_logging.ini")
TIMEOUT_SECONDS = 120


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was false for {TIMEOUT_SECONDS} seconds"
        time.sleep(0.1)


class TrytonServer:
    def __init__(self, directory, database_url):
        self.directory = directory
        self.database_url = database_url
        self.port = find_free_port()
        database_name = make_url(database_url).database
        self.url = f"http://127.0.0.1:{self.port}/{database_name}/"
        self.http = httpx.Client(base_url=self.url, timeout=TIMEOUT_SECONDS)
        self.admin = TrytonClient(self.http, "admin", ADMIN_PASSWORD)
        self.arguments = ["--config", os.devnull, "--logconf", LOGGING_FILE, "-d", database_name]
        self.environment = os.environ | {
            "PYTHONPATH": str(directory),
            "TRYTONPASSFILE": str(directory / "password"),
            "TRYTOND_DATABASE__URI": database_url,
            "TRYTOND_DATABASE__PATH": str(directory),
            # With the default of 1, each nested transaction opens a new connection.
            "TRYTOND_DATABASE__MINCONN": "4",
            "TRYTOND_WEB__LISTEN": f"127.0.0.1:{self.port}",
        }

    def register_module(self, module_directory):
        """Trytond finds a module outside its own directory through an entry point."""
        name = module_directory.name
        shutil.copytree(module_directory, self.directory / name)
        egg_info = self.directory / f"{name}.egg-info"
        egg_info.mkdir()
        (egg_info / "PKG-INFO").write_text(f"Name: {name}\nVersion: 6.0.0\n")
        (egg_info / "entry_points.txt").write_text(f"[trytond.modules]\n{name} = {name}\n")

    def activate_modules(self, modules):
        (self.directory / "password").write_text(ADMIN_PASSWORD)
        options = ["--email", "admin@example.test", "--activate-dependencies", "--update", *modules]
        # With nested loops, Tryton's queries of information_schema take minutes in total.
        environment = self.environment | {"PGOPTIONS": "-c enable_nestloop=off -c jit=off"}
        subprocess.run(["trytond-admin", *self.arguments, *options], env=environment, check=True)

    def start(self):
        self.process = subprocess.Popen(["trytond", *self.arguments], env=self.environment)
        wait_until(lambda: self.process.poll() is not None or is_port_open(self.port))
        assert self.process.poll() is None, f"trytond exited with {self.process.returncode}"

    def stop(self):
        self.process.kill()
        self.process.wait()


@contextmanager
def start_tryton(modules, module_directory=GATEWAY_DIRECTORY):
    """Yield a running TrytonServer in which `modules` and their dependencies are active."""
    with TemporaryDirectory() as directory, create_temporary_database() as database_url:
        server = TrytonServer(Path(directory), database_url)
        server.register_module(module_directory)
        server.activate_modules(modules)
        server.start()
        try:
            yield server
        finally:
            server.stop()
            server.http.close()
