from datetime import timedelta

from fastapi import APIRouter, UploadFile

from tintling.body_limits import limit_body_size
from tintling.rate_limits.dependencies import limit_per_token
from tintling.rate_limits.service import RateLimit
from tintling.resources import AppResources
from tintling.speech import service
from tintling.speech.errors import AudioTooLargeError
from tintling.speech.schemas import TranscriptionResponse

# Starlette writes a larger upload to a temporary file, and audio must never reach the disk.
MAX_BODY_BYTES = 1024 * 1024
TRANSCRIPTION_RATE_LIMIT = RateLimit("transcriptions", 60, timedelta(hours=1))

router = APIRouter(tags=["speech"])


@router.post("/transcriptions", dependencies=[limit_per_token(TRANSCRIPTION_RATE_LIMIT)])
@limit_body_size(MAX_BODY_BYTES, AudioTooLargeError)
async def create_transcription(file: UploadFile, resources: AppResources) -> TranscriptionResponse:
    """Transcribe English speech in an m4a or WebM file of up to 1 MB and 25 seconds. Silence gives an empty text."""
    return TranscriptionResponse(text=await service.create_transcription(resources, content=await file.read()))
