import numpy as np
import pytest
from starlette.formparsers import MultiPartParser

from tests.speech.recordings import SPOKEN_M4A_PATH, SPOKEN_TEXT, encode_audio
from tintling.rate_limits.service import enforce_rate_limit
from tintling.speech.decoding import MAX_DURATION_SECONDS, SAMPLE_RATE_HZ
from tintling.speech.router import MAX_BODY_BYTES, TRANSCRIPTION_RATE_LIMIT


async def post_audio(client, content):
    return await client.post("/transcriptions", files={"file": ("recording.m4a", content, "audio/mp4")})


async def test_spoken_m4a_becomes_text(user_client):
    response = await post_audio(user_client, SPOKEN_M4A_PATH.read_bytes())

    assert response.json() == {"text": SPOKEN_TEXT}


async def test_silence_gives_empty_text(user_client):
    response = await post_audio(user_client, encode_audio(np.zeros(SAMPLE_RATE_HZ)))

    assert response.json() == {"text": ""}


async def test_audio_is_not_stored(user_client, settings):
    response = await post_audio(user_client, encode_audio(np.zeros(SAMPLE_RATE_HZ)))

    assert response.status_code == 200
    assert [path for path in settings.media_directory.rglob("*") if path.is_file()] == []


def test_largest_accepted_upload_stays_in_memory():
    assert MultiPartParser.spool_max_size >= MAX_BODY_BYTES


async def test_transcription_requires_a_token(client):
    response = await post_audio(client, SPOKEN_M4A_PATH.read_bytes())

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("size_bytes", "expected_error"), [(100, (415, "unsupported_audio")), (MAX_BODY_BYTES, (413, "audio_too_large"))]
)
async def test_refusal_names_its_cause(user_client, size_bytes, expected_error):
    response = await post_audio(user_client, bytes(size_bytes))

    assert (response.status_code, response.json()["code"]) == expected_error


async def test_recording_past_the_duration_limit_is_refused(user_client):
    response = await post_audio(user_client, encode_audio(np.zeros((MAX_DURATION_SECONDS + 1) * SAMPLE_RATE_HZ)))

    assert (response.status_code, response.json()["code"]) == (422, "audio_too_long")


async def test_request_past_the_rate_limit_is_refused(user_client, session):
    for _ in range(TRANSCRIPTION_RATE_LIMIT.max_request_count):
        await enforce_rate_limit(session, TRANSCRIPTION_RATE_LIMIT, user_client.token)

    response = await post_audio(user_client, SPOKEN_M4A_PATH.read_bytes())

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
