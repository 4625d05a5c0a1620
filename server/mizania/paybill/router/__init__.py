from fastapi import APIRouter

from mizania.paybill.router import callbacks, held, settings

router = APIRouter()
router.include_router(callbacks.router)
router.include_router(held.router)
router.include_router(settings.router)
