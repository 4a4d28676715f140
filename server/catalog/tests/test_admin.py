import hashlib

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from accounts.models import Account
from catalog.services import upsert_collection
from testing.catalog import create_png, save_entry
from testing.helpers import read_stream

ENTRIES_PATH = "/admin/catalog/catalogentry/"


@pytest.fixture
def operator(client, db):
    client.force_login(Account.objects.create_superuser("operator@example.com", None))
    return client


def add_entry(operator, **overrides):
    form = {
        "slug": "rose",
        "title": "Rose",
        "author": "Crosslet",
        "collection": upsert_collection(slug="flowers", title="Flowers").pk,
        "tags": "Été, red",
        "difficulty": "beginner",
        "format": "xsd",
        "width": 30,
        "height": 30,
        "color_count": 1,
        "stitch_count": 200,
        "position": 0,
        "is_published": "on",
        "file": SimpleUploadedFile("Rose.XSD", b"binary pattern"),
        "thumbnail": SimpleUploadedFile("rose.png", create_png()),
        "threads-TOTAL_FORMS": 1,
        "threads-INITIAL_FORMS": 0,
        "threads-0-brand": "DMC",
        "threads-0-code": "321",
        "threads-0-name": "Red",
        "threads-0-rgb": "#C72B3B",
        "threads-0-stitch_count": 200,
    }
    return operator.post(f"{ENTRIES_PATH}add/", {**form, **overrides})


def test_an_added_entry_can_be_found_and_downloaded(operator, guest):
    add_entry(operator)

    [entry] = guest.get("/catalog", {"format": "xsd", "q": "ete"}).json()["results"]

    assert read_stream(guest.get(entry["fileUrl"])) == b"binary pattern"
    assert entry["fileSha256"] == hashlib.sha256(b"binary pattern").hexdigest()


def test_the_admin_search_finds_a_title_with_accents(operator):
    add_entry(operator, title="Blåbær")

    assert operator.get(ENTRIES_PATH, {"q": "Blåbær"}).context["cl"].result_count == 1


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"format": "oxs"}, "must end in .oxs"),
        ({"slug": "collections"}, "reserved"),
        ({"threads-0-blend_parts": '[{"brand": "DMC"}]'}, "brand, code and strands"),
    ],
)
def test_an_invalid_entry_is_refused(operator, guest, overrides, expected_message):
    assert expected_message in add_entry(operator, **overrides).text
    assert guest.get("/catalog").json()["count"] == 0


def test_withdrawing_removes_an_entry_from_the_list(operator, guest):
    entry = save_entry()

    operator.post(ENTRIES_PATH, {"action": "withdraw_entries", "_selected_action": entry.pk})

    assert guest.get("/catalog").json()["count"] == 0


def test_the_change_page_shows_the_threads(operator):
    assert 'value="Black"' in operator.get(f"{ENTRIES_PATH}{save_entry().pk}/change/").text


def test_a_stitcher_cannot_open_the_admin(client, account):
    client.force_login(account)

    assert client.get(ENTRIES_PATH).url.startswith("/admin/login/")
