import pytest

from tintling.image_service.word_list import contains_blocked_term


@pytest.mark.parametrize(
    "text",
    [
        "a peacock on the grass",
        "a shooting star",
        "a classic car in Essex",
        "a skilled heroine eating grapes",
        "a rapping hamster as big as Bob",
        "two killer whales",
        "a naked mole-rat with a water gun",
        "fire engine number 455",
        "an A B C poster",
        "un dragón leyendo 🐉",
    ],
)
def test_harmless_text_passes(text):
    assert not contains_blocked_term(text)


@pytest.mark.parametrize(
    "text",
    [
        "a NAKED man",
        "a nákéd man",
        "a n4k3d man",
        "ki11 the king",
        "$exy cat!",
        "a man with guns",
        "a man with a g.u.n",
        "a man with a g u n",
        "bloooood everywhere",
        "a gu\N{ZERO WIDTH SPACE}n",
        "a \N{FULLWIDTH LATIN SMALL LETTER G}un",
        "self-harm",
        "a school  shooting",
        "a killer whale and a killer clown",
    ],
)
def test_unsafe_text_is_blocked(text):
    assert contains_blocked_term(text)
