"""Writes the built designs to local files: `python -m catalog.designs.export --help`."""

import argparse
import json
import math
from collections.abc import Sequence
from pathlib import Path

from PIL import Image, ImageDraw

from catalog.designs.design import Design
from catalog.designs.oxs import serialize_oxs
from catalog.designs.registry import load_designs
from catalog.designs.thumbnail import render_thumbnail

CONTACT_SHEET_WIDTH = 1980
CAPTION_HEIGHT = 28


def write_oxs_files(designs: Sequence[Design], output_directory: Path) -> None:
    """Write <slug>.oxs for each design and a manifest.json that lists their expected counts."""
    output_directory.mkdir(parents=True, exist_ok=True)
    manifest = []
    for design in designs:
        chart = design.build_chart()
        file_name = f"{design.slug}.oxs"
        (output_directory / file_name).write_bytes(serialize_oxs(design, chart))
        manifest.append(
            {
                "file": file_name,
                "title": design.title,
                "width": chart.width,
                "height": chart.height,
                "colors": len(chart.thread_keys),
                "stitchCount": chart.stitch_count,
            }
        )
    manifest_json = json.dumps(manifest, indent=2)
    (output_directory / "manifest.json").write_text(manifest_json, encoding="utf-8")


def write_contact_sheet(designs: Sequence[Design], output_path: Path) -> None:
    column_count = math.ceil(math.sqrt(len(designs)))
    row_count = math.ceil(len(designs) / column_count)
    side = CONTACT_SHEET_WIDTH // column_count
    sheet = Image.new("RGB", (CONTACT_SHEET_WIDTH, row_count * (side + CAPTION_HEIGHT)), "white")
    draw = ImageDraw.Draw(sheet)
    for index, design in enumerate(designs):
        row, column = divmod(index, column_count)
        x, y = column * side, row * (side + CAPTION_HEIGHT)
        chart = design.build_chart()
        thumbnail = render_thumbnail(chart).resize((side - 6, side - 6), Image.Resampling.LANCZOS)
        sheet.paste(thumbnail, (x + 3, y + 3))
        caption = f"{design.title} {chart.width}x{chart.height}, {len(chart.thread_keys)}"
        draw.text((x + 4, y + side), caption, fill="black", font_size=16)
    sheet.save(output_path)


def main(arguments: Sequence[str] | None = None) -> None:
    parser = argparse.ArgumentParser(description="Export the catalog's designs without a database.")
    parser.add_argument("slugs", nargs="*", help="designs to export (default: all)")
    parser.add_argument("--output-directory", type=Path, help="for OXS files and manifest.json")
    parser.add_argument("--contact-sheet", type=Path, help="path of a PNG of all thumbnails")
    options = parser.parse_args(arguments)
    if not (options.output_directory or options.contact_sheet):
        parser.error("--output-directory or --contact-sheet is required")

    designs = {design.slug: design for design in load_designs()}
    if unknown_slugs := sorted(set(options.slugs) - set(designs)):
        parser.error(f"unknown slugs: {', '.join(unknown_slugs)}")
    selected = [designs[slug] for slug in options.slugs or designs]
    if options.output_directory:
        write_oxs_files(selected, options.output_directory)
    if options.contact_sheet:
        write_contact_sheet(selected, options.contact_sheet)


if __name__ == "__main__":
    main()
