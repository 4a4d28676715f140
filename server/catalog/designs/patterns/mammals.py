"""Mammals."""

from catalog.designs.design import Collection, define_design
from catalog.designs.drawing.canvas import Canvas
from catalog.designs.drawing.motifs import SPARKLE, draw_sprig
from catalog.designs.drawing.shapes import erode_mask


@define_design(
    "Woodland Fox",
    Collection.ANIMALS,
    (95, 96),
    "fox woodland forest autumn",
    "A red fox sits among the saplings with its brush curled around its paws.",
)
def draw_woodland_fox(art: Canvas) -> None:
    with art.transform(45.5, 0):
        draw_sprig(art, "3346 989", "M-22 80 Q-36 66 -33 42", 3, 10)
        draw_sprig(art, "3346 989", "M22 80 Q36 66 33 42", 3, 10)
    for _ in art.repeat_mirrored(45.5):
        art.fill("919", "M0 50 12 56 C24 64 26 84 16 88 L0 88")
        art.fill("720", "M0 36 12 38 C17 50 15 60 11 70 L10 86 2 86 0 70")
        art.fill("938", "M2 74 7 71 11 74 10 84 12 88 2 88")
        art.fill("739", "M0 38 11 38 Q12 50 7 56 L6 53 0 66")
        art.fill("842", "M0 38 11 38 11 44 0 51")
        ear = art.fill("720", "M5 18 Q11 6 20 3 Q23 14 19 25")
        art.fill("938", art.rows < 9, ear)
        art.fill("739", "M10 18 Q13 12 17 10 Q19 16 17 22")
        head = art.fill("720", "M0 15 Q14 14 19 24 Q21 31 25 35 Q14 43 0 47")
        art.fill("721", "M0 17 Q8 17 10 22 Q3 28 2 40 L0 40", head)
        art.fill("739", "M26 34 Q14 29 8 34 Q4 38 3 43 L0 44 0 48 26 44", head)
        art.stamp(".xxx. xoxxx xxxx. .xx..", 6.5, 27, {"x": "938", "o": "739"})
        art.stamp("xxx xxx xx.", -0.5, 41, {"x": "938"})
    tail = art.shade(
        "919 720 721",
        "M62 68 C82 62 84 90 60 93 C44 95 30 92 20 79 C32 82 38 76 50 79 C62 82 68 76 62 68",
        3,
        edge="919",
    )
    art.fill("739", "M16 76 38 76 34 81 41 83 35 86 40 89 35 94 16 94", tail)
    for _ in art.repeat_mirrored(45.5):
        art.add_backstitch("938", "M6 40 13 39 M6 42 12 43")


@define_design(
    "Midnight Cat",
    Collection.ANIMALS,
    (91, 91),
    "cat moon night stars black",
    "A black cat perches on a golden crescent moon, under a scatter of beaded stars.",
)
def draw_midnight_cat(art: Canvas) -> None:
    moon = art.shade("783 725 744", art.ellipse(44, 42, 38) & ~art.ellipse(55, 31, 33), 3)
    for x, y, radius in ((14, 44, 2.8), (24, 63, 3.5), (38, 72, 2.3), (14, 30, 1.7)):
        art.fill("783", art.ellipse(x, y, radius), moon)
    art.fill_line("310", "M60 61 C70 64 68 74 63 79 C58 85 64 90 69 86", 4, 3)
    art.fill("310", "M43 37 C39 46 42 54 42 61 L40 64 60 65 C70 58 62 44 54 37")
    for _ in art.repeat_mirrored(47.5):
        art.fill("310", "M0 23 4 23 11 15 12 28 C14 36 6 40 0 40")
        art.fill("3688", "M7 24 10 19 10 26")
        art.stamp(".xxx. xxoxx xxoxx .xxx.", 2.5, 27, {"x": "166", "o": "310"})
        art.add_backstitch("414", "M5 34 16 33 M5 35.5 15 37.5")
    art.stamp("xxx .x.", 46, 33, {"x": "3688"})
    art.fill_line("321", "M42.5 40.5 Q48 43 54 39.5", 1.8)
    art.add_beads("00557", "48 43.5 36 12 58 8 84 44 30 22 72 12 86 14")
    art.add_backstitch("413", "M47 53 47 64 M58 52 Q51 54 53 63")
    star = "...x... ...x... ..xxx.. xxxxxxx ..xxx.. ...x... ...x..."
    for x, y in ((68, 26), (77, 17), (62, 14)):
        art.stamp(star, x, y, {"x": "783"})
    art.stamp(SPARKLE, 72, 42, {"x": "725"})


@define_design(
    "Blue Whale",
    Collection.ANIMALS,
    (104, 84),
    "whale sea ocean nursery",
    "A gentle whale blows a fountain over curling waves. A lovely gift for a nursery.",
)
def draw_blue_whale(art: Canvas) -> None:
    for path in ("M30 27 Q29 8 20 12", "M31 27 Q33 4 42 10", "M30.5 26 30.5 8"):
        art.fill_line("598", path, 1, 3.5)
    art.add_knots("807", "15 16 17 20 47 14 45 18 25 5 36 3")
    whale = art.shade(
        "803 322 3755",
        "M6 48 C6 30 24 27 40 30 C58 33 66 48 76 44 Q81 41 81 33 Q70 30 69 18 Q80 19 84 26 "
        "Q89 18 100 19 Q98 30 88 33 C90 56 68 70 42 69 C22 69 6 62 6 48",
        3,
    )
    art.fill("775", "M4 50 Q20 56 36 53 Q52 66 72 60 L66 74 4 74", whale & erode_mask(whale))
    art.add_backstitch("3755", "M11 56 Q22 61 38 59 M18 61 Q28 65 42 63")
    art.add_backstitch("803", "M7 50 Q22 57 33 52")
    art.shade("803 322", "M40 53 Q42 66 57 68 Q55 58 49 52")
    art.stamp(".xx. xoxx xxxx .xx.", 29, 44, {"x": "939", "o": "775"})
    art.fill("3688", art.ellipse(37, 50, 2.4, 1.6))
    art.add_knots("775", "44 37 49 39 46 42 53 42 51 45 57 45")
    art.add_outline("803", whale, bevel=True)
    wave = "....xxxx.... ..xxxxxxx... .xxxx...x... xxxxx....... xxxxxx.....x xxxxxxxxxxxx"
    for x in range(4, 100, 12):
        art.stamp(wave, x, 73, {"x": "807"})
    art.fill("598", art.rectangle(4, 80, 96, 2))


@define_design(
    "Moon-gazing Hare",
    Collection.SEASONS,
    (93, 93),
    "hare rabbit spring moon meadow",
    "A March hare lifts its nose to the full moon, knee-deep in meadow flowers.",
)
def draw_moon_gazing_hare(art: Canvas) -> None:
    sky = art.fill_gradient("336 312 931", art.ellipse(46.5, 46.5, 46.4), 0, 90)
    art.shade("3822 746", art.ellipse(70, 24, 10), 3)
    art.fill("3822", art.ellipse(67, 21, 2.4) | art.ellipse(73, 26, 1.8))
    art.fill("501", "M0 72 Q30 62 56 72 Q76 66 93 70 L93 93 0 93", sky)
    art.fill("746", art.ellipse(22, 72, 4))
    art.shade("434 435", "M43 33 Q34 19 19 19 Q24 33 40 38")
    hare = art.shade(
        "434 436 437",
        "M40 44 C26 48 20 64 26 78 L59 78 Q59 75 54 74 L54 62 C59 55 56 48 54 43 Q60 "
        "38 60 30 C54 27 44 29 40 35 Q26 29 12 35 Q24 44 39 41",
    )
    art.fill("739", "M61 33 Q54 40 50 42 Q48 52 53 62 L62 62", hare)
    art.fill("3778", "M18 35.5 Q28 33 38 38 Q27 40 18 35.5")
    art.fill_line("434", "M33 58 C44 56 46 68 40 74 L47 75 M49 63 49 77", 1.2)
    art.stamp(".xx. xxox xxxx .xx.", 48, 32, {"x": "938", "o": "746"})
    art.stamp("xx .x", 58, 30, {"x": "938"})
    art.fill("500", "M0 80 Q46 75 93 80 L93 93 0 93", sky)
    for x, y in ((12, 60), (68, 62), (79, 56), (75, 70), (32, 83), (47, 86), (62, 82)):
        art.add_backstitch("503", f"M{x + 0.5} {y + 2} {x + 0.5} {y + 7} {x + 2.5} {y + 5}")
        art.stamp("..x.. .xxx. xxoxx .xxx. ..x..", x - 2, y - 2, {"x": "746", "o": "3822"})
    art.add_knots("746", "30 9 42 6 40 17 48 13 8 44 16 50 84 42 72 46 20 14")
