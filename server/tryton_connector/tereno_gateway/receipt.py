from trytond.model import ModelSQL, Unique, fields


class Receipt(ModelSQL):
    """Outcome of a Tereno event"""

    __name__ = "tereno.receipt"

    event_id = fields.Char("Event ID", required=True)
    event_type = fields.Char("Event Type", required=True, select=True)
    agenda_id = fields.Char("Agenda ID", required=True)
    entity_id = fields.Char("Entity ID", required=True, select=True)
    created_id = fields.Integer("ID of the Created Record")
    rejection = fields.Text("Rejection")

    @classmethod
    def __setup__(cls) -> None:
        super().__setup__()
        # By default every signed-in user could read and write this model.
        cls.__rpc__ = {}
        table = cls.__table__()
        cls._sql_constraints = [
            ("event_id_unique", Unique(table, table.event_id), "event_id must be unique.")
        ]
