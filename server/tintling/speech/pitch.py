"""Lower a child's voice into the adult range that pocketsphinx's acoustic model expects."""

import numpy as np
from scipy.signal import resample_poly

from tintling.speech.decoding import SAMPLE_RATE_HZ
from tintling.speech.voice_activity import split_frames

MIN_PITCH_HZ, MAX_PITCH_HZ = 70, 450
ADULT_PITCH_HZ, CHILD_PITCH_HZ = 210, 300
CHILD_STRETCH_PERCENT = 125
VOICED_PERCENTILE = 70


def lower_high_voice(pcm: bytes) -> bytes:
    """Slow down a high voice, which lowers its formants. An adult's voice is returned unchanged."""
    percent = round(np.interp(estimate_pitch(pcm), (ADULT_PITCH_HZ, CHILD_PITCH_HZ), (100, CHILD_STRETCH_PERCENT)))
    samples = resample_poly(np.frombuffer(pcm, np.int16).astype(float), percent, 100)
    return np.asarray(np.clip(samples, -(2**15), 2**15 - 1), np.int16).tobytes()


def estimate_pitch(pcm: bytes) -> float:
    """Return the median fundamental frequency of the loudest frames in hertz, by autocorrelation."""
    frames = split_frames(pcm).astype(float)
    correlations = np.fft.irfft(abs(np.fft.rfft(frames, 2 * frames.shape[1])) ** 2)
    energies = correlations[:, 0]
    # The peak at lag 0 is wide for a deep voice, so the search starts after its first zero crossing.
    peaks = correlations * np.logical_or.accumulate(correlations < 0, axis=1)
    min_lag, max_lag = SAMPLE_RATE_HZ // MAX_PITCH_HZ, SAMPLE_RATE_HZ // MIN_PITCH_HZ
    lags = min_lag + peaks[energies >= np.percentile(energies, VOICED_PERCENTILE), min_lag:max_lag].argmax(axis=1)
    return float(SAMPLE_RATE_HZ / np.median(lags))
