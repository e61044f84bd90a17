import sys
import time
from argparse import ArgumentParser, Namespace
from pathlib import Path

import httpx
import structlog

from tryton_connector.configuration import ConfigurationError, load_configuration
from tryton_connector.connector import Connector, create_connector
from tryton_connector.password_check import start_password_check_server
from tryton_connector.sync import run_sync_cycle
from tryton_connector.tryton_client import TrytonError

logger = structlog.get_logger()


def parse_arguments() -> Namespace:
    parser = ArgumentParser(prog="python -m tryton_connector")
    parser.add_argument("configuration_file", type=Path)
    parser.add_argument("--once", action="store_true", help="run one sync cycle and exit")
    parser.add_argument(
        "--resend", action="store_true", help="send everything again, after Tereno was restored"
    )
    return parser.parse_args()


def try_sync_cycle(connector: Connector) -> bool:
    try:
        run_sync_cycle(connector)
    except httpx.HTTPError as error:
        logger.error("sync_failed", url=str(error.request.url), error=repr(error))
        return False
    except TrytonError as error:
        logger.error("sync_failed", error=str(error))
        return False
    return True


def main() -> None:
    arguments = parse_arguments()
    connector = create_connector(load_configuration(arguments.configuration_file))
    if arguments.resend:
        connector.state.mark_all_unconfirmed()
    if arguments.once:
        sys.exit(0 if try_sync_cycle(connector) else 1)
    start_password_check_server(connector.configuration)
    while True:
        try_sync_cycle(connector)
        time.sleep(connector.configuration.poll_seconds)


if __name__ == "__main__":
    try:
        main()
    except ConfigurationError as error:
        sys.exit(f"Invalid configuration: {error}")
