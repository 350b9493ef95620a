"""Accept only self-contained SVG documents, so that rendering one reads no file and no URL."""

import re
from xml.etree.ElementTree import Element, ParseError, tostring

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import fromstring

SVG_ROOT_TAG = "{http://www.w3.org/2000/svg}svg"
FORBIDDEN_ELEMENT_NAMES = {"image", "feImage", "foreignObject", "script", "include"}
EXTERNAL_CSS_REFERENCE_PATTERN = re.compile(r"""@import|url\((?![\s'"]*#)""", re.IGNORECASE)


class InvalidSvgError(Exception):
    """The document is not an SVG that the server renders."""


def validate_svg(svg_data: bytes | str) -> str:
    """Return the document serialized from the checked tree, so that the renderer sees exactly what was checked."""
    try:
        root = fromstring(svg_data)
    except DefusedXmlException as error:
        raise InvalidSvgError("The SVG must not declare XML entities.") from error
    except (ParseError, LookupError, ValueError) as error:
        raise InvalidSvgError(f"The SVG is not well-formed XML: {error}.") from error
    if root.tag != SVG_ROOT_TAG:
        raise InvalidSvgError('The root element must be <svg xmlns="http://www.w3.org/2000/svg">.')
    for element in root.iter():
        check_element(element)
    try:
        return tostring(root, encoding="unicode")
    except RecursionError as error:
        raise InvalidSvgError("The SVG's elements are nested too deeply.") from error


def check_element(element: Element) -> None:
    name = get_local_name(element.tag)
    if name in FORBIDDEN_ELEMENT_NAMES:
        raise InvalidSvgError(f"The SVG must not contain <{name}>.")
    if name == "text":
        raise InvalidSvgError("The server has no fonts; convert <text> to paths.")
    links = [value for attribute, value in element.items() if get_local_name(attribute) == "href"]
    css_text = " ".join([element.text or "", *element.attrib.values()])
    if any(not link.startswith("#") for link in links) or EXTERNAL_CSS_REFERENCE_PATTERN.search(css_text):
        raise InvalidSvgError(f"<{name}> refers to a file or URL; only references to an #id are allowed.")


def get_local_name(qualified_name: str) -> str:
    return qualified_name.rpartition("}")[2]
