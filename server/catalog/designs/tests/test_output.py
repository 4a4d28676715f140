import json
from dataclasses import replace
from io import BytesIO
from xml.etree.ElementTree import fromstring

import pytest
from PIL import Image

from catalog.designs.chart import FABRIC_RGB, Chart
from catalog.designs.export import main
from catalog.designs.oxs import serialize_oxs
from catalog.designs.registry import load_designs
from catalog.designs.thumbnail import encode_thumbnail, render_thumbnail

DESIGN = load_designs()[0]
EMPTY_CHART = Chart(2, 2, crosses={}, three_quarters={}, backstitches={}, knots={}, beads={})


def serialize_stitches(**stitches):
    return fromstring(serialize_oxs(DESIGN, replace(EMPTY_CHART, **stitches)))


def test_a_cross_refers_to_its_palette_item():
    root = serialize_stitches(crosses={(1, 0): "321"})
    assert root.find("fullstitches/stitch").attrib == {"x": "1", "y": "0", "palindex": "1"}
    assert root.find("palette/palette_item[@index='1']").get("number") == "DMC 321"


@pytest.mark.parametrize(
    ("corner", "expected"),
    [((0, 1), "1 1 0"), ((1, 0), "1 0 1"), ((0, 0), "2 1 0"), ((1, 1), "2 0 1")],
)
def test_a_three_quarter_stitch_selects_the_triangle_of_its_corner(corner, expected):
    stitch = serialize_stitches(three_quarters={((0, 0), corner): "321"}).find(".//partstitch")
    assert " ".join(map(stitch.get, ("direction", "palindex1", "palindex2"))) == expected


def test_a_backstitch_keeps_fractional_coordinates():
    stitch = serialize_stitches(backstitches={((0.0, 0.5), (2.0, 1.5)): "310"}).find(
        ".//backstitch"
    )
    assert [stitch.get(name) for name in ("x1", "y1", "x2", "y2")] == ["0", "0.5", "2", "1.5"]


def test_knots_and_beads_have_their_own_object_types():
    root = serialize_stitches(knots={(1, 1): "310"}, beads={(0, 0): "00557"})
    assert [item.get("objecttype") for item in root.iter("object")] == ["knot", "bead2.5mm"]


def test_a_blend_lists_both_threads():
    root = serialize_stitches(crosses={(0, 0): "310+321"})
    assert [blend.get("number") for blend in root.iter("blend")] == ["DMC 310", "DMC 321"]


def test_markup_in_a_title_is_escaped():
    document = serialize_oxs(replace(DESIGN, title='Oak & <"Ash">'), EMPTY_CHART)
    assert fromstring(document).find("properties").get("charttitle") == 'Oak & <"Ash">'


def test_a_thumbnail_is_a_small_square_file():
    content = encode_thumbnail(DESIGN.build_chart())
    width, height = Image.open(BytesIO(content)).size
    assert 800 <= width == height < 1000
    assert len(content) < 30_000


def test_a_partly_covered_chart_has_a_fabric_margin():
    image = render_thumbnail(replace(EMPTY_CHART, crosses={(0, 0): "310"}))
    assert image.getpixel((image.width - 100, image.height - 100)) == FABRIC_RGB


def test_a_fully_covered_chart_extends_to_the_image_edges():
    crosses = {(x, y): "310" for x in range(2) for y in range(2)}
    image = render_thumbnail(replace(EMPTY_CHART, crosses=crosses))
    assert max(image.getpixel((image.width - 20, image.height - 20))) < 40


def test_the_manifest_describes_the_exported_file(tmp_path):
    main(["first-strawberry", "--output-directory", str(tmp_path)])
    root = fromstring((tmp_path / "first-strawberry.oxs").read_bytes())
    assert json.loads((tmp_path / "manifest.json").read_text()) == [
        {
            "file": "first-strawberry.oxs",
            "title": "First Strawberry",
            "width": 25,
            "height": 25,
            "colors": 6,
            "stitchCount": len(root.find("fullstitches")),
        }
    ]


def test_a_contact_sheet_puts_two_designs_in_one_row(tmp_path):
    main(["first-strawberry", "selbu-star", "--contact-sheet", str(tmp_path / "sheet.png")])
    with Image.open(tmp_path / "sheet.png") as sheet:
        assert round(sheet.width / sheet.height) == 2


def test_export_names_an_unknown_slug(tmp_path, capsys):
    with pytest.raises(SystemExit):
        main(["no-such-design", "--output-directory", str(tmp_path)])
    assert "no-such-design" in capsys.readouterr().err
