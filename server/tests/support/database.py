import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic.config import Config
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parents[2]
CLUSTER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost:5432"))


def build_database_url(name):
    return CLUSTER_URL.set(database=name).render_as_string(hide_password=False)


def execute_in_cluster(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database in the cluster that DATABASE_URL points to."""
    name = f"tereno_test_{uuid4().hex}"
    execute_in_cluster(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
    try:
        execute_in_cluster(f"ALTER DATABASE {name} SET synchronous_commit = off")
        yield build_database_url(name)
    finally:
        execute_in_cluster(f"DROP DATABASE {name} WITH (FORCE)")


def build_alembic_config(database_url):
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
