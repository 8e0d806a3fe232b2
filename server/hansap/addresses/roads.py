"""An index from road names to ranges of building numbers."""

from array import array
from bisect import bisect_left
from collections.abc import Iterable, Sequence
from typing import NamedTuple

from hansap.addresses.areas import Area
from hansap.addresses.packed_names import PackedNames


class NumberRange(NamedTuple):
    first_number: int
    last_number: int
    area: Area

    def measure_gap(self, number: int) -> int:
        """Return how far `number` is outside the range, or 0 if it is inside."""
        return max(self.first_number - number, number - self.last_number, 0)


class RoadIndex:
    """Stores the ranges in flat arrays, since an object per range would take 30 MB more."""

    def __init__(self, rows: Iterable[Sequence[str]], areas: Sequence[Area]) -> None:
        """`rows` holds (road, first_number, last_number, area_index), sorted by road."""
        self._areas = areas
        # The ranges of self._names[i] are at self._offsets[i] up to self._offsets[i + 1].
        self._offsets = array("I")
        self._first_numbers = array("H")
        self._last_numbers = array("H")
        self._area_indexes = array("H")

        names: list[str] = []
        names_by_region: dict[str, list[str]] = {area.region_address: [] for area in areas}
        for name, first_number, last_number, area_index in rows:
            if not names or names[-1] != name:
                names.append(name)
                self._offsets.append(len(self._area_indexes))
            self._first_numbers.append(int(first_number))
            self._last_numbers.append(int(last_number))
            self._area_indexes.append(int(area_index))
            region_names = names_by_region[areas[int(area_index)].region_address]
            if not region_names or region_names[-1] != name:
                region_names.append(names[-1])
        self._offsets.append(len(self._area_indexes))

        self._names = PackedNames(names)
        self._names_by_region = {
            region: PackedNames(region_names) for region, region_names in names_by_region.items()
        }

    def __contains__(self, name: str) -> bool:
        return self._find_index(name) is not None

    def find_ranges(self, name: str) -> list[NumberRange]:
        """Return the ranges of all roads called `name`, nationwide."""
        index = self._find_index(name)
        if index is None:
            return []
        return [
            NumberRange(
                self._first_numbers[i], self._last_numbers[i], self._areas[self._area_indexes[i]]
            )
            for i in range(self._offsets[index], self._offsets[index + 1])
        ]

    def get_names(self, region_address: str | None = None) -> Sequence[str]:
        """Return the sorted road names of one `Area.region_address`, or of the whole country."""
        return self._names if region_address is None else self._names_by_region[region_address]

    def _find_index(self, name: str) -> int | None:
        index = bisect_left(self._names, name)
        return index if index < len(self._names) and self._names[index] == name else None
