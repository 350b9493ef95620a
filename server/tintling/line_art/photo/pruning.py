"""Drop the traced strokes that read as noise. Lengths are in analysis pixels."""

import numpy as np

from tintling.line_art.arrays import FloatImage, Mask, Points
from tintling.line_art.photo.filters import label_components
from tintling.line_art.photo.junctions import extend_stroke, find_extensions
from tintling.line_art.photo.strokes import average_along_strokes, draw_strokes, is_loop, sample_stroke

LOOSE_END_LENGTH_PX_PER_SALIENCE = 0.8
PRUNING_PASS_COUNT = 2
GROUP_LENGTH_PX_PER_SALIENCE = 1.7


def trim_to_subject(strokes: list[Points], subject_mask: Mask) -> list[Points]:
    """Cut off the ends that leave the subject and meet no stroke. One at the top edge is often a cropped ear or hat."""
    is_side = np.ones_like(subject_mask)
    is_side[:-1, 1:-1] = False
    trimmed_strokes = []
    for stroke, extensions in zip(strokes, find_extensions(strokes, subject_mask.shape), strict=True):
        is_kept = sample_stroke(subject_mask, stroke) > 0
        is_joined = (extensions != 0) & (sample_stroke(is_side, stroke[[0, -1]] + extensions) == 0)
        is_kept[[0, -1]] |= is_joined | is_loop(stroke)
        if len(indices := np.flatnonzero(is_kept)) > 1:
            trimmed_strokes.append(stroke[indices[0] : indices[-1] + 1])
    return trimmed_strokes


def remove_loose_strokes(strokes: list[Points], min_saliences: FloatImage) -> list[Points]:
    """Drop the short strokes whose ends meet nothing, most strictly where `min_saliences` is high."""
    for _ in range(PRUNING_PASS_COUNT):
        loose_end_counts = (find_extensions(strokes, min_saliences.shape) == 0).sum(axis=1)
        min_lengths = (
            LOOSE_END_LENGTH_PX_PER_SALIENCE * loose_end_counts * average_along_strokes(min_saliences, strokes)
        )
        strokes = [
            stroke
            for stroke, min_length in zip(strokes, min_lengths, strict=True)
            if len(stroke) > min_length or is_loop(stroke)
        ]
    return strokes


def remove_small_groups(strokes: list[Points], min_saliences: FloatImage) -> list[Points]:
    """Drop each group of connected strokes whose total length is too small for where it lies."""
    extended_strokes = list(map(extend_stroke, strokes, find_extensions(strokes, min_saliences.shape)))
    labels = label_components(draw_strokes(extended_strokes, min_saliences.shape, 1))
    group_labels = sample_stroke(labels, np.array([stroke[len(stroke) // 2] for stroke in strokes])).astype(int)
    min_lengths = GROUP_LENGTH_PX_PER_SALIENCE * min_saliences
    length_shares = average_along_strokes(1 / min_lengths, strokes) * list(map(len, strokes))
    is_kept = np.bincount(group_labels, length_shares)[group_labels] > 1
    return [strokes[index] for index in np.flatnonzero(is_kept)]
