"""Typed wrappers of the OpenCV filters that tracing and scanning share."""

from typing import TypeVar

import cv2
import numpy as np
from numpy.typing import NDArray

from tintling.line_art.arrays import FloatImage, LabelImage, Mask

Pixel = TypeVar("Pixel", np.uint8, np.float32)


def blur_image(image: FloatImage | Mask, sigma_px: float) -> FloatImage:
    return np.asarray(cv2.GaussianBlur(np.asarray(image, np.float32), (0, 0), sigma_px), np.float32)


def resize_array(image: NDArray[Pixel], shape: tuple[int, ...]) -> NDArray[Pixel]:
    """Resize `image` to the row and column counts that `shape` starts with."""
    interpolation = cv2.INTER_AREA if shape[0] < image.shape[0] else cv2.INTER_LINEAR
    return np.asarray(cv2.resize(image, (shape[1], shape[0]), interpolation=interpolation), image.dtype)


def resize_mask(mask: Mask, shape: tuple[int, ...]) -> Mask:
    return resize_array(mask.astype(np.float32), shape) >= 0.5


def apply_morphology(image: NDArray[Pixel], operation: int, diameter_px: int) -> NDArray[Pixel]:
    """Apply a `cv2.MORPH_*` operation with a disk."""
    disk = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (diameter_px, diameter_px))
    return np.asarray(cv2.morphologyEx(image, operation, disk), image.dtype)


def compute_distance_to(mask: Mask) -> FloatImage:
    """Return each pixel's distance to the nearest true pixel of `mask`."""
    return np.asarray(cv2.distanceTransform((~mask).view(np.uint8), cv2.DIST_L2, cv2.DIST_MASK_5), np.float32)


def dilate_mask(mask: Mask, radius_px: float) -> Mask:
    return compute_distance_to(mask) <= radius_px


def erode_mask(mask: Mask, radius_px: float) -> Mask:
    return ~dilate_mask(~mask, radius_px)


def open_mask(mask: Mask, radius_px: float) -> Mask:
    """Return the parts of `mask` in which a disk of `radius_px` fits."""
    return dilate_mask(erode_mask(mask, radius_px), radius_px)


def label_components(mask: Mask, connectivity: int = 8) -> LabelImage:
    return np.asarray(cv2.connectedComponents(mask.view(np.uint8), connectivity=connectivity)[1], np.int32)


def select_components(mask: Mask, seed_mask: Mask, min_seed_count: int = 1) -> Mask:
    """Return the components of `mask` that hold at least `min_seed_count` pixels of `seed_mask`."""
    labels = label_components(mask)
    is_selected = np.bincount(labels[seed_mask & mask], minlength=labels.max() + 1) >= min_seed_count
    return is_selected.take(labels)


def select_widest_component(mask: Mask) -> Mask:
    _, labels, stats, _ = cv2.connectedComponentsWithStats(mask.view(np.uint8))
    return np.asarray(mask & (labels == np.argmax([0, *stats[1:, cv2.CC_STAT_WIDTH]])))


def remove_small_components(mask: Mask, min_area_px: int) -> Mask:
    return select_components(mask, mask, min_area_px)


def fill_small_holes(mask: Mask, min_area_px: int) -> Mask:
    """Fill the 4-connected holes of `mask` that are smaller than `min_area_px`."""
    labels = label_components(~mask, connectivity=4)
    return mask | (np.bincount(labels.ravel()) < min_area_px).take(labels)
