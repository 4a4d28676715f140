"""The surface that a design function draws on. Threads are keys such as "310" or "310+550"."""

import math
from collections import Counter
from collections.abc import Iterable, Mapping
from itertools import pairwise, product

import numpy as np
from numpy.typing import NDArray

from catalog.designs.chart import (
    Cell,
    CellCorner,
    Chart,
    Point,
    Segment,
    find_isolated_cells,
    list_neighbors,
)
from catalog.designs.drawing.geometry import measure_distances, parse_path, resample_polyline
from catalog.designs.drawing.shapes import Mask, Shapes, dilate_mask, shift_mask

# A mask, or SVG path data to rasterize.
Region = Mask | str

FABRIC = ""
# The maximum length of one backstitch, in cells.
STRAIGHT_STITCH_LENGTH = 5
CURVE_STITCH_LENGTH = 2.5


class Canvas(Shapes):
    def __init__(self, width: int, height: int) -> None:
        super().__init__(width, height)
        self._cells = np.full((height, width), FABRIC, dtype="<U12")
        self._stamped: Mask = np.zeros((height, width), dtype=bool)
        self._three_quarters: dict[CellCorner, str] = {}
        self._backstitches: dict[Segment, str] = {}
        self._knots: dict[Point, str] = {}
        self._beads: dict[Point, str] = {}

    def select(self, *threads: str) -> Mask:
        """Return the cells that currently hold one of `threads`."""
        return np.isin(self._cells, threads)

    def fill(
        self, thread: str, region: Region, clip: Mask | None = None, edge: str | None = None
    ) -> Mask:
        """Fill `region` within `clip` and return its mask. `edge` adds a one-cell outer border."""
        mask = self.path(region) if isinstance(region, str) else region
        if clip is not None:
            mask = mask & clip
        if edge is not None:
            self._cells[dilate_mask(mask)] = edge
        self._cells[mask] = thread
        return mask

    def shade(self, tones: str, region: Region, depth: int = 2, edge: str | None = None) -> Mask:
        """Fill `region` as lit from the top left. `tones` is "shadow base [highlight]"."""
        shadow, base, *highlight = tones.split()
        mask = self.fill(base, region, edge=edge)
        if highlight:
            self.fill(highlight[0], mask & ~shift_mask(mask, depth // 2, depth))
        self.fill(shadow, mask & ~shift_mask(mask, -math.ceil(depth / 2), -depth))
        return mask

    def fill_gradient(self, threads: str, region: Region, top: int, bottom: int) -> Mask:
        """Fill `region` with dithered horizontal bands of `threads` between two grid rows."""
        first, *others = threads.split()
        mask = self.fill(first, region)
        for index, thread in enumerate(others, start=1):
            row = top + (bottom - top) * index // (len(others) + 1)
            self.fill(thread, self.rows >= row + np.where(self.checkerboard, -2, 1), mask)
        return mask

    def fill_line(
        self, thread: str, path: str, width: float = 1, end_width: float | None = None
    ) -> Mask:
        return self.fill(thread, self.stroke(path, width, end_width))

    def stamp(self, pixels: str, x: float, y: float, threads: Mapping[str, str]) -> None:
        """Copy whitespace-separated pixel rows to (x, y), skipping characters not in `threads`.

        Stamped cells are exempt from the removal of isolated stitches.
        """
        for row_index, row in enumerate(pixels.split()):
            for column_index, character in enumerate(row):
                center = np.array([[x + column_index + 0.5, y + row_index + 0.5]])
                column, line = np.floor(self._apply_transform(center)[0]).astype(int)
                if character in threads and 0 <= column < self.width and 0 <= line < self.height:
                    self._cells[line, column] = threads[character]
                    self._stamped[line, column] = True

    def mirror_left_half(self) -> None:
        """Overwrite the crosses of the right half with the reflection of the left half."""
        self._remap_cells(self.rows, np.minimum(self.columns, self.width - 1 - self.columns))

    def mirror_top_half(self) -> None:
        self._remap_cells(np.minimum(self.rows, self.height - 1 - self.rows), self.columns)

    def mirror_octant(self) -> None:
        """Reflect the crosses between the top-left corner and the top center eight ways."""
        self._remap_cells(np.minimum(self.rows, self.columns), np.maximum(self.rows, self.columns))
        self.mirror_left_half()
        self.mirror_top_half()

    def add_backstitch(self, thread: str, path: str) -> None:
        """Follow `path` with short stitches between points of the half-cell grid."""
        is_curved = any(command in path for command in "QC")
        max_length = CURVE_STITCH_LENGTH if is_curved else STRAIGHT_STITCH_LENGTH
        for subpath in parse_path(path):
            polyline = self._apply_transform(subpath)
            sections = [polyline] if is_curved else map(np.array, pairwise(polyline))
            for section in sections:
                count = math.ceil(measure_distances(section)[-1] / max_length)
                points = self._snap_points(resample_polyline(section, count + 1))
                for start, end in pairwise(points):
                    self._add_segment(thread, start, end)

    def add_outline(self, thread: str, mask: Mask, bevel: bool = False) -> None:
        """Backstitch around `mask`. `bevel` fills its concave corners with three-quarters."""
        cells = self._list_cells(mask)
        covered_edges: set[Segment] = set()
        if bevel:
            covered_edges = self._bevel_corners(thread, mask)
        for (x, y), (dx, dy) in product(sorted(cells), ((0, -1), (1, 0), (0, 1), (-1, 0))):
            edge = (x + (dx > 0), y + (dy > 0)), (x + (dx >= 0), y + (dy >= 0))
            if (x + dx, y + dy) not in cells and edge not in covered_edges:
                self._add_segment(thread, *edge)

    def add_knots(self, thread: str, points: str) -> None:
        """Add a French knot at each "x y" pair of `points`."""
        self._knots.update(dict.fromkeys(self._parse_points(points), thread))

    def add_beads(self, bead: str, points: str) -> None:
        """Add a `bead`, a key of `threads.BEADS`, at each "x y" pair of `points`."""
        self._beads.update(dict.fromkeys(self._parse_points(points), bead))

    def build_chart(self) -> Chart:
        """Remove rasterization speckles and crop the stitches to their bounding box."""
        crosses = self._remove_speckles()
        cells = [*crosses, *(cell for cell, _ in self._three_quarters)]
        points = [*cells, *((x + 1, y + 1) for x, y in cells), *self._knots, *self._beads]
        points += [point for segment in self._backstitches for point in segment]
        left, top = (math.floor(min(axis)) for axis in zip(*points, strict=True))
        right, bottom = (math.ceil(max(axis)) for axis in zip(*points, strict=True))

        def translate_point(point: Point) -> Point:
            return point[0] - left, point[1] - top

        return Chart(
            width=right - left,
            height=bottom - top,
            crosses={(x - left, y - top): thread for (x, y), thread in crosses.items()},
            three_quarters={
                ((x - left, y - top), corner): thread
                for ((x, y), corner), thread in self._three_quarters.items()
            },
            backstitches={
                (translate_point(start), translate_point(end)): thread
                for (start, end), thread in self._backstitches.items()
            },
            knots={translate_point(point): thread for point, thread in self._knots.items()},
            beads={translate_point(point): thread for point, thread in self._beads.items()},
        )

    def _remap_cells(self, rows: NDArray[np.int_], columns: NDArray[np.int_]) -> None:
        self._cells = self._cells[rows, columns]
        self._stamped = self._stamped[rows, columns]

    def _remove_speckles(self) -> dict[Cell, str]:
        """Return the crosses, with each isolated one replaced by its most frequent neighbor."""
        cells = sorted(self._list_cells(~self.select(FABRIC)))
        crosses = {(x, y): str(self._cells[y, x]) for x, y in cells}
        replacements = {}
        for x, y in find_isolated_cells(crosses):
            if not self._stamped[y, x]:
                counts = Counter(
                    crosses.get((column, row), FABRIC)
                    for column, row in list_neighbors((x, y))
                    if 0 <= column < self.width and 0 <= row < self.height
                )
                # Sorting breaks ties identically on both sides of a symmetric design.
                replacements[x, y] = max(sorted(counts), key=counts.__getitem__)
        return {cell: key for cell, key in (crosses | replacements).items() if key != FABRIC}

    def _bevel_corners(self, thread: str, mask: Mask) -> set[Segment]:
        """Add a three-quarter and a diagonal per concave corner; return the edges they replace."""
        cells = self._list_cells(mask)
        covered_edges: set[Segment] = set()
        candidates = sorted(self._list_cells(dilate_mask(mask) & self.select(FABRIC)))
        for (x, y), (right, bottom) in product(candidates, product((0, 1), repeat=2)):
            dx, dy = 2 * right - 1, 2 * bottom - 1
            if {(x + dx, y), (x, y + dy)} <= cells and not {(x - dx, y), (x, y - dy)} & cells:
                self._three_quarters[(x, y), (right, bottom)] = str(self._cells[y + dy, x])
                self._add_segment(thread, (x + right, y + 1 - bottom), (x + 1 - right, y + bottom))
                covered_edges.add(((x + right, y), (x + right, y + 1)))
                covered_edges.add(((x, y + bottom), (x + 1, y + bottom)))
        return covered_edges

    def _add_segment(self, thread: str, start: Point, end: Point) -> None:
        if start != end:
            self._backstitches[min(start, end), max(start, end)] = thread

    def _parse_points(self, points: str) -> list[Point]:
        return self._snap_points(self._apply_transform(parse_path(f"M{points}")[0]))

    @staticmethod
    def _snap_points(points: Iterable[Iterable[float]]) -> list[Point]:
        return [(round(x * 2) / 2, round(y * 2) / 2) for x, y in points]

    @staticmethod
    def _list_cells(mask: Mask) -> set[Cell]:
        return {(x, y) for y, x in np.argwhere(mask).tolist()}
