"""Large landscapes with a cross in every cell."""

import numpy as np

from catalog.designs.design import Collection, define_design
from catalog.designs.drawing.canvas import Canvas
from catalog.designs.drawing.geometry import sample_path
from catalog.designs.drawing.motifs import (
    draw_fir,
)
from catalog.designs.drawing.shapes import shift_mask


@define_design(
    "Lake at Dusk",
    Collection.LANDSCAPES,
    (160, 160),
    "lake mountains sunset canoe forest",
    "The sun slips behind violet peaks while a canoe heads home. Full coverage.",
)
def draw_lake_at_dusk(art: Canvas) -> None:
    art.fill_gradient("3835 3687 3712 3341 3825 3855", art.rows < 100, -6, 72)
    art.fill("3823", art.ellipse(88, 58, 15), edge="745")
    for thread, path in (
        ("3341", "M14 22 52 22 M26 19 42 19 M104 15 140 15 M116 12 130 12"),
        ("745", "M112 40 148 40 M122 37 136 37 M52 40 68 40"),
    ):
        art.fill_line(thread, path, 3)
    peaks = art.fill(
        "209",
        "M0 62 12 52 20 56 40 34 52 48 58 50 74 68 88 73 104 62 112 60 "
        "128 44 142 58 150 54 160 62 160 100 0 100",
    )
    art.fill(
        "3746",
        "M40 34 42 48 36 58 44 70 38 90 0 90 0 62 12 52 20 56 M128 44 142 "
        "58 150 54 160 62 160 90 134 90 126 70 131 58",
        peaks,
    )
    snow = art.fill(
        "225",
        "M26 30 54 30 54 50 49 48 47 54 42 48 37 53 35 47 28 50 M116 40 "
        "140 40 138 55 133 53 129 58 125 52 119 55",
        peaks & art.select("209"),
    )
    art.fill(
        "210",
        "M26 30 44 30 42 48 37 53 35 47 28 50 M126 40 140 40 138 55 133 53 129 58",
        peaks & ~snow,
    )
    art.fill(
        "333", "M0 74 Q14 66 28 75 L46 80 Q62 80 80 90 Q100 88 116 78 Q136 70 160 80 L160 100 0 100"
    )
    art.fill("336", "M0 88 Q30 86 70 97 L100 97 Q130 88 160 90 L160 100 0 100")
    for x in (*range(2, 58, 5), *range(112, 160, 5)):
        draw_fir(art, "336", x, 97, 8 + abs(x - 85) // 9 + x % 3)
    lake = art.fill_gradient("3825 3341 3712 3687 3835 3746 333", art.rows >= 100, 98, 162)
    for index, y in enumerate(range(100, 120, 2)):
        reach = 72 - index * 6 + index % 2 * 7
        art.fill(
            "333" if y < 108 else "3746",
            art.rectangle(0, y, reach, 2) | art.rectangle(170 - reach, y, reach, 2),
            lake,
        )
    for index, half_width in enumerate((13, 10, 14, 8, 11, 6, 8, 4, 5, 2)):
        art.fill(
            "3823" if index < 5 else "3855",
            art.rectangle(
                87 + index % 2 * 2 - half_width, 102 + index * 4, half_width * 2, 2 - index // 6
            ),
        )
    art.fill(
        "939",
        "M46 123 Q60 128 75 123 Q73 130 68 130 L53 130 Q48 130 46 123 M57 127 58 119 62 119 63 127",
    )
    art.fill("939", art.ellipse(60, 116, 1.9) | art.stroke("M62 121 66 121 M67 118 63 133", 1.2))
    art.fill("939", "M0 142 Q24 140 48 153 L70 160 0 160 M160 146 Q134 146 108 160 L160 160")
    for x, y, height in (
        (8, 148, 80),
        (25, 150, 54),
        (38, 155, 28),
        (151, 152, 66),
        (135, 156, 38),
    ):
        draw_fir(art, "939", x, y, height)
    for x, y in ((70, 24), (80, 29), (88, 22)):
        art.stamp("xx...xx ..x.x.. ...x...", x, y, {"x": "333"})


@define_design(
    "Northern Lights",
    Collection.LANDSCAPES,
    (150, 150),
    "aurora cabin snow night winter",
    "Green curtains of aurora above a red cabin in the snow. Full coverage, with two blends.",
)
def draw_northern_lights(art: Canvas) -> None:
    art.fill_gradient("939 336 311", art.rows >= 0, 0, 110)
    rays = np.take((0, 2, 5, 3, 0, 1, 6, 9, 4, 1, 3, 7, 2), art.columns // 2, mode="wrap")
    for baseline, slope, phase, scale in ((34, -0.1, 2.4, 0.6), (78, -0.2, 0, 1)):
        height = baseline + slope * art.columns + 9 * np.sin(art.columns / 17 + phase) - art.rows
        for thread, reach in (
            ("336+552", 29),
            ("3808", 22),
            ("3812", 15),
            ("958", 9),
            ("958+955", 5),
            ("955", 2),
        ):
            art.fill(thread, (height >= 0) & (height < scale * (reach + rays * reach / 18)))
    peaks = art.fill(
        "932", "M0 92 22 74 36 86 46 82 62 96 84 84 108 62 124 80 134 76 150 90 150 120 0 120"
    )
    art.fill(
        "312",
        "M22 74 20 86 27 94 22 112 70 112 62 96 46 82 36 86 M108 62 105 76 112 "
        "86 104 98 110 114 150 114 150 90 134 76 124 80",
        peaks,
    )
    art.fill("3753", "M22 74 20 86 16 83 10 86 M108 62 105 76 101 74 98 80 95 77 88 81", peaks)
    for x in range(0, 152, 5):
        draw_fir(art, "336", x, 116, 13 + x * 7 % 8)
    art.fill("932", "M0 112 Q40 108 80 114 Q120 116 150 110 L150 150 0 150")
    art.fill("3753", "M0 124 Q50 112 100 122 Q130 128 150 122 L150 150 0 150")
    art.fill("932", "M0 140 Q30 134 64 144 Q30 141 0 147 M150 134 Q120 134 96 146 Q124 140 150 143")
    art.fill("745", "M59 129 66 129 76 143 58 143")
    wall = art.fill("347", "M50 129 50 112 63 100 76 112 76 129")
    wall |= art.fill("815", art.rectangle(76, 112, 21, 17))
    art.fill("815", (art.rows % 4 == 0) & (art.columns < 76), wall)
    art.fill("939", art.rectangle(82, 94, 4, 8))
    art.shade("932 Blanc", "M63 98 87 99 101 114 77 114")
    art.fill_line("Blanc", "M48 113 63 99 77 113", 2.6)
    art.fill("725", art.rectangle(60, 118, 6, 11), edge="939")
    for x, y in ((79, 118), (89, 118), (60, 108)):
        art.stamp("xxoxx xxoxx ooooo xxoxx xxoxx", x, y, {"x": "725", "o": "939"})
    for x, y, height in ((28, 134, 36), (10, 144, 56), (120, 132, 32), (138, 142, 54)):
        draw_fir(art, "939 3808", x, y, height)
    art.add_knots(
        "Blanc", "8 6 30 5 52 9 66 4 140 30 130 62 144 68 74 74 88 68 56 78 8 44 118 66 96 5 142 6"
    )


@define_design(
    "Lighthouse Point",
    Collection.LANDSCAPES,
    (150, 150),
    "lighthouse sea coast sailing summer",
    "A striped lighthouse, a keeper's cottage and a sail on a breezy sea. Full coverage.",
)
def draw_lighthouse_point(art: Canvas) -> None:
    art.fill_gradient("334 3755 3325 775 745", art.rows >= 0, -8, 102)
    for x, y, scale in ((26, 34, 1.2), (134, 52, 0.8), (54, 66, 0.7)):
        with art.transform(x, y, scale=scale):
            cloud = art.ellipse(0, -5, 9) | art.ellipse(-11, -1, 7) | art.ellipse(11, -2, 7)
            art.shade(
                "775 Blanc", (cloud | art.ellipse(0, 2, 25, 4)) & art.rectangle(-30, -20, 60, 24)
            )
    art.fill_gradient("807 3760 3842 311", art.rows >= 96, 92, 156)
    for index, y in enumerate(range(102, 150, 6)):
        for x in range(index * 11 % 24 - 12, 150, 26):
            art.fill_line(
                "3325" if y < 118 else "807",
                f"M{x} {y} Q{x + 4} {y} {x + 6} {y - 2} Q{x + 8} {y} {x + 12} {y}",
                1.1,
            )
    cliff = art.fill("611", "M150 88 86 90 74 96 71 108 63 114 58 128 80 134 110 138 150 142")
    art.fill(
        "841",
        "M74 96 86 96 82 110 72 116 66 128 58 128 63 114 71 108 M96 98 108 100 102 "
        "116 92 126 93 110 M122 102 134 102 128 120 118 128",
        cliff,
    )
    art.fill(
        "838",
        "M88 98 92 98 89 114 84 134 76 133 84 114 M112 102 118 102 112 126 114 139 100 "
        "137 107 120 M140 102 150 102 150 142 128 140 138 122",
        cliff,
    )
    for foam_x, foam_y, _ in sample_path("M55 128 Q90 139 152 142", 17):
        art.shade("3325 Blanc", art.ellipse(foam_x, foam_y + round(foam_x) % 3, 5, 2.6), depth=1)
    art.shade(
        "3346 3347 471",
        "M72 98 Q78 85 100 84 L152 84 152 105 Q134 107 120 102 Q106 104 94 98 Q82 97 72 98",
        3,
    )
    art.shade("415 Blanc", art.rectangle(110, 76, 30, 14))
    art.fill("930", art.rectangle(131, 62, 4, 8))
    art.shade("815 347", "M108 67 137 67 143 77 108 77")
    for x in (118, 131):
        art.stamp("xx.xx xx.xx ..... xx.xx xx.xx", x, 80, {"x": "930"})
    tower = art.fill("Blanc", "M93 35 107 35 112 91 88 91")
    stripes = art.fill("347", (art.rows - 35) // 10 % 2 == 1, tower)
    shadow = art.fill("415", ~shift_mask(tower, -5, 0), tower)
    art.fill("815", shadow & stripes)
    art.fill("725", art.rectangle(95, 22, 10, 10), edge="930")
    art.fill("745", art.ellipse(100, 26, 2.6))
    art.shade("815 347", "M91 22 Q94 15 100 13 Q106 15 109 22")
    art.fill(
        "930",
        art.rectangle(89, 33, 22, 3) | art.rectangle(99, 10, 2, 4) | art.rectangle(98, 83, 4, 8),
    )
    art.fill("930", art.rectangle(98, 58, 3, 5) | art.rectangle(98, 39, 3, 4))
    art.add_backstitch(
        "930", "M89 33 89 29 111 29 111 33 M92 29 92 33 M108 29 108 33 M98 22 98 33 M102 22 102 33"
    )
    art.shade("415 Blanc", "M30 80 Q41 94 43 108 L30 108 M28 85 28 108 16 108")
    art.fill("347", "M14 110 45 110 40 116 19 116")
    art.add_backstitch("930", "M29 110 29 78")
    for x, y in ((58, 22), (70, 32), (124, 20)):
        art.stamp(".xx...xx. x..x.x..x ....x....", x, y, {"x": "Blanc"})
