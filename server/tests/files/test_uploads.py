from io import BytesIO

import pytest
from PIL import ExifTags, Image

from mizania.files.uploads import MAX_FILE_BYTES
from tests.support.files import build_image, build_pdf, post_file, upload_image, upload_pdf


def upload_and_download(user, content, **params):
    path = post_file(user, content).json()["path"]
    return user.get(path, params=params).content


def build_blank_png(side):
    output = BytesIO()
    Image.new("1", (side, side)).save(output, "PNG")
    return output.getvalue()


def test_pdf_is_stored_unchanged(lender):
    assert upload_and_download(lender.officer, build_pdf()) == build_pdf()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_content_type_is_detected_from_the_content(lender, image_format):
    response = post_file(lender.officer, build_image(image_format=image_format), name="scan.pdf")

    assert response.json()["contentType"] == f"image/{image_format.lower()}"


@pytest.mark.parametrize("content", [b"", b"<html><script></script>", b"<svg/>", b"GIF89a"])
def test_other_content_is_refused_whatever_its_name(lender, content):
    response = post_file(lender.officer, content, name="photo.jpg")

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_file_type")


def test_truncated_image_is_refused(lender):
    response = post_file(lender.officer, build_image()[:700])

    assert response.json()["code"] == "unreadable_image"


def test_file_at_the_size_limit_is_accepted(lender):
    response = post_file(lender.officer, build_pdf().ljust(MAX_FILE_BYTES))

    assert response.status_code == 201


def test_file_over_the_size_limit_is_refused(lender):
    response = post_file(lender.officer, build_pdf().ljust(MAX_FILE_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


@pytest.mark.parametrize("side", [8_500, 14_000])
def test_decompression_bomb_is_refused(lender, side):
    response = post_file(lender.officer, build_blank_png(side))

    assert response.json()["code"] == "too_many_pixels"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_gps_position_is_removed(lender, image_format, size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (1.0, 17.0, 0.0)}
    photo = build_image(image_format=image_format, exif=exif)

    stored = upload_and_download(lender.officer, photo, size=size)

    assert dict(Image.open(BytesIO(stored)).getexif()) == {}


def test_location_in_xmp_or_a_comment_is_removed(lender):
    photo = build_image(xmp=b"<City>Nakuru</City>", comment=b"Nakuru")

    assert b"Nakuru" not in upload_and_download(lender.officer, photo)


def test_rotated_photo_is_stored_upright(lender):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    stored = upload_and_download(lender.officer, build_image(size=(640, 480), exif=exif))

    assert Image.open(BytesIO(stored)).size == (480, 640)


def test_transparency_is_kept(lender):
    source = BytesIO()
    Image.new("RGBA", (8, 8), (0, 0, 0, 0)).save(source, "PNG")

    stored = upload_and_download(lender.officer, source.getvalue())

    assert Image.open(BytesIO(stored)).getpixel((0, 0)) == (0, 0, 0, 0)


def test_very_large_photo_is_scaled_down(lender):
    stored = upload_and_download(lender.officer, build_image(size=(8192, 2048)))

    assert Image.open(BytesIO(stored)).size == (4096, 1024)


def test_thumbnail_keeps_the_aspect_ratio(lender):
    stored = upload_and_download(lender.officer, build_image(size=(640, 480)), size="thumbnail")

    assert Image.open(BytesIO(stored)).size == (320, 240)


def test_pdf_has_no_thumbnail(lender):
    response = lender.officer.get(upload_pdf(lender.officer), params={"size": "thumbnail"})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("uploaded_name", "expected_name"),
    [
        ("Wanjir%C5%A9%20ID.pdf", "Wanjirũ ID.pdf"),
        ("../../scans/deed.pdf", "deed.pdf"),
        ("page.html", "page.pdf"),
        ("a%0D%0A%00b.pdf", "ab.pdf"),
        ("%20.pdf", "file.pdf"),
    ],
)
def test_name_is_decoded_and_sanitized(lender, uploaded_name, expected_name):
    response = post_file(lender.officer, build_pdf(), name=uploaded_name)

    assert response.json()["name"] == expected_name


def test_download_is_kept_out_of_shared_caches(lender):
    response = lender.officer.get(upload_image(lender.officer))

    assert response.headers["Cache-Control"].startswith("private")


def test_retried_upload_is_stored_once(lender):
    request = {"files": {"file": ("a.pdf", build_pdf())}, "headers": {"Idempotency-Key": "key-1"}}

    first, second = (lender.officer.post("/files", **request) for _ in range(2))

    assert first.json()["id"] == second.json()["id"]
