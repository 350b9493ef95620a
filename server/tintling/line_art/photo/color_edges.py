"""Outline a drawing's colored areas where they meet the paper or another color with no line between."""

import cv2
import numpy as np
from scipy.ndimage import binary_dilation, binary_opening, gaussian_filter1d

from tintling.line_art.arrays import FloatImage, Floats, LabelImage, Mask, RgbImage
from tintling.line_art.photo.boundaries import measure_steps, trace_boundaries
from tintling.line_art.photo.filters import (
    blur_image,
    compute_distance_to,
    dilate_mask,
    open_mask,
    resize_array,
    resize_mask,
)
from tintling.line_art.photo.strokes import draw_strokes, sample_stroke, smooth_stroke, split_stroke

THUMBNAIL_SCALE = 3
"""Page units per pixel of the image whose colors are compared. Lengths are in those pixels."""

HUE_SIGMA_DEGREES = 4
MIN_PAPER_RADIUS_PX = 5
MIN_HUE_SHARE = 0.03
LABEL_SIGMA_PX = 2.5
STEP_OFFSET_PX = 4
MIN_COLOR_STEP = 26
MIN_DISTANCE_TO_LINE_PX = 4
MIN_EDGE_LENGTH_PX = 4
EDGE_WIDTH_PAGE_UNITS = 4


def draw_color_edges(image: RgbImage, colored_areas: Mask, lines: Mask) -> Mask:
    thumbnail = resize_array(image, tuple(size // THUMBNAIL_SCALE for size in lines.shape))
    lab = np.asarray(cv2.cvtColor(thumbnail.astype(np.float32) / 255, cv2.COLOR_RGB2Lab), np.float32)
    is_near_line = dilate_mask(lines, MIN_DISTANCE_TO_LINE_PX * THUMBNAIL_SCALE)
    # A narrow uncolored strip inside an outline belongs to the color beside it.
    paper = open_mask(resize_mask(~(colored_areas | lines), lab.shape), MIN_PAPER_RADIUS_PX)
    strokes = []
    for boundary in trace_boundaries(label_hues(lab, resize_mask(colored_areas, lab.shape), paper)):
        edge = smooth_stroke(boundary, 2)
        if np.linalg.norm(measure_steps(lab, edge, STEP_OFFSET_PX), axis=1).mean() < MIN_COLOR_STEP:
            continue
        page_edge = (edge + 1 + 1j) * THUMBNAIL_SCALE
        is_free = binary_opening(sample_stroke(is_near_line, page_edge) == 0, np.ones(MIN_EDGE_LENGTH_PX))
        strokes += split_stroke(page_edge, binary_dilation(is_free, iterations=MIN_DISTANCE_TO_LINE_PX + 2), 2)
    return draw_strokes(strokes, lines.shape, EDGE_WIDTH_PAGE_UNITS)


def label_hues(lab: FloatImage, colored_areas: Mask, paper: Mask) -> LabelImage:
    """Label each pixel by what is nearest to it: the paper, or an area of one of the drawing's main hues."""
    hues = np.arctan2(lab[..., 2], lab[..., 1])
    similarities = np.cos(hues - find_main_hues(hues[colored_areas])[:, None, None])
    masks = [paper, *(colored_areas & (similarities == similarities.max(axis=0, initial=-1)))]
    distances = [blur_image(compute_distance_to(mask), LABEL_SIGMA_PX) for mask in masks]
    return np.asarray(np.argmin(distances, axis=0), np.int32)


def find_main_hues(hues: FloatImage) -> Floats:
    """Return the peaks of the histogram of `hues`, in radians."""
    counts, bin_edges = np.histogram(hues, 360, (-np.pi, np.pi))
    density = gaussian_filter1d(counts.astype(float), HUE_SIGMA_DEGREES, mode="wrap")
    is_peak = (density > np.roll(density, 1)) & (density >= np.roll(density, -1))
    return np.asarray(bin_edges[:-1][is_peak & (density > MIN_HUE_SHARE * density.max())])
