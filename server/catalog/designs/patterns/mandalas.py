"""Radially symmetric flowers and tiles."""

from catalog.designs.design import Collection, define_design
from catalog.designs.drawing.canvas import FABRIC, Canvas
from catalog.designs.drawing.motifs import build_petal, draw_frame


@define_design(
    "Lotus Mandala",
    Collection.FLOWERS,
    (91, 91),
    "lotus mandala symmetry calm",
    "Rings of teal, gold and rose petals. Learn one eighth and the rest follows.",
)
def draw_lotus_mandala(art: Canvas) -> None:
    rings = (
        (22.5, 16, 42, 17, "3808 992 964"),
        (0, 14, 44.5, 17, "823 783 743"),
        (22.5, 8, 32, 13, "823 3808 992"),
        (0, 4, 28, 12, "3685 3832 3326"),
        (22.5, 0, 18, 7, "3685 3326 819"),
    )
    for start, base, tip, width, tones in rings:
        edge, outer, inner = tones.split()
        for _ in art.repeat_radially(45.5, 45.5, 8, start):
            art.fill(outer, build_petal(base, tip, width), edge=edge)
            art.fill(inner, build_petal(base, tip - 4, width * 0.55))
    art.fill("743", art.ellipse(45.5, 45.5, 5.6), edge="3685")
    art.fill("783", art.ellipse(45.5, 45.5, 2.7))
    art.mirror_octant()
    for _ in art.repeat_radially(45.5, 45.5, 8):
        art.add_beads("02013", "0 -34")
        art.add_beads("00557", "17 -41")


@define_design(
    "Lisbon Tile",
    Collection.FOLK,
    (77, 77),
    "azulejo portugal tile blue symmetry",
    "Cobalt and saffron, after the azulejos of Portugal. Repeat it for a cushion.",
)
def draw_lisbon_tile(art: Canvas) -> None:
    for thread, radius in (("797", 19), ("725", 16), (FABRIC, 14), ("334", 12)):
        art.fill(thread, art.ellipse(3, 3, radius))
    for angle in (105, 135):
        with art.transform(3, 3, angle):
            art.fill(FABRIC, build_petal(2, 11, 3))
    for _ in art.repeat_radially(38.5, 38.5, 4):
        art.fill(
            "3325", "M0 -33 C4 -27 13 -28 12 -18 L0 0 -12 -18 C-13 -28 -4 -27 0 -33", edge="797"
        )
    with art.transform(38.5, 38.5):
        art.fill("797", build_petal(10, 28, 6))
        art.fill_line("797", "M0 -11 C-2 -20 -9 -24 -8 -17", 1.8)
    with art.transform(38.5, 38.5, -45):
        art.fill("725", build_petal(5, 29, 7), edge="797")
        art.fill("782", build_petal(8, 22, 3))
    art.stamp("..x.. .xxx. xxoxx .xxx. ..x..", 25, 4, {"x": "334", "o": "725"})
    art.fill("797", art.ellipse(38.5, 38.5, 10.5))
    for _ in art.repeat_radially(38.5, 38.5, 8):
        art.fill(FABRIC, art.ellipse(0, -6, 1.6, 3))
    art.fill("725", art.ellipse(38.5, 38.5, 2.8))
    draw_frame(art, FABRIC, 0, 3)
    draw_frame(art, "797", 0, 2)
    art.mirror_octant()
