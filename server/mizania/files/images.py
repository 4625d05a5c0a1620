"""Re-encodes uploaded images, so that only their pixels are stored."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from mizania.files.errors import TooManyPixelsError, UnreadableImageError
from mizania.files.models import ContentType

# Bounds the memory that decoding needs: a small file can declare billions of pixels.
MAX_PIXEL_COUNT = 65_000_000
MAX_SIDE_PIXELS = 4096
THUMBNAIL_SIDE_PIXELS = 320
ENCODER_QUALITY = 88


@dataclass(frozen=True)
class EncodedImage:
    full: bytes
    thumbnail: bytes


def reencode_image(content: bytes, content_type: ContentType) -> EncodedImage:
    """Return the image upright, scaled down to `MAX_SIDE_PIXELS`, and without its metadata."""
    image_format = content_type.name
    try:
        image = _decode_image(content, image_format)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(str(error)) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnreadableImageError(f"file is not a valid {image_format} image") from error
    full = _encode_image(image, image_format)
    image.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return EncodedImage(full=full, thumbnail=_encode_image(image, image_format))


def _decode_image(content: bytes, image_format: str) -> Image.Image:
    with Image.open(BytesIO(content), formats=[image_format]) as source:
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise TooManyPixelsError(
                f"image of {source.width} x {source.height} exceeds {MAX_PIXEL_COUNT} pixels"
            )
        source.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
        ImageOps.exif_transpose(source, in_place=True)
        image = source.convert("RGBA" if source.has_transparency_data else "RGB")
    # `info` holds the EXIF, XMP and comment blocks, any of which can contain a location.
    image.info.clear()
    return image


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=ENCODER_QUALITY)
    return output.getvalue()
