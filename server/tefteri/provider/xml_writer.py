"""Serializes nested mappings as XML. AADE's schemas fix the element order, which is the mappings' order."""

import re
from collections.abc import Mapping, Sequence
from typing import cast

from lxml import etree

Content = str | int | bool | Mapping[str, "Content"] | Sequence["Content"] | None
Elements = dict[str, Content]

_FORBIDDEN_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")


def format_cents(cents: int) -> str:
    if cents < 0:
        raise ValueError(f"myDATA amounts are never negative, got {cents} cents")
    return f"{cents // 100}.{cents % 100:02d}"


def write_xml(root_name: str, elements: Elements, namespaces: Mapping[str | None, str] | None = None) -> bytes:
    """Return a UTF-8 document. A name may have a prefix from `namespaces`, whose None key is the default namespace.

    A list repeats its element. None, False and an empty string omit it, because AADE rejects a false flag.
    """
    namespace_by_prefix = dict(namespaces or {})

    def qualify_name(name: str) -> str:
        prefix, _, local_name = name.rpartition(":")
        namespace = namespace_by_prefix.get(prefix or None)
        return f"{{{namespace}}}{local_name}" if namespace else local_name

    def append_element(parent: etree._Element, name: str, content: Content) -> None:
        if content is None or content is False or content == "":
            return
        if isinstance(content, str | int):
            text = "true" if content is True else _FORBIDDEN_XML_CHARACTERS.sub(" ", str(content))
            etree.SubElement(parent, qualify_name(name)).text = text
        elif isinstance(content, Mapping):
            element = etree.SubElement(parent, qualify_name(name))
            for child_name, child_content in content.items():
                append_element(element, child_name, child_content)
        else:
            for item in content:
                append_element(parent, name, item)

    # lxml takes None as the default namespace's prefix, which its type stubs omit.
    root = etree.Element(qualify_name(root_name), nsmap=cast(dict[str, str], namespace_by_prefix))
    for name, content in elements.items():
        append_element(root, name, content)
    return etree.tostring(root, xml_declaration=True, encoding="UTF-8")
