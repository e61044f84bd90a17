from datetime import date
from decimal import Decimal

import pytest

from tryton_connector.configuration import FieldConfiguration
from tryton_connector.field_mapping import FieldMapping


def map_field(connector, model, path):
    return FieldMapping(
        model, FieldConfiguration(path=path), connector.gateway.fetch_field_metadata
    )


def test_selection_becomes_choice_of_its_labels(connector):
    definition = map_field(connector, "account.invoice", "type").build_definition("type")

    assert (definition["type"], definition["options"]) == ("choice", ["Customer", "Supplier"])


@pytest.mark.parametrize(
    ("model", "path", "tryton_value", "tereno_value"),
    [
        ("account.invoice", "type", "out", "Customer"),
        ("account.invoice", "invoice_date", date(2030, 3, 1), "2030-03-01"),
        ("account.invoice", "invoice_date", None, None),
        ("account.invoice.line", "unit_price", Decimal("62.4001"), 62.4001),
        ("party.party", "active", False, False),
    ],
)
def test_value_converts_in_both_directions(connector, model, path, tryton_value, tereno_value):
    field = map_field(connector, model, path)

    assert field.read_value({path: tryton_value}) == tereno_value
    assert field.convert_to_tryton(tereno_value) == tryton_value
