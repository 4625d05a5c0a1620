"""Every operation that posts to the ledger, with random arguments."""

from collections import Counter
from datetime import timedelta
from decimal import Decimal
from random import Random

from tests.support import finance, hr
from tests.support.clock import Clock
from tests.support.paybill import ingest_receipt

CASH_ACCOUNTS = ("cash", "bank", "mpesa")
REASON = {"reason": "Mistake"}


class RandomOperations:
    """An operation may be refused, as one in a closed month is, but must never fail otherwise."""

    def __init__(self, lender, clock, seed):
        self.lender = lender
        self.clock = clock
        self.random = Random(seed)
        self.branches = [lender.branch, lender.create_branch("Thika")]
        self.clients = [
            lender.create_client(branch=branch, credit_limit=Decimal(1_000_000))
            for branch in self.branches
        ]
        self.product = lender.create_product(fee_pct=Decimal(3))
        self.investor = finance.create_investor(lender)
        for branch in self.branches:
            hr.create_employee(lender, branchId=str(branch.id), deductions="1500")
        finance.record_manual_entry(lender, date="2026-01-02")
        self.loans = []
        self.voidable_paths = []
        self.accepted_counts = Counter()
        self.operations = [
            self.disburse_loan,
            self.record_payment,
            self.receive_paybill_receipt,
            self.receive_unmatched_receipt,
            self.assign_receipt,
            self.refund_receipt,
            self.move_payment,
            self.reverse_payment,
            self.waive_penalty,
            self.refund_credit,
            self.move_credit,
            self.write_off_loan,
            self.record_expense,
            self.record_income,
            self.record_transfer,
            self.record_manual_entry,
            self.record_investor_transaction,
            self.void_record,
            self.run_payroll,
            self.close_month,
            self.reopen_month,
            self.advance_clock,
        ]
        for _ in range(4):
            self.disburse_loan()

    @property
    def today(self):
        return self.lender.system_actor.today

    def run_round(self):
        """Run every kind of operation once, in random order."""
        for operation in self.random.sample(self.operations, len(self.operations)):
            self.accepted_counts[operation.__name__] += bool(operation())

    def disburse_loan(self):
        loan = self.lender.create_active_loan(
            client=self.random.choice(self.clients),
            product=self.product,
            principal=self.random.randrange(1_000, 12_000),
        )
        self.loans.append(loan)
        return loan

    def record_payment(self):
        body = {
            "loanId": self._pick_loan_id(),
            "source": "cash",
            "amount": self._pick_amount(),
            "paidAt": Clock.parse_local_time(self._pick_date(), "08:00").isoformat(),
        }
        return self._post("/payments", body)

    def receive_paybill_receipt(self):
        account_no = self.random.choice(self.loans).account_no
        return ingest_receipt(self.lender, account_no, self._pick_amount())

    def receive_unmatched_receipt(self):
        return [ingest_receipt(self.lender, "UNKNOWN", self._pick_amount()) for _ in range(3)]

    def assign_receipt(self):
        return self._post_to_payment("unmatched", "assign", {"loanId": self._pick_loan_id()})

    def refund_receipt(self):
        return self._post_to_payment("unmatched", "refund", REASON)

    def move_payment(self):
        return self._post_to_payment("matched", "move", {"loanId": self._pick_loan_id(), **REASON})

    def reverse_payment(self):
        return self._post_to_payment("matched", "reverse", REASON)

    def waive_penalty(self):
        loan = self._pick_loan(lambda loan: loan.penalty_due)
        return self._post(f"/loans/{loan.id}/waive-penalty", {"amount": "20", "note": "Illness"})

    def refund_credit(self):
        loan = self._pick_loan(lambda loan: loan.credit)
        return self._post(f"/loans/{loan.id}/refund-credit", {"amount": "50", "method": "cash"})

    def move_credit(self):
        source = self._pick_loan(lambda loan: loan.credit)
        target = self._pick_loan(lambda loan: loan.client_id == source.client_id and loan.balance)
        body = {"amount": "75", "targetLoanId": str(target.id)}
        return self._post(f"/loans/{source.id}/move-credit", body)

    def write_off_loan(self):
        return self._post(f"/loans/{self._pick_loan_id()}/write-off", {"note": "Absconded"})

    def record_expense(self):
        return self._post_record("/expenses", finance.build_expense_body)

    def record_income(self):
        return self._post_record("/other-income", finance.build_income_body)

    def record_transfer(self):
        return self._post_record(
            "/transfers",
            finance.build_transfer_body,
            toBranchId=self._pick_branch_id(),
            toAccount=self.random.choice(CASH_ACCOUNTS),
        )

    def record_manual_entry(self):
        return self._post_record("/manual-entries", finance.build_manual_entry_body)

    def record_investor_transaction(self):
        return self._post_record(
            f"/investors/{self.investor['id']}/transactions",
            finance.build_investor_transaction_body,
            collection_path="/investor-transactions",
            kind=self.random.choice(["contribution", "withdrawal"]),
        )

    def void_record(self):
        paths = self.voidable_paths
        return paths and self._post(f"{self.random.choice(paths)}/void", REASON)

    def run_payroll(self):
        run = self._post("/payroll-runs", {"month": f"{self.today:%Y-%m}"})
        if run:
            hr.mark_missing_as_present(self.lender, run)
            hr.approve_run(self.lender, run).raise_for_status()
            hr.pay_run(self.lender, run).raise_for_status()
        return run

    def close_month(self):
        last_month = self.today.replace(day=1) - timedelta(days=1)
        return self._post(f"/books/months/{last_month:%Y-%m}/close", None)

    def reopen_month(self):
        closed_through = self.lender.reload(self.lender.institution).closed_through
        return closed_through and self._post(f"/books/months/{closed_through:%Y-%m}/reopen", REASON)

    def advance_clock(self):
        self.clock.move_to(self.today + timedelta(days=self.random.randrange(5, 25)))
        return self._post("/jobs/daily", None)

    def _pick_amount(self):
        return str(Decimal(self.random.randrange(1, 1_500_000)) / 100)

    def _pick_date(self):
        return str(self.today - timedelta(days=self.random.choice([0, 0, 3, 20])))

    def _pick_branch_id(self):
        return str(self.random.choice(self.branches).id)

    def _pick_loan_id(self):
        return str(self.random.choice(self.loans).id)

    def _pick_loan(self, is_preferred):
        loans = [self.lender.reload(loan) for loan in self.loans]
        return self.random.choice(list(filter(is_preferred, loans)) or loans)

    def _post_to_payment(self, match_state, action, body):
        page = self.lender.admin.get("/payments", params={"matchState": match_state}).json()
        # Sorted by amount, because ids and the order within one second differ between runs.
        payments = sorted(page["items"], key=lambda payment: payment["amount"])
        return payments and self._post(
            f"/payments/{self.random.choice(payments)['id']}/{action}", body
        )

    def _post_record(self, path, build_body, *, collection_path=None, **values):
        body = build_body(
            self.lender,
            branchId=self._pick_branch_id(),
            date=self._pick_date(),
            amount=self._pick_amount(),
            **values,
        )
        record = self._post(path, body)
        if record:
            self.voidable_paths.append(f"{collection_path or path}/{record['id']}")
        return record

    def _post(self, path, body):
        """Return the response's body, or None if a business rule refused the request."""
        response = self.lender.admin.post(path, json=body)
        if response.status_code in (409, 422) and response.json()["code"] != "invalid_input":
            return None
        return response.raise_for_status().json()
