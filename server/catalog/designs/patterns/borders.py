"""Bands, borders and repeating fills."""

import numpy as np

from catalog.designs.design import Collection, define_design
from catalog.designs.drawing.canvas import FABRIC, Canvas
from catalog.designs.drawing.motifs import (
    SPARKLE,
    draw_frame,
)
from catalog.designs.drawing.shapes import erode_mask


@define_design(
    "Garden Bands",
    Collection.SAMPLERS,
    (85, 91),
    "band border strawberry tulip bee repeat",
    "Six repeating borders in one sampler. Each also works alone on a towel or a shelf edging.",
)
def draw_garden_bands(art: Canvas) -> None:
    threads = {"r": "347", "p": "760", "g": "3346", "l": "471", "b": "930", "s": "932", "y": "3820"}
    bands = (
        (
            "b.....b..... .b...b.b...b ..bbb...bbb. ............ "
            "...s.....s.. ..sss...sss. ...s.....s..",
            7,
        ),
        (
            "...r..p..r.. ...rrppprr.. ...rrrprrr.. ...rrrrrrr.. ....rrrrr... .....rrr.... "
            "..l...g...l. ..ll..g..ll. ..lll.g.lll. ...lllglll.. ....llgll... gggggggggggg",
            12,
        ),
        ("....ss.ss... ....ss.ss... .....sss.... ...yybyybb.. ..byybyybbb. ...yybyybb..", 6),
        (
            "gg.........g ..gg.....gg. ....ggggg... ......g..... ....lllll... ...llrlrll.. "
            "...rrrrrrr.. ...ryrrryr.. ...rrryrrr.. ....rrrrr... ....ryrrr... .....rrr....",
            12,
        ),
        (
            "......b..... .....bsb.... ..b..bsb..b. ...b..b..b.. ..bb.yyy.bb. .bssbyyybssb "
            "..bb.yyy.bb. ...b..b..b.. ..b..bsb..b. .....bsb.... ......b.....",
            11,
        ),
        ("....pp.pp... ...prrprrp.. ...prrrrrp.. l...prrrp..l ll...prp..ll l.....p....l", 6),
    )
    y = 3
    for pixels, height in bands:
        for x in range(0, art.width, 12):
            art.stamp(pixels, x, y, threads)
        art.fill("3820", art.rectangle(0, y + height + 2, art.width, 2) & art.checkerboard)
        y += height + 6
    art.fill(FABRIC, art.rows > y - 5)
    art.fill("930", (art.rows == 0) | (art.rows == y - 4))


@define_design(
    "Blackwork Garden",
    Collection.SAMPLERS,
    (77, 77),
    "blackwork backstitch geometric tiles gold",
    "Nine panels of blackwork fills in a gold lattice. Good practice for backstitch.",
)
def draw_blackwork_garden(art: Canvas) -> None:
    # Each fill is one quarter of an 8 x 8 repeat.
    star = "M0 -2 2 -4 2 -2 4 -2 2 0 M0 0 2 -2"
    flower = "M0 0 -1 -2 0 -3 1 -2 0 0 M2 -4 4 -2 M3 -3 4 -4"
    lattice = "M-1 -1 1 -1 M1 -1 2 -2 M0 -4 2 -2 4 0 M-1 -3 0 -2 1 -3"
    for row, column in np.ndindex(3, 3):
        left, top = 1 + column * 25, 1 + row * 25
        art.fill(
            "729", art.rectangle(left - 1, top - 1, 26, 26) & ~art.rectangle(left, top, 24, 24)
        )
        path, thread = ((star, "3371"), (flower, "816"), (lattice, "3371"))[
            abs(row - 1) + abs(column - 1) - 1
        ]
        for y, x in np.ndindex(3, 3):
            for _ in art.repeat_radially(left + 4 + x * 8, top + 4 + y * 8, 4):
                art.add_backstitch(thread, path)
    for row, column in np.ndindex(2, 2):
        art.stamp("..x.. .xxx. xxxxx .xxx. ..x..", 23 + column * 25, 23 + row * 25, {"x": "729"})


@define_design(
    "Patchwork Stars",
    Collection.SAMPLERS,
    (85, 85),
    "quilt patchwork geometric star cushion",
    "Nine sawtooth-star quilt blocks in faded country colours. Restful, regular stitching.",
)
def draw_patchwork_stars(art: Canvas) -> None:
    blocks = ("3855 3768 3830", "3830 739 3820", "3768 739 3778")
    art.fill("3750", art.rows >= 0)
    for row, column in np.ndindex(3, 3):
        ground, star, center = blocks[(abs(row - 1) + abs(column - 1))].split()
        dx, dy = abs(art.columns - 15 - column * 27), abs(art.rows - 15 - row * 27)
        near, far = np.minimum(dx, dy), np.maximum(dx, dy)
        art.fill(ground, far <= 12)
        art.fill(star, (near <= 5) & (far <= near + 6))
        art.fill(center, near + far <= 5)
        art.fill(ground, near + far <= 2)
        art.fill(center, (far <= 12) & (near + far >= 20))
    draw_frame(art, "3820", 0)


@define_design(
    "Moon Phases",
    Collection.SAMPLERS,
    (39, 111),
    "moon bookmark night stars celestial",
    "A bookmark of five moons on a midnight band, with French knot stars.",
)
def draw_moon_phases(art: Canvas) -> None:
    art.fill("939", art.rows >= 0)
    draw_frame(art, "729", 1)
    # The terminator is half an ellipse; its radius is negative for a crescent.
    for y, terminator, flip in (
        (14.5, -4, False),
        (34, 3, False),
        (55.5, 11, False),
        (77, 3, True),
        (96.5, -4, True),
    ):
        with art.transform(19.5, y, flip=flip):
            disc = art.fill("336", art.ellipse(0, 0, 10.4 if terminator > 8 else 8.4))
            lit_half, bulge = (
                art.rectangle(0, -11, 11, 22),
                art.ellipse(0, 0, abs(terminator), max(8.4, terminator)),
            )
            moon = art.fill("677", lit_half | bulge if terminator > 0 else lit_half & ~bulge, disc)
        craters = (
            art.ellipse(16.5, y - 4.5, 2.7)
            | art.ellipse(23, y + 3.5, 1.9)
            | art.ellipse(15, y + 3.5, 1.2)
        )
        art.fill("676", craters, erode_mask(moon))
    for _ in art.repeat_mirrored(19.5):
        for y in (5, 23, 43, 65, 85, 103):
            art.stamp(SPARKLE, 11.5, y, {"x": "729"})
        art.add_knots("677", "14 15 13 34 14.5 55.5 13 77 14 96")
