"""A Tryton module, which runs inside trytond.

It adds the two things that Tryton's API lacks: acting as another user, so that Tryton itself
evaluates that user's rights, and storing an event's id in the transaction that applies the event.
"""

from trytond.pool import Pool

from .gateway import Gateway
from .receipt import Receipt


def register() -> None:
    Pool.register(Gateway, Receipt, module="tereno_gateway", type_="model")
