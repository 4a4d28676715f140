"""Cut flowers and single blooms."""

import numpy as np

from catalog.designs.design import Collection, define_design
from catalog.designs.drawing.canvas import Canvas
from catalog.designs.drawing.geometry import convert_polar
from catalog.designs.drawing.motifs import (
    build_petal,
    draw_leaf,
)


def _draw_poppy(art: Canvas) -> None:
    for _ in art.repeat_radially(0, 0, 2):
        art.fill("304", "M0 0 C-17 -7 -12 -19 -4 -16 Q0 -19 4 -16 C12 -19 17 -7 0 0", edge="815")
    for _ in art.repeat_radially(0, 0, 2, 90):
        petal = art.fill(
            "350", "M0 0 C-14 -7 -11 -20 -3 -17 Q0 -20 4 -17 C11 -20 14 -7 0 0", edge="815"
        )
        art.fill("351", ~art.ellipse(0, 0, 13.5), petal)
        art.fill("304", art.ellipse(0, 0, 8), petal)
    art.fill("3371", art.ellipse(0, 0, 5))
    art.fill("471", art.ellipse(0, 0, 2.2))
    for _ in art.repeat_radially(0, 0, 10):
        art.add_knots("3371", "0 -7")


@define_design(
    "Field Poppies",
    Collection.FLOWERS,
    (92, 108),
    "poppy red meadow summer",
    "Three silky poppies with French knot stamens, a nodding bud and a seed head.",
)
def draw_field_poppies(art: Canvas) -> None:
    art.fill_line(
        "3346",
        "M44 104 Q46 60 38 24 M46 104 Q52 74 68 50 M42 104 Q36 80 22 62 M45 104 "
        "Q54 50 62 22 C65 10 75 10 75 18 M46 104 Q60 90 74 80",
        1.5,
    )
    for x, y, angle, length in (
        (42, 100, -58, 27),
        (47, 101, 72, 24),
        (45, 78, -18, 22),
        (50, 88, 38, 17),
    ):
        draw_leaf(art, "3346 3347", x, y, angle, length, 7)
    art.shade("3346 3347 471", art.ellipse(75, 22, 3.8, 6))
    art.fill("350", art.ellipse(75, 26, 1.5, 3))
    with art.transform(76, 78.5, 52):
        art.shade("3347 471", art.ellipse(0, 0, 3.8, 4.5))
        art.fill_line("3346", "M-3 -5 3 -5", 1.8)
    for x, y, angle, scale in ((36, 23, -15, 1.15), (68, 50, 30, 0.95), (20, 60, -40, 0.82)):
        with art.transform(x, y, angle, scale):
            _draw_poppy(art)


@define_design(
    "Sunflower",
    Collection.FLOWERS,
    (85, 100),
    "sunflower yellow summer",
    "One big, cheerful bloom with a spiral of French knot seeds.",
)
def draw_sunflower(art: Canvas) -> None:
    art.shade("3346 3347", art.stroke("M42.5 60 Q45 80 42 97", 3.6), depth=1)
    for x, y, angle in ((43, 88, -72), (44, 85, 74)):
        draw_leaf(art, "3346 3347", x, y, angle, 33, 15)
        with art.transform(x, y, angle):
            art.add_backstitch("471", "M0 -2 0 -27 M-5 -13 0 -8 5 -13 M-4 -20 0 -15 4 -20")
    for _ in art.repeat_radially(42.5, 36.5, 14, 180 / 14):
        art.fill("741", build_petal(8, 33, 9), edge="976")
    for _ in art.repeat_radially(42.5, 36.5, 14):
        art.fill("725", build_petal(9, 34, 8), edge="976")
        art.fill("744", build_petal(19, 31, 3.2))
    art.shade("938 801 434", art.ellipse(42.5, 36.5, 14.5), 3)
    art.fill("938", art.ellipse(42.5, 36.5, 6))
    for index in range(3, 50):
        seed_x, seed_y = convert_polar(42.5, 36.5, 1.75 * index**0.5, 137.5 * index)
        art.add_knots("976" if index > 12 else "434", f"{seed_x} {seed_y}")


@define_design(
    "Lavender Jar",
    Collection.FLOWERS,
    (75, 100),
    "lavender jar purple cottage herbs",
    "A handful of lavender in a glass jar, tied with a rose-pink ribbon.",
)
def draw_lavender_jar(art: Canvas) -> None:
    jar = art.fill(
        "775",
        "M28 58 47 58 47 64 Q54 66 54 72 L54 92 Q54 96 50 96 L25 "
        "96 Q21 96 21 92 L21 72 Q21 66 28 64",
    )
    art.shade("932 827", jar & (art.rows > 76), 2)
    art.fill_line("Blanc", "M25 73 25 88", 2)
    for angle, length in ((-55, 24), (57, 24), (-80, 18), (82, 18)):
        draw_leaf(art, "501 503", 37.5, 58, angle, length, 4)
    for angle, length in ((-37, 47), (37, 48), (-19, 55), (18, 54), (0, 59)):
        with art.transform(37.5, 61, angle):
            art.fill_line("501", f"M0 {26 - length} 0 0", 1.05)
            for tier, y in enumerate(np.linspace(26 - length, 4 - length, 6)):
                spread = 2.3 - tier * 0.25
                art.fill("3837", art.ellipse(0, y + 0.5, spread + 1.2, 2.2))
                for x, thread in ((-spread, "210"), (spread, "209")):
                    art.fill(thread, art.ellipse(x, y - 1, 1.6, 1.9))
            art.fill("210", art.ellipse(0, 1 - length, 1.3, 2))
    art.add_backstitch("501", "M37 66 31 93 M37 66 36 94 M38 66 41 94 M38 66 47 92")
    art.shade("932 775", art.rectangle(26, 57, 23, 3), depth=1)
    for _ in art.repeat_mirrored(37.5):
        art.fill_line("3731", "M0 63 10 63 M0 63 Q3 70 8 74", 2)
        art.fill("3326", "M0 63 Q11 56 11 63 Q11 70 0 63", edge="3731")
    art.fill("3731", art.ellipse(37.5, 63, 2.3))
    art.add_outline("932", (jar & (art.rows > 59)) | art.select("3731", "3326"), bevel=True)


def _draw_pansy(art: Canvas, tones: str) -> None:
    edge, back, side, lip = tones.split()
    for _ in art.repeat_mirrored(0):
        art.fill(back, art.ellipse(6, -10, 9, 9.5), edge=edge)
    for _ in art.repeat_mirrored(0):
        art.fill(side, art.ellipse(9, -1, 9, 7.5), edge=edge)
    art.fill(lip, "M0 0 C-20 4 -12 21 0 17 C12 21 20 4 0 0", edge=edge)
    art.fill("550", art.ellipse(0, 6, 5.5, 4.5) | art.ellipse(0, -1, 9, 3))
    art.fill("725", art.ellipse(0, 1.5, 2))
    for angle in (-100, -75, 75, 100, 150, 180, 210):
        with art.transform(0, 0, angle):
            art.add_backstitch("550", "M0 -7 0 -13")


@define_design(
    "Pansy Trio",
    Collection.FLOWERS,
    (92, 92),
    "pansy viola purple spring",
    "Three velvet-faced pansies in violet, gold and blue, with backstitched whiskers.",
)
def draw_pansy_trio(art: Canvas) -> None:
    art.fill("3346", art.ellipse(46, 50, 14))
    for angle, length in ((-68, 42), (-44, 42), (48, 43), (74, 42), (168, 40), (195, 38)):
        with art.transform(46, 48, angle):
            draw_leaf(art, "3346 989", 0, -14, 0, length - 14, 13)
    for x, y, angle, tones in (
        (46, 26, 0, "550 552 209 211"),
        (26, 58, -22, "782 552 744 725"),
        (66, 59, 20, "333 3746 340 3747"),
    ):
        with art.transform(x, y, angle):
            _draw_pansy(art, tones)
