from enum import StrEnum, auto


class GenerationKind(StrEnum):
    TEXT = auto()
    DOODLE = auto()
    PHOTO = auto()
    CHARACTER = auto()
    SCENE = auto()


class GenerationStyle(StrEnum):
    SIMPLE = auto()
    DETAILED = auto()
    CUTE = auto()
    MANDALA = auto()


class PageLayout(StrEnum):
    SQUARE = auto()
    PORTRAIT = auto()
    LANDSCAPE = auto()
    STICKER = auto()


class ConversionMode(StrEnum):
    """`illustrate` uses the image service; `trace` and `scan` run on this server alone."""

    ILLUSTRATE = auto()
    TRACE = auto()
    SCAN = auto()


class GenerationStatus(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class GenerationErrorCode(StrEnum):
    CONTENT_REFUSED = auto()
    GENERATION_FAILED = auto()
    GENERATION_TIMEOUT = auto()
    UNUSABLE_IMAGE = auto()


class ReportReason(StrEnum):
    INAPPROPRIATE = auto()
    SCARY = auto()
    NOT_AS_REQUESTED = auto()
    LOW_QUALITY = auto()
