import hashlib

import pytest
from django.core.files.storage import default_storage

from catalog.models import CatalogEntry, CatalogThread
from core.tasks import delete_pending_files
from testing.catalog import save_entry
from testing.helpers import list_stored_files

pytestmark = pytest.mark.django_db


def test_a_repeated_upsert_changes_no_file_and_adds_no_row():
    assert save_entry().get_storage_names() == save_entry().get_storage_names()
    assert (CatalogEntry.objects.count(), CatalogThread.objects.count()) == (1, 1)


def test_changed_bytes_replace_the_stored_file(storage_directory):
    save_entry(file_bytes=b"first")

    entry = save_entry(file_bytes=b"second")
    delete_pending_files()

    assert entry.file_sha256 == hashlib.sha256(b"second").hexdigest()
    assert [path.read_bytes() for path in storage_directory.rglob("*.oxs")] == [b"second"]


def test_a_file_missing_from_storage_is_written_again():
    default_storage.delete(save_entry().file.name)

    assert default_storage.exists(save_entry().file.name)


def test_a_withdrawn_entry_stays_withdrawn():
    save_entry()
    CatalogEntry.objects.update(is_published=False)

    assert not save_entry(title="Renamed").is_published


def test_deleting_an_entry_deletes_its_files(storage_directory):
    save_entry().delete()
    delete_pending_files()

    assert list_stored_files(storage_directory) == []
