"""Measure once everything that the variants of a traced photo share."""

from dataclasses import dataclass

import cv2
import numpy as np

from tintling.line_art.arrays import FloatImage, Mask, Points, RgbImage
from tintling.line_art.photo.boundaries import BoundaryTracer
from tintling.line_art.photo.curves import Curve, find_dark_lines, find_edges
from tintling.line_art.photo.dark_features import find_dark_features
from tintling.line_art.photo.faces import CHEST_OVAL, HEAD_OVAL, detect_faces, draw_ovals
from tintling.line_art.photo.filters import dilate_mask, erode_mask, resize_array, resize_mask
from tintling.line_art.photo.gradients import measure_texture
from tintling.line_art.photo.portraits import Portraits, trace_portraits
from tintling.line_art.photo.scale import compute_analysis_shape
from tintling.line_art.photo.segmentation import Segmentation
from tintling.line_art.photo.smoothing import remove_texture
from tintling.line_art.photo.strokes import draw_strokes
from tintling.line_art.photo.subject import SubjectFinder, count_touched_sides, find_attached_parts
from tintling.line_art.photo.tone import normalize_colors

TEXTURE_AREA_WIDTH_PX = 91
SKIN_FADE_WIDTH_PX = 25
MIN_SUPPORTING_SALIENCE = 25
SUPPORT_RADIUS_PX = 2.5
OUTLINE_ZONE_WIDTH_PX = 8
SUBJECT_MARGIN_PX = 4
SUBJECT_NOTCH_RADIUS_PX = 20
MIN_SUPPORTED_OUTLINE_SHARE = 0.8
MIN_SUBJECT_SHARE = 0.06
MAX_MERGE_COST = 0.22


@dataclass(frozen=True)
class Subject:
    mask: Mask
    outline: list[Points]
    outline_mask: Mask
    silhouette: list[Points]
    """The stretches of `outline` along which the photo shows an edge."""
    is_separable: bool


@dataclass(frozen=True)
class PhotoAnalysis:
    """All in analysis pixels."""

    curves: list[Curve]
    boundaries: list[tuple[Points, float]]
    """Segment boundaries, each with its support."""
    edge_strength: FloatImage
    subject: Subject
    portraits: Portraits
    dark_features: list[Points]


def analyze_photo(image: RgbImage) -> PhotoAnalysis:
    """Analyze a photo that is in page units."""
    colors = normalize_colors(resize_array(image, compute_analysis_shape(image.shape)))
    lightness = np.ascontiguousarray(colors[..., 0])
    smooth_colors = remove_texture(colors)
    texture = measure_texture(colors)
    area_texture = measure_area_texture(texture)

    faces = detect_faces(lightness)
    segmentation = Segmentation(colors, smooth_colors, texture)
    person_mask = draw_ovals(faces, [HEAD_OVAL, CHEST_OVAL], image.shape)
    segment_mask = SubjectFinder(segmentation, lightness, person_mask).find_subject()
    portraits = trace_portraits(image, faces, resize_mask(segment_mask, image.shape))

    edges = find_edges(colors, restore_shading(smooth_colors, colors, portraits.skin_mask), area_texture)
    curves = edges + find_dark_lines(colors, area_texture)
    line_mask = draw_strokes(
        [curve.points for curve in curves if curve.salience > MIN_SUPPORTING_SALIENCE], colors.shape, 1
    )
    line_mask = dilate_mask(line_mask, SUPPORT_RADIUS_PX)
    tracer = BoundaryTracer(smooth_colors, line_mask)
    subject = trace_subject(segment_mask, tracer, line_mask)
    feature_area = close_notches(resize_mask(segment_mask, colors.shape))
    return PhotoAnalysis(
        curves=curves,
        boundaries=tracer.trace_segments(segmentation.merge_segments(max_cost=MAX_MERGE_COST)),
        edge_strength=resize_array(segmentation.edge_strength, colors.shape),
        subject=subject,
        portraits=portraits,
        dark_features=find_dark_features(
            colors, area_texture, feature_area & ~portraits.face_mask & ~portraits.skin_mask
        ),
    )


def trace_subject(segment_mask: Mask, tracer: BoundaryTracer, line_mask: Mask) -> Subject:
    outline, silhouette = tracer.trace_silhouette(segment_mask)
    is_outline_supported = sum(map(len, silhouette)) > MIN_SUPPORTED_OUTLINE_SHARE * sum(map(len, outline))
    mask = resize_mask(segment_mask, line_mask.shape)
    return Subject(
        mask=close_notches(mask | find_attached_parts(mask, line_mask)),
        outline=outline,
        outline_mask=draw_strokes(outline, mask.shape, OUTLINE_ZONE_WIDTH_PX),
        silhouette=silhouette,
        is_separable=is_outline_supported and count_touched_sides(mask) < 2 and bool(mask.mean() > MIN_SUBJECT_SHARE),
    )


def close_notches(mask: Mask) -> Mask:
    """A notch in the outline is often a part that has the background's color, such as a muzzle or a wheel."""
    return erode_mask(dilate_mask(mask, SUBJECT_NOTCH_RADIUS_PX + SUBJECT_MARGIN_PX), SUBJECT_NOTCH_RADIUS_PX)


def restore_shading(smooth_colors: FloatImage, colors: FloatImage, skin_mask: Mask) -> FloatImage:
    """Undo the smoothing on skin, where it gives a soft highlight a sharp edge."""
    weights = np.asarray(cv2.blur(skin_mask.astype(np.float32), (SKIN_FADE_WIDTH_PX,) * 2), np.float32)
    return np.asarray(cv2.blendLinear(colors, smooth_colors, weights, 1 - weights), np.float32)


def measure_area_texture(texture: FloatImage) -> FloatImage:
    """Return the texture of wide areas only. A small busy area is a feature, such as an eye."""
    return np.asarray(np.minimum(texture, cv2.blur(texture, (TEXTURE_AREA_WIDTH_PX,) * 2)), np.float32)
