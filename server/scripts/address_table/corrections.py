"""Reads corrections.csv: areas that were split from, or renamed from, areas with another name.

`area` is a current area's full name. `source_areas` lists current or abolished areas of the same
city, separated by semicolons.
"""

import csv
from pathlib import Path

from scripts.address_table.sources import LegalArea

CORRECTIONS_PATH = Path(__file__).with_name("corrections.csv")


def read_corrections(areas: list[LegalArea]) -> dict[LegalArea, list[LegalArea]]:
    """Map each corrected area to its source areas."""
    current_areas = {str(area.path): area for area in areas if not area.abolished_on}
    corrections = {}
    with CORRECTIONS_PATH.open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file):
            area = current_areas[row["area"]]
            corrections[area] = [
                source
                for source_name in row["source_areas"].split(";")
                for source in _find_sources(area, source_name, areas)
            ]
    return corrections


def _find_sources(area: LegalArea, source_name: str, areas: list[LegalArea]) -> list[LegalArea]:
    town, _, name = source_name.rpartition(" ")
    sources = [
        source
        for source in areas
        if (source.path.town, source.path.name) == (town, name)
        and (source.path.province, source.path.city) == (area.path.province, area.path.city)
        and source != area
    ]
    if not sources:
        raise ValueError(f"source area {source_name!r} of {area.path} is not in the code table")
    return sources
