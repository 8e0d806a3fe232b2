"""Completes a partly typed address."""

import heapq
import re
from collections import Counter
from collections.abc import Iterable, Iterator

from hansap.addresses.areas import Area
from hansap.addresses.candidates import find_road_candidates
from hansap.addresses.hangul import NameInterval, expand_prefix
from hansap.addresses.parser import Scope, find_scopes, match_areas, match_roads
from hansap.addresses.table import AddressTable, load_address_table
from hansap.addresses.text import normalize_address

MAX_SUGGESTION_COUNT = 8

_LOT_NUMBER = re.compile(r" ?(산?) ?(\d+(?:-\d+)?)(?![\d.]|[가동리]\b)")
_BUILDING_NUMBER = re.compile(r" ?((?:지하 ?)?\d+(?:-\d+)?)")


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
    scopes = sorted(find_scopes(table, text), key=lambda s: (s.spacing_error_count, -s.end))
    open_scopes = [scope for scope in scopes if scope.end < len(text)]

    for scope in scopes:
        if scope.end == len(text):
            yield from _format_areas(scope.areas)
    yield from _match_whole_names(table, text, open_scopes)

    searches = [(scope, expand_prefix(text[scope.end :].replace(" ", ""))) for scope in open_scopes]
    for scope, intervals in searches:
        for interval in intervals:
            yield from _complete_area(table, scope, interval)
    for scope, intervals in searches:
        for interval in intervals:
            yield from _complete_road(table, scope, interval)


def _match_whole_names(table: AddressTable, text: str, scopes: list[Scope]) -> list[str]:
    """Return the addresses for the longest whole name in `text`, with the number after it."""
    addresses_by_end: dict[int, list[str]] = {}
    for scope in scopes:
        road_scopes = [scope] if scope.allows_road else []
        for area_match in match_areas(table, text, scope):
            lot_number = _LOT_NUMBER.match(text, area_match.end)
            suffix = f" {lot_number[1]}{lot_number[2]}" if lot_number else ""
            addresses = [address + suffix for address in _format_areas(area_match.areas)]
            addresses_by_end.setdefault(area_match.end, []).extend(addresses)
            road_scopes.append(Scope(frozenset(area_match.areas), area_match.end))
        for road_scope in road_scopes:
            for road in match_roads(table, text, road_scope.end):
                number = _BUILDING_NUMBER.match(text, road.end)
                suffix = f" {number[1]}" if number else ""
                if addresses := _format_roads(table, road_scope, road.name, road.number):
                    addresses_by_end.setdefault(road.end, []).extend(a + suffix for a in addresses)

    end = max(addresses_by_end, default=0)
    # In "안동 풍산", 안동 is the city, so the 안동 of 김해시 is not a match.
    is_region = any(scope.end >= end for scope in scopes)
    if not end or (is_region and not _LOT_NUMBER.match(text, end)):
        return []
    return addresses_by_end[end]


def _complete_area(table: AddressTable, scope: Scope, interval: NameInterval) -> list[str]:
    """Return the areas whose own name, or whose region's name, lies in `interval`."""
    areas: set[Area] = set()
    for name in interval.select_names(table.sorted_area_names):
        areas.update(table.areas_by_name[name])
    addresses = _format_areas(scope.areas & areas)
    if len(addresses) < MAX_SUGGESTION_COUNT:
        region_areas: set[Area] = set()
        for name in interval.select_names(table.sorted_region_names):
            # A region that contains the whole scope would match every area in it.
            if not (scope.end and scope.areas <= table.areas_by_region[name]):
                region_areas |= table.areas_by_region[name]
        addresses += _format_areas(scope.areas & region_areas)
    return addresses


def _complete_road(table: AddressTable, scope: Scope, interval: NameInterval) -> Iterator[str]:
    """Yield the roads whose name lies in `interval`, the shortest name first."""
    names = interval.select_names(table.roads.get_names())
    if names and scope.end:
        regions = {area.region_address for area in scope.areas}
        names = sorted(
            {n for r in regions for n in interval.select_names(table.roads.get_names(r))}
        )
    for name in sorted(names, key=len):
        yield from _format_roads(table, scope, name, number=None)


def _format_areas(areas: Iterable[Area]) -> list[str]:
    """Return the addresses of the areas with the most buildings, legal areas first."""
    ranked_areas = heapq.nlargest(
        MAX_SUGGESTION_COUNT,
        areas,
        key=lambda area: (area.is_legal, area.building_count, area.lat, area.name),
    )
    return [f"{area.region_address} {area.name}" for area in ranked_areas]


def _format_roads(table: AddressTable, scope: Scope, name: str, number: int | None) -> list[str]:
    """Return the road's address in each 읍, 면 or district that it runs through."""
    ranges = [r for r in table.roads.find_ranges(name) if r.area in scope.areas]
    building_counts: Counter[str] = Counter()
    for candidate in find_road_candidates(ranges, number):
        building_counts[candidate.area.region_address] += candidate.area.building_count
    regions = sorted(building_counts, key=lambda region: (-building_counts[region], region))
    return [f"{region} {name}" for region in regions[:MAX_SUGGESTION_COUNT]]
