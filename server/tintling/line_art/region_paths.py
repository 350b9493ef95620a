"""Trace labeled regions as polygons."""

import cv2
import numpy as np
from scipy import ndimage

from tintling.line_art.arrays import LabelImage, RgbImage
from tintling.line_art.page import Region
from tintling.line_art.path_data import format_polygon
from tintling.line_art.regions import expand_regions


def trace_regions(region_labels: LabelImage, color_source: RgbImage | None) -> list[Region]:
    """Return the page's regions, largest first."""
    tiling_labels = expand_regions(region_labels)
    height, width = region_labels.shape
    regions = []
    for label, window in enumerate(ndimage.find_objects(tiling_labels), start=1):
        mask = np.pad(tiling_labels[window] == label, 3).view(np.uint8)
        grown_mask = cv2.dilate(mask, np.ones((4, 4), np.uint8))
        offset = (window[1].start - 3, window[0].start - 3)
        contours, _ = cv2.findContours(grown_mask, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE, offset=offset)
        polygons = [cv2.approxPolyDP(contour, 0.9, True)[:, 0].clip(0, [width, height]) for contour in contours]
        vertices = np.concatenate(polygons)
        color = None
        if color_source is not None:
            pixels = color_source[window][region_labels[window] == label]
            color = "#" + np.median(pixels[:: len(pixels) // 2000 + 1], axis=0).astype(np.uint8).tobytes().hex().upper()
        regions.append(
            Region(
                path="".join(format_polygon(polygon @ [1, 1j]) for polygon in polygons),
                bounds=(*vertices.min(axis=0).tolist(), *np.ptp(vertices, axis=0).tolist()),
                area=int(mask.sum()),
                suggested_color=color,
            )
        )
    return sorted(regions, key=lambda region: -region.area)
