"""Runs the examples of docs/integration.md against a real server."""

import json
import os
import re
import subprocess
from unittest.mock import ANY

from tests.guards.operations import INTEGRATION_EXAMPLES, ROUTES
from tests.support.database import SERVER_DIRECTORY
from tests.support.payment_rows import insert_payments
from tests.support.sync import build_update, push_change

PAGE = (SERVER_DIRECTORY.parent / "docs/integration.md").read_text("utf-8")
# A script, and the JSON block that directly follows it, if there is one.
EXAMPLE_PATTERN = re.compile(r"```sh\n(.*?)```(?:\n\n```json\n(.*?)```)?", re.DOTALL)


def replace_ellipses(members):
    return {key: ANY if value == "…" else value for key, value in members.items()}


def run_examples(text, environment, working_directory):
    function_definition = EXAMPLE_PATTERN.search(PAGE)[1]
    for script, expected_output in EXAMPLE_PATTERN.findall(text):
        process = subprocess.run(
            ["sh", "-ec", function_definition + script],
            env=os.environ | environment,
            cwd=working_directory,
            capture_output=True,
            encoding="utf-8",
        )
        assert process.returncode == 0, script + process.stdout + process.stderr
        assert '"error":' not in process.stdout
        if expected_output:
            expected_json = json.loads(expected_output, object_hook=replace_ellipses)
            assert json.loads(process.stdout) == expected_json


def edit_order_on_phone(server):
    credentials = {"systemLogin": "jnovakova", "password": "example password"}
    tokens = server.create_client().post("/auth/login", json=credentials).json()
    change = build_update("order-41", values={"fault": "Cracked seal"})
    push_change(server.create_client(tokens["accessToken"]), change)


def test_examples_work_in_order(start_server, settings, database, tmp_path):
    server = start_server()
    setup_text, event_text = PAGE.split("\n## Read what users did\n")
    environment = {
        "TERENO_URL": server.url,
        "TERENO_INTEGRATION_KEY": settings.integration_key.get_secret_value(),
        "APPROVED_PAYMENT_ID": "approved-payment",
        "UNRESOLVED_PAYMENT_ID": "unresolved-payment",
    }

    run_examples(setup_text, environment, tmp_path)
    edit_order_on_phone(server)
    insert_payments(
        database, user_id="7", approved_record_id="order-41", unresolved_record_id="order-42"
    )
    [event] = server.main_system.fetch_events()
    run_examples(event_text, environment | {"EVENT_ID": event["id"]}, tmp_path)

    assert (tmp_path / "download.txt").read_text() == "Contract text"


def test_every_integration_route_has_an_example():
    routes = [ROUTES[operation_id] for operation_id in INTEGRATION_EXAMPLES]
    patterns = [
        f'{method.upper()} "?{path.removeprefix("/integration/").format(id="[^/ ]+")}'
        for method, path in routes
    ]

    assert [pattern for pattern in patterns if not re.search(pattern, PAGE)] == []
