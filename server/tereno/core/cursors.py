"""Opaque paging cursors. They grant no access, so they are validated but not signed."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Self

from tereno.core.errors import InvalidInputError
from tereno.core.schemas import RequestModel


class Cursor(RequestModel):
    def encode(self) -> str:
        return urlsafe_b64encode(self.model_dump_json().encode()).decode().rstrip("=")

    @classmethod
    def decode(cls, text: str) -> Self:
        try:
            return cls.model_validate_json(urlsafe_b64decode(f"{text}=="))
        except ValueError as error:
            raise InvalidInputError(
                "The cursor was not issued by this endpoint.", code="invalid_cursor"
            ) from error
