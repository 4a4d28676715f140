"""Renders a chart as stitches on fabric."""

import math
from io import BytesIO

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw

from catalog.designs.chart import FABRIC_RGB, Chart, Point
from catalog.designs.threads import Rgb, get_rgb, get_threads

MIN_SIDE_PIXELS = 800
# The side of the image relative to the longer side of a chart that leaves fabric visible.
MARGIN_FACTOR = 1.16
SUPERSAMPLING = 4
OVERLAY_SUPERSAMPLING = 2

Pixels = NDArray[np.float64]


def render_thumbnail(chart: Chart) -> Image.Image:
    """Return a square image. A square, full-coverage chart extends to its edges."""
    longer_side = max(chart.width, chart.height)
    is_full_bleed = len(chart.crosses) == longer_side**2
    cell_count = longer_side if is_full_bleed else math.ceil(longer_side * MARGIN_FACTOR)
    # With an integer cell size all crosses of a thread have identical pixels and compress well.
    cell_size = math.ceil(MIN_SIDE_PIXELS / cell_count)
    left, top = (cell_count - chart.width) // 2, (cell_count - chart.height) // 2

    fabric = _render_fabric(cell_size * SUPERSAMPLING)
    fabric_tile = np.asarray(_downsample_tile(fabric))
    image = Image.fromarray(np.tile(fabric_tile, (cell_count, cell_count, 1)))
    crosses = {key: _render_cross(key, fabric) for key in chart.thread_keys}
    tiles = {key: _downsample_tile(cross) for key, cross in crosses.items()}
    for (x, y), key in chart.crosses.items():
        image.paste(tiles[key], ((left + x) * cell_size, (top + y) * cell_size))
    for ((x, y), corner), key in chart.three_quarters.items():
        tile = _downsample_tile(_crop_to_corner(crosses[key], fabric, corner))
        image.paste(tile, ((left + x) * cell_size, (top + y) * cell_size))

    if chart.backstitches or chart.knots or chart.beads:
        overlay = _render_overlay(chart, (left, top), cell_count, cell_size * OVERLAY_SUPERSAMPLING)
        overlay = overlay.reduce(OVERLAY_SUPERSAMPLING)
        image.paste(overlay, mask=overlay)
    return image


def encode_thumbnail(chart: Chart) -> bytes:
    """Return the thumbnail as a WebP with a 256-color palette."""
    buffer = BytesIO()
    image = render_thumbnail(chart).quantize(256, Image.Quantize.MAXCOVERAGE)
    image.save(buffer, "WEBP", lossless=True)
    return buffer.getvalue()


def _get_tile_coordinates(size: int) -> tuple[Pixels, Pixels]:
    """Return x and y of each pixel center of a tile, from -0.5 to 0.5."""
    y, x = (np.indices((size, size)) + 0.5) / size - 0.5
    return x, y


def _render_fabric(size: int) -> Pixels:
    x, y = _get_tile_coordinates(size)
    is_hole = np.hypot(0.5 - abs(x), 0.5 - abs(y)) < 0.13
    return np.asarray(np.where(is_hole, 0.93, 1)[..., None] * FABRIC_RGB)


def _render_cross(key: str, fabric: Pixels) -> Pixels:
    """Return two shaded legs over `fabric`. Each leg of a blend shows both strands."""
    x, y = _get_tile_coordinates(len(fabric))
    threads = get_threads(key)
    # Large cells show fabric between thin legs; in small cells it would wash out the color.
    openness = np.interp(len(fabric) / SUPERSAMPLING, (5, 16), (0, 1))
    fabric_share = 0.16 + 0.3 * openness
    tile = fabric * fabric_share + np.array(get_rgb(key)) * (0.89 - fabric_share)
    for across, along, brightness in ((x + y, x - y, 0.99), (x - y, x + y, 1.06)):
        half_width = (0.38 - 0.1 * openness - 0.08 * along**2) * np.sqrt(1 - along**6)
        offset = across / half_width
        color = np.where((offset < 0)[..., None], threads[0].rgb, threads[-1].rgb)
        light = brightness - 0.15 * offset**2 - (0.08 + 0.1 * openness) * along**2
        sheen = 14 * brightness * (1 - abs(offset))
        leg = color * light[..., None] + sheen[..., None]
        tile = np.where((abs(offset) < 1)[..., None], leg, tile)
    return np.asarray(tile)


def _crop_to_corner(cross: Pixels, fabric: Pixels, corner: tuple[int, int]) -> Pixels:
    x, y = _get_tile_coordinates(len(fabric))
    is_inside = x * (2 * corner[0] - 1) + y * (2 * corner[1] - 1) > -0.1
    return np.where(is_inside[..., None], cross, fabric)


def _downsample_tile(tile: Pixels) -> Image.Image:
    return Image.fromarray(tile.clip(0, 255).astype(np.uint8)).reduce(SUPERSAMPLING)


def _render_overlay(chart: Chart, origin: Point, cell_count: int, cell_size: int) -> Image.Image:
    """Return the backstitches, knots and beads on a transparent image."""
    overlay = Image.new("RGBA", (cell_count * cell_size,) * 2)
    draw = ImageDraw.Draw(overlay)

    def convert_point(point: Point, offset: float = 0) -> Point:
        x, y = point[0] + origin[0] + offset, point[1] + origin[1] + offset
        return x * cell_size, y * cell_size

    line_width = round(cell_size * 0.28)
    for segment, key in chart.backstitches.items():
        ends = [convert_point(point) for point in segment]
        draw.line(ends, fill=get_rgb(key), width=line_width)
        for end in ends:
            draw.circle(end, line_width / 2, fill=get_rgb(key))
    for ornaments, radius, gloss in ((chart.knots, 0.48, 0.25), (chart.beads, 0.66, 0.75)):
        for point, key in ornaments.items():
            rgb = get_rgb(key)
            draw.circle(convert_point(point), radius * cell_size, fill=_mix_gray(rgb, 0, 0.22))
            draw.circle(convert_point(point, -0.05), (radius - 0.1) * cell_size, fill=rgb)
            draw.circle(convert_point(point, -0.18), cell_size / 6, fill=_mix_gray(rgb, 255, gloss))
    return overlay


def _mix_gray(rgb: Rgb, gray: int, amount: float) -> tuple[int, ...]:
    return tuple(round(channel + (gray - channel) * amount) for channel in rgb)
