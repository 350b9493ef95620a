"""Decode a recording in memory."""

from io import BytesIO

import av

from tintling.speech.errors import AudioTooLongError, UnsupportedAudioError

SAMPLE_RATE_HZ = 16_000
BYTES_PER_SAMPLE = 2
MAX_DURATION_SECONDS = 25
# Other FFmpeg demuxers, such as those for playlists, open further files and URLs.
DEMUXER_OPTIONS = {"format_whitelist": "m4a,webm"}


def decode_audio(content: bytes) -> bytes:
    """Return an m4a or WebM recording as 16-bit mono PCM at SAMPLE_RATE_HZ."""
    resampler = av.AudioResampler("s16", "mono", SAMPLE_RATE_HZ)
    pcm = bytearray()
    try:
        with av.open(BytesIO(content), "r", container_options=DEMUXER_OPTIONS, metadata_errors="ignore") as container:
            if not container.streams.audio:
                raise UnsupportedAudioError
            for frame in container.decode(audio=0):
                pcm += b"".join(resampled.to_ndarray().tobytes() for resampled in resampler.resample(frame))
                if len(pcm) > MAX_DURATION_SECONDS * SAMPLE_RATE_HZ * BYTES_PER_SAMPLE:
                    raise AudioTooLongError(f"The recording is longer than {MAX_DURATION_SECONDS} seconds.")
    except (av.FFmpegError, ValueError) as error:
        raise UnsupportedAudioError from error
    return bytes(pcm)
