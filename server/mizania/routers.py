"""Every router of the API."""

from mizania.audit.router import router as audit_router
from mizania.auth.router import router as auth_router
from mizania.clients.router import router as clients_router
from mizania.collections.router import router as collections_router
from mizania.dashboard.router import router as dashboard_router
from mizania.documents.router import router as documents_router
from mizania.files.router import router as files_router
from mizania.finance.router import router as finance_router
from mizania.hr.router import router as hr_router
from mizania.imports.router import router as imports_router
from mizania.institutions.router import router as institutions_router
from mizania.ledger.router import router as ledger_router
from mizania.loans.router import router as loans_router
from mizania.messaging.router import router as messaging_router
from mizania.onboarding.router import router as onboarding_router
from mizania.paybill.router import router as paybill_router
from mizania.payments.router import router as payments_router
from mizania.reports.router import router as reports_router
from mizania.search.router import router as search_router
from mizania.support.router import router as support_router
from mizania.sync.router import router as sync_router
from mizania.ussd.router import router as ussd_router

ROUTERS = (
    audit_router,
    institutions_router,
    auth_router,
    files_router,
    ledger_router,
    clients_router,
    messaging_router,
    loans_router,
    payments_router,
    paybill_router,
    collections_router,
    ussd_router,
    finance_router,
    hr_router,
    documents_router,
    support_router,
    reports_router,
    dashboard_router,
    search_router,
    sync_router,
    imports_router,
    onboarding_router,
)
