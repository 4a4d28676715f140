"""Alphabets and mottoes."""

from catalog.designs.design import Collection, define_design
from catalog.designs.drawing.canvas import Canvas
from catalog.designs.drawing.lettering import draw_text
from catalog.designs.drawing.motifs import draw_leaf
from catalog.designs.drawing.shapes import erode_mask

ROSEBUD = "..rrr.. .rprrr. .rrprr. .rrrrr. g.rrr.g gg.g.gg .ggggg. ...g..."


def _draw_vine_border(art: Canvas, stem: str, flower: str, center: str) -> None:
    """Draw a flowering vine around an empty square canvas whose side is 12n + 1."""
    art.fill(stem, (art.rows == 1 + abs(art.columns % 12 - 6)) & (art.columns > 5))
    for x in range(12, art.width // 2 + 7, 12):
        art.stamp(".xxx. xxoxx .xxx. ..x..", x - 2, 0, {"x": flower, "o": center})
        art.stamp("xx.xx .xxx. ..x..", x + 4, 5, {"x": stem})
    art.stamp(".xxx. xxxxx xxoxx xxxxx .xxx.", 1, 1, {"x": flower, "o": center})
    art.mirror_octant()


@define_design(
    "Schoolroom Alphabet",
    Collection.SAMPLERS,
    (97, 97),
    "alphabet abc letters traditional border",
    "A serif alphabet inside a flowering vine. Borrow its letters to sign your other work.",
)
def draw_schoolroom_alphabet(art: Canvas) -> None:
    _draw_vine_border(art, "3363", "3721", "729")
    for row, text in enumerate(("ABCDEFG", "HIJKLMN", "OPQRST", "UVWXYZ")):
        draw_text(art, ("3721 930", "930 3721")[row % 2], text, 13 + row * 13)
    art.fill("729", art.rectangle(13, 64, 71, 2) & art.checkerboard)
    bird = """
        .........bbb... ........bbbbb.. b.......bb.bbyy bb.....bbbbbb.. bbbb.bbbbbbrr..
        .bbbbwwwwbrrr.. ..bwwwwwwbrrr.. ...bbwwwbrrr... .....bbbrrr.... .......y.y.....
        .......y.yy....
    """
    for _ in art.repeat_mirrored(48.5):
        art.stamp(bird, -24.5, 71, {"b": "930", "w": "932", "r": "3721", "y": "729"})
        art.stamp(ROSEBUD, -35.5, 74, {"r": "3721", "p": "152", "g": "3363"})
    heart = (
        "..xxx...xxx.. .xxxxx.xxxxx. xxxooxxxooxxx xxooooxooooxx xxoooooooooxx .xxoooooooxx. "
        "..xxoooooxx.. ...xxoooxx... ....xxoxx.... .....xxx..... ......x......"
    )
    art.stamp(heart, 42, 71, {"x": "3721", "o": "152"})


@define_design(
    "Home Sweet Home",
    Collection.SAMPLERS,
    (97, 97),
    "home house cottage motto housewarming",
    "The classic housewarming sampler: a brick cottage, two apple trees and a flower border.",
)
def draw_home_sweet_home(art: Canvas) -> None:
    _draw_vine_border(art, "3347", "334", "743")
    art.fill("433", art.rectangle(19, 38, 3, 11))
    art.shade("3346 3347", art.ellipse(20.5, 31, 8, 10), 3)
    art.fill("355", art.rectangle(35, 13, 4, 8))
    art.fill("356", art.rectangle(32, 28, 17, 21))
    roof = art.fill("930", "M35 17 49 17 49 29 29 29")
    art.fill(
        "334", (art.rows % 3 == 1) & ((art.columns + art.rows // 3 * 2) % 4 != 0) & erode_mask(roof)
    )
    for x, y in ((36, 32), (36, 41)):
        art.stamp("xxoxx xxoxx ooooo xxoxx xxoxx", x, y, {"x": "743", "o": "746"})
    art.fill("930", art.rectangle(46, 39, 5, 9), edge="746")
    art.stamp("xx.xx xxxxx .xxx. ..x..", 46, 32, {"x": "746"})
    art.fill("3347", art.rectangle(12, 49, 37, 2))
    art.mirror_left_half()
    for _ in art.repeat_mirrored(48.5):
        art.add_knots("355", "25 27 30 25 32 31 27 32 24 35 30 37")
    art.add_knots("743", "50 44")
    for row, text in enumerate(("HOME", "SWEET", "HOME")):
        draw_text(art, "355" if row == 1 else "930", text, 54 + row * 11)
    for _ in art.repeat_mirrored(48.5):
        art.stamp(ROSEBUD, 27.5, 55, {"r": "356", "p": "743", "g": "3347"})
        art.stamp(ROSEBUD, 27.5, 76, {"r": "356", "p": "743", "g": "3347"})


@define_design(
    "Teatime",
    Collection.SAMPLERS,
    (96, 90),
    "tea teapot kitchen motto china",
    "A blue-and-white teapot with a curl of backstitched steam, over a kitchen motto.",
)
def draw_teatime(art: Canvas) -> None:
    art.fill_line("312", "M66 30 C86 22 86 50 64 52", 3.6)
    art.shade("334 3841", "M30 54 C16 52 20 34 9 27 L16 26 C24 30 22 39 30 38", edge="312")
    art.fill("783", art.ellipse(48.5, 13, 3))
    art.shade("312 334", "M36 24 C38 13 59 13 61 24", edge="312")
    pot = art.shade(
        "3841 Blanc", "M36 25 61 25 C75 34 74 54 60 61 L37 61 C23 54 22 34 36 25", 4, edge="312"
    )
    art.fill("312", (art.rows < 30) & ((art.rows < 28) | (art.columns % 4 != 2)), pot)
    art.fill("783", art.rectangle(35, 24, 27, 1) | art.rectangle(37, 62, 23, 2))
    for _ in art.repeat_mirrored(48.5, 45):
        draw_leaf(art, "312 334", 11, 0, 48, 9, 4)
        draw_leaf(art, "312 334", 11, 1, 125, 8, 3.5)
    for _ in art.repeat_radially(48.5, 45.5, 8):
        art.fill("312", art.ellipse(0, -6.5, 1.8, 3.6))
    art.fill("783", art.ellipse(48.5, 45.5, 2.7))
    art.add_backstitch("334", "M11 23 C5 16 17 14 11 6 M15 22 C11 17 21 15 17 10")
    draw_text(art, "312", "TEATIME", 70)
    for x in range(12, 80, 6):
        art.stamp("x.....x .x...x. ..xxx..", x, 83, {"x": "783"})


@define_design(
    "Little Folk Heart",
    Collection.SAMPLERS,
    (25, 25),
    "heart love small first easy card",
    "A two-colour heart with a flower at its centre. Just the size for a card or a gift tag.",
)
def draw_little_folk_heart(art: Canvas) -> None:
    left_half = """
        ....xxxxx.... ..xxxxxxxxx.. .xxxoooooxxx. .xxoxxxxxoxx. xxoxxxxxxxoxx xxoxxxxxxxxox
        xxoxxxxxxxxxo xxoxxxxxxxxxx xxoxxxxxxxxxo xxoxxxxxxxxoo xxoxxxxxxxxoo .xxoxxxxxooxo
        .xxoxxxxoooox ..xxoxxxxooxo ..xxoxxxxxxoo ...xxoxxxxxoo ....xxoxxxxxo .....xxoxxxxx
        ......xxoxxxx .......xxoxxx ........xxoxx .........xxox ..........xxo ...........xx
        ............x
    """
    art.stamp(left_half, 0, 0, {"x": "321", "o": "3326"})
    art.mirror_left_half()
