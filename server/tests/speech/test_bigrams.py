import pytest

from tintling.speech.bigrams import estimate_corpus_model
from tintling.speech.prompt_corpus import load_word_classes

MODEL = estimate_corpus_model(["a cat sleeping", "a dog running"], {"cat": "a animal", "dog": "a animal"})


def get_probability(history, word):
    return MODEL.bigrams[MODEL.words.index(history), MODEL.words.index(word)]


def test_word_inherits_the_successors_of_its_class():
    assert [get_probability("cat", word) for word in ("sleeping", "running", "dog")] == pytest.approx([0.75, 0.25, 0])


def test_words_of_one_slot_share_a_class():
    word_classes = load_word_classes()

    assert word_classes["zebra"] == word_classes["giraffe"] != word_classes["tractor"]


def test_words_with_different_articles_have_different_classes():
    word_classes = load_word_classes()

    assert word_classes["zebra"] != word_classes["elephant"]
