"""A serif sampler alphabet, nine cells high."""

from catalog.designs.drawing.canvas import Canvas

GLYPHS = {
    "A": (
        "....x.... ...xxx... ...xxx... ..x..xx.. ..x..xx.. .xxxxxxx. .x....xx. .x....xx. xxx..xxxx"
    ),
    "B": "xxxxxx.. .xx..xx. .xx..xx. .xx..xx. .xxxxx.. .xx...xx .xx...xx .xx...xx xxxxxxx.",
    "C": "..xxxx.x .xx...xx xx.....x xx...... xx...... xx...... xx.....x .xx...xx ..xxxxx.",
    "D": "xxxxxx.. .xx..xx. .xx...xx .xx...xx .xx...xx .xx...xx .xx...xx .xx..xx. xxxxxx..",
    "E": "xxxxxxxx .xx....x .xx..... .xx..x.. .xxxxx.. .xx..x.. .xx..... .xx....x xxxxxxxx",
    "F": "xxxxxxxx .xx....x .xx..... .xx..x.. .xxxxx.. .xx..x.. .xx..... .xx..... xxxx....",
    "G": (
        "..xxxx.x. .xx...xx. xx.....x. xx....... xx...xxxx xx....xx. xx....xx. .xx...xx. ..xxxx.x."
    ),
    "H": (
        "xxxx.xxxx .xx...xx. .xx...xx. .xx...xx. .xxxxxxx. .xx...xx. .xx...xx. .xx...xx. xxxx.xxxx"
    ),
    "I": "xxxx .xx. .xx. .xx. .xx. .xx. .xx. .xx. xxxx",
    "J": "...xxxx ....xx. ....xx. ....xx. ....xx. ....xx. xx..xx. x...xx. .xxxx..",
    "K": "xxxx.xxx .xx...x. .xx..x.. .xx.x... .xxxx... .xx.xx.. .xx..xx. .xx..xx. xxxx.xxx",
    "L": "xxxx.... .xx..... .xx..... .xx..... .xx..... .xx..... .xx....x .xx...xx xxxxxxxx",
    "M": (
        "xxx.....xxx .xxx...xxx. .xxx...xxx. .x.xx.x.xx. .x.xx.x.xx. "
        ".x..xx..xx. .x..xx..xx. .x......xx. xxx....xxxx"
    ),
    "N": (
        "xxx...xxx .xxx...x. .xxx...x. .x.xx..x. .x.xxx.x. .x..xx.x. .x...xxx. .x...xxx. xxx...xx."
    ),
    "O": (
        "..xxxxx.. .xx...xx. xx.....xx xx.....xx xx.....xx xx.....xx xx.....xx .xx...xx. ..xxxxx.."
    ),
    "P": "xxxxxxx. .xx...xx .xx...xx .xx...xx .xxxxxx. .xx..... .xx..... .xx..... xxxx....",
    "Q": (
        "..xxxxx.. .xx...xx. xx.....xx xx.....xx xx.....xx xx.....xx xx..xx.xx .xx..xxx. ..xxxx.xx"
    ),
    "R": (
        "xxxxxxx.. .xx...xx. .xx...xx. .xx...xx. .xxxxxx.. .xx.xx... .xx..xx.. .xx...xx. xxxx..xxx"
    ),
    "S": ".xxxx.x xx...xx xx....x xxxx... .xxxxx. ...xxxx x....xx xx...xx x.xxxx.",
    "T": "xxxxxxxx x..xx..x x..xx..x ...xx... ...xx... ...xx... ...xx... ...xx... ..xxxx..",
    "U": (
        "xxxx..xxx .xx....x. .xx....x. .xx....x. .xx....x. .xx....x. .xx....x. .xxx..xx. ..xxxxx.."
    ),
    "V": (
        "xxxx..xxx .xx....x. .xx....x. ..xx..x.. ..xx..x.. ..xx..x.. ...xxx... ...xxx... ....x...."
    ),
    "W": (
        "xxxx.xxx.xxx .xx..xx...x. .xx..xx...x. .xx..xxx..x. ..xx.xxx.x.. "
        "..xxx.xx.x.. ..xxx..xxx.. ...xx..xx... ...x....x..."
    ),
    "X": (
        "xxxx..xxx .xx....x. ..xx..x.. ...xxx... ...xxx... ...xxx... ..x..xx.. .x....xx. xxx..xxxx"
    ),
    "Y": (
        "xxxx..xxx .xx....x. ..xx..x.. ..xxx.x.. ...xxx... ...xx.... ...xx.... ...xx.... ..xxxx..."
    ),
    "Z": "xxxxxxxx x....xx. ....xx.. ....xx.. ...xx... ..xx.... ..xx.... .xx....x xxxxxxxx",
}


def draw_text(art: Canvas, threads: str, text: str, y: int, spacing: int = 2) -> None:
    """Center the capitals of `text` horizontally, cycling through `threads` by letter."""
    colors = threads.split()
    widths = [len(GLYPHS[letter].split()[0]) for letter in text]
    x = (art.width - sum(widths) - spacing * (len(text) - 1)) // 2
    for index, (letter, width) in enumerate(zip(text, widths, strict=True)):
        art.stamp(GLYPHS[letter], x, y, {"x": colors[index % len(colors)]})
        x += width + spacing
