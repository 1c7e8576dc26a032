"""Gradient-boosted trees that score candidates. benchmarks/rooflines_fit.py writes the model."""

import json
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np

from eavelight.imaging.arrays import FloatArray, IntArray
from eavelight.imaging.rooflines.context import calculate_context_features

MODEL_PATH = Path(__file__).with_name("scorer.json")


@dataclass(frozen=True, eq=False)
class Forest:
    """Complete binary trees, one per row, whose node i has the children 2i + 1 and 2i + 2."""

    feature_indices: IntArray
    thresholds: FloatArray
    leaf_values: FloatArray

    def predict_scores(self, features: FloatArray) -> FloatArray:
        tree_count, split_count = self.thresholds.shape
        trees, rows = np.arange(tree_count), np.arange(len(features))[:, None]
        nodes = np.zeros((len(features), tree_count), np.intp)
        for _ in range(split_count.bit_length()):
            goes_right = (
                features[rows, self.feature_indices[trees, nodes]] > self.thresholds[trees, nodes]
            )
            nodes = 2 * nodes + 1 + goes_right
        logits = self.leaf_values[trees, nodes - split_count].sum(axis=1)
        return np.asarray(1 / (1 + np.exp(-logits)))


@dataclass(frozen=True, eq=False)
class Candidates:
    """Segments and their appearance features, in an analysis image that is width pixels wide."""

    segments: FloatArray
    features: FloatArray
    width: int

    def append_context(self, scores: FloatArray) -> FloatArray:
        return np.hstack(
            [self.features, calculate_context_features(self.segments, scores, self.width)]
        )


@dataclass(frozen=True, eq=False)
class Scorer:
    appearance: Forest
    context: Forest

    def score_candidates(self, candidates: Candidates) -> FloatArray:
        """Return the expected fraction of each candidate that lies on a roofline."""
        first_scores = self.appearance.predict_scores(candidates.features)
        return self.context.predict_scores(candidates.append_context(first_scores))


@cache
def load_scorer() -> Scorer:
    stages = json.loads(MODEL_PATH.read_text())
    return Scorer(
        **{
            stage: Forest(**{name: np.array(rows) for name, rows in arrays.items()})
            for stage, arrays in stages.items()
        }
    )
