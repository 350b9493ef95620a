"""Find the part of a recording that holds speech. A recognizer hears words even in steady noise."""

import numpy as np
from numpy.typing import NDArray

from tintling.speech.decoding import SAMPLE_RATE_HZ

FRAME_SAMPLE_COUNT = SAMPLE_RATE_HZ // 25
NOISE_PERCENTILE = 5
MIN_SPEECH_TO_NOISE_RATIO = 2
MIN_SPEECH_LEVEL = 8
MIN_SPEECH_FRAME_COUNT = 4
MARGIN_FRAME_COUNT = 8


def split_frames(pcm: bytes) -> NDArray[np.int16]:
    samples = np.frombuffer(pcm, np.int16)
    return samples[: len(samples) - len(samples) % FRAME_SAMPLE_COUNT].reshape(-1, FRAME_SAMPLE_COUNT)


def trim_silence(pcm: bytes) -> bytes:
    """Return `pcm` from shortly before the first sound to shortly after the last, or nothing if none stands out."""
    frames = split_frames(pcm)
    # Differences between samples leave out hum and rumble.
    levels = np.sqrt(np.mean(np.diff(frames.astype(float)) ** 2, axis=1))
    # A recorder starts with digital silence, which says nothing about the room's noise.
    live_levels = levels[levels > 1]
    if len(live_levels) == 0:
        return b""
    threshold = max(MIN_SPEECH_LEVEL, MIN_SPEECH_TO_NOISE_RATIO * np.percentile(live_levels, NOISE_PERCENTILE))
    speech_indices = np.flatnonzero(levels > threshold)
    if len(speech_indices) < MIN_SPEECH_FRAME_COUNT:
        return b""
    return frames[max(speech_indices[0] - MARGIN_FRAME_COUNT, 0) : speech_indices[-1] + MARGIN_FRAME_COUNT].tobytes()
