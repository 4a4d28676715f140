"""Insects and fish."""

from catalog.designs.design import Collection, define_design
from catalog.designs.drawing.canvas import Canvas
from catalog.designs.drawing.geometry import sample_path
from catalog.designs.drawing.motifs import (
    build_petal,
    draw_sprig,
)


@define_design(
    "Monarch Butterfly",
    Collection.ANIMALS,
    (99, 80),
    "butterfly insect orange symmetry",
    "Stained-glass wings in three shades of orange, edged with white spots.",
)
def draw_monarch_butterfly(art: Canvas) -> None:
    hindwing = art.fill("3371", "M48 38 20 38 C10 48 16 68 30 72 C42 72 47 56 48 38")
    forewing = art.fill("3371", "M48 34 C38 16 18 4 5 6 C-1 10 8 24 11 36 Q14 42 48 41")
    cells = art.path("M46 35 Q36 20 22 15 L20 21 12 21 17 36 Q30 39 46 38") & forewing
    cells |= art.path("M45 42 23 42 C17 49 22 62 31 66 Q42 62 45 42") & hindwing
    for thread, radius in (("720", 60), ("740", 25), ("742", 15)):
        art.fill(thread, art.ellipse(48, 39, radius), cells)
    art.fill_line(
        "3371",
        "M46 37 Q34 32 28 26 L28 18 M28 26 14 25 M33 31 15 31 M45 42 Q34 46 31 53 Q38 54 "
        "45 42 M36 46 20 48 M31 53 23 57 M33 54 30 66 M38 51 38 62",
        1.15,
    )
    for x, y, _ in (
        *sample_path("M6 10 Q6 18 14 38", 7),
        *sample_path("M19 44 C14 54 24 72 36 67", 8),
    ):
        art.stamp("xx xx", round(x) - 1, round(y) - 1, {"x": "746"})
    art.fill("742", art.ellipse(16, 12.5, 2.6, 1.5) | art.ellipse(15, 17.5, 2.6, 1.5))
    art.stamp("xx xx", 10, 9, {"x": "746"})
    art.fill("3371", art.ellipse(49.5, 27, 3) | art.ellipse(49.5, 35, 3.5, 7))
    art.fill("839", art.ellipse(49.5, 50, 2.6, 12), edge="3371")
    art.mirror_left_half()
    for _ in art.repeat_mirrored(49.5):
        art.add_backstitch("3371", "M1 25 Q3 15 9 11")
        art.add_knots("3371", "9 11")
        art.add_knots("746", "1.5 31 1.5 35")


@define_design(
    "Queen Bee",
    Collection.ANIMALS,
    (85, 85),
    "bee insect honey laurel crown",
    "A crowned bumblebee in a laurel wreath, with backstitched veins on her wings.",
)
def draw_queen_bee(art: Canvas) -> None:
    draw_sprig(art, "3363 3053", "M35 79.5 C10 78 2 46 13 25", 7, 9)
    art.fill_line("3363", "M35 79.5 Q40 80 46 83", 1.4)
    art.fill_line("3371", "M38 36 33 31 32 26 M37 44 30 53 30 58 M38 50 33 61 34 66", 1.3)
    abdomen = art.shade("783 725", art.ellipse(42.5, 56, 8.8, 13), 3)
    art.fill("3371", (art.rows + abs(art.columns - 42) // 4 - 47) % 8 < 4, abdomen)
    wings = art.fill("3841", "M36 41 Q24 44 21 51 Q27 56 37 43", edge="932")
    wings |= art.fill("3756", "M37 39 Q22 31 15 36 C13 45 28 44 37 41", edge="932")
    art.fill("3371", art.ellipse(42.5, 30, 5, 4))
    thorax = art.fill("3371", art.ellipse(42.5, 40, 7.6))
    art.fill("725", art.rows < 38, thorax)
    art.fill("783", art.rows == 37, thorax)
    art.stamp("......x x..x.xx xx.xxxx xxxxxxx .xxoxxo .xxxxxx", 36, 11, {"x": "783", "o": "725"})
    art.mirror_left_half()
    for _ in art.repeat_mirrored(42.5):
        art.add_backstitch("3371", "M2 27 Q3 21 7 21")
        art.add_backstitch("932", "M7 40 24 37 M14 39 21 41 M8 44 18 50")
        art.add_beads("00557", "0 10 3 11 6 11")


def _draw_koi(art: Canvas, patch_thread: str) -> None:
    """Draw a koi that swims clockwise around the origin."""
    for path in (
        "M-20 -3 Q-31 4 -30 15 Q-23 12 -21 6 Q-17 12 -11 12 Q-13 2 -18 -3",
        "M5 -27 Q4 -37 -6 -37 Q-5 -30 0 -26",
        "M5 -16 Q2 -7 -6 -8 Q-4 -14 0 -17",
    ):
        art.shade("3825 951", path, depth=1)
    body = art.shade(
        "3752 Blanc",
        "M22 -17 C20 -28 2 -32 -9 -25 Q-21 -17 -21 0 L-18 0 Q-14 -13 -4 -15 C6 -17 18 -9 22 -17",
    )
    patches = (
        art.ellipse(11, -22, 4.5, 4) | art.ellipse(-2, -25, 6, 6) | art.ellipse(-15, -14, 5, 4)
    )
    art.fill(patch_thread, patches, body)
    art.add_knots("939", "18 -21 16.5 -15.5")
    art.add_backstitch("721", "M-20 1 -27 11 M-19 1 -14 9 M2 -29 -3 -35 M1 -14 -3 -10")


@define_design(
    "Koi Pond",
    Collection.ANIMALS,
    (93, 93),
    "fish koi water lily japanese",
    "Two koi circle a water lily in a deep teal pond.",
)
def draw_koi_pond(art: Canvas) -> None:
    for thread, radius in (("311", 46.4), ("3765", 41), ("806", 27)):
        art.fill(thread, art.ellipse(46.5, 46.5, radius))
    for index in art.repeat_radially(46.5, 46.5, 2, -10):
        with art.transform(0, 0, scale=1.17):
            _draw_koi(art, ("350", "741")[index])
        for x, y, radius in ((-29, -28, 8), (27, -33, 5.5)):
            pad = art.ellipse(x, y, radius) & ~art.path(
                f"M{x} {y} {x + 2} {y + 10} {x + 8} {y + 8}"
            )
            art.shade("3346 470", pad)
    for thread, start, length in (("899", 22.5, 8.5), ("3689", 0, 6.5)):
        for _ in art.repeat_radially(46.5, 46.5, 8, start):
            art.fill(thread, build_petal(0, length, 3.6))
    art.fill("741", art.ellipse(46.5, 46.5, 1.7))
