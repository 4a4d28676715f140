"""Painted folk art, translated to stitches."""

from catalog.designs.design import Collection, define_design
from catalog.designs.drawing.canvas import Canvas
from catalog.designs.drawing.geometry import sample_path
from catalog.designs.drawing.motifs import (
    HEART,
    SPARKLE,
    build_petal,
    draw_blossom,
    draw_leaf,
)
from catalog.designs.drawing.shapes import shift_mask


def _draw_tulip(art: Canvas, tones: str) -> None:
    """Draw a tulip head with its base at the origin."""
    dark, base, light = tones.split()
    art.fill(light, build_petal(2, 21, 10))
    for _ in art.repeat_mirrored(0):
        art.fill(dark, "M0 1 C-10 1 -9 -10 -11 -18 C-3 -16 2 -8 0 1")
        art.fill(base, "M-1 -2 C-7 -3 -7 -9 -8.5 -15 C-3 -12 -1 -8 -1 -2")


@define_design(
    "Folk Tulips",
    Collection.FOLK,
    (85, 96),
    "tulip flowers vase spring symmetry",
    "Five tulips in a Delft-blue urn, mirrored in the manner of painted dower chests.",
)
def draw_folk_tulips(art: Canvas) -> None:
    art.fill_line(
        "561", "M42.5 68 42.5 22 M42 66 C40 50 28 48 22 37 M41 67 C34 58 26 58 19 63", 1.5
    )
    for x, y, angle, length in (
        (42, 47, -33, 17),
        (42, 33, -55, 10),
        (32, 51, -88, 19),
        (27, 61, -160, 11),
    ):
        draw_leaf(art, "561 989", x, y, angle, length, length * 0.36)
    for placement, tones in (
        ((42.5, 23, 0, 1.05), "816 321 899"),
        ((22, 37, -32, 0.9), "921 741 743"),
        ((19, 63, -115, 0.7), "816 321 899"),
    ):
        with art.transform(*placement):
            _draw_tulip(art, tones)
    art.fill_line("797", "M32 73 C22 68 22 83 34 82", 1.6)
    urn = art.fill("797", "M29 66 43 66 43 94 32 94 Q33 90 38 89 C28 85 29 75 33 70 L29 68")
    art.fill("334", art.rectangle(0, 68, 43, 2) | art.rectangle(0, 91, 43, 1), urn)
    art.stamp(HEART, 39, 75, {"x": "743"})
    art.stamp(SPARKLE, 34, 76, {"x": "334"})
    art.stamp("x.x.x.x .x.x.x.", 36, 83, {"x": "334"})
    for x, y in ((25, 9), (4, 42), (20, 85)):
        art.stamp("..x.. .xox. xo.ox .xox. ..x..", x, y, {"x": "334", "o": "797"})
    art.mirror_left_half()


@define_design(
    "Dala Horse",
    Collection.FOLK,
    (88, 88),
    "sweden scandinavian horse red",
    "The little red horse of Dalarna, with a painted saddle and French knot harness.",
)
def draw_dala_horse(art: Canvas) -> None:
    horse = art.shade(
        "816 321",
        "M6 24 L19 10 21 2 27 9 C40 10 44 22 48 32 Q56 35 66 33 C78 32 81 42 80 54 L80 82 69 "
        "82 65 62 Q52 66 40 62 L36 82 25 82 C25 66 21 54 22 44 L24 29 11 33 Q6 31 6 24",
    )
    for x, y, heading in sample_path("M28 11 Q40 15 45 31", 6):
        with art.transform(x, y, heading + 100):
            art.fill("Blanc", build_petal(-2, 8, 3), horse)
    for thread, radius in (("Blanc", 14), ("3765", 12.5), ("725", 8.5), ("816", 6.5)):
        art.fill(thread, art.ellipse(56.5, 35, radius, radius * 1.3), horse)
    for angle in (140, 180, 220):
        with art.transform(56.5, 35, angle):
            art.fill("Blanc", build_petal(0, 7.5, 2.2), horse)
    for path in ("M21 42 Q32 48 43 42", "M11 17 17 32", "M69 42 Q75 46 82 44"):
        art.fill("Blanc", art.stroke(path, 5), horse)
        art.fill("3765", art.stroke(path, 3), horse)
    for x in (31.5, 73.5):
        for angle in (-50, 0, 50):
            draw_leaf(art, "Blanc Blanc", x, 59, angle, 8, 3)
        art.fill_line("725", f"M{x} 60 {x} 72")
        art.stamp("x...x xx.xx .xxx.", x - 2.5, 65, {"x": "725"})
        art.fill("725", art.ellipse(x, 59.5, 2.3))
    art.fill("3765", art.rows >= 78, horse)
    art.fill("Blanc", art.rows == 77, horse)
    art.stamp(".xxx. xxoox .xoo.", 18, 15, {"x": "Blanc", "o": "3765"})
    art.add_knots("725", "25 44 29 45 33 45 37 44.5 12.5 21.5 14 25 15.5 28.5 73 44 77 44.5")
    art.add_knots("Blanc", "46.5 39 48.5 44 52 47.5 56.5 49 61 47.5 64.5 44 66.5 39")
    art.add_outline("816", horse, bevel=True)


@define_design(
    "Matryoshka",
    Collection.FOLK,
    (69, 96),
    "doll nesting roses scarf",
    "A rosy-cheeked nesting doll in a spotted headscarf and a flowered apron.",
)
def draw_matryoshka(art: Canvas) -> None:
    doll = art.fill("3765", "M35 2 C20 2 14 14 16 28 Q16 34 12 42 C4 56 6 76 17 88 L16 93 35 93")
    art.fill("311", ~shift_mask(doll, 3, 0) | (art.rows > 87), doll)
    art.fill("746", art.ellipse(34.5, 66, 18, 19), edge="725")
    scarf = art.fill("321", "M0 0 35 0 35 41 Q24 47 0 42", doll)
    art.fill("816", ~shift_mask(scarf, 2, -2), scarf)
    face = art.fill("951", art.ellipse(34.5, 22.5, 12.5), edge="725")
    art.fill("433", "M35 13 Q31 21 20 23 L20 8 35 8", face)
    art.fill("760", art.ellipse(27.5, 28, 2.5, 2))
    art.stamp("xxx. .xxx .xx.", 27, 22, {"x": "311"})
    art.stamp("x.. .xx ..x", 32, 29, {"x": "321"})
    draw_leaf(art, "816 321", 34.5, 41, -140, 13, 6)
    art.fill("725", art.ellipse(34.5, 41, 2.3))
    for angle, length in ((-38, 17), (-92, 17), (-180, 17)):
        draw_leaf(art, "561 989", 34.5, 67, angle, length, 6)
    draw_blossom(art, "816 816 321 725", 34.5, 66, 8)
    draw_blossom(art, "3765 725 3765 725", 25.5, 76.5, 3.6)
    art.mirror_left_half()
    for _ in art.repeat_mirrored(34.5):
        art.add_knots("746", "3 6 9 8 14 13 15.5 30 12 36 17 39 7 39 23 54 24 62 24 70 21 78")
