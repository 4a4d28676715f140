"""Geometric folk patterns, counted cell by cell."""

import numpy as np
from numpy.typing import NDArray

from catalog.designs.design import Collection, define_design
from catalog.designs.drawing.canvas import FABRIC, Canvas
from catalog.designs.drawing.motifs import (
    SPARKLE,
    draw_frame,
)
from catalog.designs.drawing.shapes import Mask

SMALL_STAR = (
    "..x...x.. ..xx.xx.. xxxx.xxxx .xx...xx. ....o.... .xx...xx. xxxx.xxxx ..xx.xx.. ..x...x.."
)
DIAMOND = "..x.. .x.x. x.o.x .x.x. ..x.."


def _select_star(art: Canvas, x: int, y: int, arm: int) -> Mask:
    """Return an eight-petalled rose around the cell (x, y), with petals `arm` cells wide."""
    dx, dy = abs(art.columns - x), abs(art.rows - y)
    near, far = np.minimum(dx, dy), np.maximum(dx, dy)
    return np.asarray((near >= 1) & (near <= arm) & (far > near) & (far <= near + arm))


def _measure_diamond_distance(art: Canvas, x: int, y: int) -> NDArray[np.int_]:
    return np.asarray(abs(art.columns - x) + abs(art.rows - y))


@define_design(
    "Selbu Star",
    Collection.FOLK,
    (73, 73),
    "norway nordic selbu rose snowflake",
    "The eight-petalled rose of Norwegian mittens, in two colours and whole crosses only.",
)
def draw_selbu_star(art: Canvas) -> None:
    distance = _measure_diamond_distance(art, 36, 36)
    art.fill("321", _select_star(art, 36, 36, 7))
    art.fill("823", np.isin(distance, (26, 27, 30)))
    art.stamp(SMALL_STAR, 11, 11, {"x": "823", "o": "321"})
    art.stamp(SPARKLE, 23, 11, {"x": "321"})
    art.stamp(DIAMOND, 34, 16, {"x": "823", "o": "321"})
    art.fill(FABRIC, art.rows < 9)
    draw_frame(art, "321", 0)
    draw_frame(art, "321", 8)
    for x in range(2, 36, 8):
        art.stamp(DIAMOND, x, 2, {"x": "823"})
        art.stamp("x x x", x + 6, 3, {"x": "321"})
    art.mirror_octant()


@define_design(
    "Quaker Medallion",
    Collection.FOLK,
    (79, 79),
    "quaker ackworth medallion monochrome",
    "An octagon of tulips around a star, in the single colour of the Quaker school samplers.",
)
def draw_quaker_medallion(art: Canvas) -> None:
    distance = np.maximum(39 - art.rows, _measure_diamond_distance(art, 39, 39) - 16)
    art.fill("930", np.isin(distance, (39, 38, 32)))
    art.fill("930", (distance == 35) | (np.isin(distance, (34, 36)) & (art.columns % 4 == 3)))
    art.fill("930", (art.rows >= 26) & (_measure_diamond_distance(art, 39, 39) <= 19))
    art.fill(FABRIC, _select_star(art, 39, 39, 5))
    tulip = """
        .......x ..x...xx ..xx.xxx ..xxx.xx ..xxxx.x ..xxxx.x ...xxx.x ....xxxx .......x
        xxx....x .xxxx..x ..xxxx.x ....xxxx .......x .......x .......x
    """
    art.stamp(tulip, 32, 10, {"x": "930"})
    bud = """
        xxxx..xx..... xxxxx.xxx.... xxxxx.xxx.... xxxxx.xxx.... .xxxx.xxx..x. .....xxxx.xx.
        ......xx..xxx .......x..xxx ........x.xx. .........xx.. ..........x.. ...........x.
        ............x
    """
    art.stamp(bud, 18, 18, {"x": "930"})
    art.stamp(SPARKLE, 27, 11, {"x": "930"})
    art.stamp(SMALL_STAR, 0, 0, {"x": "930", "o": "930"})
    art.stamp(SPARKLE, 12, 1, {"x": "930"})
    art.mirror_octant()


@define_design(
    "Tatreez Cypress",
    Collection.FOLK,
    (81, 89),
    "tatreez palestinian cypress moon red",
    "Cypress trees, moons and saw-tooth bands, inspired by Palestinian tatreez embroidery.",
)
def draw_tatreez_cypress(art: Canvas) -> None:
    for x, thread in ((40, "816"), (24, "3371"), (8, "816")):
        offset, depth = abs(art.columns - x), art.rows - 16
        crown = (depth >= 0) & (offset <= np.minimum(depth * 2 // 3, 6)) & (art.rows + offset < 36)
        art.fill(thread, crown & ((art.rows + offset) % 3 < 2))
        art.fill(thread, art.rectangle(x, 16, 1, 21))
    for x in (16, 32):
        art.stamp(DIAMOND, x - 2, 16, {"x": "561", "o": "561"})
        art.stamp(SPARKLE, x - 1, 33, {"x": "783"})
        art.fill("783", _measure_diamond_distance(art, x, 44) <= 1)
    for x, outer, inner in ((40, "3371", "816"), (24, "816", "561"), (8, "3371", "816")):
        distance = _measure_diamond_distance(art, x, 44)
        art.fill(outer, np.isin(distance, (6, 7)))
        art.fill(inner, distance <= 4)
        art.fill("783", distance <= 1)
    art.fill("816", art.rows < 13)
    for x in range(0, 41, 10):
        art.stamp(SMALL_STAR, x - 4, 3, {"x": "783" if x % 20 else FABRIC})
    art.fill("3371", (art.rows < 2) | (art.rows == 13))
    art.fill("3371", (art.rows == 14) & (art.columns % 4 != 0))
    art.fill("3371", art.columns == 0)
    art.mirror_left_half()
    art.mirror_top_half()
