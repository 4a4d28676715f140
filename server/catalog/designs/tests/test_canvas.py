import pytest

from catalog.designs.drawing.canvas import Canvas


@pytest.fixture
def canvas():
    return Canvas(10, 10)


def test_a_path_snaps_to_the_cells_that_it_mostly_covers(canvas):
    canvas.fill("310", "M1.2 1.2 L3.8 1.2 3.8 3.2 1.2 3.2 Z")
    assert set(canvas.build_chart().crosses) == {(x, y) for x in range(3) for y in range(2)}


def test_an_unsupported_path_command_is_rejected(canvas):
    with pytest.raises(ValueError, match="Unsupported command 'l'"):
        canvas.path("M0 0 l5 5")


def test_a_transform_rotates_clockwise(canvas):
    with canvas.transform(5, 5, angle=90):
        rotated = canvas.rectangle(0, -4, 1, 4)
    assert (rotated == canvas.rectangle(5, 5, 4, 1)).all()


def test_an_isolated_cross_takes_the_thread_of_its_neighbors(canvas):
    canvas.fill("310", canvas.rectangle(0, 0, 10, 10))
    canvas.fill("321", canvas.rectangle(0, 0, 1, 1))
    assert canvas.build_chart().count_stitches_by_thread() == {"310": 100}


def test_an_isolated_stamped_cross_is_kept(canvas):
    canvas.fill("310", canvas.rectangle(0, 0, 10, 10))
    canvas.stamp("x", 4, 4, {"x": "321"})
    assert canvas.build_chart().crosses[4, 4] == "321"


def test_mirror_octant_makes_eight_copies(canvas):
    canvas.stamp("x", 3, 0, {"x": "310"})
    canvas.mirror_octant()
    expected = {(3, 0), (6, 0), (0, 3), (9, 3), (0, 6), (9, 6), (3, 9), (6, 9)}
    assert set(canvas.build_chart().crosses) == expected


def test_an_outline_follows_the_cell_edges(canvas):
    canvas.add_outline("310", canvas.rectangle(2, 2, 1, 1))
    expected = {((0, 0), (1, 0)), ((1, 0), (1, 1)), ((0, 1), (1, 1)), ((0, 0), (0, 1))}
    assert set(canvas.build_chart().backstitches) == expected


def test_a_beveled_outline_fills_a_concave_corner_with_a_three_quarter_stitch(canvas):
    canvas.stamp("x. xx", 2, 2, {"x": "321"})
    canvas.add_outline("310", canvas.select("321"), bevel=True)
    chart = canvas.build_chart()
    assert chart.three_quarters == {((1, 0), (0, 1)): "321"}
    assert ((1, 0), (2, 1)) in chart.backstitches
    assert ((1, 0), (1, 1)) not in chart.backstitches


def test_a_long_line_is_split_into_short_backstitches(canvas):
    canvas.add_backstitch("310", "M0 0 10 0")
    assert set(canvas.build_chart().backstitches) == {((0, 0), (5, 0)), ((5, 0), (10, 0))}


def test_cropping_keeps_a_knot_outside_the_crosses(canvas):
    canvas.stamp("xx", 4, 4, {"x": "321"})
    canvas.add_knots("310", "1.5 2")
    chart = canvas.build_chart()
    assert (chart.width, chart.height, chart.knots) == (5, 3, {(0.5, 0): "310"})
