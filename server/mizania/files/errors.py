from mizania.core.errors import InvalidInputError, PayloadTooLargeError


class FileTooLargeError(PayloadTooLargeError):
    code = "file_too_large"
    field = "file"


class UnsupportedFileTypeError(InvalidInputError):
    code = "unsupported_file_type"
    field = "file"


class UnreadableImageError(InvalidInputError):
    code = "unreadable_image"
    field = "file"


class TooManyPixelsError(InvalidInputError):
    code = "too_many_pixels"
    field = "file"


class ImageRequiredError(InvalidInputError):
    code = "image_required"


class UploadUnavailableError(InvalidInputError):
    """The path names no unclaimed upload of this user."""

    code = "upload_unavailable"
