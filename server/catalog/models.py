import hashlib
import uuid
from pathlib import PurePath
from typing import Any

from anyascii import anyascii
from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.core.validators import (
    FileExtensionValidator,
    MaxValueValidator,
    MinValueValidator,
    RegexValidator,
)
from django.db import models
from django.db.models.fields.files import FieldFile

from core.storage import schedule_file_deletion

DIMENSION_VALIDATORS = [MinValueValidator(1), MaxValueValidator(1000)]


class PatternFormat(models.TextChoices):
    OXS = "oxs", "OXS"
    CSTX = "cstx", "CSTX"
    XSD = "xsd", "XSD"


class Difficulty(models.TextChoices):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"


def normalize_search_text(text: str) -> str:
    """Fold case and accents, including letters without a decomposition such as ø and ł."""
    return anyascii(text).lower()


def build_storage_name(entry: models.Model, filename: str) -> str:
    """Give each upload a new name, which also versions its URL."""
    return f"catalog/{uuid.uuid4().hex}{PurePath(filename).suffix.lower()}"


def validate_entry_slug(slug: str) -> None:
    if slug == "collections":
        raise ValidationError("This slug is reserved for the path /catalog/collections.")


def compute_sha256(file: FieldFile) -> str:
    digest = hashlib.sha256()
    for chunk in file.chunks():
        digest.update(chunk)
    return digest.hexdigest()


class Collection(models.Model):
    slug = models.SlugField(unique=True)
    title = models.CharField(max_length=80)
    description = models.CharField(max_length=200, blank=True)
    position = models.IntegerField(default=0, help_text="Lower numbers are listed first.")

    class Meta:
        ordering = ["position", "id"]

    def __str__(self) -> str:
        return self.title


class CatalogEntry(models.Model):
    slug = models.SlugField(max_length=80, unique=True, validators=[validate_entry_slug])
    title = models.CharField(max_length=120)
    author = models.CharField(max_length=120, default="Crosslet")
    description = models.TextField(blank=True)
    collection = models.ForeignKey(Collection, on_delete=models.PROTECT, related_name="entries")
    tags = ArrayField(
        models.CharField(max_length=40), default=list, blank=True, help_text="Comma-separated."
    )
    difficulty = models.CharField(max_length=12, choices=Difficulty)
    format = models.CharField(max_length=4, choices=PatternFormat)
    width = models.PositiveSmallIntegerField(validators=DIMENSION_VALIDATORS)
    height = models.PositiveSmallIntegerField(validators=DIMENSION_VALIDATORS)
    color_count = models.PositiveSmallIntegerField()
    stitch_count = models.PositiveIntegerField()
    file = models.FileField(upload_to=build_storage_name)
    thumbnail = models.ImageField(
        upload_to=build_storage_name,
        validators=[FileExtensionValidator(["png", "jpg", "jpeg", "webp"])],
    )
    position = models.IntegerField(default=0, help_text="Lower numbers are listed first.")
    is_published = models.BooleanField("published", default=True)

    # Derived in save().
    file_size = models.PositiveIntegerField(editable=False)
    file_sha256 = models.CharField(max_length=64, editable=False)
    thumbnail_sha256 = models.CharField(max_length=64, editable=False)
    search_text = models.TextField(editable=False)

    class Meta:
        ordering = ["position", "id"]
        indexes = [models.Index(fields=["position", "id"])]
        verbose_name_plural = "catalog entries"

    def __str__(self) -> str:
        return self.title

    def save(self, **options: Any) -> None:
        """Update the derived fields, and delete the stored files that this save replaces."""
        previous = CatalogEntry.objects.filter(pk=self.pk).first()
        self.search_text = normalize_search_text(" ".join([self.title, *self.tags]))
        if previous is None or previous.file != self.file:
            self.file_size = self.file.size
            self.file_sha256 = compute_sha256(self.file)
        if previous is None or previous.thumbnail != self.thumbnail:
            self.thumbnail_sha256 = compute_sha256(self.thumbnail)
        super().save(**options)
        if previous is not None:
            schedule_file_deletion(previous.get_storage_names() - self.get_storage_names())

    def get_storage_names(self) -> set[str]:
        return {str(self.file), str(self.thumbnail)}

    def clean(self) -> None:
        if self.file and self.format and not str(self.file).lower().endswith(f".{self.format}"):
            raise ValidationError({"file": f"The file name must end in .{self.format}."})


class CatalogThread(models.Model):
    entry = models.ForeignKey(CatalogEntry, on_delete=models.CASCADE, related_name="threads")
    brand = models.CharField(max_length=40)
    code = models.CharField(max_length=40)
    name = models.CharField(max_length=160)
    rgb = models.CharField(
        max_length=7, validators=[RegexValidator(r"^#[0-9A-Fa-f]{6}\Z", "Use the form #RRGGBB.")]
    )
    stitch_count = models.PositiveIntegerField()
    is_bead = models.BooleanField(default=False)
    blend_parts = models.JSONField(
        default=list, blank=True, help_text='[{"brand": "DMC", "code": "310", "strands": 1}, …]'
    )

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return f"{self.brand} {self.code}"
