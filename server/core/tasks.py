import logging

from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone

from core.models import PendingFileDeletion

logger = logging.getLogger(__name__)


@shared_task
def delete_pending_files() -> None:
    """Delete every due file. A failed deletion stays pending for the next scheduled run."""
    for deletion in PendingFileDeletion.objects.filter(due_at__lte=timezone.now()):
        try:
            default_storage.delete(deletion.storage_name)
        except Exception:  # Each storage backend raises its own exception types.
            logger.exception("Could not delete stored file %s", deletion.storage_name)
        else:
            deletion.delete()
