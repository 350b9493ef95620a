"""Trace a photo to coloring pages, with no model and no outside service."""

import numpy as np

from tintling.line_art.arrays import Mask, RgbImage
from tintling.line_art.layout import resize_to_page
from tintling.line_art.page import Page
from tintling.line_art.photo.analysis import PhotoAnalysis, analyze_photo
from tintling.line_art.photo.filters import (
    blur_image,
    fill_small_holes,
    label_components,
    remove_small_components,
    resize_mask,
    select_components,
)
from tintling.line_art.photo.linking import find_links
from tintling.line_art.photo.strokes import draw_strokes, extract_branches, sample_stroke
from tintling.line_art.photo.styles import TRACE_STYLES, TraceStyle
from tintling.line_art.photo.variants import convert_variants

SEED_STRENGTH_RATIO = 1.8
MIN_SEED_AREA_PX = 15
BACKGROUND_SUPPORT_MARGIN = 0.25
MIN_BOUNDARY_AREA_PX = 500
MIN_BACKGROUND_LINE_AREA_PX = 1000
MIN_SKIN_LINE_AREA_PX = 4000
SILHOUETTE_EXTRA_WIDTH_PX = 3
MAX_LINK_LENGTH_PX = 70
MAX_EDGE_DISTANCE_PX = 110
MIN_SPUR_LENGTH_PX = 10
MIN_HOLE_AREA_PX = 50
MIN_SPECK_AREA_PX = 40
EDGE_SIGMA_PX = 1.2
EDGE_LEVEL = 0.45


def trace_photo(image: RgbImage) -> list[Page]:
    """Return four pages, the best default first, whose regions suggest the photo's colors."""
    page_image = resize_to_page(image)
    return convert_variants(trace_line_masks(page_image), page_image)


def trace_line_masks(image: RgbImage) -> list[Mask]:
    """Return the lines of the four variants in page units."""
    analysis = analyze_photo(resize_to_page(image))
    return [draw_variant(analysis, style) for style in TRACE_STYLES]


def draw_variant(analysis: PhotoAnalysis, style: TraceStyle) -> Mask:
    subject = analysis.subject
    has_background = style.has_background or not subject.is_separable
    lines = select_flow_lines(analysis, style) | draw_boundaries(analysis, style)
    lines &= ~analysis.face_mask & (subject.mask | has_background)
    outline = subject.outline if subject.is_separable else subject.silhouette
    lines |= draw_strokes(outline, lines.shape, style.line_width_px + SILHOUETTE_EXTRA_WIDTH_PX)
    lines = remove_short_lines(lines | analysis.face_lines, analysis, style) | analysis.face_lines
    if has_background:
        lines |= draw_links(lines, style) & ~analysis.face_mask
    lines |= analysis.dark_features & subject.mask & ~analysis.face_mask
    lines = blur_image(lines, EDGE_SIGMA_PX) > EDGE_LEVEL
    lines |= fill_small_holes(lines, MIN_HOLE_AREA_PX) & ~analysis.face_mask
    return remove_small_components(lines, MIN_SPECK_AREA_PX)


def remove_short_lines(lines: Mask, analysis: PhotoAnalysis, style: TraceStyle) -> Mask:
    """Drop isolated marks, most strictly on skin, where they are highlights."""
    labels = label_components(lines)
    min_areas = np.select(
        [analysis.skin_mask[lines], analysis.subject.mask[lines]],
        [MIN_SKIN_LINE_AREA_PX, style.min_line_area_px],
        MIN_BACKGROUND_LINE_AREA_PX,
    )
    return (np.bincount(labels[lines], 1 / min_areas, minlength=1) >= 1).take(labels)


def draw_links(lines: Mask, style: TraceStyle) -> Mask:
    """Close the shapes that are almost closed. Half resolution is precise enough to find the gaps."""
    half_lines = resize_mask(lines, (lines.shape[0] // 2, lines.shape[1] // 2))
    branches = extract_branches(half_lines, MIN_SPUR_LENGTH_PX // 2)
    links = find_links(branches, half_lines.shape, MAX_LINK_LENGTH_PX // 2, MAX_EDGE_DISTANCE_PX // 2)
    return draw_strokes([2 * link + 0.5 + 0.5j for link in links], lines.shape, style.line_width_px - 1)


def select_flow_lines(analysis: PhotoAnalysis, style: TraceStyle) -> Mask:
    """Keep the lines that are strong somewhere, for as far as they can be followed."""
    strength = analysis.fine_line_strength if style.has_fine_lines else analysis.coarse_line_strength
    thresholds = np.full_like(strength, style.background_line_strength)
    thresholds[analysis.subject.mask] = style.subject_line_strength
    return select_components(strength > thresholds, strength > SEED_STRENGTH_RATIO * thresholds, MIN_SEED_AREA_PX)


def draw_boundaries(analysis: PhotoAnalysis, style: TraceStyle) -> Mask:
    """Draw the well-supported segment boundaries, which close the shapes that flow lines leave open."""
    strokes = []
    for stroke, support in analysis.boundaries:
        background_share = 1 - sample_stroke(analysis.subject.mask, stroke).mean()
        if support > style.min_boundary_support + BACKGROUND_SUPPORT_MARGIN * background_share:
            strokes.append(stroke)
    boundary_mask = draw_strokes(strokes, analysis.subject.mask.shape, style.line_width_px)
    return remove_small_components(boundary_mask, MIN_BOUNDARY_AREA_PX)
