from io import BytesIO

from PIL import Image

from catalog.models import Difficulty
from catalog.services import EntryData, ThreadData, upsert_collection, upsert_entry

BLACK = ThreadData(brand="DMC", code="310", name="Black", rgb="#000000", stitch_count=40)


def create_png(color="white"):
    buffer = BytesIO()
    Image.new("RGB", (2, 2), color).save(buffer, "PNG")
    return buffer.getvalue()


def save_entry(
    slug="robin", collection="birds", threads=(BLACK,), file_bytes=b"<chart/>", **fields
):
    defaults = {
        "title": "Robin",
        "description": "A round robin.",
        "tags": [],
        "difficulty": Difficulty.BEGINNER,
        "width": 80,
        "height": 60,
    }
    return upsert_entry(
        slug=slug,
        collection=upsert_collection(slug=collection, title=collection.title()),
        data=EntryData(**{**defaults, **fields}),
        threads=threads,
        file_bytes=file_bytes,
        thumbnail_bytes=create_png(),
    )
