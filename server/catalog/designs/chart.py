"""A finished chart. Every stitch maps its position to a thread key (see `threads`)."""

from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass

FABRIC_RGB = (0xF7, 0xF2, 0xE8)

Cell = tuple[int, int]
Point = tuple[float, float]
Segment = tuple[Point, Point]
# A cell and one of its corners: (0, 0) is top-left and (1, 1) is bottom-right.
CellCorner = tuple[Cell, tuple[int, int]]


@dataclass(frozen=True)
class Chart:
    width: int
    height: int
    crosses: Mapping[Cell, str]
    three_quarters: Mapping[CellCorner, str]
    backstitches: Mapping[Segment, str]
    knots: Mapping[Point, str]
    beads: Mapping[Point, str]

    def count_stitches_by_thread(self) -> Counter[str]:
        layers = (self.crosses, self.three_quarters, self.backstitches, self.knots, self.beads)
        return Counter(thread for layer in layers for thread in layer.values())

    @property
    def stitch_count(self) -> int:
        return self.count_stitches_by_thread().total()

    @property
    def thread_keys(self) -> list[str]:
        """The keys in use, in descending order of stitch count."""
        return [key for key, _ in self.count_stitches_by_thread().most_common()]


def list_neighbors(cell: Cell) -> list[Cell]:
    x, y = cell
    return [(x + dx, y + dy) for dy in (-1, 0, 1) for dx in (-1, 0, 1) if dx or dy]


def find_isolated_cells(crosses: Mapping[Cell, str]) -> list[Cell]:
    """Return the cells whose thread is in none of the eight neighboring cells."""
    return [
        cell
        for cell, thread in crosses.items()
        if all(crosses.get(neighbor) != thread for neighbor in list_neighbors(cell))
    ]
