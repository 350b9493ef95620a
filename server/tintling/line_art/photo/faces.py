"""Find faces."""

from dataclasses import dataclass
from itertools import product
from pathlib import Path

import cv2
import numpy as np
from cv2.data import haarcascades

from tintling.line_art.arrays import FloatImage, Mask
from tintling.line_art.photo.filters import blur_image
from tintling.line_art.photo.scale import ANALYSIS_SCALE

CASCADE_PATH = Path(haarcascades) / "haarcascade_frontalface_alt2.xml"
DETECTION_MARGIN_PX = 64
DETECTION_SIGMA_PX = 0.6
DETECTION_SCALE_STEP = 1.12
MIN_DETECTION_COUNT = 8
MIN_FACE_SIZE_PX = 80
MIN_LARGE_FACE_SIZE_PX = 180


@dataclass(frozen=True)
class Face:
    """A face's center and width in page units."""

    x: float
    y: float
    size: float

    @property
    def is_large(self) -> bool:
        return self.size >= MIN_LARGE_FACE_SIZE_PX


@dataclass(frozen=True)
class Oval:
    """An area relative to a face's center, in multiples of its size."""

    offset_y: float
    width: float
    height: float


EYES_OVAL = Oval(offset_y=-0.16, width=0.74, height=0.34)
MOUTH_OVAL = Oval(offset_y=0.32, width=0.6, height=0.28)
FEATURES_OVAL = Oval(offset_y=0.05, width=0.64, height=0.82)
SMALL_FACE_OVAL = Oval(offset_y=0.04, width=0.7, height=0.8)
FACE_OVAL = Oval(offset_y=0.11, width=0.82, height=1.14)
HEAD_OVAL = Oval(offset_y=-0.08, width=0.85, height=1.3)
SKIN_OVAL = Oval(offset_y=0.1, width=1.6, height=2.0)
CHEST_OVAL = Oval(offset_y=1.35, width=1.1, height=1.4)


def detect_faces(lightness: FloatImage) -> list[Face]:
    """Find frontal faces in an image in analysis pixels, including one that the edge of the photo cuts."""
    gray = np.pad(
        cv2.convertScaleAbs(blur_image(lightness, DETECTION_SIGMA_PX), alpha=255), DETECTION_MARGIN_PX, mode="edge"
    )
    boxes = cv2.CascadeClassifier(str(CASCADE_PATH)).detectMultiScale(
        gray, DETECTION_SCALE_STEP, MIN_DETECTION_COUNT, minSize=(MIN_FACE_SIZE_PX // ANALYSIS_SCALE,) * 2
    )
    margin = ANALYSIS_SCALE * DETECTION_MARGIN_PX
    height, width = (ANALYSIS_SCALE * size for size in lightness.shape)
    faces = [
        Face(left + size / 2 - margin, top + size / 2 - margin, size)
        for left, top, size, _ in (ANALYSIS_SCALE * np.array(boxes)).tolist()
    ]
    return [face for face in faces if 0 <= face.x < width and 0 <= face.y < height]


def draw_ovals(faces: list[Face], ovals: list[Oval], shape: tuple[int, ...]) -> Mask:
    """Return a mask of `ovals` placed on each of `faces`."""
    canvas = np.zeros(shape[:2], np.uint8)
    for face, oval in product(faces, ovals):
        center = (face.x, face.y + oval.offset_y * face.size)
        cv2.ellipse(canvas, (center, (oval.width * face.size, oval.height * face.size), 0), 1, cv2.FILLED)
    return canvas.view(np.bool_)
