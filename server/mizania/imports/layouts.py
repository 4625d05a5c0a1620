"""The columns of each kind of file, with the headings under which people keep them."""

from mizania.imports.schemas.results import ImportField as Field
from mizania.imports.spreadsheets.columns import ColumnDefinition


def _require_column(field: Field, headings: str) -> ColumnDefinition:
    return ColumnDefinition(field, headings.split(", "), is_required=True)


def _allow_column(field: Field, headings: str) -> ColumnDefinition:
    return ColumnDefinition(field, headings.split(", "))


_NATIONAL_ID_COLUMN = _require_column(
    Field.NATIONAL_ID,
    "National ID, National ID no, ID no, ID card no, ID/Passport no, ID/Passport, Nat ID,"
    " Kitambulisho, Nambari ya kitambulisho, ID",
)

CLIENT_COLUMNS = [
    _require_column(
        Field.FULL_NAME,
        "Full name, Full names, Client name, Member name, Customer name, Borrower name,"
        " Jina kamili, Name, Names, Jina, Client, Member, Customer, Borrower",
    ),
    _NATIONAL_ID_COLUMN,
    _require_column(
        Field.PHONE,
        "Phone, Phone no, Mobile, Mobile no, Mobile phone, Cell, Cellphone, Telephone,"
        " Telephone no, Tel, Tel no, MSISDN, Simu, Nambari ya simu, Contact, Contacts, Contact no",
    ),
    _allow_column(Field.BRANCH, "Branch, Branch name, Tawi, Office"),
    _allow_column(Field.DOB, "Date of birth, DOB, Birth date, Birthday, Tarehe ya kuzaliwa"),
    _allow_column(Field.ADDRESS, "Address, Physical address, Residence, Anwani, Location"),
    _allow_column(Field.OCCUPATION, "Occupation, Kazi, Job, Business"),
    _allow_column(Field.NEXT_OF_KIN, "Next of kin, Next of kin name, Ndugu wa karibu, NOK, Kin"),
    _allow_column(Field.CREDIT_LIMIT, "Credit limit, Loan limit, Kikomo cha mkopo, Limit"),
]

LOAN_COLUMNS = [
    _require_column(
        Field.ACCOUNT_NO,
        "Account no, Loan account no, Loan no, Loan account, Loan ID, Loan ref, A/C no, Acc no,"
        " Acct no, Nambari ya akaunti, Account, Reference",
    ),
    _NATIONAL_ID_COLUMN,
    _require_column(Field.PRODUCT, "Product, Loan product, Product name, Loan type, Aina ya mkopo"),
    _require_column(
        Field.PRINCIPAL,
        "Principal, Principal amount, Principle, Loan amount, Amount borrowed, Amount disbursed,"
        " Kiasi cha mkopo, Amount",
    ),
    _require_column(
        Field.TERM,
        "Term, Loan term, Term count, No of installments, Number of installments, Installments,"
        " Instalments, Term months, Term weeks, Repayment period, Duration, Tenor, Muda, Period,"
        " Months, Weeks",
    ),
    _require_column(
        Field.DISBURSED_ON,
        "Disbursed on, Disbursement date, Date disbursed, Disbursed date, Date of disbursement,"
        " Date issued, Issue date, Loan date, Tarehe ya kutolewa, Start date, Disbursed, Date",
    ),
    _require_column(
        Field.PAID_TO_DATE,
        "Paid to date, Amount paid to date, Total paid, Amount paid, Total repaid, Amount repaid,"
        " Kilicholipwa, Repaid, Paid",
    ),
    _allow_column(
        Field.PENALTY_DUE,
        "Penalty due, Penalties due, Penalty carried, Unpaid penalty, Penalty balance, Penalty,"
        " Penalties, Faini, Fines",
    ),
    _allow_column(
        Field.BALANCE, "Balance, Loan balance, Outstanding balance, Balance due, Outstanding, Salio"
    ),
    _allow_column(Field.PURPOSE, "Purpose, Loan purpose, Madhumuni"),
]

STATEMENT_COLUMNS = [
    _require_column(Field.RECEIPT_NO, "Receipt No."),
    _require_column(Field.COMPLETION_TIME, "Completion Time"),
    _require_column(Field.DETAILS, "Details"),
    _require_column(Field.STATUS, "Transaction Status, Status"),
    _require_column(Field.PAID_IN, "Paid In"),
    _require_column(Field.WITHDRAWN, "Withdrawn"),
    _allow_column(Field.BALANCE, "Balance"),
    _allow_column(Field.REASON_TYPE, "Reason Type"),
    _allow_column(Field.OTHER_PARTY, "Other Party Info"),
    _allow_column(Field.LINKED_RECEIPT_NO, "Linked Transaction ID"),
    _allow_column(Field.ACCOUNT_NO, "A/C No."),
]
