"""Expand the corpus of what families ask for into sentences."""

import random
import re
import tomllib
from collections import defaultdict
from pathlib import Path

CORPUS_DIRECTORY = Path(__file__).parent / "corpus"
SENTENCE_COUNT = 20_000
RANDOM_SEED = 0
MIN_CLASS_SLOT_SIZE = 16
SLOT_PATTERN = re.compile(r"\{(\w+)\}")
ARTICLE_BEFORE_VOWEL_PATTERN = re.compile(r"\ba (?=[aeio]|u(?!ni|ku))")


def load_slots() -> dict[str, list[str]]:
    """Return the phrases that can fill each slot. A phrase can hold further slots."""
    return {
        name: [" ".join(phrase.split()) for phrase in phrases.split(",")]
        for path in CORPUS_DIRECTORY.glob("*.toml")
        for name, phrases in tomllib.loads(path.read_text()).items()
    }


def load_word_classes() -> dict[str, str]:
    """Name the class of each word that fills a large slot. Words of one class share their slots and article."""
    slot_names: dict[str, list[str]] = defaultdict(list)
    for name, phrases in sorted(load_slots().items()):
        if len(phrases) >= MIN_CLASS_SLOT_SIZE:
            for word in filter(str.isalpha, set(phrases)):
                slot_names[word].append(name)
    return {
        word: " ".join(["an" if ARTICLE_BEFORE_VOWEL_PATTERN.match(f"a {word}") else "a", *names])
        for word, names in slot_names.items()
    }


def generate_sentences() -> list[str]:
    """Return the same sample of prompts on every call."""
    slots = load_slots()
    generator = random.Random(RANDOM_SEED)

    def fill_slot(match: re.Match[str]) -> str:
        return SLOT_PATTERN.sub(fill_slot, generator.choice(slots[match[1]]))

    sentences = (SLOT_PATTERN.sub(fill_slot, "{prompt}") for _ in range(SENTENCE_COUNT))
    return [ARTICLE_BEFORE_VOWEL_PATTERN.sub("an ", sentence) for sentence in sentences]
