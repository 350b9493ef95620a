"""Estimate which word follows which in the corpus."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

SENTENCE_START, SENTENCE_END = "<s>", "</s>"
CLASS_MODEL_SHARE = 0.5


@dataclass(frozen=True)
class CorpusModel:
    words: list[str]
    unigrams: NDArray[np.float64]
    bigrams: NDArray[np.float64]
    """The probability of the column's word after the row's word."""


def estimate_corpus_model(sentences: list[str], word_classes: dict[str, str]) -> CorpusModel:
    """Mix word bigrams with class bigrams, so that what follows one animal can follow any other."""
    tokens = [token for sentence in sentences for token in (SENTENCE_START, *sentence.split(), SENTENCE_END)]
    indices_by_word = {word: index for index, word in enumerate(dict.fromkeys(tokens))}
    words = list(indices_by_word)
    token_indices = np.array([indices_by_word[token] for token in tokens])
    unigrams = np.bincount(token_indices) / len(tokens)
    class_indices = np.unique([word_classes.get(word, word) for word in words], return_inverse=True)[1]
    shares_of_class = unigrams / np.bincount(class_indices, unigrams)[class_indices]
    bigrams = estimate_transitions(class_indices[token_indices])[np.ix_(class_indices, class_indices)]
    bigrams *= CLASS_MODEL_SHARE * shares_of_class
    bigrams += (1 - CLASS_MODEL_SHARE) * estimate_transitions(token_indices)
    bigrams[indices_by_word[SENTENCE_END]] = 0
    return CorpusModel(words, unigrams, bigrams)


def estimate_transitions(indices: NDArray[np.intp]) -> NDArray[np.float64]:
    """Return the probability that the column's index follows the row's index in the sequence `indices`."""
    counts = np.zeros((indices.max() + 1,) * 2)
    np.add.at(counts, (indices, np.roll(indices, -1)), 1)
    counts /= counts.sum(axis=1, keepdims=True)
    return counts
