"""Clean-up that must follow a deletion wherever it starts: in the API, the admin or a shell."""

from typing import Any

from django.db.models.signals import post_delete, pre_delete
from django.dispatch import receiver

from accounts.models import Account, DeviceToken
from backups.events import announce_token_deletion
from core.storage import schedule_file_deletion


@receiver(pre_delete, sender=Account)
def delete_account_files(instance: Account, **kwargs: Any) -> None:
    schedule_file_deletion(instance.backup_files.values_list("storage_name", flat=True))


@receiver(post_delete, sender=DeviceToken)
def close_token_sockets(instance: DeviceToken, **kwargs: Any) -> None:
    announce_token_deletion(instance)
