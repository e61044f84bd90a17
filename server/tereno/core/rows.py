from tereno.core.schemas import JsonObject
from tereno.models.base import Base


def assign_changed_fields(row: Base, fields: JsonObject) -> set[str]:
    """Assign the `fields` that differ from `row`, and return their names."""
    changed_names = {name for name, value in fields.items() if getattr(row, name) != value}
    for name in changed_names:
        setattr(row, name, fields[name])
    return changed_names
