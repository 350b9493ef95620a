"""The four variants of a traced photo."""

from dataclasses import dataclass, replace


@dataclass(frozen=True)
class TraceStyle:
    has_background: bool
    has_fine_lines: bool
    subject_line_strength: float
    background_line_strength: float
    min_boundary_support: float
    min_line_area_px: int
    line_width_px: int


DETAILED_SCENE = TraceStyle(
    has_background=True,
    has_fine_lines=True,
    subject_line_strength=0.75,
    background_line_strength=1.15,
    min_boundary_support=0.8,
    min_line_area_px=260,
    line_width_px=4,
)
SIMPLE_SCENE = TraceStyle(
    has_background=True,
    has_fine_lines=False,
    subject_line_strength=0.65,
    background_line_strength=1.4,
    min_boundary_support=0.92,
    min_line_area_px=380,
    line_width_px=5,
)
# A subject that cannot be separated keeps its background, and these two then differ from the scenes in detail.
DETAILED_SUBJECT = replace(
    DETAILED_SCENE, has_background=False, subject_line_strength=0.58, background_line_strength=0.7, min_line_area_px=180
)
SIMPLE_SUBJECT = replace(
    SIMPLE_SCENE, has_background=False, subject_line_strength=0.8, background_line_strength=2.2, line_width_px=6
)

TRACE_STYLES = (DETAILED_SCENE, SIMPLE_SUBJECT, SIMPLE_SCENE, DETAILED_SUBJECT)
