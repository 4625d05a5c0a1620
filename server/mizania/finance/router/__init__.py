from fastapi import APIRouter

from mizania.finance.router import books, cash, expenses, income, investors

router = APIRouter()
for resource in (expenses, income, cash, investors, books):
    router.include_router(resource.router)
