import json

import pytest

from tereno.core.logs import configure_logging
from tests.support.main_system import PASSWORD


@pytest.fixture(autouse=True)
def info_logging(app, settings):
    configure_logging("INFO")
    yield
    configure_logging(settings.log_level)


def test_request_is_logged_as_json_under_the_id_in_the_response(main_system, capsys):
    response = main_system.sign_in().get("/me")

    entry = json.loads(capsys.readouterr().out.splitlines()[-1])

    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert (entry["path"], entry["status"], entry["user_id"]) == ("/me", 200, "jana")


def test_pull_is_logged_with_its_user(main_system, capsys):
    main_system.sign_in().get("/changes")

    assert json.loads(capsys.readouterr().out.splitlines()[-1])["user_id"] == "jana"


@pytest.mark.parametrize(("request_id", "is_kept"), [("proxy-42", True), ("x" * 65, False)])
def test_request_id_of_a_proxy_is_kept_if_well_formed(client, request_id, is_kept):
    response = client.get("/health/live", headers={"X-Request-ID": request_id})

    assert (response.headers["X-Request-ID"] == request_id) == is_kept


def test_log_contains_no_secret_and_no_search_text(main_system, create_client, settings, capsys):
    tokens = main_system.start_session()
    create_client(tokens["accessToken"]).get("/records?q=confidential")

    log = capsys.readouterr().out

    secrets = [
        json.dumps(PASSWORD).strip('"'),
        tokens["accessToken"],
        tokens["refreshToken"],
        settings.integration_key.get_secret_value(),
        "confidential",
    ]
    assert "/records" in log
    assert [secret for secret in secrets if secret in log] == []
