"""The cases that the app's test suite also runs."""

import json
from pathlib import Path

import pytest

from tereno.agendas.schemas import FieldDef
from tereno.core.search import fold_accents
from tereno.records.validation import find_input_error

CASES = json.loads((Path(__file__).parents[1] / "cases/validation.json").read_text("utf-8"))


@pytest.mark.parametrize("case", CASES["fieldValidation"], ids=lambda case: case["name"])
def test_field_validation(case):
    defaults = {"required": False, "maxLength": None, "options": None}
    field = FieldDef.model_construct(**defaults | case["field"])

    assert find_input_error(field, case["value"]) == case["error"]


@pytest.mark.parametrize("case", CASES["accentFolding"], ids=lambda case: case["expected"])
def test_accent_folding(case):
    assert fold_accents(case["input"]) == case["expected"]
