import pytest
from django.apps import apps
from django.contrib.admin.models import LogEntry
from django.core.files.storage import default_storage

from accounts.admin import MAX_LOGIN_ATTEMPTS_PER_HOUR
from accounts.models import Account
from core.tasks import delete_pending_files
from testing.devices import PATTERN_ID, Device, create_subscriber
from testing.helpers import get_error, list_stored_files

PASSWORD = "operator-password"


def test_logout_revokes_only_this_device(phone, tablet):
    phone.post("/auth/logout")

    assert get_error(phone.get("/account")) == (401, "not_authenticated")
    assert tablet.get("/account").status_code == 200


@pytest.mark.parametrize(
    ("body", "expected_name"),
    [
        ({"displayName": "  Åse 🧵 "}, "Åse 🧵"),
        ({"displayName": ""}, None),
        ({"displayName": None}, None),
        ({}, "Before"),
    ],
)
def test_patch_sets_the_display_name(phone, tablet, body, expected_name):
    phone.patch("/account", {"displayName": "Before"})

    phone.patch("/account", body)

    assert tablet.get("/account").json()["displayName"] == expected_name


@pytest.mark.parametrize("name", ["x" * 61, "a\0b"])
def test_an_invalid_display_name_is_refused(phone, name):
    assert get_error(phone.patch("/account", {"displayName": name})) == (400, "invalid_request")


def test_patch_ignores_other_fields(phone):
    phone.patch("/account", {"email": "other@example.com", "is_staff": True})

    assert Account.objects.values_list("email", "is_staff").get() == (phone.account.email, False)


@pytest.mark.django_db(transaction=True)
def test_deletion_removes_every_row_and_file(phone, tablet, guest, mailbox, storage_directory):
    phone.put_file()
    phone.put_records(file_ids=[PATTERN_ID])
    guest.post("/auth/request-code", {"email": phone.account.email})

    response = phone.delete("/account")

    row_counts = {
        model.__name__: model.objects.count()
        for label in ["accounts", "backups", "core", "subscriptions"]
        for model in apps.get_app_config(label).get_models()
        if model.objects.exists()
    }
    assert response.status_code == 204
    # The remaining counters limit the client's IP address, and expire within an hour.
    assert row_counts == {"RateLimitCounter": 2}
    assert list_stored_files(storage_directory) == []


@pytest.mark.django_db(transaction=True)
def test_deletion_removes_files_after_storage_recovers(phone, storage_directory, monkeypatch):
    def fail_to_delete(name):
        raise OSError

    phone.put_file()
    with monkeypatch.context() as patch:
        patch.setattr(default_storage, "delete", fail_to_delete)
        assert phone.delete("/account").status_code == 204
    assert len(list_stored_files(storage_directory)) == 1

    delete_pending_files()

    assert list_stored_files(storage_directory) == []


@pytest.mark.django_db(transaction=True)
def test_deletion_in_the_admin_removes_files(client, storage_directory):
    device = Device(create_subscriber("stitcher@example.com"))
    device.put_file()
    client.force_login(Account.objects.create_superuser("operator@example.com", PASSWORD))

    client.post(f"/admin/accounts/account/{device.account.pk}/delete/", {"post": "yes"})

    assert device.get("/account").status_code == 401
    assert list_stored_files(storage_directory) == []


def test_deletion_in_the_admin_leaves_no_address_in_its_log(client, account):
    client.force_login(Account.objects.create_superuser("operator@example.com", PASSWORD))

    client.post(f"/admin/accounts/account/{account.pk}/delete/", {"post": "yes"})

    assert LogEntry.objects.get().object_repr == str(account.pk)


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("failure_count", "failing_address", "expected_status"),
    [
        (1, "127.0.0.1", 302),
        (MAX_LOGIN_ATTEMPTS_PER_HOUR, "127.0.0.1", 200),
        (MAX_LOGIN_ATTEMPTS_PER_HOUR, "192.0.2.1", 302),
    ],
)
def test_admin_login_attempts_are_limited_by_client(
    client, failure_count, failing_address, expected_status
):
    Account.objects.create_superuser("operator@example.com", PASSWORD)
    wrong_credentials = {"username": "operator@example.com", "password": "wrong"}
    for _ in range(failure_count):
        client.post("/admin/login/", wrong_credentials, REMOTE_ADDR=failing_address)

    response = client.post(
        "/admin/login/", {"username": "Operator@example.com", "password": PASSWORD}
    )

    assert response.status_code == expected_status
