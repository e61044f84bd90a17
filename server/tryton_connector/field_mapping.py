"""Converts one field's definition and values between Tryton and Tereno."""

from collections.abc import Callable
from datetime import date
from decimal import Decimal

from tryton_connector.configuration import ConfigurationError, FieldConfiguration
from tryton_connector.tryton_client import JsonObject

MetadataLoader = Callable[[str], dict[str, JsonObject]]

TERENO_TYPES = {
    "char": "text",
    "text": "text",
    "many2one": "text",
    "integer": "number",
    "float": "number",
    "numeric": "number",
    "date": "date",
    "boolean": "boolean",
    "selection": "choice",
    "one2many": "table",
}


class FieldMapping:
    """For the path "addresses.city", `relation` describes `addresses` and `field` `city`."""

    def __init__(
        self, model: str, configuration: FieldConfiguration, load_metadata: MetadataLoader
    ) -> None:
        self.configuration = configuration
        # The (model, field name) pairs that a user needs read access to.
        self.source_fields: list[tuple[str, str]] = []
        self.relation: JsonObject = {}
        relation_name, _, self.name = configuration.path.rpartition(".")
        if relation_name:
            self.relation = self.resolve_field(model, relation_name, load_metadata)
            if self.relation["type"] not in ("many2one", "one2many"):
                raise ConfigurationError(f"{model}.{relation_name} is no many2one or one2many.")
            model = self.relation["relation"]
        self.field = self.resolve_field(model, self.name, load_metadata)
        self.options = get_options(self.field)
        self.is_reference = self.relation.get("type") == "many2one"
        self.validate_type()
        self.label = self.find_label(load_metadata(model))
        self.columns = [
            FieldMapping(self.field["relation"], FieldConfiguration(path=path), load_metadata)
            for path in configuration.columns
        ]
        self.source_fields += [pair for column in self.columns for pair in column.source_fields]

    def resolve_field(self, model: str, name: str, load_metadata: MetadataLoader) -> JsonObject:
        if name not in load_metadata(model):
            raise ConfigurationError(f"Model {model} has no field {name!r}.")
        self.source_fields.append((model, name))
        return load_metadata(model)[name]

    def validate_type(self) -> None:
        path, tryton_type = self.configuration.path, self.field["type"]
        if tryton_type not in TERENO_TYPES:
            raise ConfigurationError(f"{path!r} has the unsupported type {tryton_type}.")
        if tryton_type == "selection" and not self.options:
            raise ConfigurationError(f"{path!r} is a selection without fixed options.")
        if (tryton_type == "one2many") != bool(self.configuration.columns):
            raise ConfigurationError(f"{path!r} needs columns if and only if it is a one2many.")
        is_read_only = self.field["readonly"] or self.is_reference or "relation" in self.field
        if self.configuration.editable and is_read_only:
            raise ConfigurationError(f"{path!r} is read-only or a relation, so it is not editable.")

    def find_label(self, model_metadata: dict[str, JsonObject]) -> str:
        if child_type := self.configuration.child_type:
            labels = get_options(model_metadata.get("type", {}))
            if child_type not in labels:
                raise ConfigurationError(f"child_type {child_type!r} is not in {list(labels)}.")
            return labels[child_type]
        return str((self.relation if self.is_reference else self.field)["string"])

    def build_definition(self, key: str) -> JsonObject:
        size = self.field.get("size")
        return {
            "key": key,
            "label": self.label,
            "type": self.configuration.type or TERENO_TYPES[self.field["type"]],
            "required": (self.relation or self.field)["required"],
            "maxLength": size if isinstance(size, int) else None,
            "options": list(self.options.values()) or None,
            "readOnly": not self.configuration.editable,
            "multiline": self.field["type"] == "text",
            "showInSummary": self.configuration.show_in_summary,
            "columns": [column.build_definition(column.name) for column in self.columns] or None,
        }

    def list_read_paths(self) -> list[str]:
        path = self.configuration.path
        paths = [f"{path}.rec_name" if self.field["type"] == "many2one" else path]
        paths += [f"{path}.{name}" for column in self.columns for name in column.list_read_paths()]
        if self.relation and self.configuration.editable:
            paths.append(f"{self.relation['name']}._timestamp")
        if self.relation and self.configuration.child_type:
            paths.append(f"{self.relation['name']}.type")
        return paths

    def find_source_row(self, row: JsonObject) -> JsonObject:
        """Return the row that holds the field: `row`, a related row, or {} if there is none."""
        if not self.relation:
            return row
        related = row[f"{self.relation['name']}."]
        if self.is_reference:
            return related or {}
        child_type = self.configuration.child_type
        return next((child for child in related if child_type in (None, child.get("type"))), {})

    def read_value(self, row: JsonObject) -> object:
        source = self.find_source_row(row)
        related = source.get(f"{self.name}.")
        if self.columns:
            return [self.read_table_row(line) for line in related or []]
        if self.field["type"] == "many2one":
            return related and related["rec_name"]
        match value := source.get(self.name):
            case Decimal():
                return float(value)
            case date():
                return value.isoformat()
            case str():
                return self.options.get(value, value) if value.strip() else None
        return value

    def read_table_row(self, line: JsonObject) -> JsonObject:
        return {column.name: column.read_value(line) for column in self.columns}

    def convert_to_tryton(self, value: object) -> object:
        if value is None:
            return None
        match self.field["type"]:
            case "numeric":
                return Decimal(str(value))
            case "date":
                return date.fromisoformat(str(value))
            case "selection":
                return next((key for key, label in self.options.items() if label == value), value)
        return value


def get_options(field: JsonObject) -> dict[str, str]:
    """Return a selection's labels by value. A computed selection has a method's name instead."""
    selection = field.get("selection")
    return {key: label for key, label in selection if key} if isinstance(selection, list) else {}
