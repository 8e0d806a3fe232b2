"""Splits a normalised address into leading regions and one area or road name.

Spaces are unreliable in typed addresses, so names are matched against the table at every
position, and the spacing only decides between readings of equal length.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from hansap.addresses.areas import Area
from hansap.addresses.regions import PROVINCES
from hansap.addresses.table import AddressTable

MAX_NAME_LENGTH = 14
# Province, 시, 구 and 읍 or 면, plus one repetition.
MAX_REGION_COUNT = 5

_REGION_UNITS = ("도", "시", "군", "구", "읍", "면")
_SHORT_PROVINCE_NAMES = {province.short_name for province in PROVINCES.values()}
_UNKNOWN_REGION = re.compile(r"[가-힣]{1,6}\d?[구읍면동](?= )")
# An area name ends at a space or a lot number, so that 신동아아파트 is not read as 신동.
_AREA_END = re.compile(r"$| |산? ?\d")
_LOT_NUMBER = re.compile(r" ?산? ?\d")
_NUMBERED_AREA = re.compile(r"([가-힣]+?)제?\d\d?(?:\.\d\d?)*([동리])")
_BUILDING_NUMBER = re.compile(r" ?(?:지하 ?)?(\d+)")
# The rest of a longer name that the table lacks, after 테헤란로 in 테헤란로99길. A 번길 is exempt:
# it is named after the building number at which it leaves its parent road.
_NAME_CONTINUATION = re.compile(r" ?\d+(?!번)(?:[가-힣]?[길로]|가)(?![가-힣])| \d+ 길 ?\d")


@dataclass(frozen=True)
class Scope:
    """One reading of the regions at the start of an address."""

    areas: frozenset[Area]  # The areas that lie in all of those regions.
    end: int = 0
    spacing_error_count: int = 0
    allows_road: bool = True


@dataclass(frozen=True)
class AreaMatch:
    areas: list[Area]
    end: int
    spacing_error_count: int


@dataclass(frozen=True)
class RoadMatch:
    name: str
    number: int | None
    end: int  # Of the name, without the number.
    spacing_error_count: int


def find_scopes(table: AddressTable, text: str) -> list[Scope]:
    """Return every consistent reading of the leading regions, starting with the empty reading."""
    scopes = level = [Scope(table.areas)]
    for _ in range(MAX_REGION_COUNT):
        # Keyed, so that repeated names cannot multiply the readings.
        next_scopes = {
            (inner.end, inner.areas): inner
            for scope in level
            for inner in _extend_scope(table, text, scope)
        }
        level = list(next_scopes.values())
        scopes = scopes + level
    return scopes


def match_areas(table: AddressTable, text: str, scope: Scope) -> Iterator[AreaMatch]:
    """Yield the area names at `scope.end` that exist within `scope`."""
    for name, end in _read_names(text, scope.end):
        if not (areas := find_areas(table, name, scope.areas)):
            continue
        if not _AREA_END.match(text, end) and not any(match_roads(table, text, end)):
            continue
        if has_lot_number(text, end):
            # Lots are numbered per legal area, which rules out a 행정동 of the same name.
            areas = [area for area in areas if area.is_legal and area.name == name] or areas
        error_count = scope.spacing_error_count + _count_spacing_errors(text, scope.end, end)
        yield AreaMatch(areas, end, error_count)


def match_roads(table: AddressTable, text: str, start: int) -> Iterator[RoadMatch]:
    """Yield the road names at index `start` that exist anywhere in the country."""
    for name, end in _read_names(text, start):
        if name not in table.roads or _NAME_CONTINUATION.match(text, end):
            continue
        number = _BUILDING_NUMBER.match(text, end)
        if number or _is_word_boundary(text, end):
            error_count = _count_spacing_errors(text, start, end)
            yield RoadMatch(name, int(number[1]) if number else None, end, error_count)


def find_areas(table: AddressTable, name: str, scope_areas: frozenset[Area]) -> list[Area]:
    """Look `name` up within `scope_areas`. A subdivision (무극3리) falls back to its area."""
    areas = [area for area in table.areas_by_name.get(name, ()) if area in scope_areas]
    if not areas and (match := _NUMBERED_AREA.fullmatch(name)):
        return find_areas(table, match[1] + match[2], scope_areas)
    return areas


def has_lot_number(text: str, start: int) -> bool:
    return _LOT_NUMBER.match(text, start) is not None


def _extend_scope(table: AddressTable, text: str, scope: Scope) -> Iterator[Scope]:
    for name, end in _read_names(text, scope.end):
        if (region_areas := table.areas_by_region.get(name)) is None:
            continue
        if areas := region_areas & scope.areas if scope.end else region_areas:
            error_count = scope.spacing_error_count + _count_spacing_errors(text, scope.end, end)
            if _is_word_boundary(text, end) or name.endswith(_REGION_UNITS):
                yield Scope(areas, end, error_count)
            else:
                # With neither a unit nor a space, the name may be a part of another name:
                # 금정구서동 is not 구서동 in 금정, and 고덕중앙로 is not 중앙로 in 고덕.
                yield Scope(areas, end, error_count + 1, allows_road=name in _SHORT_PROVINCE_NAMES)

    # A 구, 읍, 면 or 행정동 newer than the table narrows nothing, and contradicts nothing.
    if scope.end and (word := _UNKNOWN_REGION.match(text, scope.end + 1)):
        is_known = word[0] in table.areas_by_region or find_areas(table, word[0], table.areas)
        if text[scope.end] == " " and not is_known:
            yield Scope(scope.areas, word.end(), scope.spacing_error_count + 1)


def _read_names(text: str, start: int) -> Iterator[tuple[str, int]]:
    """Yield each prefix of `text[start:]` without its spaces, with the index of its end."""
    name = ""
    for index in range(start, len(text)):
        if text[index] != " ":
            name += text[index]
            yield name, index + 1
            if len(name) == MAX_NAME_LENGTH:
                return


def _is_word_boundary(text: str, index: int) -> bool:
    return index in (0, len(text)) or text[index] == " "


def _count_spacing_errors(text: str, start: int, end: int) -> int:
    """Count the spaces inside the name at `text[start:end]`, and a missing one before it."""
    return text[start:end].strip().count(" ") + (not _is_word_boundary(text, start))
