"""An area is a 동 or 리, the unit that an address resolves to."""

import math
from collections.abc import Collection
from dataclasses import dataclass

from hansap.addresses.regions import Province

KM_PER_DEGREE = 111.2


# Each area exists once per table, so identity serves as equality and is faster to hash.
@dataclass(frozen=True, slots=True, eq=False)
class Area:
    province: Province
    district: str  # "용인시 처인구"; empty in 세종.
    town: str  # The 읍 or 면 of a 리; empty for a 동.
    region_address: str  # All regions above the area: "경기도 용인시 처인구 포곡읍".
    name: str
    lat: float
    lng: float
    building_count: int
    is_legal: bool  # False for a 행정동 that spans several legal areas.

    @property
    def district_name(self) -> str:
        if self.province.is_metropolitan:
            return f"{self.province.short_name} {self.district}".rstrip()
        return self.district

    @property
    def city_key(self) -> tuple[Province, str]:
        """Identifies the 시 or 군, or the metropolitan city, within which a road is numbered."""
        city = self.district.partition(" ")[0]
        return self.province, "" if city.endswith("구") else city

    def measure_distance_km(self, lat: float, lng: float) -> float:
        """Use the equirectangular approximation, which suffices within one country."""
        lng_scale = math.cos(math.radians(lat))
        return KM_PER_DEGREE * math.hypot(self.lat - lat, (self.lng - lng) * lng_scale)


def find_central_area(areas: Collection[Area]) -> Area:
    """Return the area nearest to the mean position of `areas`, which must not be empty."""
    lat = math.fsum(area.lat for area in areas) / len(areas)
    lng = math.fsum(area.lng for area in areas) / len(areas)
    # Two areas are equally far from their mean. Rounding to metres lets the other keys decide.
    return min(
        areas,
        key=lambda area: (
            round(area.measure_distance_km(lat, lng), 3),
            -area.building_count,
            area.name,
            area.region_address,
        ),
    )
