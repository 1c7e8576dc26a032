import cv2
import numpy as np
import pytest

from benchmarks.rooflines_data import LabelledPhoto, measure_accuracy
from eavelight.imaging import create_photo, snap_segment, suggest_rooflines
from eavelight.imaging.rooflines.assembly import assemble_polylines

NO_SKY = np.zeros(800)


def assemble_segments(*segments, skyline=NO_SKY):
    scores = np.linspace(0.95, 0.9, len(segments))
    polylines = assemble_polylines(np.array(segments, float), scores, skyline)
    return [polyline.round().tolist() for polyline in polylines]


# The scorer was fitted on this house, so the test shows only that model and features still agree.
@pytest.mark.parametrize("factor", [1, 0.5])
def test_suggestions_match_demo_house_in_source_pixels(house_photo, house_rooflines, factor):
    photo = create_photo(cv2.resize(house_photo.pixels, None, fx=factor, fy=factor))
    labelled = LabelledPhoto("demo", photo, [np.array(line) * factor for line in house_rooflines])

    _, _, f1, _ = measure_accuracy(labelled, suggest_rooflines(photo))

    assert f1 > 0.9


@pytest.mark.parametrize(
    "region",
    [np.s_[:1, :1], np.s_[:240], np.s_[970:], np.s_[330:780, 1400:]],
    ids=["blank", "sky", "pavement", "trees"],
)
def test_photo_without_house_has_no_suggestions(house_photo, region):
    assert suggest_rooflines(create_photo(house_photo.pixels[region])) == ()


def test_rakes_extend_to_their_apex():
    polylines = assemble_segments([(300, 200), (390, 110)], [(410, 110), (500, 200)])

    assert polylines == [[[300, 200], [400, 100], [500, 200]]]


def test_parallel_edges_of_one_fascia_give_one_line():
    polylines = assemble_segments([(300, 200), (500, 200)], [(300, 208), (500, 208)])

    assert polylines == [[[300, 200], [500, 200]]]


def test_short_gap_in_an_eave_is_bridged():
    polylines = assemble_segments([(300, 200), (400, 200)], [(425, 200), (500, 200)])

    assert polylines == [[[300, 200], [500, 200]]]


def test_roof_beyond_a_skyline_notch_is_dropped():
    skyline = np.full(800, 150.0)
    skyline[660:680] = 260

    polylines = assemble_segments(
        [(200, 200), (640, 200)], [(700, 190), (799, 190)], skyline=skyline
    )

    assert polylines == [[[200, 200], [640, 200]]]


def test_wing_under_a_continuous_skyline_is_kept():
    skyline = np.full(800, 150.0)

    polylines = assemble_segments(
        [(200, 200), (640, 200)], [(700, 190), (799, 190)], skyline=skyline
    )

    assert len(polylines) == 2


@pytest.fixture(scope="module")
def edge_photo():
    """800 x 400 pixels with one horizontal edge at y = 200."""
    pixels = np.full((400, 800, 3), 200, np.uint8)
    pixels[200:] = 60
    return create_photo(pixels)


def test_snap_segment_moves_both_ends_onto_the_edge(edge_photo):
    snapped = snap_segment(edge_photo, (100, 192), (600, 206))

    assert np.array(snapped) == pytest.approx(np.array([(100, 200), (600, 200)]), abs=1)


@pytest.mark.parametrize(
    "segment",
    [((100, 100), (600, 100)), ((100, 195), (100, 195)), ((-1e300, 195), (600, 195))],
    ids=["no edge nearby", "zero length", "outside the frame"],
)
def test_snap_segment_leaves_segment_unchanged(edge_photo, segment):
    assert snap_segment(edge_photo, *segment) == segment
