from unittest.mock import create_autospec

import numpy as np
import pytest
import vosk
from scipy.signal import sawtooth

from tests.speech.recordings import SPOKEN_M4A_PATH, SPOKEN_TEXT, build_noise, encode_audio, load_spoken_samples
from tintling.speech.decoding import SAMPLE_RATE_HZ
from tintling.speech.errors import UnsupportedAudioError
from tintling.speech.pitch import estimate_pitch, lower_high_voice
from tintling.speech.prompt_corpus import SLOT_PATTERN, load_slots
from tintling.speech.recognizers import load_prompt_decoder
from tintling.speech.service import transcribe_audio


def build_tone(pitch_hz):
    phases = 2 * np.pi * pitch_hz * np.arange(SAMPLE_RATE_HZ) / SAMPLE_RATE_HZ
    return (8000 * sawtooth(phases)).astype(np.int16).tobytes()


def test_webm_is_transcribed():
    assert transcribe_audio(encode_audio(load_spoken_samples(), "webm")) == SPOKEN_TEXT


def test_quiet_speech_is_transcribed():
    assert transcribe_audio(encode_audio(load_spoken_samples() / 20)) == SPOKEN_TEXT


def test_noisy_pauses_add_no_words():
    samples = np.pad(load_spoken_samples(), 2 * SAMPLE_RATE_HZ)

    assert transcribe_audio(encode_audio(samples + build_noise(len(samples) / SAMPLE_RATE_HZ, 60))) == SPOKEN_TEXT


@pytest.mark.parametrize("level", [5, 3000])
def test_steady_noise_gives_empty_text(level):
    assert transcribe_audio(encode_audio(build_noise(3, level))) == ""


def test_recording_stopped_at_once_gives_empty_text():
    assert transcribe_audio(encode_audio(build_noise(0.02, 100))) == ""


@pytest.mark.parametrize("size_bytes", [0, 5000])
def test_truncated_file_is_refused(size_bytes):
    with pytest.raises(UnsupportedAudioError):
        transcribe_audio(SPOKEN_M4A_PATH.read_bytes()[:size_bytes])


def test_other_container_is_refused():
    with pytest.raises(UnsupportedAudioError):
        transcribe_audio(encode_audio(load_spoken_samples(), "wav"))


def test_child_pitch_is_lowered():
    assert estimate_pitch(lower_high_voice(build_tone(320))) == pytest.approx(256, abs=5)


@pytest.mark.parametrize("pitch_hz", [90, 200])
def test_adult_pitch_is_unchanged(pitch_hz):
    assert lower_high_voice(build_tone(pitch_hz)) == build_tone(pitch_hz)


def test_every_corpus_word_can_be_recognized():
    words = SLOT_PATTERN.sub("", " ".join(phrase for phrases in load_slots().values() for phrase in phrases)).split()

    assert [word for word in words if load_prompt_decoder().lookup_word(word) is None] == []


def test_common_word_outside_the_corpus_can_be_recognized():
    assert load_prompt_decoder().lookup_word("airport") is not None


def test_model_directory_selects_vosk(monkeypatch, tmp_path):
    monkeypatch.setattr(vosk, "Model", create_autospec(vosk.Model))
    monkeypatch.setattr(vosk, "KaldiRecognizer", create_autospec(vosk.KaldiRecognizer))
    vosk.KaldiRecognizer.return_value.FinalResult.return_value = '{"text": "a whale"}'

    assert transcribe_audio(SPOKEN_M4A_PATH.read_bytes(), tmp_path) == "a whale"
    vosk.Model.assert_called_once_with(str(tmp_path))
