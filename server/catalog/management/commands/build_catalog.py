import hashlib
from collections.abc import Sequence
from pathlib import Path
from typing import Any

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.management.base import BaseCommand

from catalog import designs as designs_package
from catalog import models
from catalog.designs.chart import Chart
from catalog.designs.design import Collection, Design
from catalog.designs.oxs import serialize_oxs
from catalog.designs.registry import load_designs
from catalog.designs.threads import BEADS, DMC_TABLE_PATH, format_hex, get_rgb, get_threads
from catalog.designs.thumbnail import encode_thumbnail
from catalog.services import BlendPartData, EntryData, ThreadData, upsert_collection, upsert_entry

FINGERPRINT_STORAGE_NAME = "catalog/build.sha256"

COLLECTION_DESCRIPTIONS = {
    Collection.ANIMALS: "Garden visitors, woodland neighbours and creatures of the sea.",
    Collection.FLOWERS: "Posies, wreaths and blooms that never need watering.",
    Collection.FOLK: "New charts in old traditions, from Selbu roses to tatreez.",
    Collection.SEASONS: "Something for the hoop in every month of the year.",
    Collection.LANDSCAPES: "Views to get lost in, from small hoops to full coverage.",
    Collection.SAMPLERS: "Alphabets, mottoes, bands and blackwork.",
}


class Command(BaseCommand):
    help = "Build the original designs into storage and create or update their catalog entries."

    def handle(self, *args: Any, **options: Any) -> None:
        designs = load_designs()
        if read_stored_fingerprint() == compute_fingerprint(designs):
            self.stdout.write(f"The catalog is up to date ({len(designs)} designs).")
            return

        collections = {
            collection: upsert_collection(
                slug=collection.name.lower(),
                title=collection.value,
                description=COLLECTION_DESCRIPTIONS[collection],
                position=position,
            )
            for position, collection in enumerate(Collection)
        }
        for position, design in enumerate(designs):
            upsert_design(design, collections[design.collection], position)
        default_storage.delete(FINGERPRINT_STORAGE_NAME)
        default_storage.save(FINGERPRINT_STORAGE_NAME, ContentFile(compute_fingerprint(designs)))
        self.stdout.write(f"Built {len(designs)} designs.")


def read_stored_fingerprint() -> bytes | None:
    if not default_storage.exists(FINGERPRINT_STORAGE_NAME):
        return None
    with default_storage.open(FINGERPRINT_STORAGE_NAME) as file:
        return bytes(file.read())


def compute_fingerprint(designs: Sequence[Design]) -> bytes:
    """Hash the inputs and outputs of a build, so that a missing row or file also causes one."""
    digest = hashlib.sha256()
    source_paths = sorted(Path(designs_package.__file__).parent.rglob("*.py"))
    for path in [*source_paths, Path(__file__), DMC_TABLE_PATH]:
        digest.update(path.read_bytes())
    slugs = [design.slug for design in designs]
    for entry in models.CatalogEntry.objects.filter(slug__in=slugs).order_by("slug"):
        stored_names = sorted(filter(default_storage.exists, entry.get_storage_names()))
        digest.update(" ".join([entry.slug, *stored_names]).encode())
    return digest.hexdigest().encode()


def upsert_design(design: Design, collection: models.Collection, position: int) -> None:
    chart = design.build_chart()
    stitch_counts = chart.count_stitches_by_thread()
    upsert_entry(
        slug=design.slug,
        collection=collection,
        data=EntryData(
            title=design.title,
            description=design.description,
            tags=list(design.tags),
            difficulty=rate_difficulty(chart),
            width=chart.width,
            height=chart.height,
            position=position,
        ),
        threads=[build_thread_data(key, stitch_counts[key]) for key in chart.thread_keys],
        file_bytes=serialize_oxs(design, chart),
        thumbnail_bytes=encode_thumbnail(chart),
        thumbnail_extension="webp",
    )


def rate_difficulty(chart: Chart) -> models.Difficulty:
    if chart.stitch_count > 8000:
        return models.Difficulty.ADVANCED
    has_special_stitches = bool(chart.three_quarters or chart.knots or chart.beads)
    if chart.stitch_count <= 3000 and len(chart.thread_keys) <= 10 and not has_special_stitches:
        return models.Difficulty.BEGINNER
    return models.Difficulty.INTERMEDIATE


def build_thread_data(key: str, stitch_count: int) -> ThreadData:
    threads = get_threads(key)
    parts = [BlendPartData(thread.brand, thread.code, strands=1) for thread in threads]
    return ThreadData(
        brand=threads[0].brand,
        code=key,
        name=" + ".join(thread.name for thread in threads),
        rgb=f"#{format_hex(get_rgb(key))}",
        stitch_count=stitch_count,
        is_bead=key in BEADS,
        blend_parts=parts if len(parts) > 1 else [],
    )
