"""Trace a photo to coloring pages, with no model and no outside service."""

import numpy as np
from scipy.ndimage import uniform_filter1d

from tintling.line_art.arrays import FloatImage, Mask, RgbImage
from tintling.line_art.layout import resize_to_page
from tintling.line_art.page import Page
from tintling.line_art.photo.analysis import PhotoAnalysis, analyze_photo
from tintling.line_art.photo.junctions import extend_stroke, find_extensions
from tintling.line_art.photo.pen import compute_taper, paint_dark_feature, paint_stroke, remove_jitter
from tintling.line_art.photo.scale import convert_to_page_units
from tintling.line_art.photo.sealing import seal_outline
from tintling.line_art.photo.selection import select_strokes
from tintling.line_art.photo.strokes import is_loop, resample_stroke, sample_stroke
from tintling.line_art.photo.styles import TRACE_STYLES, TraceStyle
from tintling.line_art.photo.variants import convert_variants

MAX_GAP_WIDTH_PX = 26

# Factors of a style's line width.
MIN_WIDTH_FACTOR, MAX_WIDTH_FACTOR = 0.8, 1.25
WIDTH_FACTOR_PER_EDGE_STRENGTH = 1.85
BACKGROUND_WIDTH_FACTOR = 0.85
OUTLINE_EXTRA_WIDTH_FACTOR = 0.35
WIDTH_FADE_POINT_COUNT = 41


def trace_photo(image: RgbImage) -> list[Page]:
    """Return four pages, the best default first, whose regions suggest the photo's colors."""
    page_image = resize_to_page(image)
    return convert_variants(trace_line_masks(page_image), page_image, max_gap_width_px=MAX_GAP_WIDTH_PX)


def trace_line_masks(image: RgbImage) -> list[Mask]:
    """Return the lines of the four variants in page units."""
    analysis = analyze_photo(resize_to_page(image))
    return [draw_variant(analysis, style) for style in TRACE_STYLES]


def draw_variant(analysis: PhotoAnalysis, style: TraceStyle) -> Mask:
    """Draw the style's strokes. Each end either runs on to the stroke ahead of it or tapers."""
    line_mask = analysis.portraits.line_mask.copy()
    line_widths = style.line_width_px * compute_width_factors(analysis)
    strokes = select_strokes(analysis, style)
    for stroke, extensions in zip(strokes, find_extensions(strokes, line_widths.shape), strict=True):
        points = remove_jitter(resample_stroke(extend_stroke(stroke, extensions)), style.smoothing_sigma_px)
        widths_px = uniform_filter1d(sample_stroke(line_widths, points), WIDTH_FADE_POINT_COUNT)
        if not is_loop(stroke):
            widths_px *= compute_taper(len(points), is_tapered=extensions == 0)
        paint_stroke(line_mask, convert_to_page_units(points), widths_px)
    for ellipse in analysis.dark_features:
        paint_dark_feature(line_mask, convert_to_page_units(ellipse))
    if analysis.subject.is_separable:
        return seal_outline(line_mask, list(map(convert_to_page_units, analysis.subject.outline)))
    return line_mask


def compute_width_factors(analysis: PhotoAnalysis) -> FloatImage:
    """Make strong edges and the outlines of the subject and its faces bold, and the background light."""
    factors = np.clip(WIDTH_FACTOR_PER_EDGE_STRENGTH * analysis.edge_strength, MIN_WIDTH_FACTOR, MAX_WIDTH_FACTOR)
    factors[~analysis.subject.mask] *= BACKGROUND_WIDTH_FACTOR
    factors[analysis.subject.outline_mask | analysis.portraits.face_mask] += OUTLINE_EXTRA_WIDTH_FACTOR
    return np.asarray(factors, np.float32)
