"""Batches in which each item succeeds or fails alone."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated, Generic, Self, TypeVar

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator
from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.change_counter import lock_change_counter
from tereno.core.errors import ApiError, InvalidInputError, convert_validation_errors
from tereno.core.schemas import ApiModel, ErrorBody, Id, JsonObject, Omittable, RequestModel

MAX_BATCH_SIZE = 500


class BatchItem(RequestModel):
    id: Id

    def get_sent_fields(self) -> JsonObject:
        """Return the fields that the request contained, without `id`."""
        return self.model_dump(include=self.model_fields_set - {"id"})

    def require_fields(self, *field_names: str) -> None:
        missing_names = [
            to_camel(name)
            for name in field_names
            if name not in self.model_fields_set or getattr(self, name) is None
        ]
        if missing_names:
            raise InvalidInputError(
                f"New item {self.id!r} requires {', '.join(missing_names)}.",
                dict.fromkeys(missing_names, "required"),
            )


@dataclass(frozen=True)
class InvalidItem:
    """Replaces an item that does not match its schema."""

    id: str
    error: ApiError


def capture_invalid_item(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError as error:
        return InvalidItem(parse_item_id(value), convert_validation_errors(error.errors()))


def parse_item_id(value: object) -> str:
    """Return "" for an invalid id. Results keep the order of their items, which identifies it."""
    try:
        return BatchItem.model_validate(value).id
    except ValidationError:
        return ""


ItemT = TypeVar("ItemT", bound=BatchItem)

# Read it as Sequence[ItemT | InvalidItem]. The union would leak into the OpenAPI schema.
BatchItems = Annotated[
    list[Annotated[ItemT, WrapValidator(capture_invalid_item)]], Field(max_length=MAX_BATCH_SIZE)
]


class Batch(RequestModel, Generic[ItemT]):
    items: BatchItems[ItemT]


class ItemResult(ApiModel):
    id: str
    status: int
    version: Omittable[int] = None
    error: Omittable[ErrorBody] = None

    @classmethod
    def from_error(cls, item_id: str, error: ApiError) -> Self:
        return cls(id=item_id, status=error.status, error=error.body)


class BatchResults(ApiModel):
    results: list[ItemResult]


def list_valid_items(items: Sequence[ItemT | InvalidItem]) -> list[ItemT]:
    return [item for item in items if not isinstance(item, InvalidItem)]


def require_valid_item(item: ItemT | InvalidItem) -> ItemT:
    if isinstance(item, InvalidItem):
        raise item.error
    return item


async def collect_results(
    batch: Batch[ItemT], apply_item: Callable[[ItemT], Awaitable[None]]
) -> BatchResults:
    """Call `apply_item` for each valid item. An `ApiError` becomes that item's result."""
    results = []
    for item in batch.items:
        try:
            await apply_item(require_valid_item(item))
            results.append(ItemResult(id=item.id, status=HTTPStatus.OK))
        except ApiError as error:
            results.append(ItemResult.from_error(item.id, error))
    return BatchResults(results=results)


async def apply_items(
    session: AsyncSession,
    batch: Batch[ItemT],
    apply_item: Callable[[AsyncSession, ItemT], Awaitable[None]],
) -> BatchResults:
    """Call `apply_item` for each item in a savepoint, which an `ApiError` rolls back."""

    async def apply_in_savepoint(item: ItemT) -> None:
        async with session.begin_nested():
            await apply_item(session, item)

    await lock_change_counter(session)
    return await collect_results(batch, apply_in_savepoint)
