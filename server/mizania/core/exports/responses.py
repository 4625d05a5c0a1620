"""File downloads.

A CSV file is sent while its rows are read, so the first byte of a long one does not wait for the
last. Any other file is written to disk inside the request's transaction and sent from there.
Either way, memory use does not grow with its length and a slow phone holds no database connection.
"""

from collections.abc import Callable, Iterator, Sequence
from contextlib import ExitStack
from functools import partial
from tempfile import TemporaryFile
from typing import IO, Any
from urllib.parse import quote

from fastapi.responses import StreamingResponse

from mizania.core.exports.csv_writer import iterate_csv_chunks
from mizania.core.exports.document import Document, Table
from mizania.core.exports.pdf_writer import write_pdf

CSV_MEDIA_TYPE = "text/csv"
PDF_MEDIA_TYPE = "application/pdf"

_CHUNK_SIZE_BYTES = 256 * 1024


def describe_download(*media_types: str) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route that answers with a file."""
    binary = {"schema": {"type": "string", "format": "binary"}}
    return {200: {"content": dict.fromkeys(media_types, binary)}}


def create_csv_response(tables: Sequence[Table], *, filename: str) -> StreamingResponse:
    """A failure after the first row aborts the response, so no client takes it as complete."""
    headers = _build_headers(filename)
    return StreamingResponse(iterate_csv_chunks(tables), media_type=CSV_MEDIA_TYPE, headers=headers)


def create_pdf_response(document: Document, *, filename: str) -> StreamingResponse:
    return create_download_response(partial(write_pdf, document), PDF_MEDIA_TYPE, filename)


def create_download_response(
    write_content: Callable[[IO[bytes]], None], media_type: str, filename: str
) -> StreamingResponse:
    with ExitStack() as close_on_failure:
        file = close_on_failure.enter_context(TemporaryFile())
        write_content(file)
        close_on_failure.pop_all()
    headers = _build_headers(filename) | {"Content-Length": str(file.tell())}
    return StreamingResponse(_read_chunks(file), media_type=media_type, headers=headers)


def _build_headers(filename: str) -> dict[str, str]:
    return {"Content-Disposition": f"attachment; filename*=UTF-8''{quote(filename, safe='')}"}


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(_CHUNK_SIZE_BYTES):
            yield chunk
