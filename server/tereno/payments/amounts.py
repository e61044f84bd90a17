"""Exact conversion between decimal amounts and ISO 4217 minor units."""

from collections.abc import Mapping
from decimal import Decimal
from typing import NamedTuple

from iso4217 import Currency

# A nexo amount has at most eight integer digits.
AMOUNT_LIMIT = Decimal(100_000_000)

# Codes without a minor unit, such as XAU for gold, cannot be charged to a card.
EXPONENTS = {
    currency.code: currency.exponent for currency in Currency if currency.exponent is not None
}


class Money(NamedTuple):
    amount_minor: int
    currency: str


def convert_to_major_units(amount_minor: int, currency: str) -> Decimal:
    return Decimal(amount_minor).scaleb(-EXPONENTS[currency])


def convert_to_minor_units(amount: Decimal, currency: str) -> int:
    return int(amount.scaleb(EXPONENTS[currency]))


def get_payable_amount(values: Mapping[str, object]) -> Money | None:
    """Return a record's `amount` and `currency`, or None if no card can be charged exactly that."""
    amount = values.get("amount")
    currency = str(values.get("currency")).strip().upper()
    if type(amount) not in (int, float) or currency not in EXPONENTS:
        return None
    exact_amount = Decimal(str(amount))
    amount_minor = convert_to_minor_units(exact_amount, currency)
    is_exact = convert_to_major_units(amount_minor, currency) == exact_amount
    return Money(amount_minor, currency) if is_exact and 0 < exact_amount < AMOUNT_LIMIT else None
