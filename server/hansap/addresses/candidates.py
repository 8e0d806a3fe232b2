"""Finds the areas that an address can refer to."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from hansap.addresses.areas import Area
from hansap.addresses.parser import (
    AreaMatch,
    RoadMatch,
    Scope,
    find_areas,
    find_scopes,
    has_lot_number,
    match_areas,
    match_roads,
)
from hansap.addresses.roads import NumberRange
from hansap.addresses.table import AddressTable

# Building numbers advance by 2 every 20 m, so this is about 500 m of road.
NUMBER_TOLERANCE = 50
# How far a road may be from an area that the address names before it.
MAX_ROAD_DISTANCE_KM = 5

_ROAD_ADDRESS = re.compile(r" ?\w+?(?:로|길|거리) ?\d")


@dataclass(frozen=True)
class Candidate:
    area: Area
    number_gap: int = 0  # From the building number to the nearest number known in `area`.


@dataclass(frozen=True)
class _Reading:
    end: int
    spacing_error_count: int
    candidates: list[Candidate]  # Empty for a contradiction.

    @property
    def rank(self) -> tuple[int, bool, int]:
        return self.end, bool(self.candidates), -self.spacing_error_count


def find_candidates(table: AddressTable, text: str) -> list[Candidate]:
    """Return the candidates of the readings that explain the longest part of `text`."""
    scopes = find_scopes(table, text)
    readings = [reading for scope in scopes for reading in _read_scope(table, text, scope)]
    if not readings:
        return []
    best_rank = max(reading.rank for reading in readings)
    if _is_region_only(text, scopes, best_rank[0]):
        return []
    return [c for reading in readings if reading.rank == best_rank for c in reading.candidates]


def find_road_candidates(ranges: Iterable[NumberRange], number: int | None) -> list[Candidate]:
    """Return the areas nearest to `number` on the road of each city, or all areas without it."""
    if number is None:
        return [Candidate(area) for area in {number_range.area for number_range in ranges}]
    cities = defaultdict(list)
    for number_range in ranges:
        area = number_range.area
        cities[area.city_key].append(Candidate(area, number_range.measure_gap(number)))
    nearest = [c for candidates in cities.values() for c in select_nearest(candidates)]
    # The number rules out a city's road only if it fits the road of another city.
    return [c for c in nearest if c.number_gap <= NUMBER_TOLERANCE] or nearest


def select_nearest(candidates: list[Candidate]) -> list[Candidate]:
    """Return the candidates with the smallest `number_gap`."""
    smallest_gap = min((candidate.number_gap for candidate in candidates), default=0)
    return [c for c in candidates if c.number_gap == smallest_gap]


def _is_region_only(text: str, scopes: list[Scope], end: int) -> bool:
    """Tell whether regions alone explain `text[:end]`: 안동 is 안동시, not 안동 in 김해시."""
    region_end = max(scope.end for scope in scopes)
    if region_end != end:
        return region_end > end
    is_first_word = " " not in text[:end]
    return is_first_word and not has_lot_number(text, end)


def _read_scope(table: AddressTable, text: str, scope: Scope) -> Iterator[_Reading]:
    for area_match in match_areas(table, text, scope):
        candidates = [Candidate(area) for area in area_match.areas]
        yield _Reading(area_match.end, area_match.spacing_error_count, candidates)
        for road in match_roads(table, text, area_match.end):
            if road.number is not None:
                yield _read_road_after_area(table, area_match, road)

    roads = list(match_roads(table, text, scope.end)) if scope.allows_road else []
    for road in roads:
        ranges = [r for r in table.roads.find_ranges(road.name) if r.area in scope.areas]
        trailing_areas = _find_trailing_areas(table, text[road.end :], scope)
        ranges = [r for r in ranges if r.area in trailing_areas] or ranges
        if candidates := find_road_candidates(ranges, road.number):
            error_count = scope.spacing_error_count + road.spacing_error_count
            yield _Reading(road.end, error_count, candidates)

    # A road newer than the table, with its 동 in parentheses. Any other reading outranks this.
    if unknown_road := _ROAD_ADDRESS.match(text, scope.end):
        areas = _find_trailing_areas(table, text[unknown_road.end() :], scope)
        if areas and scope.end and text[scope.end] == " ":
            yield _Reading(scope.end + 1, scope.spacing_error_count, list(map(Candidate, areas)))


def _read_road_after_area(table: AddressTable, area_match: AreaMatch, road: RoadMatch) -> _Reading:
    """Keep the named areas that the road runs through or near. None remain in a contradiction."""
    road_areas = {number_range.area for number_range in table.roads.find_ranges(road.name)}
    areas = [area for area in area_match.areas if area in road_areas] or [
        area
        for area in area_match.areas
        if any(
            other.province is area.province
            and area.measure_distance_km(other.lat, other.lng) <= MAX_ROAD_DISTANCE_KM
            for other in road_areas
        )
    ]
    error_count = area_match.spacing_error_count + road.spacing_error_count
    return _Reading(road.end, error_count, [Candidate(area) for area in areas])


def _find_trailing_areas(table: AddressTable, trailing_text: str, scope: Scope) -> set[Area]:
    """Return the areas named after a road address, as in "석호로 350 (본오동)"."""
    words = set(trailing_text.split())
    return {area for word in words for area in find_areas(table, word, scope.areas)}
