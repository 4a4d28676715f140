"""Motifs that several designs share. `tones` lists thread keys from dark to light."""

from catalog.designs.drawing.canvas import Canvas
from catalog.designs.drawing.geometry import sample_path
from catalog.designs.drawing.shapes import Mask

HEART = ".xx.xx. xxxxxxx xxxxxxx .xxxxx. ..xxx.. ...x..."
SPARKLE = ".x. xxx .x."


def build_petal(base: float, tip: float, width: float) -> str:
    """Return the path of a pointed petal on the upward axis, between two radii."""
    side, low, high = width * 0.75, -base - (tip - base) * 0.3, -base - (tip - base) * 0.7
    return (
        f"M0 {-base} C{side} {low} {side * 0.8} {high} 0 {-tip} "
        f"C{-side * 0.8} {high} {-side} {low} 0 {-base}"
    )


def draw_leaf(
    art: Canvas, tones: str, x: float, y: float, angle: float, length: float, width: float = 0
) -> Mask:
    """Draw a leaf from its base at (x, y), split into two tones along the midrib."""
    dark, light = tones.split()
    with art.transform(x, y, angle, flip=angle % 360 > 180):
        leaf = art.fill(light, build_petal(0, length, width or length * 0.45))
        art.fill(dark, art.rectangle(0, -length, length, length), leaf)
    return leaf


def draw_sprig(art: Canvas, tones: str, path: str, pair_count: int, leaf_length: float) -> None:
    """Draw a stem along `path` with `pair_count` pairs of leaves and one leaf at the tip."""
    art.fill_line(tones.split()[0], path, 1.1)
    *nodes, tip = sample_path(path, pair_count + 2)[1:]
    for x, y, heading in nodes:
        for spread in (-50, 50):
            draw_leaf(art, tones, x, y, heading + spread, leaf_length)
    draw_leaf(art, tones, *tip, leaf_length)


def draw_blossom(
    art: Canvas, tones: str, x: float, y: float, radius: float, angle: float = 0
) -> Mask:
    """Draw a five-petalled flower. `tones` is "edge inner petal center"."""
    edge, inner, petal, center = tones.split()
    blossom = art.ellipse(x, y, radius * 0.5)
    for _ in art.repeat_radially(x, y, 5, angle):
        blossom |= art.ellipse(0, -radius * 0.62, radius * 0.33, radius * 0.4)
    art.fill(petal, blossom, edge=edge)
    art.fill(inner, art.ellipse(x, y, radius * 0.45))
    art.fill(center, art.ellipse(x, y, max(radius * 0.24, 1.1)))
    return blossom


def draw_berries(art: Canvas, tones: str, radius: float, *centers: tuple[float, float]) -> None:
    dark, base, light = tones.split()
    for x, y in centers:
        berry = art.shade(f"{dark} {base}", art.ellipse(x, y, radius), depth=1)
        art.fill(light, art.ellipse(x - radius * 0.3, y - radius * 0.3, 0.95), berry)


def draw_fir(art: Canvas, tones: str, x: float, y: float, height: float) -> None:
    """Draw a tiered conifer whose trunk ends at (x, y). `tones` has one or two threads."""
    dark, light = tones.split()[0], tones.split()[-1]
    tier_count = max(3, round(height / 6))
    with art.transform(x + 0.5, y - height, scale=height / 100):
        art.fill(dark, art.rectangle(-2, 80, 4, 20))
        for tier in range(tier_count, 0, -1):
            bottom = 8 + 84 * tier / tier_count
            top, spread = max(0, bottom - 230 / tier_count), 3 + 23 * tier / tier_count
            outline = f"M0 {top} Q{spread * 0.4} {bottom - 60 / tier_count} {spread} {bottom}"
            art.fill(dark, f"{outline} L0 {bottom}")
            with art.transform(0, 0, flip=True):
                art.fill(light, f"{outline} L0 {bottom}")


def draw_frame(art: Canvas, thread: str, inset: int, thickness: int = 1) -> None:
    def select_interior(margin: int) -> Mask:
        return art.rectangle(margin, margin, art.width - 2 * margin, art.height - 2 * margin)

    art.fill(thread, select_interior(inset) & ~select_interior(inset + thickness))
