from fastapi import APIRouter

from mizania.imports.router import moving_in, statements

router = APIRouter()
router.include_router(moving_in.router)
router.include_router(statements.router)
