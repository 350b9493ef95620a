"""Build test recordings from the spoken fixture, which flite's rms voice synthesized."""

from io import BytesIO
from pathlib import Path

import av
import numpy as np

from tintling.speech.decoding import SAMPLE_RATE_HZ, decode_audio

SPOKEN_TEXT = "a dragon reading a book"
SPOKEN_M4A_PATH = Path(__file__).parents[1] / "fixtures" / "spoken-prompt.m4a"
CODECS_BY_CONTAINER = {"ipod": ("aac", 44_100), "webm": ("libopus", 48_000), "wav": ("pcm_s16le", 16_000)}


def load_spoken_samples():
    return np.frombuffer(decode_audio(SPOKEN_M4A_PATH.read_bytes()), np.int16)


def build_noise(duration_seconds, level):
    return np.random.default_rng(0).normal(0, level, round(duration_seconds * SAMPLE_RATE_HZ))


def encode_audio(samples, container_format="ipod"):
    """Encode mono `samples` in stereo, as a phone does. FFmpeg calls the m4a container "ipod"."""
    buffer = BytesIO()
    frame = av.AudioFrame.from_ndarray(samples.astype(np.int16)[None], "s16", "mono")
    frame.sample_rate = SAMPLE_RATE_HZ
    frame.pts = 0
    with av.open(buffer, "w", container_format) as container:
        stream = container.add_stream(*CODECS_BY_CONTAINER[container_format], options={"aac_coder": "fast"})
        container.mux(stream.encode(frame) + stream.encode(None))
    return buffer.getvalue()
