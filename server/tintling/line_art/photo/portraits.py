"""Trace the faces in a photo, which need more care than its other parts."""

from dataclasses import dataclass

import numpy as np

from tintling.line_art.arrays import Mask, Points, RgbImage
from tintling.line_art.photo.face_lines import draw_face_lines
from tintling.line_art.photo.face_outline import trace_face_outline
from tintling.line_art.photo.faces import SKIN_OVAL, SMALL_FACE_OVAL, Face, draw_ovals
from tintling.line_art.photo.filters import dilate_mask, erode_mask, resize_mask
from tintling.line_art.photo.scale import ANALYSIS_SCALE, compute_analysis_shape, convert_to_analysis_pixels
from tintling.line_art.photo.strokes import fill_loops, resample_stroke

OUTLINE_MARGIN_PX = 4
FEATURE_MARGIN_PER_FACE_SIZE = 0.03


@dataclass(frozen=True)
class Portraits:
    """In analysis pixels, except for `line_mask`."""

    line_mask: Mask
    """The features of all faces, in page units."""
    outlines: list[Points]
    """A loop around each large face."""
    face_mask: Mask
    """Where nothing but `line_mask` and `outlines` is drawn."""
    skin_mask: Mask
    """The ears and necks around large faces, where a faint edge is most often a highlight."""


def trace_portraits(image: RgbImage, faces: list[Face], subject_mask: Mask) -> Portraits:
    """Trace the `faces` that are part of the subject. The arguments are in page units."""
    shape = compute_analysis_shape(image.shape)
    faces = [face for face in faces if subject_mask[int(face.y), int(face.x)]]
    interior_mask = erode_mask(resize_mask(subject_mask, shape), OUTLINE_MARGIN_PX)
    line_mask, face_mask = np.zeros_like(subject_mask), np.zeros_like(interior_mask)
    outlines = []
    for face in faces:
        if face.is_large:
            outlines.append(resample_stroke(convert_to_analysis_pixels(trace_face_outline(image, subject_mask, face))))
            outlined_mask = fill_loops(outlines[-1:], shape)
            features_mask = erode_mask(outlined_mask, FEATURE_MARGIN_PER_FACE_SIZE * face.size / ANALYSIS_SCALE)
            face_mask |= dilate_mask(outlined_mask, OUTLINE_MARGIN_PX)
        else:
            features_mask = resize_mask(draw_ovals([face], [SMALL_FACE_OVAL], image.shape), shape) & interior_mask
            face_mask |= features_mask
        line_mask |= draw_face_lines(image, face, resize_mask(features_mask, image.shape))
    skin_mask = resize_mask(draw_ovals([face for face in faces if face.is_large], [SKIN_OVAL], image.shape), shape)
    return Portraits(line_mask, outlines, face_mask, skin_mask & interior_mask)
