import base64
import os
import uuid

import pytest
from django.utils import timezone

from testing.devices import OTHER_PATTERN_ID, PATTERN_ID, Device
from testing.helpers import get_error, run_concurrently


def put_revisions(device, count):
    for index in range(count):
        device.put_records(index, {"number": index + 1}, project_count=index + 101)


def put_snapshot_text(device, snapshot_text):
    body = f'{{"baseRevision":0,"fileIds":[],"projectCount":0,"snapshot":{snapshot_text}}}'
    return device.put("/backup/records", body, content_type="application/json")


def test_an_account_without_a_backup_has_revision_zero(phone):
    assert phone.get_records().json() == {"revision": 0, "createdAt": None, "snapshot": None}


def test_another_device_reads_the_latest_revision(phone, tablet):
    put_revisions(phone, 2)

    records = tablet.get_records().json()

    assert (records["revision"], records["snapshot"]) == (2, {"number": 2})


def test_a_snapshot_of_several_megabytes_is_returned_unchanged(phone):
    snapshot = {"mask": base64.b64encode(os.urandom(6_000_000)).decode()}

    assert phone.put_records(snapshot=snapshot).json() == {"revision": 1}
    assert phone.get_records().json()["snapshot"] == snapshot


def test_any_javascript_string_is_returned_unchanged(phone):
    put_snapshot_text(phone, r'{"name":"Åse 🧵 \u0000 \ud83e"}')

    assert phone.get_records().json()["snapshot"] == {"name": "Åse 🧵 \0 \ud83e"}


@pytest.mark.parametrize(
    "snapshot_text",
    ["null", "[]", '"text"', '{"a":1e999}', '{"a":', "[" * 100_000],
    ids=["null", "array", "string", "infinite", "truncated", "deeply nested"],
)
def test_an_invalid_snapshot_is_refused(phone, snapshot_text):
    assert get_error(put_snapshot_text(phone, snapshot_text)) == (400, "invalid_request")


def test_an_invalid_file_id_is_reported_by_field(phone):
    fields = phone.put_records(file_ids=["robin"]).json()["fields"]

    assert fields == {"fileIds": ["Must be a valid UUID."]}


@pytest.mark.parametrize("base_revision", [0, 1, 3])
def test_only_the_latest_revision_can_be_the_base(phone, tablet, base_revision):
    put_revisions(phone, 2)

    assert get_error(tablet.put_records(base_revision)) == (409, "revision_conflict")
    assert phone.get_records().json()["snapshot"] == {"number": 2}


def test_files_that_were_not_uploaded_are_listed(phone):
    phone.put_file()

    response = phone.put_records(file_ids=[PATTERN_ID, OTHER_PATTERN_ID])

    assert get_error(response) == (422, "files_missing")
    assert response.json()["missingFileIds"] == [OTHER_PATTERN_ID]


def test_a_lapse_stops_uploads_but_not_downloads(phone, account):
    put_revisions(phone, 1)
    account.subscriptions.update(expires_at=timezone.now())

    assert get_error(phone.put_records(1)) == (403, "subscription_required")
    assert phone.get_records().json()["revision"] == 1


@pytest.mark.parametrize(("since", "expected_status"), [(0, 200), (1, 200), (2, 204), (3, 200)])
def test_since_gives_no_content_only_for_the_latest_revision(phone, since, expected_status):
    put_revisions(phone, 2)

    assert phone.get_records(since=since).status_code == expected_status


def test_the_last_thirty_revisions_are_listed_newest_first(phone):
    put_revisions(phone, 32)

    revisions = phone.get("/backup/revisions").json()

    listed = [(item["revision"], item["projectCount"]) for item in revisions]
    assert listed == [(number, number + 100) for number in range(32, 2, -1)]


def test_a_kept_revision_can_be_read(phone):
    put_revisions(phone, 3)

    assert phone.get_records(revision=2).json()["snapshot"] == {"number": 2}


@pytest.mark.parametrize("revision", [2, 10**30])
def test_an_unknown_revision_is_not_found(phone, revision):
    put_revisions(phone, 1)

    assert get_error(phone.get_records(revision=revision)) == (404, "not_found")


@pytest.mark.parametrize("file_count", [1, 20])
def test_an_upload_has_a_constant_query_count(phone, django_assert_max_num_queries, file_count):
    file_ids = [str(uuid.uuid4()) for _ in range(file_count)]
    for file_id in file_ids:
        phone.put_file(pattern_id=file_id)

    with django_assert_max_num_queries(9):
        phone.put_records(file_ids=file_ids)


@pytest.mark.parametrize("path", ["/backup/revisions", "/backup/records?since=3"])
def test_polling_reads_no_snapshot(phone, django_assert_num_queries, path):
    put_revisions(phone, 3)

    with django_assert_num_queries(2) as queries:
        phone.get(path)

    assert "snapshot_json" not in str(queries.captured_queries)


@pytest.mark.django_db(transaction=True)
def test_exactly_one_concurrent_writer_wins(account):
    devices = [Device(account) for _ in range(8)]

    statuses = run_concurrently(
        lambda index: devices[index].put_records(snapshot={"writer": index}).status_code
    )

    assert sorted(statuses) == [200] + [409] * 7
    assert devices[0].get_records().json()["snapshot"] == {"writer": statuses.index(200)}
