"""The speech engines. Each worker process loads its engine once."""

import json
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

import vosk
from pocketsphinx import Decoder

from tintling.speech.decoding import SAMPLE_RATE_HZ
from tintling.speech.language_model import build_prompt_model


def recognize_with_pocketsphinx(pcm: bytes, decoder: Decoder) -> str:
    # The noise estimate would otherwise carry over from the previous user's recording.
    decoder.reinit_feat()
    decoder.start_utt()
    decoder.process_raw(pcm, full_utt=True)
    decoder.end_utt()
    hypothesis = decoder.hyp()
    return hypothesis.hypstr if hypothesis else ""


@cache
def load_prompt_decoder() -> Decoder:
    """Load pocketsphinx's acoustic model with a language model that favors coloring page prompts."""
    model = build_prompt_model()
    with TemporaryDirectory() as directory:
        arpa_path, dictionary_path = Path(directory, "prompts.arpa"), Path(directory, "prompts.dict")
        arpa_path.write_text(model.arpa_text)
        dictionary_path.write_text(model.dictionary_text)
        # The third search pass, over the word lattice, does not lower the error rate of this model.
        return Decoder(lm=str(arpa_path), dict=str(dictionary_path), loglevel="FATAL", bestpath=False)


def recognize_with_vosk(pcm: bytes, model: vosk.Model) -> str:
    recognizer = vosk.KaldiRecognizer(model, SAMPLE_RATE_HZ)
    recognizer.AcceptWaveform(pcm)
    return str(json.loads(recognizer.FinalResult())["text"])


@cache
def load_vosk_model(model_directory: Path) -> vosk.Model:
    vosk.SetLogLevel(-1)
    return vosk.Model(str(model_directory))
