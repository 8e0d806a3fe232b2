"""Completes a partly typed address."""

import heapq
import re
from collections import Counter
from collections.abc import Iterable, Iterator
from itertools import islice
from typing import NamedTuple

from hansap.addresses.areas import Area
from hansap.addresses.candidates import find_road_candidates
from hansap.addresses.hangul import NameInterval, expand_prefix
from hansap.addresses.parser import Scope, find_scopes, has_lot_number, match_areas, match_roads
from hansap.addresses.table import AddressTable, load_address_table
from hansap.addresses.text import normalize_address

MAX_SUGGESTION_COUNT = 8
# For a query that is both a region and the start of area names, such as 고덕 or 대전.
MAX_COUNT_BEFORE_REGION = 3

_NUMBER = re.compile(r" ?(산|지하)? ?(\d+)(-\d+)?(?!\d|[가동리층]\b)")
_FINAL_NUMBER = re.compile(r" ?(?:(?<= )산 ?)?\d+(?:-\d+)?$")


class _Number(NamedTuple):
    """A building or lot number from the query."""

    main_number: int | None = None
    suffix: str = ""  # As it is appended to a suggestion: " 산12-3".
    end: int = 0


class _Match(NamedTuple):
    addresses: list[str]
    name_end: int
    number_end: int


def suggest_addresses(query: str) -> list[str]:
    """Return up to MAX_SUGGESTION_COUNT distinct full addresses, the best match first."""
    suggestions: list[str] = []
    for address in _generate_addresses(load_address_table(), normalize_address(query)):
        if address not in suggestions:
            suggestions.append(address)
        if len(suggestions) == MAX_SUGGESTION_COUNT:
            break
    return suggestions


def _generate_addresses(table: AddressTable, text: str) -> Iterator[str]:
    """Yield addresses lazily, so that the costlier searches run only when they are needed."""
    if not text:
        return
    scopes = _rank_scopes(table, text)
    matches = _match_whole_names(table, text, scopes)
    for match in matches:
        if match.number_end == len(text):
            yield from match.addresses

    yield from _complete_name(table, text, scopes, _Number())

    for match in matches:  # Those with trailing text, which explain less of the query.
        yield from match.addresses

    # An unfinished name before a number: 테헤란 152.
    if not matches and (final_number := _FINAL_NUMBER.search(text)) and final_number.start():
        head = text[: final_number.start()]
        number = _read_number(text, len(head))
        yield from _complete_name(table, head, _rank_scopes(table, head), number)


def _rank_scopes(table: AddressTable, text: str) -> list[Scope]:
    return sorted(find_scopes(table, text), key=lambda s: (s.spacing_error_count, -s.end))


def _find_road_scopes(table: AddressTable, text: str, scopes: list[Scope]) -> list[Scope]:
    """Return the scopes that a road can follow: an area (역삼동 테헤란로), or a region."""
    area_scopes = [
        Scope(frozenset(match.areas), match.end)
        for scope in scopes
        for match in match_areas(table, text, scope)
    ]
    road_scopes = area_scopes + [scope for scope in scopes if scope.allows_road]
    return [scope for scope in road_scopes if scope.end < len(text)]


def _read_number(text: str, start: int) -> _Number:
    if match := _NUMBER.match(text, start):
        return _Number(int(match[2]), " " + "".join(match.groups("")), match.end())
    return _Number(end=start)


def _match_whole_names(table: AddressTable, text: str, scopes: list[Scope]) -> list[_Match]:
    """Return the matches of the area or road name that ends furthest into `text`."""
    matches = []
    for scope in scopes:
        for area_match in match_areas(table, text, scope):
            number = _read_number(text, area_match.end)
            name = text[scope.end : area_match.end].replace(" ", "")
            addresses = _format_areas(area_match.areas, number, name)
            matches.append(_Match(addresses, area_match.end, number.end))
    for scope in _find_road_scopes(table, text, scopes):
        for road in match_roads(table, text, scope.end):
            number = _read_number(text, road.end)
            if addresses := _format_roads(table, scope, road.name, number):
                matches.append(_Match(addresses, road.end, number.end))

    end = max((match.name_end for match in matches), default=0)
    # In "안동 풍산", 안동 is the city, so the 안동 of 김해시 is not a match.
    if any(scope.end >= end for scope in scopes) and not has_lot_number(text, end):
        return []
    return [match for match in matches if match.name_end == end]


def _complete_name(
    table: AddressTable, text: str, scopes: list[Scope], number: _Number
) -> Iterator[str]:
    """Complete the end of `text` as the name of an area, then of a region, then of a road."""
    addresses = (
        address
        for scope in scopes
        if scope.end < len(text)
        for interval in _expand_remainder(text, scope)
        for complete in (_complete_area, _complete_region)
        for address in complete(table, scope, interval, number)
    )
    if typed_regions := [scope for scope in scopes if scope.end == len(text)]:
        yield from islice(addresses, MAX_COUNT_BEFORE_REGION)
        for scope in typed_regions:
            yield from _format_areas(scope.areas, number)
    yield from addresses

    if not number.suffix.startswith(" 산"):  # Only a lot has a 산 number.
        for scope in _find_road_scopes(table, text, scopes):
            for interval in _expand_remainder(text, scope):
                yield from _complete_road(table, scope, interval, number)


def _expand_remainder(text: str, scope: Scope) -> list[NameInterval]:
    return expand_prefix(text[scope.end :].replace(" ", ""))


def _complete_area(
    table: AddressTable, scope: Scope, interval: NameInterval, number: _Number
) -> list[str]:
    names = interval.select_names(table.sorted_area_names)
    areas = scope.areas & {area for name in names for area in table.areas_by_name[name]}
    direct_areas = {area for area in areas if interval.start <= area.name < interval.stop}
    # The others matched through an alias.
    return _format_areas(direct_areas, number) + _format_areas(areas - direct_areas, number)


def _complete_region(
    table: AddressTable, scope: Scope, interval: NameInterval, number: _Number
) -> list[str]:
    areas: set[Area] = set()
    for name in interval.select_names(table.sorted_region_names):
        areas |= scope.areas & table.areas_by_region[name]
    return _format_areas(areas, number)


def _complete_road(
    table: AddressTable, scope: Scope, interval: NameInterval, number: _Number
) -> Iterator[str]:
    """Yield the roads whose name lies in `interval`, the shortest name first."""
    names = interval.select_names(table.roads.get_names())
    if names and scope.end:
        regions = {area.region_address for area in scope.areas}
        names_by_region = (interval.select_names(table.roads.get_names(r)) for r in regions)
        names = sorted(set().union(*names_by_region))
    for name in sorted(names, key=len):
        yield from _format_roads(table, scope, name, number)


def _format_areas(areas: Iterable[Area], number: _Number, exact_name: str = "") -> list[str]:
    """Rank by `exact_name`, then legal areas before 행정동, then by the number of buildings."""
    ranked_areas = heapq.nlargest(
        MAX_SUGGESTION_COUNT,
        areas,
        key=lambda a: (a.name == exact_name, a.is_legal, a.building_count, a.lat, a.name),
    )
    return [f"{area.region_address} {area.name}{number.suffix}" for area in ranked_areas]


def _format_roads(table: AddressTable, scope: Scope, name: str, number: _Number) -> list[str]:
    """Return the road's address in each 읍, 면 or district that it runs through."""
    ranges = [r for r in table.roads.find_ranges(name) if r.area in scope.areas]
    building_counts: Counter[str] = Counter()
    for candidate in find_road_candidates(ranges, number.main_number):
        building_counts[candidate.area.region_address] += candidate.area.building_count
    regions = sorted(building_counts, key=lambda region: (-building_counts[region], region))
    return [f"{region} {name}{number.suffix}" for region in regions[:MAX_SUGGESTION_COUNT]]
