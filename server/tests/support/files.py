from io import BytesIO

from PIL import Image
from reportlab.pdfgen.canvas import Canvas


def build_image(*, size=(640, 480), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **save_options)
    return output.getvalue()


def build_pdf():
    canvas = Canvas(BytesIO(), invariant=True)
    canvas.drawString(72, 720, "Loan agreement")
    return canvas.getpdfdata()


def post_file(user, content, *, name="photo.jpg"):
    return user.post("/files", files={"file": (name, content, "application/octet-stream")})


def upload_image(user):
    """Return the path of a new, unclaimed JPEG."""
    return post_file(user, build_image()).raise_for_status().json()["path"]


def upload_pdf(user):
    """Return the path of a new, unclaimed PDF."""
    return post_file(user, build_pdf(), name="agreement.pdf").raise_for_status().json()["path"]
