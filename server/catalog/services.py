import hashlib
from collections.abc import Sequence
from dataclasses import asdict, dataclass

from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models.fields.files import FieldFile

from catalog.models import CatalogEntry, CatalogThread, Collection, Difficulty, PatternFormat


@dataclass(frozen=True)
class BlendPartData:
    brand: str
    code: str
    strands: int


@dataclass(frozen=True, kw_only=True)
class ThreadData:
    brand: str
    code: str
    name: str
    rgb: str
    stitch_count: int
    is_bead: bool = False
    blend_parts: Sequence[BlendPartData] = ()


@dataclass(frozen=True, kw_only=True)
class EntryData:
    title: str
    description: str
    tags: Sequence[str]
    difficulty: Difficulty
    width: int
    height: int
    position: int = 0
    format: PatternFormat = PatternFormat.OXS


def upsert_collection(
    *, slug: str, title: str, description: str = "", position: int = 0
) -> Collection:
    collection, _ = Collection.objects.update_or_create(
        slug=slug, defaults={"title": title, "description": description, "position": position}
    )
    return collection


@transaction.atomic
def upsert_entry(
    *,
    slug: str,
    collection: Collection,
    data: EntryData,
    threads: Sequence[ThreadData],
    file_bytes: bytes,
    thumbnail_bytes: bytes,
    thumbnail_extension: str = "png",
) -> CatalogEntry:
    """Create or update the entry with this slug.

    Unchanged files are not rewritten, and an entry that an operator withdrew stays withdrawn.
    """
    entry = CatalogEntry.objects.select_for_update().filter(slug=slug).first()
    entry = entry or CatalogEntry(slug=slug)
    for name, value in asdict(data).items():
        setattr(entry, name, value)
    entry.collection = collection
    entry.color_count = len(threads)
    entry.stitch_count = sum(thread.stitch_count for thread in threads)
    if not _is_stored(entry.file, entry.file_sha256, file_bytes):
        entry.file = ContentFile(file_bytes, name=f"{slug}.{data.format}")
    if not _is_stored(entry.thumbnail, entry.thumbnail_sha256, thumbnail_bytes):
        entry.thumbnail = ContentFile(thumbnail_bytes, name=f"{slug}.{thumbnail_extension}")
    entry.save()

    entry.threads.all().delete()
    CatalogThread.objects.bulk_create(
        CatalogThread(entry=entry, **asdict(thread)) for thread in threads
    )
    return entry


def _is_stored(file: FieldFile, stored_sha256: str, content: bytes) -> bool:
    return stored_sha256 == hashlib.sha256(content).hexdigest() and file.storage.exists(str(file))
