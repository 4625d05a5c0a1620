from typing import Annotated

from fastapi import Depends, UploadFile

from mizania.imports.runs import ImportFile


async def read_upload(file: UploadFile) -> ImportFile:
    return ImportFile(name=file.filename or "", content=await file.read())


UploadedFile = Annotated[ImportFile, Depends(read_upload)]
