"""Array types that the conversion stages exchange. Images are indexed by row, then column."""

from typing import TypeAlias

import numpy as np
from numpy.typing import NDArray

RgbImage: TypeAlias = NDArray[np.uint8]
"""Shape (height, width, 3), in sRGB."""

GrayImage: TypeAlias = NDArray[np.uint8]
"""Shape (height, width), from 0 (black) to 255 (white)."""

FloatImage: TypeAlias = NDArray[np.float32]
"""Shape (height, width) or (height, width, channel_count)."""

InkMap: TypeAlias = NDArray[np.float32]
"""Shape (height, width): how much of each pixel a line covers, from 0 to 1. A line's edge is at 0.5."""

Mask: TypeAlias = NDArray[np.bool_]
"""Shape (height, width)."""

LabelImage: TypeAlias = NDArray[np.int32]
"""Shape (height, width): each pixel's region label, from 1. Label 0 is no region."""

Points: TypeAlias = NDArray[np.complex128]
"""Points or vectors in page units, as x + yj."""

Indices: TypeAlias = NDArray[np.intp]

Floats: TypeAlias = NDArray[np.float64]
