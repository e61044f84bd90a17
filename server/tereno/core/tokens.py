"""Signed tokens. A token is accepted only while its session row exists."""

from dataclasses import dataclass
from datetime import UTC, datetime
from functools import lru_cache
from typing import Literal
from uuid import uuid4

import jwt
from pydantic import SecretStr

from tereno.core.errors import UnauthorizedError
from tereno.core.settings import Settings

ALGORITHM = "HS256"

TokenType = Literal["access", "refresh"]


@dataclass(frozen=True)
class TokenClaims:
    session_id: str
    generation: int
    expires_at: datetime


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, token_type: TokenType, claims: TokenClaims) -> str:
    payload = {
        "aud": token_type,
        "sid": claims.session_id,
        "gen": claims.generation,
        "exp": claims.expires_at,
        "jti": uuid4().hex,
    }
    return jwt.encode(payload, load_signing_key(settings.jwt_secret), ALGORITHM)


def decode_token(settings: Settings, token_type: TokenType, token: str) -> TokenClaims:
    claims = verify_signature(settings.jwt_secret, token_type, token)
    if claims.expires_at <= datetime.now(UTC):
        raise UnauthorizedError(f"The {token_type} token has expired.")
    return claims


# A live client sends the same token about once a second.
@lru_cache(maxsize=4096)
def verify_signature(secret: SecretStr, token_type: TokenType, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            load_signing_key(secret),
            [ALGORITHM],
            audience=token_type,
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"The {token_type} token is invalid.") from error
    return TokenClaims(payload["sid"], payload["gen"], datetime.fromtimestamp(payload["exp"], UTC))
