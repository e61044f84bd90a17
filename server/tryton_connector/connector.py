from dataclasses import dataclass

import httpx

from tryton_connector.configuration import Configuration, get_secret
from tryton_connector.gateway_client import GatewayClient
from tryton_connector.state import State
from tryton_connector.tereno_client import TerenoClient
from tryton_connector.tryton_client import TrytonClient

TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class Connector:
    """What every step of a sync cycle works with."""

    configuration: Configuration
    tereno: TerenoClient
    gateway: GatewayClient
    state: State


def create_connector(configuration: Configuration) -> Connector:
    tereno_http = httpx.Client(
        base_url=f"{str(configuration.tereno_url).rstrip('/')}/integration",
        headers={"Authorization": f"Bearer {get_secret('TERENO_INTEGRATION_KEY')}"},
        timeout=TIMEOUT_SECONDS,
    )
    tryton_http = httpx.Client(base_url=str(configuration.tryton_url), timeout=TIMEOUT_SECONDS)
    tryton = TrytonClient(tryton_http, configuration.tryton_login, get_secret("TRYTON_PASSWORD"))
    state = State(configuration.state_file)
    return Connector(configuration, TerenoClient(tereno_http), GatewayClient(tryton), state)
