"""Close gaps in lines with invisible links."""

import cv2
import numpy as np
from skimage.morphology import skeletonize

from tintling.line_art.arrays import Mask


def close_gaps(line_mask: Mask, max_gap_width_px: int) -> Mask:
    """Return `line_mask` plus a link from each line end to the nearest line ahead of it."""
    skeleton = skeletonize(line_mask).view(np.uint8)
    neighbor_counts = cv2.boxFilter(skeleton, -1, (3, 3), normalize=False, borderType=cv2.BORDER_CONSTANT)
    radii = cv2.distanceTransform(line_mask.view(np.uint8), cv2.DIST_L2, 3)
    boundary = line_mask.astype(np.uint8)
    for y, x in np.argwhere((neighbor_counts == 2) & (skeleton > 0)):
        reach = int(max_gap_width_px + min(radii[y, x], 20) + 1)
        top, left = max(y - reach, 0), max(x - reach, 0)
        window = np.s_[top : y + reach + 1, left : x + reach + 1]
        _, branches = cv2.connectedComponents(skeleton[window])
        rows, columns = np.nonzero(branches == branches[y - top, x - left])
        direction = -np.mean(columns + left - x + 1j * (rows + top - y))
        rows, columns = np.nonzero(line_mask[window])
        offsets = columns + left - x + 1j * (rows + top - y)
        is_ahead = abs(np.angle(offsets * np.conj(direction))) < 0.92
        offsets = offsets[is_ahead & (abs(offsets) > radii[y, x] + 2) & (abs(offsets) <= reach)]
        if len(offsets):
            offset = offsets[abs(offsets).argmin()]
            cv2.line(boundary, (int(x), int(y)), (int(x + offset.real), int(y + offset.imag)), 1)
    return boundary.view(np.bool_)
