from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import Account


class BackupFile(models.Model):
    """An immutable, opaque pattern file."""

    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="backup_files")
    pattern_id = models.UUIDField()
    storage_name = models.CharField(max_length=255)
    size = models.PositiveBigIntegerField()
    sha256 = models.CharField(max_length=64)
    uploaded_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["account", "pattern_id"], name="backup_file_unique")
        ]

    def __str__(self) -> str:
        return str(self.pattern_id)


class Revision(models.Model):
    """One version of an account's records."""

    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="revisions")
    number = models.PositiveBigIntegerField()
    file_ids = ArrayField(models.UUIDField())
    project_count = models.PositiveIntegerField()
    # Encoded JSON. The server never queries it, and jsonb would reject the escape \u0000.
    snapshot_json = models.BinaryField()
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["-number"]
        constraints = [
            models.UniqueConstraint(fields=["account", "number"], name="revision_unique")
        ]

    def __str__(self) -> str:
        return f"Revision {self.number}"
