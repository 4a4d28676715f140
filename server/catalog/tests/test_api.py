import hashlib

import pytest

from catalog.models import CatalogEntry, Collection, Difficulty, PatternFormat
from catalog.services import BlendPartData, ThreadData
from testing.catalog import BLACK, create_png, save_entry
from testing.helpers import get_error, read_stream

pytestmark = pytest.mark.django_db


def list_ids(guest, **query):
    return [entry["id"] for entry in guest.get("/catalog", query).json()["results"]]


def test_the_list_has_the_page_shape_and_absolute_urls(guest):
    entry = save_entry(tags=["winter"])

    assert guest.get("/catalog").json() == {
        "count": 1,
        "next": None,
        "previous": None,
        "results": [
            {
                "id": "robin",
                "title": "Robin",
                "author": "Crosslet",
                "description": "A round robin.",
                "collection": {"id": "birds", "title": "Birds"},
                "tags": ["winter"],
                "difficulty": "beginner",
                "format": "oxs",
                "width": 80,
                "height": 60,
                "colors": 1,
                "stitchCount": 40,
                "thumbUrl": f"http://testserver/catalog/robin/thumbnail?v={entry.thumbnail_sha256[:12]}",
                "fileUrl": f"http://testserver/catalog/robin/file?v={entry.file_sha256[:12]}",
                "fileSize": 8,
                "fileSha256": hashlib.sha256(b"<chart/>").hexdigest(),
            }
        ],
    }


def test_the_detail_adds_the_threads_in_order(guest):
    parts = [BlendPartData("DMC", "310", 1), BlendPartData("DMC", "321", 1)]
    blend = ThreadData(
        brand="DMC", code="310+321", name="Blend", rgb="#641020", stitch_count=5, blend_parts=parts
    )
    save_entry(threads=[blend, BLACK])

    threads = guest.get("/catalog/robin").json()["threads"]

    assert [thread["code"] for thread in threads] == ["310+321", "310"]
    assert threads[0] == {
        "brand": "DMC",
        "code": "310+321",
        "name": "Blend",
        "rgb": "#641020",
        "stitchCount": 5,
        "isBead": False,
        "blendParts": [
            {"brand": "DMC", "code": "310", "strands": 1},
            {"brand": "DMC", "code": "321", "strands": 1},
        ],
    }


def test_a_guest_downloads_the_file(guest):
    save_entry()

    response = guest.get(guest.get("/catalog/robin").json()["fileUrl"])

    assert read_stream(response) == b"<chart/>"
    assert response["Content-Disposition"] == 'attachment; filename="robin.oxs"'


def test_an_image_loader_downloads_the_thumbnail(guest):
    save_entry()

    response = guest.get(guest.get("/catalog/robin").json()["thumbUrl"], HTTP_ACCEPT="image/*")

    assert (response["Content-Type"], read_stream(response)) == ("image/png", create_png())


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("NOEL", ["star"]),
        ("noël", ["star"]),
        ("noe\u0308l", ["star"]),
        ("roros", ["star"]),
        ("  star   folk ", ["star"]),
        ("röb", ["robin"]),
        ("robin folk", []),
        ("%", []),
        ("", ["robin", "star"]),
    ],
)
def test_search_covers_titles_and_tags_ignoring_case_and_accents(guest, query, expected_ids):
    save_entry()
    save_entry("star", title="Noël Star", tags=["Røros", "folk"])

    assert list_ids(guest, q=query) == expected_ids


def test_search_covers_the_collection(guest):
    save_entry()
    save_entry("rose", "flowers", title="Rose")

    assert list_ids(guest, q="Flowers") == ["rose"]


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ({"format": "xsd"}, ["rose"]),
        ({"format": "cstx"}, []),
        ({"difficulty": "advanced"}, ["rose"]),
        ({"collection": "birds"}, ["robin"]),
        ({"collection": "birds", "format": "xsd"}, []),
        ({"collection": "", "format": "", "page": ""}, ["robin", "rose"]),
    ],
)
def test_filters_combine(guest, query, expected_ids):
    save_entry()
    save_entry("rose", "flowers", format=PatternFormat.XSD, difficulty=Difficulty.ADVANCED)

    assert list_ids(guest, **query) == expected_ids


@pytest.mark.parametrize("query", [{"format": "pdf"}, {"q": "a\0"}, {"q": "a" * 201}])
def test_an_invalid_filter_is_refused(guest, query):
    assert get_error(guest.get("/catalog", query)) == (400, "invalid_request")


def test_pages_list_each_entry_once_by_position_then_creation(guest):
    for index in range(30):
        save_entry(f"entry-{index}", position=index % 2)

    ids = list_ids(guest) + list_ids(guest, page=2)

    assert ids == [f"entry-{index}" for index in [*range(0, 30, 2), *range(1, 30, 2)]]


@pytest.mark.parametrize("entry_count", [1, 20])
@pytest.mark.parametrize(
    ("path", "query_count"), [("/catalog", 2), ("/catalog/collections", 1), ("/catalog/entry-0", 2)]
)
def test_the_query_count_is_constant(
    guest, django_assert_num_queries, entry_count, path, query_count
):
    for index in range(entry_count):
        save_entry(f"entry-{index}", f"collection-{index}", threads=[BLACK] * entry_count)

    with django_assert_num_queries(query_count):
        guest.get(path)


@pytest.mark.parametrize("path", ["/catalog", "/catalog/collections", "/catalog/robin"])
def test_a_reply_can_be_cached_and_revalidated(guest, path):
    save_entry()

    response = guest.get(path)

    assert response["Cache-Control"] == "public, max-age=60"
    assert guest.get(path, HTTP_IF_NONE_MATCH=response["ETag"]).status_code == 304


def test_collections_are_ordered_and_count_published_entries(guest):
    for slug, collection in [
        ("robin", "birds"),
        ("wren", "birds"),
        ("rose", "flowers"),
        ("star", "folk"),
    ]:
        save_entry(slug, collection)
    CatalogEntry.objects.filter(slug__in=["wren", "star"]).update(is_published=False)
    Collection.objects.filter(slug="birds").update(position=1)

    collections = guest.get("/catalog/collections").json()

    assert [(item["id"], item["entryCount"]) for item in collections] == [
        ("flowers", 1),
        ("birds", 1),
    ]


@pytest.mark.parametrize("suffix", ["", "/file", "/thumbnail"])
def test_a_withdrawn_entry_is_not_served(guest, suffix):
    save_entry()
    CatalogEntry.objects.update(is_published=False)

    assert get_error(guest.get(f"/catalog/robin{suffix}")) == (404, "not_found")
