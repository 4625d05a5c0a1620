"""Refusals of a whole file. A problem in one row is a `RowError` in the response instead."""

from mizania.core.errors import ConflictError, InvalidInputError, PayloadTooLargeError


class SpreadsheetTooLargeError(PayloadTooLargeError):
    code = "spreadsheet_too_large"
    field = "file"


class TooManyRowsError(PayloadTooLargeError):
    code = "too_many_rows"
    field = "file"


class WorkbookTooLargeError(PayloadTooLargeError):
    """A small file that is too large once it is decompressed or laid out as a grid."""

    code = "workbook_too_large"
    field = "file"


class UnreadableSpreadsheetError(InvalidInputError):
    code = "unreadable_spreadsheet"
    field = "file"


class MalformedCsvError(InvalidInputError):
    code = "malformed_csv"
    field = "file"


class HeaderNotFoundError(InvalidInputError):
    code = "header_not_found"
    field = "file"


class SeveralSheetsError(InvalidInputError):
    code = "several_sheets"
    field = "file"


class NoRowsError(InvalidInputError):
    code = "no_rows"
    field = "file"


class OtherPaybillError(InvalidInputError):
    code = "other_paybill"
    field = "file"


class CutoverDayNotEndedError(InvalidInputError):
    code = "cutover_day_not_ended"


class ReversalNotHeldError(ConflictError):
    code = "reversal_not_held"
