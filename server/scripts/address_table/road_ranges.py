"""Compresses building addresses into ranges of building numbers that share an area."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from hansap.addresses.text import normalize_name
from scripts.address_table.sources import AreaPath, Building


class RoadRange(NamedTuple):
    road: str
    first_number: int
    last_number: int
    path: AreaPath


def build_road_ranges(buildings: Counter[Building]) -> list[RoadRange]:
    """Return the ranges sorted by road name, which is the order that the server searches in."""
    roads: dict[tuple[str, str, str], dict[int, dict[AreaPath, AreaPath]]] = defaultdict(dict)
    # In ascending order of count, so a number that spans several areas of one town (12-1 to
    # 12-90) keeps the area with the most buildings.
    for (path, road, number), _ in reversed(buildings.most_common()):
        # A road continues through the 구 of its city, so it is keyed without them.
        city = "" if path.city.endswith("구") else path.city
        areas_by_town = roads[road, path.province, city].setdefault(number, {})
        areas_by_town[path._replace(name="")] = path

    ranges: list[RoadRange] = []
    for (road, _, _), numbers in roads.items():
        numbered_paths = ((number, numbers[number].values()) for number in sorted(numbers))
        ranges += _merge_numbers(normalize_name(road), numbered_paths)
    return sorted(ranges)


def _merge_numbers(
    road: str, numbered_paths: Iterable[tuple[int, Iterable[AreaPath]]]
) -> Iterator[RoadRange]:
    """Extend an area's range for as long as consecutive known numbers lie in that area."""
    open_ranges: dict[AreaPath, RoadRange] = {}
    for number, paths in numbered_paths:
        previous_ranges, open_ranges = open_ranges, {}
        for path in paths:
            previous = previous_ranges.pop(path, None)
            first_number = previous.first_number if previous else number
            open_ranges[path] = RoadRange(road, first_number, number, path)
        yield from previous_ranges.values()
    yield from open_ranges.values()
