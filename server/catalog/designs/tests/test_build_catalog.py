from dataclasses import replace
from io import StringIO

import pytest
from django.core.files.storage import default_storage
from django.core.management import call_command

from catalog.designs.registry import load_designs
from catalog.management.commands import build_catalog
from catalog.models import CatalogEntry

pytestmark = pytest.mark.django_db

DESIGNS = {design.slug: design for design in load_designs()}


@pytest.fixture(autouse=True)
def designs(monkeypatch):
    """Limit the command to one small design; a test can change the list."""
    selected = [DESIGNS["first-strawberry"]]
    monkeypatch.setattr(build_catalog, "load_designs", lambda: selected)
    return selected


@pytest.fixture
def change_source(monkeypatch, tmp_path):
    """Return a function that makes a hashed input of the build differ."""
    path = tmp_path / "changed.csv"
    path.write_text("changed")
    return lambda: monkeypatch.setattr(build_catalog, "DMC_TABLE_PATH", path)


def run_command():
    output = StringIO()
    call_command("build_catalog", stdout=output)
    return output.getvalue()


def test_a_design_becomes_a_published_entry():
    run_command()
    entry = CatalogEntry.objects.get(slug="first-strawberry", is_published=True)
    assert (entry.width, entry.height, entry.color_count) == (25, 25, 6)
    assert (entry.collection.slug, entry.difficulty) == ("seasons", "beginner")
    assert b'charttitle="First Strawberry"' in entry.file.read()


def test_a_second_run_builds_nothing():
    run_command()
    assert "up to date" in run_command()


def test_a_rebuild_keeps_unchanged_rows_and_files(change_source):
    run_command()
    expected = list(CatalogEntry.objects.values())
    change_source()
    assert "Built" in run_command()
    assert list(CatalogEntry.objects.values()) == expected


def test_a_changed_design_updates_its_entry(designs, change_source):
    run_command()
    designs[0] = replace(designs[0], title="Wild Strawberry")
    change_source()
    run_command()
    assert CatalogEntry.objects.get().title == "Wild Strawberry"


def test_a_withdrawn_entry_stays_withdrawn_after_a_rebuild(change_source):
    run_command()
    CatalogEntry.objects.update(is_published=False)
    change_source()
    run_command()
    assert not CatalogEntry.objects.get().is_published


def test_an_emptied_database_is_loaded_again():
    run_command()
    CatalogEntry.objects.all().delete()
    run_command()
    assert CatalogEntry.objects.count() == 1


def test_a_missing_file_is_restored():
    run_command()
    default_storage.delete(CatalogEntry.objects.get().file.name)
    run_command()
    assert default_storage.exists(CatalogEntry.objects.get().file.name)


def test_a_blend_lists_its_parts(designs):
    designs[:] = [DESIGNS["kingfisher"]]
    run_command()
    blend = CatalogEntry.objects.get().threads.get(code="3765+3844")
    assert [part["code"] for part in blend.blend_parts] == ["3765", "3844"]


def test_beads_are_flagged(designs):
    designs[:] = [DESIGNS["queen-bee"]]
    run_command()
    bead = CatalogEntry.objects.get().threads.get(is_bead=True)
    assert (bead.brand, bead.code) == ("Mill Hill", "00557")
