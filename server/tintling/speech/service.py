from pathlib import Path

from tintling.resources import Resources
from tintling.speech.decoding import decode_audio
from tintling.speech.pitch import lower_high_voice
from tintling.speech.recognizers import (
    load_prompt_decoder,
    load_vosk_model,
    recognize_with_pocketsphinx,
    recognize_with_vosk,
)
from tintling.speech.voice_activity import trim_silence


async def create_transcription(resources: Resources, *, content: bytes) -> str:
    return await resources.process_pool.run_task(transcribe_audio, content, resources.settings.speech_model_directory)


def transcribe_audio(content: bytes, vosk_model_directory: Path | None = None) -> str:
    """Return the words of a recording in lowercase, or an empty string if it holds no speech."""
    pcm = trim_silence(decode_audio(content))
    if not pcm:
        return ""
    if vosk_model_directory:
        return recognize_with_vosk(pcm, load_vosk_model(vosk_model_directory))
    return recognize_with_pocketsphinx(lower_high_voice(pcm), load_prompt_decoder())
