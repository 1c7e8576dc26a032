"""Roofline suggestions: detect straight edges, score them, and assemble the best."""

import numpy as np

from eavelight.imaging.arrays import Point, get_size, resize_image
from eavelight.imaging.photo import Photo
from eavelight.imaging.rooflines.appearance import calculate_appearance_features
from eavelight.imaging.rooflines.assembly import assemble_polylines
from eavelight.imaging.rooflines.candidates import detect_edges
from eavelight.imaging.rooflines.scorer import Candidates, Scorer, load_scorer
from eavelight.imaging.sky import find_skyline

Polyline = tuple[Point, ...]


def suggest_rooflines(photo: Photo) -> tuple[Polyline, ...]:
    """Return draft eaves and gables in source pixels, or nothing when the photo shows no roof."""
    candidates = find_candidates(photo)
    if candidates is None:
        return ()
    return select_rooflines(photo, candidates, load_scorer())


def find_candidates(photo: Photo) -> Candidates | None:
    """Analyse the photo at the resolution of its sky mask."""
    pixels = resize_image(photo.pixels, get_size(photo.sky))
    edges = detect_edges(pixels)
    if len(edges.candidates) == 0:
        return None
    features = calculate_appearance_features(pixels, photo.sky, edges)
    return Candidates(edges.candidates, features, pixels.shape[1])


def select_rooflines(photo: Photo, candidates: Candidates, scorer: Scorer) -> tuple[Polyline, ...]:
    scores = scorer.score_candidates(candidates)
    polylines = assemble_polylines(candidates.segments, scores, find_skyline(photo.sky))
    factor = photo.source_size[0] / candidates.width
    return tuple(
        tuple(
            (x, y)
            for x, y in np.clip((polyline + 0.5) * factor, 0, photo.source_size).round(1).tolist()
        )
        for polyline in polylines
    )
