import hashlib
import os
import uuid
from datetime import timedelta

import boto3
import pytest
from django.core.files.storage import default_storage
from django.utils import timezone
from moto import mock_aws

from accounts.services import delete_account
from backups.files import UNUSED_FILE_GRACE_PERIOD
from backups.models import BackupFile
from backups.revisions import KEPT_REVISION_COUNT
from backups.tasks import delete_unused_files
from config.settings.connections import build_storages
from core.models import PendingFileDeletion
from core.tasks import delete_pending_files
from testing.devices import OTHER_PATTERN_ID, PATTERN_ID, Device, create_subscriber
from testing.helpers import get_error, list_stored_files, read_stream, run_concurrently


def expire_grace_period():
    uploaded_at = timezone.now() - UNUSED_FILE_GRACE_PERIOD - timedelta(seconds=1)
    BackupFile.objects.update(uploaded_at=uploaded_at)


def run_all_pending_deletions():
    PendingFileDeletion.objects.update(due_at=timezone.now())
    delete_pending_files()


@pytest.mark.parametrize("size", [0, 100, 3_000_000])
def test_another_device_downloads_the_same_bytes_and_checksum(phone, tablet, size):
    content = os.urandom(size)
    sha256 = hashlib.sha256(content).hexdigest()

    reply = phone.put_file(content).json()
    response = tablet.get_file()

    assert reply == {"patternId": PATTERN_ID, "size": size, "sha256": sha256}
    assert read_stream(response) == content
    assert (response["X-Checksum-SHA256"], response["Content-Length"]) == (sha256, str(size))


def test_a_download_forbids_caching(phone):
    phone.put_file()

    assert "no-store" in phone.get_file()["Cache-Control"]


def test_the_checksum_may_be_upper_case(phone):
    response = phone.put_file(b"pattern", sha256=hashlib.sha256(b"pattern").hexdigest().upper())

    assert response.status_code == 200


def test_a_truncated_upload_stores_nothing(phone, storage_directory):
    response = phone.put_file(b"pat", sha256=hashlib.sha256(b"pattern").hexdigest())

    assert get_error(response) == (400, "checksum_mismatch")
    assert list_stored_files(storage_directory) == []


def test_the_checksum_header_is_required(phone):
    response = phone.put(f"/backup/files/{PATTERN_ID}", b"pattern", content_type="text/plain")

    assert list(response.json()["fields"]) == ["X-Checksum-SHA256"]


def test_a_repeated_upload_is_idempotent(phone, storage_directory):
    assert phone.put_file().json() == phone.put_file().json()
    assert len(list_stored_files(storage_directory)) == 1


def test_a_file_cannot_be_replaced(phone):
    phone.put_file(b"first")

    assert get_error(phone.put_file(b"second")) == (409, "file_conflict")
    assert read_stream(phone.get_file()) == b"first"


def test_a_lapse_stops_uploads_but_not_downloads(phone, account):
    phone.put_file()
    account.subscriptions.update(expires_at=timezone.now())

    assert get_error(phone.put_file(pattern_id=OTHER_PATTERN_ID)) == (403, "subscription_required")
    assert read_stream(phone.get_file()) == b"pattern"


@pytest.mark.parametrize(
    ("setting_name", "limit"), [("BACKUP_MAX_ACCOUNT_BYTES", 7), ("BACKUP_MAX_FILE_COUNT", 1)]
)
def test_a_full_account_refuses_only_new_files(phone, settings, setting_name, limit):
    setattr(settings, setting_name, limit)
    phone.put_file(b"pattern")

    assert get_error(phone.put_file(b"x", OTHER_PATTERN_ID)) == (413, "quota_exceeded")
    assert phone.put_file(b"pattern").status_code == 200


def test_a_failed_storage_write_does_not_count_as_uploaded(phone, monkeypatch):
    def fail_to_save(name, content):
        raise OSError

    monkeypatch.setattr(default_storage, "save", fail_to_save)
    phone.raise_request_exception = False

    assert get_error(phone.put_file()) == (500, "server_error")
    assert get_error(phone.put_records(file_ids=[PATTERN_ID])) == (422, "files_missing")


def test_a_write_that_outlasts_its_pending_deletion_is_not_recorded(phone, monkeypatch):
    monkeypatch.setattr("backups.files.MAX_STORAGE_WRITE_DURATION", timedelta(0))

    assert get_error(phone.put_file()) == (503, "service_unavailable")
    assert not BackupFile.objects.exists()


def test_an_upload_during_account_deletion_leaves_no_file(phone, monkeypatch, storage_directory):
    save_file = default_storage.save

    def delete_account_then_save(name, content):
        delete_account(phone.account)
        return save_file(name, content)

    monkeypatch.setattr(default_storage, "save", delete_account_then_save)

    response = phone.put_file()
    run_all_pending_deletions()

    assert response.status_code == 401
    assert list_stored_files(storage_directory) == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_of_one_file_keep_one_copy(account, storage_directory):
    devices = [Device(account) for _ in range(8)]

    statuses = run_concurrently(lambda index: devices[index].put_file().status_code)
    run_all_pending_deletions()

    assert statuses == [200] * 8
    assert len(list_stored_files(storage_directory)) == 1
    assert read_stream(devices[0].get_file()) == b"pattern"


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_stay_within_the_quota(account, settings):
    settings.BACKUP_MAX_FILE_COUNT = 3
    devices = [Device(account) for _ in range(8)]

    run_concurrently(lambda index: devices[index].put_file(pattern_id=uuid.uuid4()))

    assert account.backup_files.count() == 3


def test_a_recent_upload_survives_without_a_revision(phone):
    phone.put_file()

    delete_unused_files()

    assert phone.get_file().status_code == 200


def test_a_repeated_upload_restarts_the_grace_period(phone):
    phone.put_file()
    expire_grace_period()
    phone.put_file()

    delete_unused_files()

    assert phone.get_file().status_code == 200


@pytest.mark.parametrize(
    ("later_revision_count", "expected_file_count"),
    [(KEPT_REVISION_COUNT - 1, 1), (KEPT_REVISION_COUNT, 0)],
)
def test_a_file_is_kept_as_long_as_a_kept_revision_lists_it(
    phone, storage_directory, later_revision_count, expected_file_count
):
    phone.put_file()
    phone.put_records(file_ids=[PATTERN_ID])
    for index in range(later_revision_count):
        phone.put_records(base_revision=index + 1)
    expire_grace_period()

    delete_unused_files()
    delete_pending_files()

    assert BackupFile.objects.count() == expected_file_count
    assert len(list_stored_files(storage_directory)) == expected_file_count


def test_clean_up_treats_accounts_with_the_same_pattern_id_separately(phone):
    other_device = Device(create_subscriber("other@example.com"))
    other_device.put_file()
    phone.put_file()
    phone.put_records(file_ids=[PATTERN_ID])
    expire_grace_period()

    delete_unused_files()

    assert (phone.get_file().status_code, other_device.get_file().status_code) == (200, 404)


@pytest.fixture
def bucket(settings, monkeypatch):
    monkeypatch.setenv("STORAGE_BUCKET", "crosslet")
    with mock_aws():
        settings.STORAGES = build_storages(default_directory="unused")
        yield boto3.resource("s3", region_name="us-east-1").create_bucket(Bucket="crosslet")


def test_a_file_is_stored_read_and_deleted_in_an_s3_bucket(phone, bucket):
    phone.put_file()
    assert [item.size for item in bucket.objects.all()] == [len(b"pattern")]
    assert read_stream(phone.get_file()) == b"pattern"

    phone.delete("/account")
    delete_pending_files()

    assert list(bucket.objects.all()) == []
