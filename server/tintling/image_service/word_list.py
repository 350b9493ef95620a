"""The local check of a prompt against words that have no place in a children's app."""

import re
import tomllib
import unicodedata
from collections.abc import Iterable
from itertools import chain, groupby
from pathlib import Path

LETTER_SUBSTITUTES = {"a": "4@", "b": "8", "e": "3", "g": "69", "i": "1!", "l": "1", "o": "0", "s": "5$", "t": "7"}
# Three or more single characters with separators between them, as in "g.u.n".
SPELLED_OUT_WORD = re.compile(r"(?<![a-z0-9'])(?:[a-z0-9][\W_]+){2,}[a-z0-9](?![a-z0-9])")
SEPARATORS = re.compile(r"[\W_]+")
ACCENT_AND_INVISIBLE_CATEGORIES = {"Mn", "Cf"}


def build_term_pattern(term: str) -> str:
    """Match each letter or its substitutes, also when stretched to three or more ("bloooood")."""
    parts = []
    for character, run in groupby(term):
        if character == " ":
            parts.append(r"[\W_]*")
        else:
            letter = f"[{character}{LETTER_SUBSTITUTES.get(character, '')}]"
            parts.append(f"(?:{letter}{{{len(list(run))}}}|{letter}{{3,}}+)")
    return "".join(parts)


def compile_terms(terms: Iterable[str]) -> re.Pattern[str]:
    return re.compile(f"(?<![a-z])(?:{'|'.join(map(build_term_pattern, terms))})[s5$]?(?![a-z])")


WORD_LIST = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
ALLOWED_PHRASES = compile_terms(WORD_LIST["allowed"])
BLOCKED_TERMS = compile_terms(chain.from_iterable(WORD_LIST["blocked"].values()))


def normalize_text(text: str) -> str:
    """Remove case, accents and invisible characters."""
    characters = unicodedata.normalize("NFKD", text).casefold()
    return "".join(
        character for character in characters if unicodedata.category(character) not in ACCENT_AND_INVISIBLE_CATEGORIES
    )


def contains_blocked_term(text: str) -> bool:
    normalized_text = ALLOWED_PHRASES.sub(" ", normalize_text(text))
    candidates = [normalized_text]
    for spelled_word in SPELLED_OUT_WORD.findall(normalized_text):
        word = SEPARATORS.sub("", spelled_word)
        candidates += [word, word.removeprefix("a")]  # The first letter may be the article.
    matches = BLOCKED_TERMS.findall("\n".join(candidates))
    # A plain number such as 455 is not a disguised word.
    return any(not match.isdigit() for match in matches)
