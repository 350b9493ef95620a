"""Find faces."""

from dataclasses import dataclass
from itertools import product
from pathlib import Path

import cv2
import numpy as np
from cv2.data import haarcascades

from tintling.line_art.arrays import FloatImage, Mask

CASCADE_PATH = Path(haarcascades) / "haarcascade_frontalface_alt2.xml"
DETECTION_MARGIN_PX = 128
DETECTION_SCALE_STEP = 1.12
MIN_DETECTION_COUNT = 6
MIN_FACE_SIZE_PX = 80


@dataclass(frozen=True)
class Face:
    """A face's center and width in page units."""

    x: float
    y: float
    size: float


@dataclass(frozen=True)
class Oval:
    """An area relative to a face's center, in multiples of its size."""

    offset_y: float
    width: float
    height: float


EYES_OVAL = Oval(offset_y=-0.16, width=0.74, height=0.34)
FEATURES_OVAL = Oval(offset_y=0.05, width=0.64, height=0.82)
FACE_OVAL = Oval(offset_y=0.11, width=0.82, height=1.14)
HEAD_OVAL = Oval(offset_y=-0.08, width=0.85, height=1.3)
SKIN_OVAL = Oval(offset_y=0.2, width=1.3, height=1.5)
CHEST_OVAL = Oval(offset_y=1.35, width=1.1, height=1.4)


def detect_faces(lightness: FloatImage) -> list[Face]:
    """Find frontal faces, including one that the edge of the photo cuts."""
    gray = np.pad(cv2.convertScaleAbs(lightness, alpha=255), DETECTION_MARGIN_PX, mode="edge")
    boxes = cv2.CascadeClassifier(str(CASCADE_PATH)).detectMultiScale(
        cv2.pyrDown(gray), DETECTION_SCALE_STEP, MIN_DETECTION_COUNT, minSize=(MIN_FACE_SIZE_PX // 2,) * 2
    )
    faces = [
        Face(left + size / 2 - DETECTION_MARGIN_PX, top + size / 2 - DETECTION_MARGIN_PX, size)
        for left, top, size, _ in (2 * np.array(boxes)).tolist()
    ]
    return [face for face in faces if 0 <= face.x < lightness.shape[1] and 0 <= face.y < lightness.shape[0]]


def draw_ovals(faces: list[Face], ovals: list[Oval], shape: tuple[int, ...]) -> Mask:
    """Return a mask of `ovals` placed on each of `faces`."""
    canvas = np.zeros(shape[:2], np.uint8)
    for face, oval in product(faces, ovals):
        center = (face.x, face.y + oval.offset_y * face.size)
        cv2.ellipse(canvas, (center, (oval.width * face.size, oval.height * face.size), 0), 1, cv2.FILLED)
    return canvas.view(np.bool_)
