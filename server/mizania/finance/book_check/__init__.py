"""Check the books: recomputes what is stored, and names every record that differs."""

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.clock import get_now
from mizania.finance.book_check.reconciliation import reconcile_accounts
from mizania.finance.book_check.replay import check_loan_replays
from mizania.finance.schemas.books import BookCheckReport


def check_books(engine: Engine, actor: Actor) -> BookCheckReport:
    """Read one snapshot on its own connection, so concurrent payments cause no false difference."""
    snapshot = engine.execution_options(isolation_level="REPEATABLE READ", postgresql_readonly=True)
    with Session(snapshot) as session:
        checked_at = get_now()
        journal_check, *account_checks = reconcile_accounts(session, actor)
        replay_check, loan_count = check_loan_replays(session, actor)
    checks = [journal_check, replay_check, *account_checks]
    return BookCheckReport(
        checked_at=checked_at,
        passed=not any(check.difference_count for check in checks),
        loan_count=loan_count,
        checks=checks,
    )
