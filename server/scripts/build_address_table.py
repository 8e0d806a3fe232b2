"""Builds the bundled address table from three wheels. See docs/addresses.md.

Usage: python -m scripts.build_address_table WHEEL_DIRECTORY
"""

import argparse
import csv
import gzip
import io
from collections import Counter
from collections.abc import Iterable, Sequence
from pathlib import Path

from hansap.addresses.table import AREAS_PATH, ROADS_PATH
from scripts.address_table import sources
from scripts.address_table.area_rows import AreaRow, build_area_rows
from scripts.address_table.coordinates import locate_areas
from scripts.address_table.corrections import read_corrections
from scripts.address_table.history import find_predecessors
from scripts.address_table.road_ranges import RoadRange, build_road_ranges
from scripts.address_table.sources import AreaPath, Building, LegalArea


def build_address_table(wheel_directory: Path) -> tuple[list[AreaRow], list[RoadRange]]:
    legal_areas = sources.read_legal_areas(wheel_directory)
    predecessors = find_predecessors(legal_areas)
    corrections = read_corrections(legal_areas)
    centres = locate_areas(predecessors, corrections, sources.read_boundaries(wheel_directory))

    # An abolished source area with no successor lives on as a former name of the corrected area.
    linked_areas = {former for formers in predecessors.values() for former in formers}
    for area, source_areas in corrections.items():
        predecessors[area] += [a for a in source_areas if a.abolished_on and a not in linked_areas]

    buildings = count_buildings(wheel_directory, predecessors)
    building_counts: Counter[AreaPath] = Counter()
    for building, count in buildings.items():
        building_counts[building.path] += count

    administrative_dongs = sources.read_administrative_dongs(wheel_directory)
    area_rows = build_area_rows(predecessors, centres, building_counts, administrative_dongs)
    return area_rows, build_road_ranges(buildings)


def count_buildings(
    wheel_directory: Path, predecessors: dict[LegalArea, list[LegalArea]]
) -> Counter[Building]:
    """Count the buildings per main number, under the current names of their areas."""
    current_paths = {
        former.path: area.path for area, formers in predecessors.items() for former in formers
    }
    current_paths |= {area.path: area.path for area in predecessors}
    return Counter(
        Building(current_paths[path], road, number)
        for path, road, number in sources.read_buildings(wheel_directory)
    )


def write_areas(rows: list[AreaRow]) -> None:
    header = [
        *AreaPath._fields,
        *("lat", "lng", "building_count", "is_legal", "aliases", "former_regions"),
    ]
    records = (
        [
            *row.path,
            f"{row.centre.lat:.4f}",
            f"{row.centre.lng:.4f}",
            row.building_count,
            int(row.is_legal),
            " ".join(sorted(row.aliases)),
            " ".join(sorted(row.former_regions)),
        ]
        for row in rows
    )
    write_csv(AREAS_PATH, header, records)


def write_roads(ranges: list[RoadRange], area_rows: list[AreaRow]) -> None:
    area_indexes = {row.path: index for index, row in enumerate(area_rows)}
    records = ([road, first, last, area_indexes[path]] for road, first, last, path in ranges)
    write_csv(ROADS_PATH, ["road", "first_number", "last_number", "area_index"], records)


def write_csv(path: Path, header: list[str], records: Iterable[Sequence[object]]) -> None:
    content = io.StringIO()
    csv.writer(content, lineterminator="\n").writerows([header, *records])
    # mtime=0 makes the output identical for identical input.
    path.write_bytes(gzip.compress(content.getvalue().encode(), mtime=0))


def main() -> None:
    parser = argparse.ArgumentParser(description="Build the bundled address table.")
    parser.add_argument("wheel_directory", type=Path, help="directory that holds the three wheels")
    area_rows, road_ranges = build_address_table(parser.parse_args().wheel_directory)
    write_areas(area_rows)
    write_roads(road_ranges, area_rows)
    print(f"Wrote {len(area_rows):,} areas and {len(road_ranges):,} road ranges.")


if __name__ == "__main__":
    main()
