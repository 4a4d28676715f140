"""Resolves the thread keys used by designs against the DMC table."""

import json
from dataclasses import dataclass
from functools import cache
from pathlib import Path

DMC_TABLE_PATH = Path(__file__).resolve().parents[3] / "data" / "dmc.json"

Rgb = tuple[int, int, int]


@dataclass(frozen=True)
class Thread:
    code: str
    name: str
    rgb: Rgb
    brand: str = "DMC"


# Size 11/0 glass seed beads. The colors are screen approximations.
BEADS = {
    bead.code: bead
    for bead in (
        Thread("00557", "Old Gold", (0xD4, 0xA5, 0x37), "Mill Hill"),
        Thread("02010", "Ice", (0xD5, 0xDD, 0xE3), "Mill Hill"),
        Thread("02013", "Red Red", (0xC2, 0x1A, 0x2B), "Mill Hill"),
    )
}


@cache
def load_dmc_table() -> dict[str, Thread]:
    threads = {}
    for row in json.loads(DMC_TABLE_PATH.read_bytes()):
        red, green, blue = bytes.fromhex(row["rgb"].removeprefix("#"))
        threads[row["code"]] = Thread(row["code"], row["name"], (red, green, blue))
    return threads


def get_threads(key: str) -> list[Thread]:
    """Return one item for a DMC or bead code ("310") and two for a blend ("310+550")."""
    return [BEADS.get(code) or load_dmc_table()[code] for code in key.split("+")]


def get_rgb(key: str) -> Rgb:
    """Return the color of `key`; for a blend, the mean of its threads."""
    colors = [thread.rgb for thread in get_threads(key)]
    red, green, blue = (sum(channel) // len(colors) for channel in zip(*colors, strict=True))
    return red, green, blue


def format_hex(rgb: Rgb) -> str:
    return bytes(rgb).hex().upper()
