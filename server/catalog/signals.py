from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver

from catalog.models import CatalogEntry
from core.storage import schedule_file_deletion


@receiver(post_delete, sender=CatalogEntry)
def delete_entry_files(instance: CatalogEntry, **kwargs: Any) -> None:
    schedule_file_deletion(instance.get_storage_names())
