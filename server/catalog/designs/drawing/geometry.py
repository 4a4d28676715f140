"""Builds point lists. The unit is one cell, y grows downward, angles are clockwise degrees."""

import math
import re

import numpy as np
from numpy.typing import NDArray

from catalog.designs.chart import Point

Points = NDArray[np.float64]

CURVE_SAMPLE_COUNT = 24


def sample_bezier(controls: Points) -> Points:
    degree = len(controls) - 1
    t = np.linspace(0, 1, CURVE_SAMPLE_COUNT)[:, None]
    weights = [math.comb(degree, i) * t**i * (1 - t) ** (degree - i) for i in range(degree + 1)]
    return np.asarray(np.hstack(weights) @ controls)


def parse_path(path: str) -> list[Points]:
    """Flatten SVG path data to one polyline per subpath. Supports absolute M, L, Q, C and Z."""
    subpaths: list[list[Points]] = []
    for command, arguments in re.findall(r"([A-Za-z])([^A-Za-z]*)", path):
        points = np.array(arguments.replace(",", " ").split(), dtype=float).reshape(-1, 2)
        if command == "M":
            subpaths.append(list(points))
        elif command == "L":
            subpaths[-1].extend(points)
        elif command in "QC":
            for controls in points.reshape(-1, 2 if command == "Q" else 3, 2):
                subpaths[-1].extend(sample_bezier(np.vstack([subpaths[-1][-1], controls]))[1:])
        elif command == "Z":
            subpaths[-1].append(subpaths[-1][0])
        else:
            raise ValueError(f"Unsupported command {command!r} in path {path!r}")
    return [np.array(subpath) for subpath in subpaths]


def measure_distances(polyline: Points) -> Points:
    """Return the arc length from the first point of `polyline` to each of its points."""
    lengths = np.linalg.norm(np.diff(polyline, axis=0), axis=1)
    return np.concatenate([[0], np.cumsum(lengths)])


def resample_polyline(polyline: Points, point_count: int) -> Points:
    """Return `point_count` points at equal arc-length intervals, including both ends."""
    distances = measure_distances(polyline)
    targets = np.linspace(0, distances[-1], point_count)
    return np.column_stack([np.interp(targets, distances, axis) for axis in polyline.T])


def sample_path(path: str, point_count: int) -> list[tuple[float, float, float]]:
    """Return (x, y, heading) at equal intervals along `path`. Heading 0 points up."""
    points = resample_polyline(parse_path(path)[0], point_count)
    headings = np.degrees(np.arctan2(np.gradient(points[:, 0]), -np.gradient(points[:, 1])))
    return [(x, y, heading) for x, y, heading in np.column_stack([points, headings]).tolist()]


def convert_polar(x: float, y: float, radius: float, angle: float) -> Point:
    """Return the point at `radius` from (x, y). An `angle` of 0 points up."""
    return x + radius * math.sin(math.radians(angle)), y - radius * math.cos(math.radians(angle))


def build_matrix(x: float, y: float, angle: float, scale: float, flip: bool) -> Points:
    """Return the affine matrix that flips horizontally, scales, rotates, then translates."""
    cos, sin = scale * math.cos(math.radians(angle)), scale * math.sin(math.radians(angle))
    sign = -1 if flip else 1
    return np.array([[sign * cos, -sin, x], [sign * sin, cos, y], [0, 0, 1]])
