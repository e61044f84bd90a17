import json
from pathlib import Path

import pytest

from tereno.payments.amounts import Money, get_payable_amount

CASES = json.loads((Path(__file__).parents[1] / "cases" / "amounts.json").read_bytes())


@pytest.mark.parametrize("case", CASES["payable"], ids=lambda case: case["name"])
def test_converts_a_record_amount_to_minor_units(case):
    expected = Money(case["expected"]["amountMinor"], case["expected"]["currency"])

    assert get_payable_amount(case["values"]) == expected


@pytest.mark.parametrize("case", CASES["unpayable"], ids=lambda case: case["name"])
def test_rejects_an_amount_that_cannot_be_charged(case):
    assert get_payable_amount(case["values"]) is None
