"""Loads the bundled address table, which scripts/build_address_table.py writes."""

import csv
import functools
import gzip
import sys
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from hansap.addresses.areas import Area
from hansap.addresses.regions import PROVINCES, TRANSFERRED_DISTRICTS, list_regions, spell_region
from hansap.addresses.roads import RoadIndex
from hansap.addresses.text import normalize_name

AREAS_PATH = Path(__file__).parent / "data" / "areas.csv.gz"
ROADS_PATH = Path(__file__).parent / "data" / "roads.csv.gz"


@dataclass(frozen=True)
class AddressTable:
    """All names are in the form that `normalize_name` returns."""

    areas: frozenset[Area]
    areas_by_name: dict[str, list[Area]]  # Current names and aliases.
    areas_by_region: dict[str, frozenset[Area]]  # Every spelling of every region.
    sorted_area_names: list[str]
    sorted_region_names: list[str]
    roads: RoadIndex


@functools.cache
def load_address_table() -> AddressTable:
    areas = []
    areas_by_name = defaultdict(list)
    region_members = defaultdict(list)
    for row in _read_rows(AREAS_PATH):
        province, district, town, name, lat, lng, count, is_legal, aliases, former_regions = row
        current_province = PROVINCES[TRANSFERRED_DISTRICTS.get((province, district), province)]
        region_address = " ".join(filter(None, (current_province.official_name, district, town)))
        area = Area(
            province=current_province,
            district=sys.intern(district),
            town=sys.intern(town),
            region_address=sys.intern(region_address),
            name=name,
            lat=float(lat),
            lng=float(lng),
            building_count=int(count),
            is_legal=is_legal == "1",
        )
        areas.append(area)
        for key in {normalize_name(spelling) for spelling in (name, *aliases.split())}:
            areas_by_name[key].append(area)
        for region in (*list_regions(province, district, town), *former_regions.split()):
            region_members[region].append(area)

    areas_by_region = _index_region_spellings(region_members)
    return AddressTable(
        areas=frozenset(areas),
        areas_by_name=dict(areas_by_name),
        areas_by_region=areas_by_region,
        sorted_area_names=sorted(areas_by_name),
        sorted_region_names=sorted(areas_by_region),
        roads=RoadIndex(_read_rows(ROADS_PATH), areas),
    )


def _read_rows(path: Path) -> Iterator[list[str]]:
    with gzip.open(path, "rt", encoding="utf-8", newline="") as file:
        rows = csv.reader(file)
        next(rows)  # The header.
        yield from rows


def _index_region_spellings(region_members: dict[str, list[Area]]) -> dict[str, frozenset[Area]]:
    """A spelling that several regions share (광주, 남면) maps to the union of their areas."""
    index: dict[str, frozenset[Area]] = {}
    for region, members in region_members.items():
        areas = frozenset(members)
        for spelling in set(spell_region(region)):
            index[spelling] = index[spelling] | areas if spelling in index else areas
    return index
