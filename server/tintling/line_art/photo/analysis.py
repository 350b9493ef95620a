"""Measure once everything that the variants of a traced photo share."""

from dataclasses import dataclass

import numpy as np

from tintling.line_art.arrays import FloatImage, Mask, Points, RgbImage
from tintling.line_art.photo.boundaries import ANALYSIS_SCALE, BoundaryTracer
from tintling.line_art.photo.dark_features import find_dark_features
from tintling.line_art.photo.face_lines import draw_face_lines
from tintling.line_art.photo.faces import CHEST_OVAL, FACE_OVAL, HEAD_OVAL, SKIN_OVAL, detect_faces, draw_ovals
from tintling.line_art.photo.filters import (
    blur_image,
    dilate_mask,
    erode_mask,
    remove_small_components,
    resize_array,
    resize_mask,
)
from tintling.line_art.photo.flow_lines import compute_line_response, narrow_lines
from tintling.line_art.photo.gradients import measure_texture
from tintling.line_art.photo.segmentation import Segmentation
from tintling.line_art.photo.smoothing import remove_texture
from tintling.line_art.photo.subject import SubjectFinder, count_touched_sides
from tintling.line_art.photo.tone import compute_center_weights, normalize_colors

FINE_SIGMA_PX, COARSE_SIGMA_PX = 2.0, 2.2
FINE_TEXTURE_SHARE, COARSE_TEXTURE_SHARE = 0.55, 0.3
BASE_RESPONSE = 0.006
RESPONSE_PER_TEXTURE = 0.36
TEXTURE_AREA_SIGMA_PX = 30
OFF_CENTER_PENALTY = 0.3
FAINT_LINE_STRENGTH = 0.5
MIN_FAINT_LINE_AREA_PX = 130
SUBJECT_MARGIN_PX = 3
SUBJECT_NOTCH_RADIUS_PX = 20
MIN_SUPPORTED_OUTLINE_SHARE = 0.8
MAX_MERGE_COST = 0.22


@dataclass(frozen=True)
class Subject:
    mask: Mask
    outline: list[Points]
    silhouette: list[Points]
    """The stretches of `outline` along which the photo shows an edge."""
    is_separable: bool


@dataclass(frozen=True)
class PhotoAnalysis:
    """All in page units. A line strength of 1 is a line that just stands out from the texture around it."""

    fine_line_strength: FloatImage
    coarse_line_strength: FloatImage
    boundaries: list[tuple[Points, float]]
    subject: Subject
    face_mask: Mask
    face_lines: Mask
    skin_mask: Mask
    dark_features: Mask


def analyze_photo(image: RgbImage) -> PhotoAnalysis:
    """Analyze a photo that is already in page units."""
    page_colors = normalize_colors(image)
    lightness = np.ascontiguousarray(page_colors[..., 0])
    page_shape = lightness.shape
    colors = resize_array(page_colors, tuple(size // ANALYSIS_SCALE for size in page_shape))
    smooth_colors = remove_texture(colors)
    texture = measure_texture(colors)

    sensitivity = resize_array(compute_line_sensitivity(texture), page_shape)
    fine_lightness = blend_texture(resize_array(smooth_colors[..., 0], page_shape), lightness, FINE_TEXTURE_SHARE)
    fine_strength = sensitivity * narrow_lines(compute_line_response(fine_lightness, FINE_SIGMA_PX))
    coarse_lightness = blend_texture(smooth_colors[..., 0], colors[..., 0], COARSE_TEXTURE_SHARE)
    coarse_response = compute_line_response(coarse_lightness, COARSE_SIGMA_PX / ANALYSIS_SCALE)
    faint_lines = remove_small_components(fine_strength > FAINT_LINE_STRENGTH, MIN_FAINT_LINE_AREA_PX)
    tracer = BoundaryTracer(smooth_colors, dilate_mask(resize_mask(faint_lines, colors.shape), 2))

    faces = detect_faces(lightness)
    segmentation = Segmentation(colors, smooth_colors, texture)
    person_mask = resize_mask(draw_ovals(faces, [HEAD_OVAL, CHEST_OVAL], page_shape), colors.shape)
    subject = trace_subject(SubjectFinder(segmentation, colors, person_mask).find_subject(), tracer, page_shape)
    face_lines = np.any([draw_face_lines(image, face) for face in faces], axis=0)
    return PhotoAnalysis(
        fine_line_strength=fine_strength,
        coarse_line_strength=sensitivity * narrow_lines(resize_array(coarse_response, page_shape)),
        boundaries=tracer.trace_segments(segmentation.merge_segments(max_cost=MAX_MERGE_COST)),
        subject=subject,
        face_mask=draw_ovals(faces, [FACE_OVAL], page_shape) & subject.mask,
        face_lines=face_lines & subject.mask,
        skin_mask=draw_ovals(faces, [SKIN_OVAL], page_shape),
        dark_features=resize_mask(find_dark_features(colors[..., 0]), page_shape),
    )


def trace_subject(mask: Mask, tracer: BoundaryTracer, page_shape: tuple[int, ...]) -> Subject:
    outline, silhouette = tracer.trace_silhouette(mask)
    is_outline_supported = sum(map(len, silhouette)) > MIN_SUPPORTED_OUTLINE_SHARE * sum(map(len, outline))
    # A notch in the outline is often a part that has the background's color, such as a muzzle or a wheel.
    wide_mask = erode_mask(dilate_mask(mask, SUBJECT_NOTCH_RADIUS_PX + SUBJECT_MARGIN_PX), SUBJECT_NOTCH_RADIUS_PX)
    is_separable = is_outline_supported and count_touched_sides(mask) < 2
    return Subject(resize_mask(wide_mask, page_shape), outline, silhouette, is_separable)


def blend_texture(smooth_image: FloatImage, image: FloatImage, texture_share: float) -> FloatImage:
    return smooth_image + np.float32(texture_share) * (image - smooth_image)


def compute_line_sensitivity(texture: FloatImage) -> FloatImage:
    """Return a gain that is low in wide areas of texture and away from the center. A small busy area is a feature."""
    area_texture = np.minimum(texture, blur_image(texture, TEXTURE_AREA_SIGMA_PX))
    gain = 1 - OFF_CENTER_PENALTY * (1 - compute_center_weights(texture.shape))
    return np.asarray(gain / (BASE_RESPONSE + RESPONSE_PER_TEXTURE * area_texture), np.float32)
