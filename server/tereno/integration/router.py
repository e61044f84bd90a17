"""The main system's API. The key check here covers every route of the package."""

from fastapi import APIRouter, Depends

from tereno.core.dependencies import require_integration_key
from tereno.integration import (
    agendas,
    attachments,
    documents,
    events,
    folders,
    payments,
    records,
    rejections,
    tasks,
    users,
)

MODULES = (
    users,
    agendas,
    records,
    tasks,
    folders,
    documents,
    attachments,
    payments,
    events,
    rejections,
)

router = APIRouter(
    prefix="/integration", tags=["integration"], dependencies=[Depends(require_integration_key)]
)
for module in MODULES:
    router.include_router(module.router)
