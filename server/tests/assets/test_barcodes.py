import json
from pathlib import Path

import pytest

from tereno.records.barcodes import list_code_candidates, normalize_code
from tests.support.responses import get_json

SHARED_CASES = json.loads((Path(__file__).parents[1] / "cases/barcodes.json").read_bytes())
SERVER_HOST = SHARED_CASES["serverHost"]


def find_record_ids(client, code):
    page = get_json(client.get(f"https://{SERVER_HOST}/records", params={"code": code}))
    return [record["id"] for record in page["records"]]


@pytest.mark.parametrize("case", SHARED_CASES["cases"], ids=lambda case: case["name"])
def test_shared_case(case):
    assert normalize_code(case["rawCode"], SERVER_HOST) == case["code"]
    assert list_code_candidates(case["rawCode"], SERVER_HOST) == case["candidates"]


@pytest.mark.parametrize(
    "code",
    [
        "8590000000017",
        "a-0042",
        f"https://{SERVER_HOST}/ht/A-0042",
        "]C1010859000000001710LOT7\x1d21SN9",
    ],
)
def test_code_finds_the_asset(keeper, code):
    assert find_record_ids(keeper, code) == ["pump"]


@pytest.mark.parametrize("code", ["", "%", "859000000001", "https://other.example.test/A-0042"])
def test_other_code_finds_nothing(keeper, code):
    assert find_record_ids(keeper, code) == []


def test_code_does_not_find_a_hidden_record(keeper, main_system):
    main_system.put_record(id="pump", baseVersion=1, readerIds=["petr"])

    assert find_record_ids(keeper, "8590000000017") == []
