"""Spring and summer."""

import numpy as np

from catalog.designs.design import Collection, define_design
from catalog.designs.drawing.canvas import Canvas
from catalog.designs.drawing.motifs import (
    draw_blossom,
    draw_leaf,
    draw_sprig,
)


@define_design(
    "First Strawberry",
    Collection.SEASONS,
    (25, 25),
    "strawberry summer fruit small first easy",
    "Six colours and whole crosses only: a first project to finish in a few evenings.",
)
def draw_first_strawberry(art: Canvas) -> None:
    pixels = """
        .............dd..........
        ............dd...........
        gg...ggg....dd...ggg...gg
        .ggggggggg..dd.ggggggggg.
        ..ddggggggggdggggggggdd..
        ....dddddgggggggddddd....
        ...rrrrrgggdgdgggrrrrs...
        ..rrpprgggdgggdgggrrrss..
        ..rpprrgddrdgdrddgrrrss..
        ..rpprrrrrrrdrrrrrrrrss..
        ..rprryrrrrrrrrrrryrrss..
        ..rprryrrrrryrrrrryrrss..
        ..rprrrrrrrryrrrrrrrsss..
        ...rprrrryrrrrryrrrrss...
        ...rprrrryrrrrryrrrsss...
        ....rryrrrrrrrrrrryss....
        ....rryrrrrryrrrrryss....
        .....rrrrrrryrrrrsss.....
        ......rrryrrrrrysss......
        ......rrryrrrrrysss......
        .......rrrrrrrrsss.......
        ........rrrryrsss........
        .........srrysss.........
        ..........sssss..........
        ...........sss...........
    """
    art.stamp(
        pixels, 0, 0, {"d": "3346", "g": "470", "r": "321", "p": "351", "s": "815", "y": "744"}
    )


@define_design(
    "Amalfi Lemons",
    Collection.SEASONS,
    (92, 92),
    "lemon citrus summer kitchen fruit",
    "Ripe lemons and blossom on the branch, for a sunny kitchen wall.",
)
def draw_amalfi_lemons(art: Canvas) -> None:
    art.fill_line("433", "M82 10 Q52 14 20 30 M38 22 Q33 30 32 40 M60 15 Q63 26 62 36", 2.2, 1.5)
    for x, y, angle, length in (
        (22, 29, -118, 21),
        (30, 25, -60, 22),
        (46, 19, -25, 18),
        (62, 14, 48, 18),
        (68, 14, 128, 26),
        (48, 20, 183, 24),
    ):
        draw_leaf(art, "3346 470", x, y, angle, length)
    for x, y, angle in ((63, 53, -10), (30, 58, 12)):
        with art.transform(x, y, angle):
            lemon = art.shade(
                "972 726",
                "M0 -20 C19 -18 19 12 4 18 Q0 24 -4 18 C-19 12 -19 -18 0 -20",
                5,
                edge="783",
            )
            art.fill("727", art.ellipse(-5, -5, 3.2, 8), lemon)
            art.fill("3346", art.ellipse(0, -20, 3, 1.6))
            art.add_knots("783", "6 2 4 7 8 -3 1 11 8 7")
    draw_blossom(art, "3727 727 Blanc 972", 39, 23, 7)
    draw_blossom(art, "3727 727 Blanc 972", 71, 14, 6, 20)


@define_design(
    "Painted Egg",
    Collection.SEASONS,
    (71, 84),
    "easter egg spring pysanka pastel",
    "An Easter egg banded with daisies and zigzags, between sprigs of new leaves.",
)
def draw_painted_egg(art: Canvas) -> None:
    draw_sprig(art, "3346 471", "M36 77 C14 77 5 62 6 42", 4, 8)
    egg = art.fill("3811", "M36 4 C22 4 12 28 12 45 C12 62 23 70 36 70")
    zigzag = abs((art.columns + 1) % 8 - 4)
    art.fill("3326", (art.rows + zigzag < 20) | (art.rows - zigzag > 58), egg)
    art.fill(
        "3731", np.isin(art.rows + zigzag, (20, 21)) | np.isin(art.rows - zigzag, (57, 58)), egg
    )
    for thread, reach in (("743", 13), ("Blanc", 10), ("3810", 9)):
        art.fill(thread, abs(art.rows - 39) <= reach, egg)
    for x, radius in ((35.5, 6.5), (20.5, 5)):
        for _ in art.repeat_radially(x, 39.5, 8):
            art.fill("Blanc", art.ellipse(0, -radius * 0.7, radius * 0.2, radius * 0.4))
        art.fill("743", art.ellipse(x, 39.5, 2.2))
    art.stamp("xx.xx xxxxx .xxx. ..x..", 33, 9, {"x": "Blanc"})
    art.mirror_left_half()
    art.add_outline("3810", egg | np.fliplr(egg), bevel=True)
    for _ in art.repeat_mirrored(35.5):
        art.add_knots("3731", "0 27.5 5 27.5 10 27.5 15 27.5 0 51.5 5 51.5 10 51.5 15 51.5 20 51.5")
