"""Write a page as an SVG document."""

from tintling.line_art.page import OUTLINE_COLOR, Page

PAPER_COLOR = "#FFFFFF"


def render_page_svg(page: Page, is_colored: bool = True) -> str:
    """Return one path a region, in its suggested color if `is_colored`, under the outline."""
    region_elements = (
        f'<path fill="{(is_colored and region.suggested_color) or PAPER_COLOR}" d="{region.path}"/>'
        for region in page.regions
    )
    return "\n".join(
        [
            f'<svg xmlns="http://www.w3.org/2000/svg" width="{page.width}" height="{page.height}"'
            f' viewBox="0 0 {page.width} {page.height}" fill-rule="evenodd">',
            f'<rect width="{page.width}" height="{page.height}" fill="{PAPER_COLOR}"/>',
            *region_elements,
            f'<path fill="{OUTLINE_COLOR}" d="{page.outline_path}"/>',
            "</svg>\n",
        ]
    )
