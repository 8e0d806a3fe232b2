"""Normalises typed addresses and table names to one spelling."""

import re
import unicodedata

MAX_ADDRESS_LENGTH = 200

# NFKC maps the arae-a (ㆍ) of Korean keyboards, typed as a middle dot, to U+119E.
_DOT = re.compile("[.,·•‧∙・\u119e]")
_DASH = re.compile("[\u2010-\u2015\u2212]")
_SPACED_DASH = re.compile(r"(?<=\d) ?- ?(?=\d)")
# Everything except letters, digits, and a dot or hyphen between two digits.
_SEPARATOR = re.compile(r"[^\w.-]|_|(?<!\d)[.-]|[.-](?!\d)")
_PREFIX = re.compile(r"^(?:대한민국 ?)?(?:(?:우|우편번호)? ?(?:\d{5}|\d{3}-\d{3})(?!\d) ?)?")


def normalize_address(address: str) -> str:
    """Return upper-case NFKC words separated by single spaces, without a postal code prefix."""
    return _PREFIX.sub("", _normalize_text(address), count=1)


def normalize_name(name: str) -> str:
    """Return the lookup key of a region, area or road name."""
    return _normalize_text(name).replace(" ", "")


def _normalize_text(text: str) -> str:
    # NFKC can expand one character to 18, so the length is limited after it.
    text = unicodedata.normalize("NFKC", text).upper()[:MAX_ADDRESS_LENGTH]
    if not text.isprintable():
        text = "".join(c for c in text if unicodedata.category(c) != "Cf")  # Zero-width marks.
    text = _DASH.sub("-", _DOT.sub(".", text))
    text = _SEPARATOR.sub(" ", _SPACED_DASH.sub("-", text))
    return " ".join(text.split())
