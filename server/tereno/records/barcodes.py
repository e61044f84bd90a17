"""Normalisation of scanned and typed codes. The app's equivalent is src/utils/barcodes.ts."""

import re
from urllib.parse import unquote

SYMBOLOGY_IDENTIFIER = re.compile(r"^\][A-Za-z][0-9]")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f]")
# A GS1 symbology identifier, a group separator, or the parentheses of the printed form.
GS1_MARKER = re.compile(r"^\](?:C1|Q3)|\x1d|^\s*\(01\)")
GS1_ITEM_NUMBER = re.compile(r"\(?01\)? ?([0-9]{14})")
LABEL_URL = re.compile(
    r"https?://([^/:?#]+)(?::[0-9]+)?/(?:[^?#]*/)?([^/?#]+)/?(?:[?#].*)?", re.IGNORECASE
)
GROUPED_DIGITS = re.compile(r"[0-9\s]+")
UPC_A = re.compile(r"0?([0-9]{12})")


def normalize_code(raw_code: str, server_host: str | None) -> str:
    """Return the barcode or record key that `raw_code` stands for.

    A URL on `server_host` stands for its last path segment. Check digits are never validated.
    """
    text = strip_scanner_characters(raw_code)
    if GS1_MARKER.search(raw_code) and (item_number := GS1_ITEM_NUMBER.match(text)):
        return item_number[1].removeprefix("0")
    if (url := LABEL_URL.fullmatch(text)) and url[1].lower() == server_host:
        return strip_scanner_characters(unquote(url[2]))
    if GROUPED_DIGITS.fullmatch(text):
        return "".join(text.split())
    return text


def list_code_candidates(raw_code: str, server_host: str | None) -> list[str]:
    """Return every stored barcode or record key that matches `raw_code`."""
    code = normalize_code(raw_code, server_host)
    candidates = [code, code.upper(), strip_scanner_characters(raw_code)]
    if upc_a := UPC_A.fullmatch(code):
        candidates += [upc_a[1], f"0{upc_a[1]}"]
    return [candidate for candidate in dict.fromkeys(candidates) if candidate]


def strip_scanner_characters(raw_code: str) -> str:
    """Remove the symbology identifier, control characters and outer whitespace."""
    return CONTROL_CHARACTERS.sub("", SYMBOLOGY_IDENTIFIER.sub("", raw_code)).strip()
