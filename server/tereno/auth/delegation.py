"""Asks the main system to check the password of a user who has no stored hash."""

from http import HTTPStatus

import httpx
import structlog
from pydantic import BaseModel, SecretStr, StrictBool, ValidationError

from tereno.core.errors import TooManyAttemptsError, UnavailableError
from tereno.models.users import UserRow

# Some systems delay their answer to a wrong password by half a minute.
TIMEOUT = httpx.Timeout(40, connect=5)
RETRY_AFTER_SECONDS = 300

logger = structlog.get_logger()


class PasswordCheckResult(BaseModel):
    valid: StrictBool


async def check_password_remotely(
    url: str, integration_key: SecretStr | None, user: UserRow, password: str
) -> bool:
    """Return the response's `valid`. Any other response is an outage, not a wrong password."""
    body = {"userId": user.id, "systemLogin": user.system_login, "password": password}
    headers = {}
    if integration_key:
        headers["Authorization"] = f"Bearer {integration_key.get_secret_value()}"
    try:
        async with httpx.AsyncClient(timeout=TIMEOUT) as client:
            response = await client.post(url, json=body, headers=headers)
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise TooManyAttemptsError(RETRY_AFTER_SECONDS)
        return PasswordCheckResult.model_validate_json(response.raise_for_status().content).valid
    except (httpx.HTTPError, ValidationError) as error:
        # The error's text can quote a response that echoes the password.
        logger.warning("password_check_failed", error_type=type(error).__name__)
        raise UnavailableError(
            "main_system_unavailable", "The main system could not check the password."
        ) from error
