"""Small landscapes and townscapes."""

import numpy as np

from catalog.designs.design import Collection, define_design
from catalog.designs.drawing.canvas import FABRIC, Canvas
from catalog.designs.drawing.motifs import (
    draw_fir,
    draw_leaf,
)
from catalog.designs.drawing.shapes import shift_mask


@define_design(
    "Fuji Sunrise",
    Collection.LANDSCAPES,
    (97, 97),
    "japan mountain fuji sun torii blossom",
    "A red sun rises behind Mount Fuji, with a torii gate standing in the lake.",
)
def draw_fuji_sunrise(art: Canvas) -> None:
    sky = art.fill_gradient("3824 948 3855", art.ellipse(48.5, 48.5, 48.4), 0, 72)
    art.fill("350", art.ellipse(64, 29, 15))
    mountain = art.fill("322", "M0 68 Q28 54 39 29 L45 30 50 28 Q62 54 97 68", sky)
    shadow = art.fill("312", "M47 28 Q48 50 62 68 L97 68 60 28", mountain)
    snow = art.fill(
        "Blanc", "M26 26 64 26 62 46 55 42 54 49 48 43 44 50 41 43 35 48 35 42 26 46", mountain
    )
    art.fill("3325", snow & shadow)
    art.fill("Blanc", art.stroke("M4 42 22 42 M12 39 19 39 M68 46 90 46 M74 43 82 43", 3), sky)
    art.fill("336", "M0 62 Q14 60 32 67 L64 67 Q84 60 97 63 L97 70 0 70", sky)
    art.fill_gradient("3325 322 312", sky & (art.rows >= 70), 70, 100)
    art.fill(
        "Blanc",
        art.stroke("M54 73.5 74 73.5 M60 76.5 70 76.5 M48 84.5 58 84.5 M64 87.5 70 87.5", 1),
        sky,
    )
    for _ in art.repeat_mirrored(32):
        art.fill("347", "M5 65 7 65 8 85 5 85 M0 69 10 69 10 71 0 71 M0 65 1 65 1 69 0 69")
        art.fill("347", art.rectangle(0, 64, 10, 2))
        art.fill("939", "M0 62 8 62 13 60 12 64 0 64 M4 83 9 83 9 86 4 86")
    for x, y in ((24, 20), (34, 14)):
        art.stamp("xx...xx ..x.x.. ...x...", x, y, {"x": "336"})


def _draw_saguaro(art: Canvas) -> None:
    cactus = art.stroke("M0 0 0 -44", 7) | art.stroke(
        "M0 -16 Q-10 -15 -10 -22 L-10 -31 M0 -22 Q10 -21 10 -28 L10 -37", 5
    )
    art.shade("500 501 502", cactus, 3)


@define_design(
    "Desert Sun",
    Collection.LANDSCAPES,
    (80, 100),
    "desert cactus sun arch modern boho",
    "Saguaros and sandstone buttes in an arch of terracotta and ochre.",
)
def draw_desert_sun(art: Canvas) -> None:
    arch = art.fill("3778", art.ellipse(40, 40, 40) | art.rectangle(0, 40, 80, 60))
    for thread, radius in (("758", 40), ("3825", 31), ("3855", 22), ("746", 13)):
        art.fill(thread, art.ellipse(42, 48, radius), arch)
    buttes = art.fill(
        "356",
        "M0 50 4 48 5 38 16 38 18 50 28 58 50 60 56 54 57 42 60 42 61 49 "
        "63 49 64 36 74 36 75 50 80 54 80 72 0 72",
    )
    art.fill("355", "M12 38 12 52 18 66 40 66 18 38 M70 36 70 52 66 68 80 68 80 36", buttes)
    for thread, ridge in (
        ("977", "M0 66 Q24 60 48 67 Q66 70 80 64"),
        ("921", "M0 78 Q20 80 42 74 Q64 70 80 77"),
        ("355", "M0 86 Q24 82 48 89 Q66 92 80 87"),
    ):
        art.fill(thread, f"{ridge} L80 100 0 100")
    for x, y, scale in ((21.5, 92, 0.95), (62, 81, 0.5)):
        with art.transform(x, y, scale=scale):
            _draw_saguaro(art)
    for angle in (-70, -35, 70, 35, 0):
        draw_leaf(art, "501 502", 50, 97, angle, 10, 3)


@define_design(
    "Provence Fields",
    Collection.LANDSCAPES,
    (110, 110),
    "lavender provence france farmhouse summer",
    "Rows of lavender run up to a farmhouse and its cypresses. Full coverage.",
)
def draw_provence_fields(art: Canvas) -> None:
    art.fill_gradient("3755 3841 948 3855", art.rows >= 0, -4, 50)
    art.fill(
        "746",
        art.stroke("M62 14.5 92 14.5 M70 11.5 82 11.5 M8 10.5 26 10.5", 3),
    )
    art.fill("3821", art.ellipse(26, 30, 9))
    art.fill("794", "M0 40 Q14 32 34 41 Q60 28 84 36 Q100 32 110 36 L110 60 0 60")
    art.fill("3364", "M0 48 Q24 42 50 49 Q84 42 110 47 L110 60 0 60")
    art.fill("3821", "M0 53 Q40 48 110 54 L110 60 0 60")
    field = art.fill("3362", art.rows >= 58)
    for side in (-6, 6, -5, 5, -4, 4, -3, 3, -2, 2, -1, 1, 0):
        for depth in np.geomspace(0.2, 1.1, 11):
            x, y, radius = 52 + side * 35 * depth, 48 + 60 * depth, 13 * depth
            art.fill("3837", art.ellipse(x, y, radius, radius * 0.7), field)
            for angle in range(-75, 76, 25):
                with art.transform(x, y + 3 * depth, angle, depth):
                    art.fill("208", art.stroke("M0 -5 0 -11", 3), field)
                    art.fill("210" if angle < 30 else "209", art.stroke("M0 -10 0 -13", 2.2), field)
    art.shade("437 948", art.rectangle(66, 42, 18, 15) | art.rectangle(84, 48, 11, 9), 3)
    art.shade("355 356", "M67 36 83 36 86 43 64 43 M84 44 95 44 97 49 84 49")
    art.stamp("xx...xx...xx xx...xx...xx xx...xx...xx", 69, 45, {"x": "312"})
    art.fill("312", art.rectangle(73, 51, 4, 6) | art.rectangle(88, 51, 3, 3))
    for x, length in ((60, 28), (53, 19), (101, 24)):
        draw_leaf(art, "935 3362", x, 59, 0, length, 5.5)


@define_design(
    "Canal Houses",
    Collection.LANDSCAPES,
    (101, 86),
    "amsterdam houses city canal street",
    "Five gabled houses lean over an Amsterdam canal. Stitch one house at a time.",
)
def draw_canal_houses(art: Canvas) -> None:
    stepped = "M0 -12 2.5 -12 2.5 -8 5.5 -8 5.5 -4 7.5 -4 7.5 0 9.5 0"
    bell = "M0 -13 Q5 -13 5 -7 Q5 -1 9.5 0"
    pointed = "M0 -13 9.5 0"
    houses = (
        (stepped, 28, "3830", "311"),
        (bell, 18, "311", "347"),
        (pointed, 27, "3820", "501"),
        (stepped, 17, "501", "3820"),
        (bell, 26, "3778", "311"),
    )
    for index, (gable, top, wall, door) in enumerate(houses):
        left = 3 + index * 19
        with art.transform(left + 9.5, top):
            half = art.path(f"{gable} L9.5 {70 - top} 0 {70 - top}")
        house = half | np.roll(np.fliplr(half), 2 * left + 19 - art.width, axis=1)
        art.fill(wall, house)
        art.fill("739", art.rows == 57, house)
        art.fill("645", ~shift_mask(house, 0, 1), house)
        art.stamp(".x. xxx xxx xxx", left + 8, top - 6, {"x": "739"})
        for y in range(49, top, -9):
            for x in (left + 2, left + 8, left + 14):
                art.fill("743" if (x + y) % 4 == 0 else "3841", art.rectangle(x, y, 3, 6))
                art.add_backstitch(
                    wall, f"M{x} {y + 3} {x + 3} {y + 3} M{x + 1.5} {y} {x + 1.5} {y + 6}"
                )
        art.fill(door, art.rectangle(left + 3, 61, 4, 9), edge="739")
        art.fill("3841", art.rectangle(left + 11, 61, 5, 5), edge="739")
        for row, inset in enumerate((1, 3, 6)):
            art.fill(wall, art.rectangle(left + inset, 75 + row * 3, 19 - 2 * inset, 1))
    reflections = ~art.select(FABRIC) & (art.rows > 73)
    art.fill("598", art.rectangle(0, 73, 101, 11) & ~reflections)
    art.fill("645", art.rectangle(0, 70, 101, 3))


@define_design(
    "Balloon Ride",
    Collection.LANDSCAPES,
    (97, 101),
    "balloon sky hills clouds travel nursery",
    "A striped hot-air balloon drifts over patchwork hills on backstitched ropes.",
)
def draw_balloon_ride(art: Canvas) -> None:
    sky = art.fill_gradient("3766 828 3855", art.ellipse(48.5, 52.5, 47.4), 10, 96)
    for x, y in ((17.5, 56), (76.5, 38)):
        art.fill(
            "746",
            (art.ellipse(x, y - 2, 6) | art.ellipse(x, y + 2, 14, 4)) & (art.rows < y + 4),
            sky,
        )
    for thread, ridge in (
        ("503", "M0 76 Q20 66 44 80 Q72 68 97 76"),
        ("471", "M0 80 Q30 76 60 88 L97 90"),
        ("3347", "M0 100 Q44 92 60 85 Q80 78 97 82"),
    ):
        art.fill(thread, f"{ridge} L97 101 0 101", sky)
    for tree in ((25, 86, 12), (31, 89, 10), (68, 89, 13)):
        draw_fir(art, "561", *tree)
    for x, y, scale, stripes in (
        (45.5, 32, 0.92, "350 3855 3810 3855 350"),
        (79.5, 54, 0.3, "3810 3855 350"),
    ):
        with art.transform(x, y, scale=scale):
            threads = stripes.split()
            for thread, radius in zip(threads, np.linspace(24, 5, len(threads)), strict=True):
                wide, neck = radius * 1.45, radius / 4
                art.fill(
                    thread,
                    f"M0 -25 C{wide} -25 {wide} 8 {neck} 28 L{-neck} 28 "
                    f"C{-wide} 8 {-wide} -25 0 -25",
                )
            art.fill("311", art.rectangle(-6.5, 26, 13, 3))
            basket = art.fill("436", "M-5.5 37 5.5 37 4.5 45 -4.5 45")
            art.fill("433", art.checkerboard | art.rectangle(-6, 37, 12, 2), basket)
            art.add_backstitch("433", "M-6 29 -5 37 M6 29 5 37 M0 29 0 37")
