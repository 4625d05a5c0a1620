from mizania.core.errors import InvalidInputError


class AttachmentTooLargeError(InvalidInputError):
    code = "attachment_too_large"
