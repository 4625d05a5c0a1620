"""File contents on disk. A location is derived from ids only, never from an uploaded name."""

import os
from pathlib import Path

from mizania.core.settings import Settings
from mizania.files.models import StoredFile
from mizania.files.schemas import FileSize


def get_content_path(settings: Settings, file: StoredFile, size: FileSize) -> Path:
    directory = settings.storage_directory / "files" / str(file.institution_id)
    # The last digits of an id are random, which spreads the files over 256 directories.
    return directory / file.id.hex[-2:] / f"{file.id}.{size}"


def write_content(settings: Settings, file: StoredFile, size: FileSize, content: bytes) -> None:
    path = get_content_path(settings, file, size)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("xb") as output:
        output.write(content)
        output.flush()
        os.fsync(output.fileno())


def delete_content(settings: Settings, file: StoredFile) -> None:
    for size in FileSize:
        get_content_path(settings, file, size).unlink(missing_ok=True)
