from django.db import models
from django.utils import timezone


class PendingFileDeletion(models.Model):
    """A stored file to delete from due_at onwards. The row remains until deletion succeeds."""

    storage_name = models.CharField(max_length=255)
    due_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return self.storage_name
