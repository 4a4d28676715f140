"""Writing the versioned records of a backup."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from accounts.models import Account, DeviceToken
from accounts.services import lock_account
from backups.events import announce_revision
from backups.models import Revision
from core.errors import ApiError, ErrorCode

KEPT_REVISION_COUNT = 30


def get_latest_revision_number(account: Account) -> int:
    """Return 0 if the account has no backup."""
    return account.revisions.values_list("number", flat=True).first() or 0


@transaction.atomic
def create_revision(
    token: DeviceToken,
    *,
    base_revision: int,
    file_ids: Sequence[UUID],
    project_count: int,
    snapshot_json: bytes,
) -> Revision:
    """Append a revision if base_revision is the latest, and tell the account's other devices."""
    account = token.account
    lock_account(account)
    latest_number = get_latest_revision_number(account)
    if base_revision != latest_number:
        raise ApiError(
            ErrorCode.REVISION_CONFLICT,
            f"baseRevision is {base_revision}, but the latest revision is {latest_number}.",
        )
    stored_ids = account.backup_files.values_list("pattern_id", flat=True)
    if missing_ids := set(file_ids).difference(stored_ids):
        raise ApiError(
            ErrorCode.FILES_MISSING,
            "Some fileIds have not been uploaded.",
            missing_file_ids=sorted(missing_ids),
        )

    revision = account.revisions.create(
        number=latest_number + 1,
        file_ids=file_ids,
        project_count=project_count,
        snapshot_json=snapshot_json,
    )
    account.revisions.filter(number__lte=revision.number - KEPT_REVISION_COUNT).delete()
    announce_revision(token, revision.number)
    return revision
