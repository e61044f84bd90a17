from collections.abc import Iterator
from contextlib import contextmanager

from trytond import backend
from trytond.exceptions import TrytonException, UserError
from trytond.pool import Pool
from trytond.transaction import Transaction


@contextmanager
def impersonate_user(user_id: int, *, check_access: bool) -> Iterator[None]:
    """Switch to the user's identity, language, company and employee."""
    user_class = Pool().get("res.user")
    if check_access and not user_class(user_id).active:
        raise UserError("Your Tryton account is deactivated.")
    transaction = Transaction()
    with transaction.set_user(user_id), transaction.reset_context():
        preferences = user_class.get_preferences(context_only=True)
        with transaction.set_context(preferences, _check_access=check_access):
            yield


def execute_call(call: dict) -> object:
    """Raise UserError for a failure that a retry would repeat, so that it blocks no later event."""
    try:
        return execute_wizard(call) if "wizard" in call else execute_method(call)
    except (TrytonException, backend.DatabaseOperationalError, OSError):
        raise
    except Exception as error:
        raise UserError(repr(error)) from error


def execute_method(call: dict) -> object:
    model_class = Pool().get(call["model"])
    rpc = model_class.__rpc__[call["method"]]
    arguments, *_ = rpc.convert(model_class, *call["params"], {})
    Transaction().timestamp = dict(call["timestamps"])
    return rpc.result(getattr(model_class, call["method"])(*arguments))


def execute_wizard(call: dict) -> None:
    wizard_class = Pool().get(call["wizard"], type="wizard")
    with Transaction().set_context(call["context"]):
        session_id, *_ = wizard_class.create()
        wizard_class.execute(session_id, call["data"], call["state"])
        wizard_class.delete(session_id)
