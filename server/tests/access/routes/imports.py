from decimal import Decimal
from uuid import uuid4

from mizania.core.clock import get_now
from mizania.imports.models import (
    Import,
    ImportKind,
    ReversalHoldReason,
    StatementRow,
    StatementRowKind,
)
from tests.access.rules import ACCOUNTANT, ADMIN, Sample, Scope, protected_route
from tests.support.imports import (
    CLIENT_HEADER,
    CLIENT_ROW,
    LOAN_HEADER,
    LOAN_ROW,
    build_statement,
    join_lines,
)

ACCOUNTANTS = [ADMIN, ACCOUNTANT]


def create_import(lender, kind):
    values = {"file_name": "book.csv", "accepted_count": 1, "skipped_count": 0}
    return lender.save(Import(kind=kind, created_by=lender.admin.id, **values))


def create_held_reversal(lender):
    return lender.save(
        StatementRow(
            receipt_no=uuid4().hex,
            kind=StatementRowKind.REVERSAL,
            amount=Decimal(100),
            completed_at=get_now(),
            hold_reason=ReversalHoldReason.ORIGINAL_NOT_FOUND,
        )
    )


@protected_route("GET /imports", roles=[ADMIN], scope=Scope.INSTITUTION)
def list_imports(lender, user):
    return Sample(marker=create_import(lender, ImportKind.CLIENTS).id)


@protected_route("GET /imports/overview", roles=[ADMIN], scope=Scope.INSTITUTION)
def get_import_overview(lender, user):
    return Sample(marker=lender.branch.id)


@protected_route("GET /imports/{kind}/template", roles=[ADMIN], scope=Scope.CALLER)
def download_import_template(lender, user):
    return Sample(path={"kind": "loans"})


@protected_route("POST /imports/clients", roles=[ADMIN], scope=Scope.CALLER)
def import_clients(lender, user):
    return Sample(files={"file": ("clients.csv", join_lines(CLIENT_HEADER, CLIENT_ROW))})


@protected_route("POST /imports/loans", roles=[ADMIN], scope=Scope.CALLER)
def import_loans(lender, user):
    files = {"file": ("loans.csv", join_lines(LOAN_HEADER, LOAN_ROW))}
    return Sample(files=files)


@protected_route(
    "PUT /branches/{branch_id}/opening-balance", roles=[ADMIN], scope=Scope.INSTITUTION
)
def set_opening_balance(lender, user):
    body = {"date": "2026-02-09", "cash": "1", "bank": "2", "mpesa": "3"}
    return Sample(path={"branch_id": lender.branch.id}, json=body)


@protected_route("GET /export", roles=[ADMIN], scope=Scope.CALLER)
@protected_route("GET /imports/progress", roles=ACCOUNTANTS, scope=Scope.CALLER)
def read_own_institution(lender, user):
    return Sample()


@protected_route("POST /imports/mpesa-statement", roles=ACCOUNTANTS, scope=Scope.CALLER)
def import_mpesa_statement(lender, user):
    return Sample(files={"file": ("statement.csv", build_statement())})


@protected_route("GET /imports/mpesa-statement", roles=ACCOUNTANTS, scope=Scope.INSTITUTION)
def list_statement_imports(lender, user):
    return Sample(marker=create_import(lender, ImportKind.MPESA_STATEMENT).id)


@protected_route("GET /held-reversals", roles=ACCOUNTANTS, scope=Scope.INSTITUTION)
def list_held_reversals(lender, user):
    return Sample(marker=create_held_reversal(lender).id)


@protected_route("POST /held-reversals/{row_id}/review", roles=ACCOUNTANTS, scope=Scope.INSTITUTION)
def review_held_reversal(lender, user):
    return Sample(path={"row_id": create_held_reversal(lender).id}, json={"note": "Checked"})
