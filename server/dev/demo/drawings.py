"""Images and PDFs for the demo data, drawn in code."""

from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFont
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Paragraph, SimpleDocTemplate

_BACKDROPS = ["#DCE9F5", "#F3E3CF", "#DDEEDF", "#EADFF0", "#F5DEDA"]
_SKIN_TONES = ["#6B4226", "#7C4E2D", "#8D5A35", "#5A3620"]
_CLOTHES = ["#1F4E79", "#9C2F3B", "#276749", "#B7791F", "#553C9A"]


def draw_portrait(random: Random) -> bytes:
    image = Image.new("RGB", (480, 480), random.choice(_BACKDROPS))
    canvas = ImageDraw.Draw(image)
    skin_tone = random.choice(_SKIN_TONES)
    canvas.ellipse((60, 330, 420, 660), fill=random.choice(_CLOTHES))
    canvas.rounded_rectangle((205, 270, 275, 370), 35, fill=skin_tone)
    canvas.ellipse((145, 80, 335, 260), fill="#1E1A18")
    canvas.ellipse((155, 115, 325, 315), fill=skin_tone)
    return _encode_jpeg(image)


def draw_card(title: str, lines: list[str]) -> bytes:
    image = Image.new("RGB", (856, 540), "#EAF3EC")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 0, 856, 110), fill="#276749")
    canvas.text((40, 32), title, fill="white", font=ImageFont.load_default(40))
    canvas.rounded_rectangle((40, 160, 280, 460), 16, fill="#C5D8CB")
    font = ImageFont.load_default(32)
    canvas.multiline_text((320, 170), "\n".join(lines), fill="#1A202C", font=font, spacing=28)
    return _encode_jpeg(image)


def write_letter(title: str, paragraphs: list[str]) -> bytes:
    styles = getSampleStyleSheet()
    output = BytesIO()
    body = [Paragraph(text, styles["BodyText"]) for text in paragraphs]
    SimpleDocTemplate(output, pagesize=A4).build([Paragraph(title, styles["Title"]), *body])
    return output.getvalue()


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()
