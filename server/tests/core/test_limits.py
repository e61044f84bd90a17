import pytest

from tests.support.main_system import build_field
from tests.support.sync import build_create, build_update, push_change

MEGABYTE = b" " * 1024 * 1024


@pytest.fixture
def jana(main_system):
    main_system.put_agenda(fieldDefs=[build_field("note"), build_field("report")])
    return main_system.sign_in()


@pytest.mark.parametrize("is_chunked", [False, True])
def test_json_body_is_limited_to_10_mb(jana, is_chunked):
    content = iter([MEGABYTE] * 11) if is_chunked else MEGABYTE * 11

    response = jana.post("/sync", content=content, headers={"Content-Type": "application/json"})

    assert response.status_code == 413
    assert "10 MB" in response.json()["message"]


def test_batch_is_limited_to_500_changes(jana, main_system):
    response = jana.post("/sync", json={"changes": [build_create(f"r{n}") for n in range(501)]})

    assert response.status_code == 422
    assert "500" in response.json()["message"]
    assert main_system.fetch_events() == []


def test_agenda_is_limited_to_200_fields(main_system):
    fields = [build_field(f"field{index}") for index in range(201)]

    [result] = main_system.put_items("agendas", {"id": "wide", "name": "Wide", "fieldDefs": fields})

    assert result["status"] == 422
    assert "200" in result["error"]["message"]


def test_values_are_limited_to_256_kb_including_the_stored_ones(jana, main_system):
    main_system.put_record(values={"note": "x" * 200_000})

    result = push_change(jana, build_update(values={"report": "x" * 100_000}))

    assert result["status"] == 413
    assert "256 kB" in result["error"]["message"]
    assert main_system.fetch_record()["version"] == 1


def test_search_text_is_limited_to_200_characters(jana):
    response = jana.get("/records", params={"q": "x" * 201})

    assert response.status_code == 422
    assert "200" in response.json()["message"]
