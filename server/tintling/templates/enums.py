from enum import StrEnum, auto


class TemplateCategory(StrEnum):
    """The categories, in the order in which the gallery shows them."""

    ANIMALS = "animals"
    OCEAN = "ocean"
    DINOSAURS = "dinosaurs"
    FANTASY = "fantasy"
    VEHICLES_SPACE = "vehicles-space"
    SEASONS_HOLIDAYS = "seasons-holidays"
    FLOWERS_PATTERNS = "flowers-patterns"
    MANDALAS = "mandalas"


class TemplateDifficulty(StrEnum):
    EASY = auto()
    MEDIUM = auto()
    DETAILED = auto()
