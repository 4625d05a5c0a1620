from fastapi import APIRouter

from mizania.auth.router import account, users

router = APIRouter()
router.include_router(account.router)
router.include_router(users.router)
