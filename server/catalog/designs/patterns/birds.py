"""Birds."""

from catalog.designs.design import Collection, define_design
from catalog.designs.drawing.canvas import Canvas
from catalog.designs.drawing.motifs import SPARKLE, draw_berries, draw_sprig


@define_design(
    "Winter Robin",
    Collection.ANIMALS,
    (100, 92),
    "bird robin holly christmas winter",
    "A round robin on a branch of holly, with French knot snow and backstitched feathers.",
)
def draw_winter_robin(art: Canvas) -> None:
    art.shade("898 434", art.stroke("M8 73 Q35 66 56 69 Q75 71 92 62", 4, 2), depth=1)
    for x, y, angle in (
        (22, 71, -62),
        (22, 72, -128),
        (24, 73, 140),
        (78, 68, 35),
        (78, 69, 118),
        (76, 70, -150),
    ):
        with art.transform(x, y, angle, flip=angle < 0):
            half = "M0 0 Q1 -3 5 -4 Q2 -7 6 -9 Q2 -11 4.5 -14.5 Q1 -15 0 -20"
            art.fill("561", half)
            with art.transform(0, 0, flip=True):
                art.fill("320", half)
            art.add_backstitch("164", "M0 -6 0 -15")
    draw_berries(
        art, "815 321 352", 2.9, (20, 70), (25, 69), (23, 75), (75, 70), (80, 68), (79, 74)
    )
    art.fill_line("898", "M49.5 57 49.5 66 M57.5 56 57.5 67 M46 66.5 53 66.5 M55 67.5 61 67.5")
    art.shade("898 433 434", "M38 38 L16 24 Q12 25 11 30 L31 49")
    body = art.shade(
        "433 434 435",
        "M29 42 C38 36 43 31 46 22 C50 8 70 8 74 21 C75 27 79 33 77 43 "
        "C74 55 63 61 52 60 C41 59 33 53 29 42",
        3,
    )
    art.fill("841", "M28 47 Q48 48 54 32 L80 32 80 64 28 64", body)
    art.fill("543", art.ellipse(58, 48, 15, 9.5), body)
    art.fill("927", "M71 15 C60 13 55 22 53 31 Q52 44 60 48 L80 40", body)
    breast = art.fill("720", "M73 15 C63 13 58 22 56 31 Q54 45 66 49 Q73 51 80 46 L80 15", body)
    art.fill("721", art.ellipse(68, 31, 9, 14), breast)
    art.fill("3854", art.ellipse(70, 34, 4, 6.5), breast)
    wing = art.shade("898 433 434", "M24 49 Q34 37 44 31 C53 27 57 38 50 45 Q41 52 24 49")
    art.fill("435", "M39 36 Q48 27 52 34 Q51 41 39 39", wing)
    art.add_backstitch("841", "M30 47 Q40 46 47 42 M33 43 Q38 43 42 41 M15 29 28 39")
    art.fill("310", "M73 20 82 22.5 73 25")
    art.stamp(".xx. xxox xxxx .xx.", 65, 19, {"x": "310", "o": "543"})
    art.add_knots(
        "927", "20 14 30 22 36 10 86 12 90 32 84 44 12 46 22 56 46 80 56 84 38 86 78 7 7 18"
    )


@define_design(
    "Kingfisher",
    Collection.ANIMALS,
    (96, 104),
    "bird river reeds blue",
    "A flash of turquoise and copper among the bulrushes, with a blended thread on the wing.",
)
def draw_kingfisher(art: Canvas) -> None:
    art.fill("3841", art.ellipse(47, 50, 40))
    art.fill("3755", art.rows > 73, art.ellipse(47, 50, 40))
    for path in (
        "M74 84 Q72 60 84 44",
        "M72 86 Q70 70 62 58",
        "M18 78 Q18 58 9 46",
        "M77 82 Q80 68 89 62",
    ):
        art.fill_line("3347", path, 3, 0.9)
    art.fill_line("3346", "M73.5 85 73.5 38 M20.5 80 20.5 26", 1)
    art.shade("898 434", art.stroke("M73.5 45 73.5 57 M20.5 33 20.5 45", 4.4), depth=1)
    art.shade("898 434", art.stroke("M10 78 Q40 70 68 74", 4.5, 3), depth=1)
    art.shade("311 3765", "M33 62 L27 86 Q31 89 35 87 L43 66")
    body = art.shade("920 922", "M38 31 C30 42 30 58 35 68 C50 73 62 60 61 44 Q61 36 58 30", 3)
    art.fill("3854", art.ellipse(54, 47, 4.5, 9), body)
    wing = art.shade(
        "311 3765 3844", "M39 34 C29 42 26 60 26 76 C38 70 51 57 49 43 Q47 35 39 34", 3
    )
    art.fill("3765+3844", art.ellipse(40, 46, 6, 8), wing)
    art.add_backstitch("311", "M30 69 Q33 62 34 56 M35 65 Q38 60 39 56 M40 61 44 54")
    head = art.shade(
        "311 3765 3844", "M36 34 C33 22 40 13 50 13 C57 13 62 18 63 23 L60 34 Q48 40 36 34"
    )
    art.fill("922", "M42 24 Q52 21 62 22 L62 25 Q52 29 42 29", head)
    art.fill("Blanc", "M36 28 43 25 45 31 38 34 M53 33 Q57 29 63 28 L61 36 55 37")
    art.fill("3799", "M60 21 Q72 22 87 29 Q72 30 60 28")
    art.fill_line("920", "M61 27.5 72 28.5")
    art.stamp(".xx. xxox xxxx .xx.", 53, 21, {"x": "3799", "o": "Blanc"})
    art.fill_line("350", "M46 68 47 73 M51 67 52 73", 1.8)
    art.add_knots("3841", "41 20 45 17 46 20 50 16 51 19 55 18 38 42 43 42 41 46 45 47 36 48 40 51")
    art.add_backstitch("Blanc", "M42 80 56 80 M48 83 63 83 M40 86 50 86")


@define_design(
    "Moonlit Barn Owl",
    Collection.ANIMALS,
    (97, 97),
    "bird owl night moon stars",
    "A barn owl keeps watch under a crescent moon. Fills a hoop beautifully.",
)
def draw_moonlit_barn_owl(art: Canvas) -> None:
    sky = art.fill_gradient("939 336 312", art.ellipse(48.5, 48.5, 48.4), 10, 100)
    art.fill("434", art.stroke("M0 80 Q48 74 97 80", 4), sky)
    art.shade("434 977", "M41 72 42 89 48.5 91 55 89 56 72")
    art.fill("739", art.ellipse(48.5, 55, 17, 21))
    art.fill("3865", art.ellipse(48.5, 53, 10, 18))
    wing = art.shade("434 977 3827", "M35 36 C23 44 24 66 34 82 C41 68 42 50 35 36")
    art.fill("414", "M26 44 35 38 38 51 26 57", wing)
    art.fill("977", art.ellipse(48.5, 28, 18, 17))
    art.fill("3827", art.ellipse(48.5, 17, 9, 4))
    art.fill("3865", "M49 22 C42 13 32 19 34 30 Q36 40 49 45", edge="434")
    art.fill("739", "M37 28 Q41 22 46 28 L48 35 41 33")
    art.stamp(".xxx. xxoxx xxxxx xxxxx .xxx.", 39, 26, {"x": "3371", "o": "3865"})
    art.stamp("xx xx xx .x .x", 47, 33, {"x": "977"})
    art.stamp("xxxxx xxxxx x.x.x x.x.x", 41, 74, {"x": "3827"})
    draw_sprig(art, "3814 993", "M19 77 Q13 68 14 56", 2, 8)
    art.mirror_left_half()
    art.fill("744", art.ellipse(77, 28, 8) & ~art.ellipse(73, 25, 7))
    for x, y in ((18, 26), (27, 13), (8, 40), (86, 42), (66, 9)):
        art.stamp(SPARKLE, x, y, {"x": "744"})
    art.add_knots("744", "21 38 13 31 38 7 57 6 76 44 25 22 22 50 91 51")
    for _ in art.repeat_mirrored(48.5):
        art.add_knots("434", "3 50 6 55 2 59 6 63 3 68")
        art.add_knots("3865", "15 44 18 48 14 50 17 53")
        art.add_backstitch("434", "M18 58 Q18 66 16 72 M14 56 13 68")


@define_design(
    "Cliff-top Puffin",
    Collection.ANIMALS,
    (88, 96),
    "bird puffin sea coast",
    "A bright-billed puffin among the sea pinks, in bold blocks of colour.",
)
def draw_cliff_top_puffin(art: Canvas) -> None:
    sky = art.fill("828", art.ellipse(44, 48, 41))
    art.fill_gradient("598 807", sky & (art.rows > 56), 57, 78)
    art.fill("Blanc", art.stroke("M10 38.5 24 38.5 M15 35.5 20 35.5 M66 46.5 79 46.5", 3), sky)
    art.fill("3347", "M0 74 Q30 70 50 75 Q70 78 88 72 L88 96 0 96", sky)
    art.fill("3346", "M0 80 Q40 86 88 79 L88 96 0 96", sky)
    art.fill("721", "M37 68 40 68 40 76 45 80 34 80 37 76 M46 68 49 68 49 75 56 79 45 79")
    body = art.fill(
        "939",
        "M35 22 C35 6 56 5 58 20 L56 33 C65 44 60 68 45 71 Q34 72 20 70 Q25 62 25 52 Q26 40 34 32",
    )
    belly = art.fill("415", "M44 38 Q52 39 58 36 L64 50 58 74 32 74 Q46 58 44 38", body)
    art.fill("Blanc", art.ellipse(53, 51, 9, 16), belly)
    art.fill("930", "M34 39 Q41 38 40 49 Q37 61 27 66 Q31 56 31 48", body)
    art.shade("415 Blanc", "M39 20 Q46 12 56 15 L56 30 Q44 34 39 20")
    bill = art.fill("350", "M55 13 Q66 14 71 25 Q66 32 55 31")
    art.fill("725", art.ellipse(53, 22, 10, 13), bill)
    art.fill("930", art.ellipse(53, 22, 7.5, 11), bill)
    art.fill("725", art.stroke("M55.5 14 55.5 30", 1) | art.ellipse(54, 25, 1.7))
    art.stamp("..x. .xx. xxxx .xx.", 47, 18, {"x": "939"})
    art.add_backstitch("939", "M56 25 70 25 M47 20.5 42 22")
    for x, y in ((13, 62), (19, 58), (66, 63), (73, 59), (62, 70)):
        art.add_backstitch("3346", f"M{x} {y + 3} {x + 1} 76")
        art.shade("3731 3326", art.ellipse(x + 0.5, y + 0.5, 2.8), depth=1)
