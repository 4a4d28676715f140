"""Rasterizes shapes to boolean cell masks, which combine with `&`, `|` and `~`."""

import math
from collections.abc import Iterable, Iterator
from contextlib import contextmanager

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw

from catalog.designs.drawing.geometry import (
    Points,
    build_matrix,
    measure_distances,
    parse_path,
    resample_polyline,
)

Mask = NDArray[np.bool_]

SUPERSAMPLING = 8


def shift_mask(mask: Mask, dx: int, dy: int) -> Mask:
    height, width = mask.shape
    pad = max(abs(dx), abs(dy))
    padded = np.pad(mask, pad, mode="edge")
    return padded[pad - dy : pad - dy + height, pad - dx : pad - dx + width]


def dilate_mask(mask: Mask) -> Mask:
    shifted = [shift_mask(mask, dx, dy) for dx, dy in ((0, 0), (1, 0), (-1, 0), (0, 1), (0, -1))]
    return np.asarray(np.any(shifted, axis=0))


def erode_mask(mask: Mask) -> Mask:
    return ~dilate_mask(~mask)


class Shapes:
    """Mask constructors for a `width` by `height` grid, under the current transform."""

    def __init__(self, width: int, height: int) -> None:
        self.width = width
        self.height = height
        self.rows, self.columns = np.indices((height, width))
        self.checkerboard: Mask = (self.rows + self.columns) % 2 == 0
        self._matrix: Points = np.identity(3)

    @contextmanager
    def transform(
        self, x: float, y: float, angle: float = 0, scale: float = 1, flip: bool = False
    ) -> Iterator[None]:
        """Move the origin to (x, y), then rotate, scale and flip the coordinates in the block."""
        previous = self._matrix
        self._matrix = previous @ build_matrix(x, y, angle, scale, flip)
        try:
            yield
        finally:
            self._matrix = previous

    def repeat_radially(self, x: float, y: float, count: int, start: float = 0) -> Iterator[int]:
        """Run the loop body `count` times with the origin at (x, y), at equal rotations."""
        for index in range(count):
            with self.transform(x, y, start + 360 * index / count):
                yield index

    def repeat_mirrored(self, x: float, y: float = 0) -> Iterator[bool]:
        """Run the loop body twice with the origin at (x, y), the second time flipped."""
        for flip in (False, True):
            with self.transform(x, y, flip=flip):
                yield flip

    def path(self, path: str) -> Mask:
        return self._rasterize_polygons(parse_path(path))

    def rectangle(self, x: float, y: float, width: float, height: float) -> Mask:
        return self.path(f"M{x} {y} {x + width} {y} {x + width} {y + height} {x} {y + height}")

    def ellipse(self, x: float, y: float, radius: float, y_radius: float | None = None) -> Mask:
        angles = np.linspace(0, math.tau, 64)
        outline = [x + radius * np.cos(angles), y + (y_radius or radius) * np.sin(angles)]
        return self._rasterize_polygons([np.column_stack(outline)])

    def stroke(self, path: str, width: float, end_width: float | None = None) -> Mask:
        """Return a round-capped line. Each subpath tapers from `width` to `end_width`."""
        image = self._create_image()
        draw = ImageDraw.Draw(image)
        scale = math.hypot(*self._matrix[:2, 0]) * SUPERSAMPLING
        for subpath in parse_path(path):
            polyline = self._apply_transform(subpath) * SUPERSAMPLING - 0.5
            points = resample_polyline(polyline, int(measure_distances(polyline)[-1] / 2) + 2)
            radii = np.linspace(width, end_width or width, len(points)) * scale / 2
            for (x, y), radius in zip(points.round(), radii, strict=True):
                draw.circle((x, y), radius, fill=255)
        return self._downsample_image(image)

    def _apply_transform(self, points: Points) -> Points:
        # Rounding removes floating-point noise that would snap symmetric points differently.
        return np.round(points @ self._matrix[:2, :2].T + self._matrix[:2, 2], 6)

    def _rasterize_polygons(self, polygons: Iterable[Points]) -> Mask:
        image = self._create_image()
        draw = ImageDraw.Draw(image)
        for polygon in polygons:
            pixels = self._apply_transform(polygon) * SUPERSAMPLING
            draw.polygon(pixels.ravel().tolist(), fill=255)
        return self._downsample_image(image)

    def _create_image(self) -> Image.Image:
        return Image.new("L", (self.width * SUPERSAMPLING, self.height * SUPERSAMPLING))

    def _downsample_image(self, image: Image.Image) -> Mask:
        """Select the cells that are at least half covered."""
        return np.asarray(image.reduce(SUPERSAMPLING)) >= 127
