from fastapi import APIRouter

from mizania.loans.router import clients, decisions, loans, products

router = APIRouter()
router.include_router(products.router)
router.include_router(loans.router)
router.include_router(decisions.router)
router.include_router(clients.router)
