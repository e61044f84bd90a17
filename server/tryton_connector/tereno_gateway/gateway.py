from hashlib import sha256

from trytond.model import Model
from trytond.pool import Pool
from trytond.rpc import RPC
from trytond.transaction import Transaction

from .execution import execute_call, impersonate_user


class Gateway(Model):
    """Tereno Gateway"""

    __name__ = "tereno.gateway"

    @classmethod
    def __setup__(cls) -> None:
        super().__setup__()
        cls.__rpc__ = {
            "execute_query": RPC(check_access=False),
            "list_users": RPC(check_access=False),
            "get_access": RPC(check_access=False),
            "list_created_ids": RPC(check_access=False),
            "apply_event": RPC(check_access=False, readonly=False),
        }

    @classmethod
    def execute_query(cls, call: dict) -> object:
        """Execute `call` in a read-only transaction, without access rules."""
        require_administrator()
        with impersonate_user(Transaction().user, check_access=False):
            return execute_call(call)

    @classmethod
    def list_users(cls) -> list[dict]:
        require_administrator()
        return [
            {
                "id": user.id,
                "login": user.login,
                "name": user.rec_name,
                "email": user.email,
                "password_fingerprint": sha256((user.password_hash or "").encode()).hexdigest(),
            }
            for user in Pool().get("res.user").search([("id", "!=", Transaction().user)])
        ]

    @classmethod
    def get_access(
        cls, user_id: int, model: str, domain: list, field_names_by_model: dict
    ) -> dict | None:
        """Return what the user may do with `model`, or None if any of the fields is hidden."""
        require_administrator()
        model_class = Pool().get(model)
        with impersonate_user(user_id, check_access=True):
            if not all(can_read_fields(*item) for item in field_names_by_model.items()):
                return None
            cursor = Transaction().connection.cursor()
            cursor.execute(*model_class.search(domain, order=[], query=True))
            return {
                "readable_ids": [row[0] for row in cursor],
                "modes": [mode for mode in ("create", "write", "delete") if has_mode(model, mode)],
                "buttons": [name for name in model_class._buttons if can_press_button(model, name)],
            }

    @classmethod
    def list_created_ids(cls, domain: list) -> list[tuple[int, str]]:
        """Return (Tryton's id, Tereno's id) for what the events matching `domain` created."""
        require_administrator()
        receipts = Pool().get("tereno.receipt").search([domain, ("created_id", "!=", None)])
        return [(receipt.created_id, receipt.entity_id) for receipt in receipts]

    @classmethod
    def apply_event(cls, receipt: dict, user_id: int, calls: list[dict]) -> str | None:
        """Execute `calls` unless the event has a receipt. Return the receipt's rejection."""
        require_administrator()
        receipt_class = Pool().get("tereno.receipt")
        if stored_receipts := receipt_class.search([("event_id", "=", receipt["event_id"])]):
            return stored_receipts[0].rejection
        # Inserted first, so that a concurrent duplicate waits on the unique index and then fails.
        [stored_receipt] = receipt_class.create([receipt])
        for call in calls:
            with impersonate_user(user_id, check_access=call["check_access"]):
                result = execute_call(call)
            if call.get("method") == "create":
                [stored_receipt.created_id] = result
        stored_receipt.save()
        return stored_receipt.rejection


def require_administrator() -> None:
    """An administrator can set any user's password, so impersonation grants them nothing new."""
    group_id = Pool().get("ir.model.data").get_id("res", "group_admin")
    if group_id not in Pool().get("res.user").get_groups():
        # Not a UserError, which the connector would report as the rejection of an event.
        raise PermissionError("tereno.gateway requires the group Administration.")


def has_mode(model: str, mode: str) -> bool:
    return Pool().get("ir.model.access").check(model, mode, raise_exception=False)


def can_read_fields(model: str, field_names: list[str]) -> bool:
    field_access = Pool().get("ir.model.field.access")
    return has_mode(model, "read") and field_access.check(model, field_names, raise_exception=False)


def can_press_button(model: str, name: str) -> bool:
    if group_ids := Pool().get("ir.model.button").get_groups(model, name):
        return not group_ids.isdisjoint(Pool().get("res.user").get_groups())
    return has_mode(model, "write")
