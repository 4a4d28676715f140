"""Serializes a chart as Open Cross Stitch XML (https://www.ursasoftware.com/OXSFormat/)."""

from xml.etree.ElementTree import Element, SubElement, indent, tostring

from catalog.designs.chart import FABRIC_RGB, Chart
from catalog.designs.design import AUTHOR, Design
from catalog.designs.threads import format_hex, get_threads

FABRIC_COUNT = 14

# The `direction` and the palette attribute that select each corner's triangle of a `partstitch`.
PART_STITCH_FIELDS = {
    (0, 1): (1, "palindex1"),
    (1, 0): (1, "palindex2"),
    (0, 0): (2, "palindex1"),
    (1, 1): (2, "palindex2"),
}


def serialize_oxs(design: Design, chart: Chart) -> bytes:
    indices = {key: index for index, key in enumerate(chart.thread_keys, start=1)}
    root = Element("chart")
    _add_element(
        root,
        "properties",
        oxsversion="1.0",
        software=AUTHOR,
        chartwidth=chart.width,
        chartheight=chart.height,
        charttitle=design.title,
        author=AUTHOR,
        copyright=f"Designed by {AUTHOR}. Free to stitch.",
        instructions=design.description,
        stitchesperinch=FABRIC_COUNT,
        stitchesperinch_y=FABRIC_COUNT,
        palettecount=len(indices),
    )

    palette = SubElement(root, "palette")
    cloth_color = format_hex(FABRIC_RGB)
    _add_element(palette, "palette_item", index=0, number="cloth", name="cloth", color=cloth_color)
    for key, index in indices.items():
        _add_palette_item(palette, key, index)

    section = SubElement(root, "fullstitches")
    for (x, y), key in chart.crosses.items():
        _add_element(section, "stitch", x=x, y=y, palindex=indices[key])

    section = SubElement(root, "partstitches")
    for ((x, y), corner), key in chart.three_quarters.items():
        direction, attribute = PART_STITCH_FIELDS[corner]
        triangles = {"palindex1": 0, "palindex2": 0, attribute: indices[key]}
        _add_element(section, "partstitch", x=x, y=y, **triangles, direction=direction)

    section = SubElement(root, "backstitches")
    for ((x1, y1), (x2, y2)), key in chart.backstitches.items():
        ends = {"x1": x1, "y1": y1, "x2": x2, "y2": y2}
        _add_element(section, "backstitch", **ends, palindex=indices[key], objecttype="backstitch")

    section = SubElement(root, "ornaments_inc_knots_and_beads")
    for object_type, ornaments in (("knot", chart.knots), ("bead2.5mm", chart.beads)):
        for (x1, y1), key in ornaments.items():
            _add_element(
                section, "object", x1=x1, y1=y1, palindex=indices[key], objecttype=object_type
            )

    indent(root, space="")
    document: bytes = tostring(root, encoding="UTF-8", xml_declaration=True)
    return document


def _add_palette_item(palette: Element, key: str, index: int) -> None:
    threads = get_threads(key)
    is_blend = len(threads) > 1
    item = _add_element(
        palette,
        "palette_item",
        index=index,
        number=" [+] ".join(f"{thread.brand} {thread.code}" for thread in threads),
        name=" [+] ".join(thread.name for thread in threads),
        color=format_hex(threads[0].rgb),
        blendcolor=format_hex(threads[1].rgb) if is_blend else "nil",
        strands=2,
        bsstrands=1,
    )
    if is_blend:
        for thread in threads:
            number, color = f"{thread.brand} {thread.code}", format_hex(thread.rgb)
            _add_element(item, "blend", number=number, name=thread.name, color=color, strands=1)


def _add_element(parent: Element, tag: str, **attributes: str | float) -> Element:
    return SubElement(
        parent,
        tag,
        {key: item if isinstance(item, str) else f"{item:g}" for key, item in attributes.items()},
    )
