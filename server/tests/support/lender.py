"""Test data: one institution, and builders that go through the real services."""

from datetime import date
from decimal import Decimal
from functools import cached_property
from itertools import count
from uuid import uuid4

from mizania.auth.access_tokens import create_user_actor
from mizania.auth.models import SignIn, StaffUser
from mizania.clients.models import Client
from mizania.core.actor import Role
from mizania.core.clock import get_now
from mizania.institutions.lookup import create_system_actor
from mizania.institutions.models import Branch, Institution
from mizania.ledger.balances import get_account_balance
from mizania.ledger.models import CashAccount
from mizania.loans.application import apply_for_loan
from mizania.loans.decisions import approve_loan, disburse_loan
from mizania.loans.models import Loan, LoanProduct
from mizania.loans.schedule import Period, RateType
from mizania.onboarding.defaults import create_default_records
from mizania.payments.manual import record_payment
from tests.support.clock import TIMEZONE, Clock
from tests.support.user import SignedInUser

LOAN_X_PRODUCT = {
    "rate_type": RateType.FLAT,
    "rate_pct": Decimal(10),
    "period": Period.MONTHLY,
    "min_term": 1,
    "max_term": 60,
    "min_amount": Decimal(100),
    "max_amount": Decimal(1_000_000),
    "fee_pct": Decimal(0),
    "penalty_pct_per_day": Decimal(1),
    "penalty_cap_pct": None,
    "grace_days": 3,
}

_sequence = count(1)


class Lender:
    """An institution with the branch "Head Office" and, on first use, one user for each role.

    The default loan is Loan X: 12,000 at 10% flat monthly over 3 months (3 x 5,200), with
    3 grace days and a penalty of 1% a day.
    """

    def __init__(self, http):
        self._http = http
        self.begin = http.app.state.session_factory.begin
        self.institution = Institution(
            name="Test Credit", country="KE", currency="KES", timezone=TIMEZONE, paybill="600123"
        )
        with self.begin() as session:
            session.add(self.institution)
        self.system_actor = create_system_actor(self.institution)
        self.branch = self.create_branch("Head Office")
        with self.begin() as session:
            create_default_records(session, self.system_actor)

    @cached_property
    def admin(self):
        return self.create_user(Role.ADMIN)

    @cached_property
    def manager(self):
        return self.create_user(Role.MANAGER)

    @cached_property
    def officer(self):
        return self.create_user(Role.OFFICER, branch=self.branch)

    @cached_property
    def accountant(self):
        return self.create_user(Role.ACCOUNTANT)

    @cached_property
    def hr(self):
        return self.create_user(Role.HR)

    def save(self, record):
        record.institution_id = self.institution.id
        with self.begin() as session:
            session.add(record)
        return record

    def reload(self, record):
        with self.begin() as session:
            return session.get_one(type(record), record.id)

    def call(self, service_function, actor=None, **arguments):
        """Run a service function in its own transaction, as the administrator by default."""
        actor = actor or self.admin.actor
        with self.begin() as session:
            return service_function(session, actor, **arguments)

    def get_account_balance(self, key, **filters):
        return self.call(get_account_balance, self.system_actor, key=key, **filters)

    def create_branch(self, name):
        return self.save(Branch(name=name))

    def create_user(self, role, *, branch=None):
        user = self.save(
            StaffUser(
                name=f"Test {role}",
                email=f"{uuid4().hex}@example.com",
                password_hash="",
                role=role,
                branch_id=branch and branch.id,
            )
        )
        sign_in = self.save(SignIn(user_id=user.id))
        actor = create_user_actor(user, TIMEZONE)
        return SignedInUser(self._http, actor=actor, sign_in_id=sign_in.id)

    def create_client(self, *, branch=None, **values):
        number = next(_sequence)
        defaults = {
            "full_name": f"Client {number}",
            "national_id": f"{30_000_000 + number}",
            "phone": f"+2547{number:08d}",
            "credit_limit": Decimal(50_000),
        }
        return self.save(Client(branch_id=(branch or self.branch).id, **defaults | values))

    def create_product(self, **values):
        defaults = {"name": f"Product {next(_sequence)}", **LOAN_X_PRODUCT}
        return self.save(LoanProduct(**defaults | values))

    def create_pending_loan(self, *, client=None, product=None, principal=12_000, term_count=3):
        return self.call(
            apply_for_loan,
            client_id=(client or self.create_client()).id,
            product_id=(product or self.create_product()).id,
            principal=Decimal(principal),
            term_count=term_count,
            purpose="Stock",
        )

    def create_approved_loan(self, **values):
        loan = self.create_pending_loan(**values)
        return self.call(approve_loan, self.manager.actor, loan_id=loan.id)

    def create_active_loan(self, *, disbursed_on=None, **values) -> Loan:
        return self.call(
            disburse_loan,
            self.manager.actor,
            loan_id=self.create_approved_loan(**values).id,
            method=CashAccount.BANK,
            reference="TRANSFER-1",
            disbursed_on=disbursed_on and date.fromisoformat(disbursed_on),
        )

    def pay(self, loan, amount, *, paid_on=None, source=CashAccount.CASH):
        return self.call(
            record_payment,
            loan_id=loan.id,
            source=source,
            amount=Decimal(amount),
            paid_at=Clock.parse_local_time(paid_on) if paid_on else get_now(),
        )
