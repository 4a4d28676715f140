"""Finds the designs in the `patterns` package."""

import importlib
import pkgutil

from catalog.designs import patterns
from catalog.designs.design import Design

# These lead the catalog, in this order.
FEATURED_SLUGS = (
    "winter-robin",
    "lotus-mandala",
    "folk-tulips",
    "lake-at-dusk",
    "selbu-star",
    "northern-lights",
    "kingfisher",
)


def load_designs() -> list[Design]:
    """Return every design, the featured ones first and the others by slug."""
    designs: list[Design] = []
    for module_info in pkgutil.iter_modules(patterns.__path__):
        module = importlib.import_module(f"{patterns.__name__}.{module_info.name}")
        designs += [value for value in vars(module).values() if isinstance(value, Design)]
    ranks = {slug: rank for rank, slug in enumerate(FEATURED_SLUGS)}
    return sorted(designs, key=lambda design: (ranks.get(design.slug, len(ranks)), design.slug))
