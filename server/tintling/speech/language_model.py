"""Build a bigram model of prompts that backs off to general English, so that other words are still recognized."""

import heapq
import math
from collections import Counter, defaultdict
from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path

from pocketsphinx import Config, LogMath, NGramModel

from tintling.speech.prompt_corpus import CORPUS_DIRECTORY, generate_sentences

SENTENCE_START, SENTENCE_END = "<s>", "</s>"
GENERAL_WORD_COUNT = 12_000
GENERAL_ENGLISH_SHARE = 0.5
BACKOFF_SHARE = 0.3


@dataclass(frozen=True)
class PromptModel:
    arpa_text: str
    dictionary_text: str


def build_prompt_model() -> PromptModel:
    dictionary_entries = load_dictionary_entries()
    bigram_counts = Counter(
        bigram
        for sentence in generate_sentences()
        for bigram in pairwise([SENTENCE_START, *sentence.split(), SENTENCE_END])
    )
    unigrams = estimate_unigrams(bigram_counts, load_general_unigrams(list(dictionary_entries)))
    return PromptModel(
        arpa_text=format_arpa(unigrams, estimate_bigrams(bigram_counts, unigrams)),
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


def estimate_unigrams(bigram_counts: Counter[tuple[str, str]], general_unigrams: dict[str, float]) -> dict[str, float]:
    unigrams = {word: GENERAL_ENGLISH_SHARE * probability for word, probability in general_unigrams.items()}
    probability_per_count = (1 - GENERAL_ENGLISH_SHARE) / bigram_counts.total()
    for (_, word), count in bigram_counts.items():
        unigrams[word] = unigrams.get(word, 0) + count * probability_per_count
    return unigrams


def estimate_bigrams(
    bigram_counts: Counter[tuple[str, str]], unigrams: dict[str, float]
) -> dict[tuple[str, str], float]:
    history_counts: Counter[str] = Counter()
    for (history, _), count in bigram_counts.items():
        history_counts[history] += count
    return {
        (history, word): (1 - BACKOFF_SHARE) * count / history_counts[history] + BACKOFF_SHARE * unigrams[word]
        for (history, word), count in bigram_counts.items()
    }


def format_arpa(unigrams: dict[str, float], bigrams: dict[tuple[str, str], float]) -> str:
    backoff = f"{math.log10(BACKOFF_SHARE):.4f}"
    lines = [
        f"\\data\\\nngram 1={len(unigrams) + 1}\nngram 2={len(bigrams)}",
        f"\n\\1-grams:\n-99 {SENTENCE_START} {backoff}",
        *(f"{math.log10(probability):.4f} {word} {backoff}" for word, probability in unigrams.items()),
        "\n\\2-grams:",
        *(f"{math.log10(probability):.4f} {history} {word}" for (history, word), probability in bigrams.items()),
        "\n\\end\\\n",
    ]
    return "\n".join(lines)
