from celery import shared_task

from backups.files import delete_unused_account_files, find_unused_files


@shared_task
def delete_unused_files() -> None:
    for account_id in find_unused_files().values_list("account_id", flat=True).distinct():
        delete_unused_account_files(account_id)
