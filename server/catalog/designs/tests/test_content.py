from collections import Counter
from functools import cache
from itertools import combinations

import numpy as np
import pytest

from catalog.designs.chart import find_isolated_cells
from catalog.designs.design import Collection
from catalog.designs.registry import FEATURED_SLUGS, load_designs
from catalog.designs.threads import BEADS, get_rgb, load_dmc_table

DESIGNS = {design.slug: design for design in load_designs()}
MIN_COLOR_DISTANCE = 8
MAX_ISOLATED_RATIO = 0.025

each_design = pytest.mark.parametrize("slug", DESIGNS)


@cache
def build_chart(slug):
    return DESIGNS[slug].build_chart()


def build_charts():
    return [build_chart(slug) for slug in DESIGNS]


def convert_to_lab(rgb):
    srgb = np.array(rgb) / 255
    linear = np.where(srgb > 0.04045, ((srgb + 0.055) / 1.055) ** 2.4, srgb / 12.92)
    to_xyz = [[0.4124, 0.3576, 0.1805], [0.2126, 0.7152, 0.0722], [0.0193, 0.1192, 0.9505]]
    xyz = to_xyz @ linear / (0.9505, 1, 1.089)
    x, y, z = np.where(xyz > 0.008856, np.cbrt(xyz), 7.787 * xyz + 16 / 116)
    return np.array([116 * y - 16, 500 * (x - y), 200 * (y - z)])


def measure_color_distance(first_key, second_key):
    """Return the CIE76 color difference."""
    return np.linalg.norm(convert_to_lab(get_rgb(first_key)) - convert_to_lab(get_rgb(second_key)))


def test_the_catalog_has_at_least_42_designs():
    assert len(DESIGNS) >= 42


def test_every_collection_has_at_least_six_designs():
    counts = Counter(design.collection for design in DESIGNS.values())
    assert all(counts[collection] >= 6 for collection in Collection)


def test_slugs_and_titles_are_unique():
    assert len({design.title for design in DESIGNS.values()}) == len(load_designs())


def test_featured_designs_are_listed_first():
    assert tuple(DESIGNS)[: len(FEATURED_SLUGS)] == FEATURED_SLUGS


def test_the_smallest_design_is_25_by_25():
    assert min((chart.width, chart.height) for chart in build_charts()) == (25, 25)


def test_at_least_three_designs_are_large_and_fully_covered():
    large_charts = [chart for chart in build_charts() if min(chart.width, chart.height) >= 150]
    assert sum(len(chart.crosses) == chart.width * chart.height for chart in large_charts) >= 3


@pytest.mark.parametrize(
    ("stitch_type", "min_design_count"),
    [("backstitches", 10), ("knots", 3), ("three_quarters", 3), ("beads", 3)],
)
def test_special_stitches_are_represented(stitch_type, min_design_count):
    assert sum(bool(getattr(chart, stitch_type)) for chart in build_charts()) >= min_design_count


def test_blends_are_represented():
    assert any("+" in key for chart in build_charts() for key in chart.thread_keys)


@each_design
def test_threads_are_in_the_dmc_table(slug):
    chart = build_chart(slug)
    layers = (chart.crosses, chart.three_quarters, chart.backstitches, chart.knots)
    codes = {code for layer in layers for key in layer.values() for code in key.split("+")}
    assert codes <= load_dmc_table().keys()


@each_design
def test_beads_are_in_the_bead_table(slug):
    assert set(build_chart(slug).beads.values()) <= BEADS.keys()


@each_design
def test_no_two_threads_are_near_duplicates(slug):
    keys = [key for key in build_chart(slug).thread_keys if key not in BEADS]
    pairs = combinations(keys, 2)
    assert [pair for pair in pairs if measure_color_distance(*pair) < MIN_COLOR_DISTANCE] == []


@each_design
def test_few_crosses_are_isolated(slug):
    crosses = build_chart(slug).crosses
    assert len(find_isolated_cells(crosses)) / len(crosses) <= MAX_ISOLATED_RATIO


@each_design
def test_every_thread_has_at_least_four_stitches(slug):
    counts = build_chart(slug).count_stitches_by_thread()
    assert [key for key, count in counts.items() if count < 4] == []
