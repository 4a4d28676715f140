"""Storing and removing the pattern files of a backup."""

import hashlib
import uuid
from datetime import timedelta

from django.conf import settings
from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Count, Exists, OuterRef, QuerySet, Sum
from django.utils import timezone

from accounts.models import Account
from accounts.services import lock_account
from backups.models import BackupFile, Revision
from core.errors import ApiError, ErrorCode
from core.models import PendingFileDeletion
from core.storage import schedule_file_deletion

# A file is uploaded before the revision that lists it, and a device may go offline in between.
UNUSED_FILE_GRACE_PERIOD = timedelta(days=7)
MAX_STORAGE_WRITE_DURATION = timedelta(hours=1)


def store_file(
    account: Account, *, pattern_id: uuid.UUID, content: "File[bytes]", sha256: str
) -> BackupFile:
    """Store a file once. Repeating the upload only restarts its grace period."""
    _verify_checksum(content, sha256)
    with transaction.atomic():
        if existing := _admit_upload(account, pattern_id, sha256, content.size):
            return existing

    # The write runs outside the account lock. Its deletion is recorded first and cancelled on
    # success, so a crash or a lost race leaves no orphan in storage.
    storage_name = f"backups/{account.pk}/{uuid.uuid4().hex}"
    deletion = PendingFileDeletion.objects.create(
        storage_name=storage_name, due_at=timezone.now() + MAX_STORAGE_WRITE_DURATION
    )
    default_storage.save(storage_name, content)

    with transaction.atomic():
        if existing := _admit_upload(account, pattern_id, sha256, content.size):
            return existing
        if deletion.due_at <= timezone.now():
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The storage write timed out.")
        deletion.delete()
        return account.backup_files.create(
            pattern_id=pattern_id, storage_name=storage_name, size=content.size, sha256=sha256
        )


def find_unused_files() -> QuerySet[BackupFile]:
    """Return the files that are past the grace period and that no kept revision lists."""
    referencing_revisions = Revision.objects.filter(
        account=OuterRef("account"), file_ids__contains=[OuterRef("pattern_id")]
    )
    return BackupFile.objects.filter(
        ~Exists(referencing_revisions), uploaded_at__lt=timezone.now() - UNUSED_FILE_GRACE_PERIOD
    )


@transaction.atomic
def delete_unused_account_files(account_id: uuid.UUID) -> None:
    # Under the account lock, no new revision can list a file between the query and the deletion.
    account = Account.objects.select_for_update(no_key=True).filter(pk=account_id).first()
    if account is None:
        return
    storage_names = list(
        find_unused_files().filter(account=account).values_list("storage_name", flat=True)
    )
    account.backup_files.filter(storage_name__in=storage_names).delete()
    schedule_file_deletion(storage_names)


def _verify_checksum(content: "File[bytes]", expected_sha256: str) -> None:
    digest = hashlib.sha256()
    for chunk in content.chunks():
        digest.update(chunk)
    if digest.hexdigest() != expected_sha256:
        raise ApiError(
            ErrorCode.CHECKSUM_MISMATCH,
            f"The body's SHA-256 is {digest.hexdigest()}, not {expected_sha256}.",
        )


def _admit_upload(
    account: Account, pattern_id: uuid.UUID, sha256: str, size: int
) -> BackupFile | None:
    """Lock the account, then return the identical stored file or check the quota for a new one."""
    lock_account(account)
    existing = account.backup_files.filter(pattern_id=pattern_id).first()
    if existing is None:
        _check_quota(account, size)
        return None
    if existing.sha256 != sha256:
        raise ApiError(
            ErrorCode.FILE_CONFLICT, f"Pattern {pattern_id} already has a file with other content."
        )
    existing.uploaded_at = timezone.now()
    existing.save(update_fields=["uploaded_at"])
    return existing


def _check_quota(account: Account, added_bytes: int) -> None:
    max_bytes, max_count = settings.BACKUP_MAX_ACCOUNT_BYTES, settings.BACKUP_MAX_FILE_COUNT
    usage = account.backup_files.aggregate(bytes=Sum("size", default=0), count=Count("pk"))
    if usage["bytes"] + added_bytes > max_bytes or usage["count"] >= max_count:
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED,
            f"An account holds at most {max_count} files and {max_bytes} bytes.",
        )
