"""The four variants of a traced photo."""

from dataclasses import dataclass, replace


@dataclass(frozen=True)
class TraceStyle:
    has_background: bool
    min_subject_salience: float
    min_background_salience: float
    min_boundary_support: float
    spacing_px: int
    smoothing_sigma_px: float
    line_width_px: float


DETAILED_SCENE = TraceStyle(
    has_background=True,
    min_subject_salience=11,
    min_background_salience=45,
    min_boundary_support=0.8,
    spacing_px=3,
    smoothing_sigma_px=1.0,
    line_width_px=4.6,
)
SIMPLE_SCENE = TraceStyle(
    has_background=True,
    min_subject_salience=18,
    min_background_salience=90,
    min_boundary_support=0.92,
    spacing_px=4,
    smoothing_sigma_px=1.5,
    line_width_px=5.2,
)
# A subject that cannot be separated keeps its background, and these two then differ from the scenes in detail.
DETAILED_SUBJECT = replace(
    DETAILED_SCENE,
    has_background=False,
    min_subject_salience=7,
    min_background_salience=20,
    spacing_px=2,
    line_width_px=4.2,
)
SIMPLE_SUBJECT = replace(SIMPLE_SCENE, has_background=False, min_background_salience=140, line_width_px=5.8)

TRACE_STYLES = (DETAILED_SCENE, SIMPLE_SUBJECT, SIMPLE_SCENE, DETAILED_SUBJECT)
