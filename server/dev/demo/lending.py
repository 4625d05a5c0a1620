"""A year of lending, played in time order through the real services."""

import heapq
from collections.abc import Callable
from datetime import date, datetime, timedelta
from decimal import Decimal
from functools import partial
from itertools import count
from string import ascii_uppercase, digits
from uuid import UUID

import time_machine

from dev.demo.borrowers import PURPOSES_BY_OCCUPATION, build_client_input
from dev.demo.context import DemoContext
from dev.demo.loan_plans import PRODUCTS, LoanPlan, plan_client_loans
from mizania.clients.models import Client, ClientStatus
from mizania.clients.service import create_client, set_client_status, set_credit_limit
from mizania.core.actor import Actor, Role
from mizania.core.clock import get_now, get_start_of_day
from mizania.core.money import apply_percentage, round_to_unit
from mizania.core.scope import select_in_scope
from mizania.ledger.models import CashAccount
from mizania.ledger.periods import get_open_period
from mizania.loans.application import apply_for_loan
from mizania.loans.decisions import approve_loan, disburse_loan, reject_loan, write_off_loan
from mizania.loans.models import Loan
from mizania.loans.position import OPEN_STATES, LoanState
from mizania.loans.products import create_product
from mizania.loans.recompute import recompute_loans
from mizania.loans.waivers import waive_penalty
from mizania.payments.ingestion import Receipt, ingest_receipts
from mizania.payments.manual import record_payment

# Receipts are ingested in batches, which is fast and gives the same books as one at a time.
RECEIPT_BATCH_DAYS = 15
MANUAL_SOURCES_BY_CLIENT_INDEX = {0: CashAccount.BANK, 7: CashAccount.CASH, 22: CashAccount.CASH}


def seed_lending(demo: DemoContext) -> None:
    LendingSimulation(demo).run()


class LendingSimulation:
    """Runs steps in time order, since a loan must not be replayed as of an earlier day."""

    def __init__(self, demo: DemoContext) -> None:
        self.demo = demo
        self.session = demo.session
        self.admin = demo.actors[Role.ADMIN]
        self.manager = demo.actors[Role.MANAGER]
        self.now = get_now()
        self.steps: list[tuple[datetime, int, Callable[[], object]]] = []
        self.step_numbers = count()
        self.waiting_receipts: list[Receipt] = []
        self.products = {
            values.name: create_product(self.session, self.admin, values=values)
            for values in PRODUCTS
        }

    def run(self) -> None:
        demo = self.demo
        for index, plans in enumerate(plan_client_loans(demo)):
            joined_on = plans[0].started_on if plans else demo.today - timedelta(days=index % 5)
            self.schedule_step(joined_on, partial(self.onboard_client, index, plans), hour=8)
        for age_days in range(1, (demo.today - demo.opened_on).days, RECEIPT_BATCH_DAYS):
            self.schedule_step(demo.today - timedelta(days=age_days), self.post_receipts, hour=22)
        with time_machine.travel(self.now) as traveller:
            while self.steps:
                time, _, run_step = heapq.heappop(self.steps)
                traveller.move_to(time)
                run_step()
        self.post_receipts(send_sms=True)
        self.review_arrears()

    def schedule_step(self, day: date, step: Callable[[], object], *, hour: int) -> None:
        """A step whose time has not come yet runs a moment ago."""
        time = get_start_of_day(day, self.admin.timezone) + timedelta(
            hours=hour, minutes=self.demo.random.randrange(60)
        )
        heapq.heappush(self.steps, (min(time, self.now), next(self.step_numbers), step))

    def get_applicant(self, branch_id: UUID) -> Actor:
        officer = self.demo.actors[Role.OFFICER]
        return officer if officer.branch_id == branch_id else self.admin

    def onboard_client(self, index: int, plans: list[LoanPlan]) -> None:
        values = build_client_input(self.demo, index)
        client = create_client(self.session, self.get_applicant(values.branch_id), values=values)
        largest_principal = max((plan.principal for plan in plans), default=Decimal(25_000))
        limit = round_to_unit(largest_principal * 2 / 50_000 + Decimal("0.4")) * 50_000
        set_credit_limit(self.session, self.manager, client_id=client.id, credit_limit=limit)
        source = MANUAL_SOURCES_BY_CLIENT_INDEX.get(index)
        for plan in plans:
            self.schedule_step(
                plan.started_on, partial(self.submit_application, client, plan, source), hour=9
            )

    def submit_application(
        self, client: Client, plan: LoanPlan, source: CashAccount | None
    ) -> None:
        loan = apply_for_loan(
            self.session,
            self.get_applicant(client.branch_id),
            client_id=client.id,
            product_id=self.products[plan.product.name].id,
            principal=plan.principal,
            term_count=plan.term_count,
            purpose=PURPOSES_BY_OCCUPATION[client.occupation],
        )
        if plan.outcome is not LoanState.PENDING:
            self.schedule_step(
                plan.started_on, partial(self.decide_application, loan, plan, source), hour=11
            )

    def decide_application(self, loan: Loan, plan: LoanPlan, source: CashAccount | None) -> None:
        if plan.outcome is LoanState.REJECTED:
            reason = "The business records do not support the installment."
            reject_loan(self.session, self.manager, loan_id=loan.id, reason=reason)
            return
        approve_loan(self.session, self.manager, loan_id=loan.id)
        if plan.outcome is not LoanState.APPROVED:
            self.schedule_step(
                plan.started_on, partial(self.start_loan, loan, plan, source), hour=14
            )

    def start_loan(self, loan: Loan, plan: LoanPlan, source: CashAccount | None) -> None:
        method = CashAccount.BANK if plan.principal > 100_000 else CashAccount.MPESA
        reference = self.generate_receipt_no()
        disburse_loan(
            self.session, self.manager, loan_id=loan.id, method=method, reference=reference
        )
        for installment in loan.installments[: plan.paid_count]:
            delay_days = plan.first_delay_days if installment.no == 1 else 0
            penalty_pct = loan.penalty_pct_per_day * max(delay_days - loan.grace_days, 0)
            amount = installment.amount + round_to_unit(
                apply_percentage(installment.amount, penalty_pct)
            )
            if installment.no == plan.term_count:
                amount += plan.overpayment
            paid_on = installment.due_date + timedelta(days=delay_days)
            hour = self.demo.random.randint(7, 18)
            self.schedule_step(
                paid_on, partial(self.submit_payment, loan, amount, source), hour=hour
            )
        if plan.outcome is LoanState.WRITTEN_OFF:
            written_off_on = loan.installments[plan.paid_count].due_date + timedelta(days=120)
            self.schedule_step(written_off_on, partial(self.write_off, loan), hour=15)

    def submit_payment(
        self, loan: Loan, amount: Decimal, manual_source: CashAccount | None
    ) -> None:
        if manual_source:
            record_payment(
                self.session,
                self.manager,
                loan_id=loan.id,
                source=manual_source,
                amount=amount,
                paid_at=get_now(),
            )
            return
        receipt = Receipt(
            receipt_no=self.generate_receipt_no(),
            amount=amount,
            paid_at=get_now(),
            account_ref=loan.account_no,
            payer_phone=loan.client.phone,
            payer_name=loan.client.full_name.upper(),
        )
        self.waiting_receipts.append(receipt)

    def post_receipts(self, *, send_sms: bool = False) -> None:
        system = Actor(self.admin.institution_id, self.admin.timezone)
        ingest_receipts(self.session, system, self.waiting_receipts, send_sms=send_sms)
        self.waiting_receipts = []

    def write_off(self, loan: Loan) -> None:
        note = "The business closed and the client has moved away."
        write_off_loan(self.session, self.manager, loan_id=loan.id, note=note)
        set_client_status(
            self.session,
            self.manager,
            client_id=loan.client_id,
            status=ClientStatus.BLACKLISTED,
            reason=f"Loan {loan.account_no} was written off.",
        )
        recovered_on = self.manager.today + timedelta(days=12)
        self.schedule_step(
            recovered_on, partial(self.submit_payment, loan, Decimal(2_500), None), hour=12
        )

    def review_arrears(self) -> None:
        """Bring every open loan up to today, and waive part of the largest penalty."""
        statement = select_in_scope(self.admin, Loan).where(Loan.state.in_(OPEN_STATES))
        loans = self.session.scalars(statement).all()
        recompute_loans(self.session, self.admin, get_open_period(self.session, self.admin), loans)
        waive_penalty(
            self.session,
            self.manager,
            loan_id=max(loans, key=lambda loan: loan.penalty_due).id,
            amount=Decimal(2_000),
            note="The client was in hospital for three weeks.",
        )

    def generate_receipt_no(self) -> str:
        return "U" + "".join(self.demo.random.choices(ascii_uppercase + digits, k=9))
