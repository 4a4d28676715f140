"""Autumn and winter."""

import numpy as np

from catalog.designs.design import Collection, define_design
from catalog.designs.drawing.canvas import Canvas
from catalog.designs.drawing.geometry import sample_path
from catalog.designs.drawing.motifs import (
    build_petal,
    draw_berries,
    draw_leaf,
    draw_sprig,
)
from catalog.designs.drawing.shapes import shift_mask


@define_design(
    "Toadstool Glade",
    Collection.SEASONS,
    (96, 88),
    "mushroom toadstool autumn woodland",
    "Three fly agarics among the moss and grasses, shaded in rich reds.",
)
def draw_toadstool_glade(art: Canvas) -> None:
    draw_sprig(art, "3346 470", "M18 80 Q4 62 10 34", 4, 9)
    draw_sprig(art, "3346 470", "M76 80 Q90 60 83 30", 4, 9)
    for x, y, angle, scale in ((45, 78, 3, 1.15), (27, 80, -14, 0.56), (66, 80, 14, 0.66)):
        with art.transform(x, y, angle, scale):
            art.fill("840", art.ellipse(0, -37, 21, 5))
            art.shade("842 739", "M-3.5 -39 Q-3 -16 -7 -4 Q0 4 7 -4 Q3 -16 3.5 -39", edge="840")
            art.shade("842 Blanc", "M-4 -30 4 -30 7 -23 Q0 -20 -7 -23", depth=1, edge="840")
            cap = art.shade(
                "816 347 350", "M-24 -38 C-22 -64 22 -64 24 -38 Q0 -41 -24 -38", round(3 * scale)
            )
            for spot_x, spot_y, radius in (
                (-15, -45, 2.4),
                (-6, -52, 2.6),
                (-3, -44, 2),
                (6, -50, 3),
                (15, -44, 2.4),
            ):
                art.fill("Blanc", art.ellipse(spot_x, spot_y, radius * 1.2, radius * 0.85), cap)
    art.shade("3346 470", "M10 82 Q20 74 34 77 Q46 73 58 77 Q72 74 82 82 Q46 87 10 82", 3)
    for x in (18, 36, 55, 75):
        art.add_backstitch("3346", f"M{x - 2} 73 {x} 78 {x} 71 M{x} 78 {x + 3} 73")
    art.add_knots("783", "18 70.5 36 70.5 55 70.5 75 70.5")


def _draw_pumpkin(art: Canvas, tones: str) -> None:
    crease, shadow, base, light = tones.split()
    art.shade("898 611", art.stroke("M0 -16 Q-1 -24 5 -28", 6, 3), depth=1)
    for x, radius, height in ((-15, 11, 17), (15, 11, 17), (-8, 10, 19), (8, 10, 19), (0, 7, 19)):
        art.shade(
            f"{shadow} {base} {light}", art.ellipse(x, 19 - height, radius, height), 3, edge=crease
        )


@define_design(
    "Pumpkin Harvest",
    Collection.SEASONS,
    (100, 84),
    "pumpkin autumn halloween harvest",
    "Orange, sage and ivory pumpkins, with curling backstitched tendrils.",
)
def draw_pumpkin_harvest(art: Canvas) -> None:
    for x, y, angle, length in (
        (48, 22, -62, 22),
        (54, 22, 70, 20),
        (25, 50, -42, 26),
        (75, 53, 38, 26),
    ):
        draw_leaf(art, "936 469", x, y, angle, length, 11)
    for x, y, scale, tones in (
        (50, 47, 1.25, "919 720 721 3854"),
        (23, 62, 0.64, "924 3768 926 927"),
        (76, 64, 0.54, "611 842 739 746"),
    ):
        with art.transform(x, y, scale=scale):
            _draw_pumpkin(art, tones)
    art.add_backstitch(
        "936", "M54 15 C62 16 70 10 66 5 C60 2 60 14 74 11 M46 17 C38 12 42 4 36 5 Q32 8 37 9"
    )


@define_design(
    "Oak and Acorns",
    Collection.SEASONS,
    (92, 88),
    "oak acorn leaves autumn woodland",
    "Three turning oak leaves and a pair of acorns, in copper, gold and moss.",
)
def draw_oak_and_acorns(art: Canvas) -> None:
    half = (
        "M0 0 Q3 -4 7 -9 Q9 -14 4 -13 C16 -18 14 -26 5 -22 C18 -30 13 -38 "
        "5 -32 C12 -40 8 -44 3.5 -40 Q4 -47 0 -48"
    )
    for angle, scale, tones in (
        (-52, 0.95, "936 469 733"),
        (52, 0.95, "975 783 3821"),
        (0, 1.1, "918 919 922"),
    ):
        vein, *halves = tones.split()
        with art.transform(46, 56, angle, scale):
            for thread, _ in zip(halves, art.repeat_mirrored(0), strict=False):
                art.fill(thread, half)
                art.add_backstitch(vein, "M0 -7 6 -11 M0 -15 9 -22 M0 -24 9 -32 M0 -34 5 -39")
            art.fill_line(vein, "M0 0 0 -42", 1.1)
    for angle in (-34, 34):
        with art.transform(46, 54, angle):
            art.fill_line("898", "M0 0 0 12", 1.8)
            art.shade("975 976 3827", "M-6 16 C-7 25 -3 28 0 30 C3 28 7 25 6 16")
            cup = art.fill("611", "M-7.5 18 C-8 7 8 7 7.5 18", edge="898")
            art.fill("898", art.checkerboard, cup)


@define_design(
    "Beaded Snowflake",
    Collection.SEASONS,
    (71, 83),
    "snowflake christmas winter ornament bauble",
    "A midnight-blue bauble with a frosty snowflake, sparkling with glass beads.",
)
def draw_beaded_snowflake(art: Canvas) -> None:
    art.shade("783 3821", art.rectangle(30, 9, 11, 8))
    art.fill("783", art.ellipse(35.5, 6, 4.4) & ~art.ellipse(35.5, 6, 2.8))
    art.fill("312", art.ellipse(35.5, 47.5, 32.4), edge="823")
    art.fill("823", art.ellipse(35.5, 47.5, 28))
    for _ in art.repeat_radially(35.5, 47.5, 6):
        art.fill_line("Blanc", "M0 0 0 -24 M-6 -19 0 -14 6 -19 M-3.5 -23 0 -20 3.5 -23", 1.4)
        art.fill("3755", build_petal(2, 12, 4))
        art.add_beads("02010", "0 -26.5 9 -15.5")
    for _ in art.repeat_radially(35.5, 47.5, 6, 30):
        art.add_backstitch("3755", "M0 -5 0 -16 M-2.5 -14 0 -11 2.5 -14")
    art.fill("Blanc", art.ellipse(35.5, 47.5, 2.8))
    art.mirror_left_half()
    for _ in art.repeat_radially(35.5, 47.5, 18, 10):
        art.add_beads("00557", "0 -30.3")


@define_design(
    "Christmas Tree",
    Collection.SEASONS,
    (81, 100),
    "christmas tree winter presents star",
    "A dressed fir with a string of gold beads and parcels waiting underneath.",
)
def draw_christmas_tree(art: Canvas) -> None:
    art.shade("898 433", art.rectangle(36, 78, 9, 17))
    for top, bottom, spread in ((46, 80, 34), (32, 63, 27), (21, 46, 20), (11, 30, 12)):
        tier = art.path(
            f"M40.5 {top} Q{40.5 + spread / 2} {bottom - 7} {40.5 + spread} {bottom - 2} "
            f"L{40.5 - spread} {bottom - 2} Q{40.5 - spread / 2} {bottom - 7} 40.5 {top}"
        )
        for x in np.linspace(-0.75, 0.75, 2 + spread // 8):
            tier |= art.ellipse(40.5 + x * spread, bottom - 2.5, spread / (1.6 + spread // 8), 3)
        art.fill("890", shift_mask(tier, 0, 2), art.select("505", "913"))
        art.shade("890 505 913", tier, 2)
    star = (
        "......x...... ......x...... .....xxx..... .....xxx..... xxxxxxoxxxxxx .xxxxoooxxxx. "
        "..xxxoooxxx.. ...xxxoxxx... ...xxxxxxx... ..xxxx.xxxx.. ..xx.....xx.."
    )
    art.stamp(star, 34, 3, {"x": "783", "o": "743"})
    draw_berries(
        art, "816 321 Blanc", 2.7, (43, 25), (31, 41), (53, 57), (38, 58), (21, 74), (47, 75)
    )
    draw_berries(art, "783 743 Blanc", 2.4, (48, 42), (25, 57), (34, 73), (61, 74))
    for path, count in (
        ("M33 33 Q41 39 49 35", 6),
        ("M29 50 Q41 56 54 51", 8),
        ("M24 67 Q41 73 59 68", 11),
    ):
        for x, y, _ in sample_path(path, count):
            art.add_beads("00557", f"{x} {y}")
    for x, y, width, tones, ribbon in (
        (16, 86, 16, "816 321", "743"),
        (49, 87, 14, "312 334", "321"),
    ):
        art.shade(tones, art.rectangle(x, y, width, 96 - y))
        art.fill(ribbon, art.rectangle(x + width // 2 - 1, y, 2, 96 - y))
        art.stamp("xxx..xxx x.xxxx.x .xxxxxx.", x + width // 2 - 4, y - 3, {"x": ribbon})
