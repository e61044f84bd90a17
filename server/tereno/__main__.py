"""Maintenance commands: `python -m tereno <command>`."""

import argparse
import asyncio
import json
from pathlib import Path

from tereno.app import build_api
from tereno.core.database import open_standalone_session
from tereno.core.settings import DatabaseSettings
from tereno.sync.epoch import renew_epoch

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def export_openapi() -> None:
    document = json.dumps(build_api().openapi(), indent=2, ensure_ascii=False)
    OPENAPI_PATH.write_text(f"{document}\n", encoding="utf-8")


async def run_epoch_renewal() -> None:
    async with open_standalone_session(DatabaseSettings()) as session:
        await renew_epoch(session)
    print("A new epoch has started, and all sessions have ended.")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m tereno")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("export-openapi", help="write openapi.json")
    commands.add_parser("renew-epoch", help="make all clients sign in and resync after a restore")
    if parser.parse_args().command == "export-openapi":
        export_openapi()
    else:
        asyncio.run(run_epoch_renewal())


if __name__ == "__main__":
    main()
