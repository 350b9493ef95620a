"""Build a bigram model of prompts that backs off to general English, so that other words are still recognized."""

import heapq
import math
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from pocketsphinx import Config, LogMath, NGramModel

from tintling.speech.bigrams import SENTENCE_END, SENTENCE_START, CorpusModel, estimate_corpus_model
from tintling.speech.prompt_corpus import CORPUS_DIRECTORY, generate_sentences, load_word_classes

GENERAL_WORD_COUNT = 12_000
GENERAL_ENGLISH_SHARE = 0.5
BACKOFF_SHARE = 0.2


@dataclass(frozen=True)
class PromptModel:
    arpa_text: str
    dictionary_text: str


def build_prompt_model() -> PromptModel:
    dictionary_entries = load_dictionary_entries()
    corpus_model = estimate_corpus_model(generate_sentences(), load_word_classes())
    unigrams = mix_unigrams(corpus_model, load_general_unigrams(list(dictionary_entries)))
    return PromptModel(
        arpa_text=format_arpa(unigrams, format_bigrams(corpus_model, unigrams)),
        dictionary_text="".join(dictionary_entries[word] for word in unigrams if word != SENTENCE_END),
    )


def load_dictionary_entries() -> dict[str, str]:
    """Return each word's lines of pocketsphinx's dictionary, where `word(2)` is a second pronunciation."""
    entries: dict[str, str] = defaultdict(str)
    for path in (Path(Config()["dict"]), CORPUS_DIRECTORY / "pronunciations.dict"):
        for line in path.read_text().splitlines(keepends=True):
            entries[line.partition(" ")[0].partition("(")[0]] += line
    return dict(entries)


def load_general_unigrams(words: list[str]) -> dict[str, float]:
    """Return the probabilities of the most common of `words` in pocketsphinx's English model."""
    config, log_math = Config(), LogMath()
    model = NGramModel(config, log_math, config["lm"])
    common_words = heapq.nlargest(GENERAL_WORD_COUNT, ((model.prob([word]), word) for word in words))
    return {word: log_math.exp(log_probability) for log_probability, word in common_words}


def mix_unigrams(corpus_model: CorpusModel, general_unigrams: dict[str, float]) -> dict[str, float]:
    unigrams = {word: GENERAL_ENGLISH_SHARE * probability for word, probability in general_unigrams.items()}
    for word, probability in zip(corpus_model.words, corpus_model.unigrams.tolist(), strict=True):
        if word != SENTENCE_START:
            unigrams[word] = unigrams.get(word, 0) + (1 - GENERAL_ENGLISH_SHARE) * probability
    return unigrams


def format_bigrams(corpus_model: CorpusModel, unigrams: dict[str, float]) -> str:
    """Return an ARPA line for each bigram that is at least twice as likely as backing off would make it."""
    words = corpus_model.words
    backoff_probabilities = BACKOFF_SHARE * np.array([unigrams.get(word, 0) for word in words])
    sections = []
    for history, bigrams in zip(words, corpus_model.bigrams, strict=True):
        probabilities = (1 - BACKOFF_SHARE) * bigrams + backoff_probabilities
        indices = np.flatnonzero(probabilities > 2 * backoff_probabilities)
        entries = zip(indices.tolist(), np.log10(probabilities[indices]).tolist(), strict=True)
        sections.append(
            "".join(f"{log_probability:.3f} {history} {words[index]}\n" for index, log_probability in entries)
        )
    return "".join(sections)


def format_arpa(unigrams: dict[str, float], bigram_text: str) -> str:
    backoff = f"{math.log10(BACKOFF_SHARE):.3f}"
    bigram_count = bigram_text.count("\n")
    lines = [
        f"\\data\\\nngram 1={len(unigrams) + 1}\nngram 2={bigram_count}",
        f"\n\\1-grams:\n-99 {SENTENCE_START} {backoff}",
        *(f"{math.log10(probability):.3f} {word} {backoff}" for word, probability in unigrams.items()),
        "\n\\2-grams:",
        bigram_text,
        "\\end\\\n",
    ]
    return "\n".join(lines)
