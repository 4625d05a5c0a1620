"""Hands an export over as a download or as an email attachment."""

from tempfile import TemporaryFile

from fastapi.responses import StreamingResponse
from sqlalchemy.orm import Session

from mizania.audit.recording import Change, log_changes
from mizania.auth.models import StaffUser
from mizania.core.actor import Actor
from mizania.core.exports.csv_writer import write_csv
from mizania.core.exports.pdf_style import format_cell
from mizania.core.exports.pdf_writer import write_pdf
from mizania.core.exports.responses import (
    CSV_MEDIA_TYPE,
    PDF_MEDIA_TYPE,
    create_csv_response,
    create_pdf_response,
)
from mizania.mail.outbox import Attachment, queue_email
from mizania.reports.errors import AttachmentTooLargeError
from mizania.reports.exports import Export
from mizania.reports.schemas import ExportFormat

# Base64 adds a third, and many mail servers refuse messages over 20 MB.
MAX_ATTACHMENT_BYTES = 10_000_000


def create_download(export: Export) -> StreamingResponse:
    if export.format is ExportFormat.CSV:
        return create_csv_response(export.document.tables, filename=export.filename)
    return create_pdf_response(export.document, filename=export.filename)


def email_export(session: Session, actor: Actor, export: Export, *, recipient: str) -> None:
    document = export.document
    sender = session.get_one(StaffUser, actor.user_id)
    details = "\n".join(f"{name}: {format_cell(value)}" for name, value in document.details.items())
    email = queue_email(
        session,
        actor,
        recipient=recipient,
        subject=f"{document.title} from {document.institution_name}",
        body=(
            f"{sender.name} of {document.institution_name} has sent you the attached document.\n\n"
            f"{document.title}\n{details}\n"
        ),
        attachments=[_build_attachment(export)],
    )
    values = {"recipient": recipient, "filename": export.filename}
    log_changes(session, actor, [Change("report.emailed", email.id, new_values=values)])


def _build_attachment(export: Export) -> Attachment:
    with TemporaryFile() as file:
        if export.format is ExportFormat.CSV:
            write_csv(export.document.tables, file)
            media_type = CSV_MEDIA_TYPE
        else:
            write_pdf(export.document, file)
            media_type = PDF_MEDIA_TYPE
        if file.tell() > MAX_ATTACHMENT_BYTES:
            raise AttachmentTooLargeError(
                f"{export.filename} has {file.tell()} bytes; the limit is {MAX_ATTACHMENT_BYTES}"
            )
        file.seek(0)
        return Attachment(export.filename, media_type, file.read())
