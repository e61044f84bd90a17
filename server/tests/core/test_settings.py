import pytest
from pydantic import ValidationError

from tereno.core.settings import Settings


@pytest.fixture(autouse=True)
def minimal_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/tereno")
    monkeypatch.setenv("TERENO_JWT_SECRET", "x" * 32)


def test_defaults_are_restrictive():
    settings = Settings()

    assert (settings.allow_loopback_http, settings.integration_key) == (False, None)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "postgresql+psycopg://localhost/tereno"),
        ("TERENO_JWT_SECRET", ""),
        ("TERENO_JWT_SECRET", "too short"),
        ("TERENO_INTEGRATION_KEY", "too short"),
        ("TERENO_PASSWORD_CHECK_URL", "http://erp.example.test/check"),
        ("TERENO_PASSWORD_CHECK_URL", "http://localhost/check"),
    ],
)
def test_missing_or_unsafe_setting_is_refused(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError):
        Settings()


def test_error_for_a_database_url_omits_its_password(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql+psycopg://tereno:hunter2@localhost/tereno")

    with pytest.raises(ValidationError) as error:
        Settings()

    assert "hunter2" not in str(error.value)
