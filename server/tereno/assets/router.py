from fastapi import APIRouter

from tereno.assets.schemas import AssetTransferRequest
from tereno.assets.service import transfer_asset
from tereno.core.dependencies import CurrentUser, DatabaseSession
from tereno.records.schemas import ChangeResult

router = APIRouter(tags=["assets"])


@router.post("/asset-transfers")
async def create_asset_transfer(
    transfer: AssetTransferRequest, session: DatabaseSession, user: CurrentUser
) -> ChangeResult:
    """Move an asset. 409 `asset_moved` means a stale `fromLocation` or `fromHolderId`."""
    return await transfer_asset(session, user, transfer)
