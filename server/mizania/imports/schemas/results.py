"""What a dry run or an import reports about its file."""

import datetime
from enum import StrEnum

from pydantic import Field

from mizania.core.money import ZERO
from mizania.core.schemas import ApiModel, Money


class ImportField(StrEnum):
    FULL_NAME = "full_name"
    NATIONAL_ID = "national_id"
    PHONE = "phone"
    BRANCH = "branch"
    DOB = "dob"
    ADDRESS = "address"
    OCCUPATION = "occupation"
    NEXT_OF_KIN = "next_of_kin"
    CREDIT_LIMIT = "credit_limit"

    ACCOUNT_NO = "account_no"
    PRODUCT = "product"
    PRINCIPAL = "principal"
    TERM = "term"
    DISBURSED_ON = "disbursed_on"
    PAID_TO_DATE = "paid_to_date"
    PENALTY_DUE = "penalty_due"
    BALANCE = "balance"
    PURPOSE = "purpose"

    RECEIPT_NO = "receipt_no"
    COMPLETION_TIME = "completion_time"
    DETAILS = "details"
    STATUS = "status"
    PAID_IN = "paid_in"
    WITHDRAWN = "withdrawn"
    REASON_TYPE = "reason_type"
    OTHER_PARTY = "other_party"
    LINKED_RECEIPT_NO = "linked_receipt_no"


class RowErrorCode(StrEnum):
    MISSING_COLUMN = "missing_column"
    DUPLICATE_COLUMN = "duplicate_column"
    EXTRA_CELLS = "extra_cells"
    MISSING_VALUE = "missing_value"
    FORMULA_ERROR = "formula_error"
    SCIENTIFIC_NOTATION = "scientific_notation"
    TOO_LONG = "too_long"
    INVALID_PHONE = "invalid_phone"
    INVALID_NATIONAL_ID = "invalid_national_id"
    INVALID_REFERENCE = "invalid_reference"
    INVALID_AMOUNT = "invalid_amount"
    AMBIGUOUS_AMOUNT = "ambiguous_amount"
    AMOUNT_OUT_OF_RANGE = "amount_out_of_range"
    INVALID_DATE = "invalid_date"
    MONTH_FIRST_DATE = "month_first_date"
    FUTURE_DATE = "future_date"
    DUPLICATE_ROW = "duplicate_row"

    UNKNOWN_BRANCH = "unknown_branch"
    NATIONAL_ID_TAKEN = "national_id_taken"
    NATIONAL_ID_IS_ACCOUNT_NO = "national_id_is_account_no"

    UNKNOWN_CLIENT = "unknown_client"
    UNKNOWN_PRODUCT = "unknown_product"
    INVALID_PRINCIPAL = "invalid_principal"
    INVALID_TERM = "invalid_term"
    TERM_UNIT_DIFFERS = "term_unit_differs"
    UNEVEN_SCHEDULE = "uneven_schedule"
    DISBURSED_AFTER_CUTOVER = "disbursed_after_cutover"
    BALANCE_DIFFERS = "balance_differs"
    ACCOUNT_NO_TAKEN = "account_no_taken"
    ACCOUNT_NO_IS_NATIONAL_ID = "account_no_is_national_id"
    IMPORTED_WITH_OTHER_FIGURES = "imported_with_other_figures"

    NOT_ONE_AMOUNT = "not_one_amount"


class RowError(ApiModel):
    row: int = Field(description="As a spreadsheet numbers it")
    column: str | None = Field(description="The heading as the file spells it")
    field: ImportField | None
    code: RowErrorCode
    value: str = Field(description="The cell's text")
    details: dict[str, str] = Field(description="Values for the translated message")


class RecognizedColumn(ApiModel):
    field: ImportField
    heading: str


class DateReading(ApiModel):
    row: int
    text: str
    date: datetime.date


class FileReport(ApiModel):
    columns: list[RecognizedColumn]
    ignored_headings: list[str]
    date_readings: list[DateReading] = Field(description="Examples of how dates were read")
    error_count: int
    errors: list[RowError] = Field(description="The first of `errorCount`, by row")


class ImportResult(FileReport):
    accepted_count: int = Field(
        description="Rows imported; in a dry run, rows that are new and have no error"
    )
    skipped_count: int = Field(description="Rows that need no import, such as earlier ones")


class ClientImportResult(ImportResult):
    total_credit_limit: Money


class LoanImportTotals(ApiModel):
    """Of the accepted loans, at the end of the cutover day."""

    principal: Money = ZERO
    paid: Money = ZERO
    principal_outstanding: Money = ZERO
    penalty_due: Money = ZERO
    balance: Money = ZERO
    arrears: Money = ZERO
    credit: Money = ZERO
    overdue_count: int = 0
    closed_count: int = 0


class LoanImportResult(ImportResult):
    cutover_date: datetime.date
    totals: LoanImportTotals
