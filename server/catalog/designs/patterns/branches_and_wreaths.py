"""Flowering branches, wreaths and house plants."""

from catalog.designs.design import Collection, define_design
from catalog.designs.drawing.canvas import Canvas
from catalog.designs.drawing.geometry import convert_polar
from catalog.designs.drawing.motifs import (
    draw_berries,
    draw_blossom,
    draw_leaf,
)


@define_design(
    "Cherry Blossom",
    Collection.FLOWERS,
    (100, 96),
    "sakura blossom pink spring japanese",
    "A flowering cherry branch against a pale moon, with gold beads at each centre.",
)
def draw_cherry_blossom(art: Canvas) -> None:
    art.fill("928", art.ellipse(52, 46, 37))
    art.shade(
        "09 3860", art.stroke("M6 84 Q24 76 34 60 Q52 52 62 36 Q72 24 90 16", 5, 1.5), depth=1
    )
    art.fill_line("09", "M32 62 Q26 44 32 20 M42 55 Q62 66 86 60 M60 38 Q54 26 56 12", 2.4, 1.1)
    for x, y, angle in ((22, 74, 130), (66, 62, 160), (70, 27, 115), (30, 34, -60), (50, 50, -20)):
        draw_leaf(art, "3363 471", x, y, angle, 13)
    for x, y, radius in (
        (26, 47, 10),
        (47, 61, 11),
        (62, 35, 11.5),
        (74, 60, 8.5),
        (34, 26, 8),
        (79, 20, 7),
    ):
        draw_blossom(art, "3731 3326 818 3731", x, y, radius, x * 7)
        for _ in art.repeat_radially(x, y, 5, x * 7):
            art.add_backstitch("3731", f"M0 0 0 {-radius / 2}")
        art.add_beads("00557", f"{x} {y}")
    draw_berries(art, "3731 3326 818", 2.7, (56, 12), (91, 15), (88, 59), (32, 14), (15, 73))
    for x, y, angle in ((64, 78, 120), (78, 76, 60), (73, 87, 150)):
        draw_leaf(art, "3731 3326", x, y, angle, 6, 3.6)


@define_design(
    "Wildflower Wreath",
    Collection.FLOWERS,
    (101, 101),
    "wreath wedding daisy rose meadow",
    "Wild roses, forget-me-nots and berries in a ring, with room for initials or a date.",
)
def draw_wildflower_wreath(art: Canvas) -> None:
    art.fill("3346", art.ellipse(50.5, 50.5, 35.6) & ~art.ellipse(50.5, 50.5, 34.4))
    for _ in art.repeat_radially(50.5, 50.5, 5):
        draw_leaf(art, "3346 989", 4, -37, 62, 18, 7)
        draw_leaf(art, "501 503", 4, -32, 128, 14, 6)
        draw_leaf(art, "501 503", -4, -37, -66, 17, 6)
        draw_leaf(art, "3346 989", -4, -32, -125, 13, 5)
    for _ in art.repeat_radially(50.5, 50.5, 5):
        draw_blossom(art, "3350 3733 3326 725", 0, -35, 9.5)
        art.add_knots("783", "-1 -36 1 -36 0 -34")
    for _ in art.repeat_radially(50.5, 50.5, 5, 36):
        for _petal in art.repeat_radially(0, -34, 8):
            art.fill("725", art.ellipse(0, -4, 1.5, 2.9))
        art.fill("433", art.ellipse(0, -34, 2.2))
        art.add_backstitch("3346", "M0 -41 0 -46 M0 -42 -3 -45 M0 -42 3 -45")
        art.add_knots("3350", "0 -47 -3 -45.5 3 -45.5")
    for angle in range(0, 360, 72):
        for radius, offset in ((45, 12), (45, -12), (23, 36)):
            x, y = convert_polar(50.5, 50.5, radius, angle + offset)
            art.stamp(
                ".xxx. xxxxx xxoxx xxxxx .x.x.", int(x) - 2, int(y) - 2, {"x": "799", "o": "725"}
            )


@define_design(
    "Potted Monstera",
    Collection.FLOWERS,
    (92, 102),
    "monstera houseplant leaves green modern",
    "A Swiss cheese plant in a terracotta pot. It never needs repotting.",
)
def draw_potted_monstera(art: Canvas) -> None:
    art.fill_line("561", "M46 76 Q48 50 46 32 M44 76 Q40 60 28 52 M48 76 Q52 62 64 54", 1.8)
    for x, y, angle, scale, tones in (
        (46, 33, 4, 1.1, "500 561"),
        (29, 52, -62, 0.92, "561 562"),
        (63, 54, 64, 0.92, "505 913"),
    ):
        with art.transform(x, y, angle, scale):
            for thread, _ in zip(tones.split(), art.repeat_mirrored(0), strict=False):
                half = art.path("M0 0 C6 9 18 3 16 -9 Q14 -21 0 -29")
                slits = art.stroke(
                    "M6 -2 Q11 -1 17 2 M5 -8 Q11 -8 18 -8 M5 -14 Q9 -16 14 -19", 1.3, 2.2
                )
                art.fill(thread, half & ~slits)
            art.add_backstitch("369", "M0 -1 0 -24")
    pot = art.shade("355 356 3778", "M31 78 61 78 57 99 35 99", 4)
    art.fill("951", abs(art.rows - 86 - abs(art.columns % 6 - 3)) < 1, pot)
    art.fill("355", art.rectangle(31, 79, 30, 2), pot)
    art.shade("356 3778", art.rectangle(29, 73, 34, 6), depth=1)
